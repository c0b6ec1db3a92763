import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import type { InspectionTemplate, TemplateItem } from "@crewpost/core/inspectionTemplates/schemas";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import type { Member } from "../../shared/authorization/authenticateToken";
import { isJobInScope } from "../../shared/authorization/scope";
import type { Db } from "../../shared/database/database";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";

type VersionQuery = SelectQueryBuilder<
  DB & { templates: DB["inspectionTemplates"]; versions: DB["inspectionTemplateVersions"] },
  "templates" | "versions",
  InspectionTemplate
>;

function selectVersions(db: Db, orgId: string): VersionQuery {
  return db
    .selectFrom("inspectionTemplates as templates")
    .innerJoin("inspectionTemplateVersions as versions", "versions.templateId", "templates.id")
    .select(["id", "versions.version", "name", "items", "jobIds", "archivedAt"])
    .where("templates.orgId", "=", orgId)
    .$narrowType<{ items: TemplateItem[] }>();
}

function selectLatestVersions(db: Db, orgId: string): VersionQuery {
  return selectVersions(db, orgId).whereRef("versions.version", "=", "templates.version");
}

function appliesToAnyJob(jobIds: readonly string[]): RawBuilder<boolean> {
  return sql<boolean>`(versions.job_ids = '{}' or versions.job_ids && ${jobIds}::uuid[])`;
}

export async function listTemplates(
  db: Db,
  member: Member,
  query: PageQuery & { archived: boolean }
): Promise<Page<InspectionTemplate>> {
  let templates = selectLatestVersions(db, member.orgId).where(
    "archivedAt",
    query.archived ? "is not" : "is",
    null
  );
  if (member.jobIds) templates = templates.where(appliesToAnyJob(member.jobIds));
  const page = await fetchPage(templates, query, [sql`fold_text(name)`, "id"]);
  const items = page.items.map((template) => ({
    ...template,
    jobIds: template.jobIds.filter((jobId) => isJobInScope(member, jobId))
  }));
  return { ...page, items };
}

/** The latest version with all of its jobs, so it is for admins only. */
export function getTemplate(db: Db, orgId: string, id: string): Promise<InspectionTemplate> {
  return selectLatestVersions(db, orgId)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("inspection template", id));
}

/** A version that applied to the job, even if the template has since been changed or archived. */
export function getTemplateVersion(
  db: Db,
  orgId: string,
  { templateId, templateVersion, jobId }: { templateId: string; templateVersion: number; jobId: string }
): Promise<InspectionTemplate> {
  return selectVersions(db, orgId)
    .where("id", "=", templateId)
    .where("versions.version", "=", templateVersion)
    .where(appliesToAnyJob([jobId]))
    .executeTakeFirstOrThrow(() =>
      createNotFoundError(`version ${templateVersion} of inspection template`, templateId)
    );
}
