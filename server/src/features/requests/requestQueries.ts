import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page } from "@crewpost/core/api/list";
import type { requestRoutes } from "@crewpost/core/requests/routes";
import type { WorkRequest } from "@crewpost/core/requests/schemas";
import { type SelectQueryBuilder, sql } from "kysely";
import { getJobInScope, matchesCustomerScope, matchesJobScope } from "../../shared/authorization/scope";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import type { HandlerContext, MemberContext } from "../../shared/http/bindRoute";

type RequestQuery = SelectQueryBuilder<DB, "requests" | "jobs", WorkRequest>;

/** The requests that the member may read. Those that staff submit are internal to the contractor. */
function selectRequests({ db, member }: MemberContext): RequestQuery {
  return db
    .selectFrom("requests")
    .innerJoin("jobs", "jobs.id", "requests.jobId")
    .selectAll("requests")
    .select(["requests.photoIds as photos", "jobs.name as jobName", "jobs.timezone"])
    .$narrowType<Pick<WorkRequest, "history">>()
    .where(matchesJobScope(member, "requests"))
    .where(matchesCustomerScope(member, sql.ref("requests.customerAccountId")));
}

export async function listRequests(
  context: HandlerContext<typeof requestRoutes.listRequests>
): Promise<Page<WorkRequest>> {
  const { db, member, query } = context;
  let requests = selectRequests(context);
  if (query.jobId) requests = requests.where("jobId", "=", (await getJobInScope(db, member, query.jobId)).id);
  if (query.status) requests = requests.where("requests.status", "=", query.status);
  return fetchPage(requests, query, ["requests.status", "requests.sortKey", "requests.id"]);
}

function selectRequest(context: MemberContext, id: string): RequestQuery {
  return selectRequests(context).where("requests.id", "=", id);
}

export async function isRequestInScope(context: MemberContext, id: string): Promise<boolean> {
  return (await selectRequest(context, id).executeTakeFirst()) !== undefined;
}

export function getRequest(context: MemberContext, id: string): Promise<WorkRequest> {
  return selectRequest(context, id).executeTakeFirstOrThrow(() => createNotFoundError("request", id));
}

/** Serialises the status changes of one request, across processes. */
export function lockRequest(context: MemberContext, id: string): Promise<WorkRequest> {
  return selectRequest(context, id)
    .forUpdate("requests")
    .executeTakeFirstOrThrow(() => createNotFoundError("request", id));
}
