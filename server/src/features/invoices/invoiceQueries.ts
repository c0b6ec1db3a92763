import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page } from "@crewpost/core/api/list";
import { buildPath, type RouteResponse } from "@crewpost/core/api/route";
import { invoiceRoutes } from "@crewpost/core/invoices/routes";
import type { Invoice, InvoiceStatus } from "@crewpost/core/invoices/schemas";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import { getJobInScope, matchesCustomerScope, matchesJobScope } from "../../shared/authorization/scope";
import { matchesSearch } from "../../shared/database/expressions";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import type { HandlerContext, MemberContext } from "../../shared/http/bindRoute";

type StoredInvoice = Omit<Invoice, "pdfUrl"> & { orgId: string; fileId: string };

function selectInvoicesInScope({ db, member }: MemberContext): SelectQueryBuilder<DB, "invoices", object> {
  return db
    .selectFrom("invoices")
    .where(matchesJobScope(member, "invoices"))
    .where(matchesCustomerScope(member, sql.ref("invoices.customerAccountId")));
}

function selectInvoices(
  context: MemberContext
): SelectQueryBuilder<DB, "invoices" | "jobs" | "customerAccounts", StoredInvoice> {
  return selectInvoicesInScope(context)
    .innerJoin("jobs", "jobs.id", "invoices.jobId")
    .innerJoin("customerAccounts", "customerAccounts.id", "invoices.customerAccountId")
    .selectAll("invoices")
    .select(["jobs.name as jobName", "customerAccounts.name as customerName"]);
}

function addPdfUrl(invoice: StoredInvoice): StoredInvoice & Invoice {
  return { ...invoice, pdfUrl: buildPath(invoiceRoutes.getInvoicePdf, invoice) };
}

export async function listInvoices(
  context: HandlerContext<typeof invoiceRoutes.listInvoices>
): Promise<Page<Invoice>> {
  const { jobId, status, search, ...pageQuery } = context.query;
  if (jobId) await getJobInScope(context.db, context.member, jobId);
  let query = selectInvoices(context).where((eb) => eb.and({ jobId, status }));
  if (search) {
    const matchingJobs = context.db
      .selectFrom("jobs")
      .select("id")
      .where(matchesJobScope(context.member, "jobs", "id"))
      .where(matchesSearch(sql`sort_name`, search));
    // With an array instead of `in`, each side of the `or` can use its index.
    query = query.where((eb) =>
      eb.or([
        matchesSearch(sql`lower(number)`, search),
        sql<boolean>`invoices.job_id = any(array${matchingJobs})`
      ])
    );
  }
  const page = await fetchPage(query, pageQuery, ["date", "number"], "desc");
  return { ...page, items: page.items.map(addPdfUrl) };
}

export async function getInvoice(context: MemberContext, id: string): Promise<StoredInvoice & Invoice> {
  const invoice = await selectInvoices(context)
    .where("invoices.id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("invoice", id));
  return addPdfUrl(invoice);
}

export function sumAmountsDue(
  context: MemberContext
): Promise<RouteResponse<typeof invoiceRoutes.getAmountsDue>> {
  const sumAmounts = (...statuses: InvoiceStatus[]): RawBuilder<string> =>
    sql`coalesce(sum(amount) filter (where status = any(${statuses})), 0.00)`;
  return selectInvoicesInScope(context)
    .select([sumAmounts("open", "overdue").as("unpaidAmount"), sumAmounts("overdue").as("overdueAmount")])
    .executeTakeFirstOrThrow();
}
