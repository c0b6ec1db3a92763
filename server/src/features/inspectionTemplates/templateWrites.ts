import { isDeepStrictEqual } from "node:util";
import { inspectionTemplateTopic } from "@crewpost/core/inspectionTemplates/routes";
import type { InspectionTemplate, TemplateFields } from "@crewpost/core/inspectionTemplates/schemas";
import { requireJobsInScope } from "../../shared/authorization/requireJobsInScope";
import type { MemberContext } from "../../shared/http/bindRoute";
import { getTemplate } from "./templateQueries";

async function insertVersion(
  context: MemberContext,
  template: InspectionTemplate
): Promise<InspectionTemplate> {
  const { db, member, now } = context;
  const { id, version, name, items, jobIds } = template;
  // An array column has no foreign key to make this check.
  await requireJobsInScope(db, member, jobIds);
  await db
    .insertInto("inspectionTemplateVersions")
    .values({
      orgId: member.orgId,
      templateId: id,
      version,
      name,
      items: JSON.stringify(items),
      jobIds,
      createdAt: now
    })
    .execute();
  context.publishChange(inspectionTemplateTopic);
  return template;
}

export async function createTemplate(
  context: MemberContext,
  id: string,
  { name, items, jobIds = [] }: TemplateFields
): Promise<InspectionTemplate> {
  await context.db
    .insertInto("inspectionTemplates")
    .values({ id, orgId: context.member.orgId, version: 1 })
    .execute();
  return insertVersion(context, { id, version: 1, name, items, jobIds, archivedAt: null });
}

export async function updateTemplate(
  context: MemberContext,
  id: string,
  { name, items, jobIds }: TemplateFields
): Promise<InspectionTemplate> {
  const { db, member } = context;
  // The lock is its own statement, so that the read below sees the version of a concurrent edit.
  await db
    .selectFrom("inspectionTemplates")
    .select("id")
    .where("orgId", "=", member.orgId)
    .where("id", "=", id)
    .forNoKeyUpdate()
    .execute();
  const current = await getTemplate(db, member.orgId, id);
  const edited = { ...current, name, items, jobIds: jobIds ?? current.jobIds };
  if (isDeepStrictEqual(edited, current)) return current;

  const version = current.version + 1;
  await db.updateTable("inspectionTemplates").set({ version }).where("id", "=", id).execute();
  return insertVersion(context, { ...edited, version });
}
