import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import type { Page } from "@crewpost/core/api/list";
import { buildPath } from "@crewpost/core/api/route";
import { payRoutes, payTopic } from "@crewpost/core/pay/routes";
import type { PayDocument, PayUpload } from "@crewpost/core/pay/schemas";
import type { Selectable, SelectQueryBuilder } from "kysely";
import { recordAuditEvents } from "../../shared/audit/recordAuditEvents";
import { getEmployeeInScope } from "../../shared/authorization/scope";
import { isAnyOf } from "../../shared/database/expressions";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB, PayDocuments } from "../../shared/database/schema.generated";
import { attachFiles } from "../../shared/files/fileOwners";
import { deleteFiles } from "../../shared/files/fileStorage";
import type { HandlerContext, MemberContext } from "../../shared/http/bindRoute";
import { selectStaff } from "./balances";

type StoredPayDocument = Selectable<PayDocuments>;

export function addPdfUrl(document: StoredPayDocument): PayDocument {
  return { ...document, pdfUrl: buildPath(payRoutes.getPayDocumentPdf, document) };
}

/** Every read of a pay document's content starts here, whatever the caller's role. */
function selectOwnDocuments({
  db,
  member
}: MemberContext): SelectQueryBuilder<DB, "payDocuments", StoredPayDocument> {
  return db.selectFrom("payDocuments").selectAll().where("employeeId", "=", member.id);
}

export function getOwnDocument(context: MemberContext, id: string): Promise<StoredPayDocument> {
  return selectOwnDocuments(context)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("pay document", id));
}

export async function listOwnDocuments(
  context: HandlerContext<typeof payRoutes.listPayDocuments>
): Promise<Page<PayDocument>> {
  const documents = selectOwnDocuments(context).where((eb) => eb.and({ kind: context.query.kind }));
  const page = await fetchPage(documents, context.query, ["period", "uploadedAt", "id"], "desc");
  return { ...page, items: page.items.map(addPdfUrl) };
}

export async function listUploads(
  context: HandlerContext<typeof payRoutes.listPayUploads>
): Promise<Page<PayUpload>> {
  const { db, member, query } = context;
  let uploads = db
    .selectFrom("payDocuments")
    .innerJoin("memberships", "memberships.id", "payDocuments.employeeId")
    .selectAll("payDocuments")
    .select(["name as employeeName", "employeeNumber"])
    .where("payDocuments.orgId", "=", member.orgId);
  if (query.search) {
    // Given the ids, the planner reads those employees' documents instead of everyone's.
    const employees = await selectStaff(context, query.search).select("id").execute();
    const employeeIds = employees.map(({ id }) => id);
    uploads = uploads.where(isAnyOf("employeeId", employeeIds));
  }
  return fetchPage(uploads, query, ["uploadedAt", "payDocuments.id"], "desc");
}

async function announceChange(
  context: MemberContext,
  action: string,
  document: StoredPayDocument
): Promise<void> {
  const { id, employeeId, kind, period, fileName } = document;
  await recordAuditEvents(context, [
    { action, subjectId: id, details: { employeeId, kind, period, fileName } }
  ]);
  context.publishChange(payTopic, { membershipIds: [employeeId] });
}

/** Uploading a batch again after an interruption must not repeat the documents that had arrived. */
async function requireNewContent(
  { db }: MemberContext,
  { employeeId, period, fileId }: StoredPayDocument
): Promise<void> {
  const duplicate = await db
    .selectFrom("payDocuments")
    .innerJoin("files", "files.id", "payDocuments.fileId")
    .select("payDocuments.id")
    .where((eb) => eb.and({ employeeId, period }))
    .where("uploadHash", "=", db.selectFrom("files").select("uploadHash").where("id", "=", fileId))
    .executeTakeFirst();
  if (duplicate)
    throw new HttpError(
      409,
      "pay_document_exists",
      `pay document ${duplicate.id} has the content of file ${fileId}`
    );
}

export async function createDocument(
  context: HandlerContext<typeof payRoutes.createPayDocument>
): Promise<PayDocument> {
  const { db, member, body, now } = context;
  const document = { ...body, orgId: member.orgId, uploadedAt: now };
  await getEmployeeInScope(db, member, body.employeeId);
  // This owner type has no file read rule, so GET /files/:id refuses everyone from here on, the uploader included.
  await attachFiles(context, { type: "payDocument", id: body.id }, [body.fileId], "application/pdf");
  await requireNewContent(context, document);
  await db.insertInto("payDocuments").values(document).execute();
  await announceChange(context, "payDocument.created", document);
  return addPdfUrl(document);
}

export async function deleteDocument(context: MemberContext, id: string): Promise<void> {
  const { db, member } = context;
  const document = await db
    .deleteFrom("payDocuments")
    .where((eb) => eb.and({ orgId: member.orgId, id }))
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError("pay document", id));
  await deleteFiles(db, [document.fileId]);
  await announceChange(context, "payDocument.deleted", document);
}
