import type { Deficiency } from "@crewpost/core/deficiencies/schemas";
import type { Inspection } from "@crewpost/core/inspections/schemas";
import { maxTemplateItemCount } from "@crewpost/core/inspectionTemplates/schemas";
import type { Language } from "@crewpost/core/values/fields";
import { readImages } from "../../../shared/files/fileStorage";
import type { MemberContext } from "../../../shared/http/bindRoute";
import { listDeficiencies } from "../../deficiencies/deficiencyQueries";
import { getInspection } from "../inspectionQueries";
import { type ReportTexts, reportTexts } from "./reportTexts";

/** A report is sent on to the customer, so it holds only what a customer may see, whoever requests it. */
export interface ReportContent {
  texts: ReportTexts;
  organisationName: string;
  customerName: string;
  address: string;
  inspection: Omit<Inspection, "location">;
  deficiencies: Deficiency[];
  formatDate(date: string): string;
  formatInstant(instant: string): string;
  /** Maps file ids to JPEGs. */
  readThumbnails(fileIds: readonly string[]): Promise<Map<string, Buffer>>;
}

export async function loadReportContent(
  context: MemberContext,
  inspectionId: string,
  language: Language
): Promise<ReportContent> {
  const { db, member } = context;
  const inspection = await getInspection(context, inspectionId);
  const { customerName, address } = await db
    .selectFrom("inspections")
    .innerJoin("jobs", "jobs.id", "inspections.jobId")
    .innerJoin("customerAccounts", "customerAccounts.id", "inspections.customerAccountId")
    .select(["customerAccounts.name as customerName", "jobs.address"])
    .where("inspections.id", "=", inspectionId)
    .executeTakeFirstOrThrow();
  const deficiencies = await listDeficiencies(context, { inspectionId, limit: maxTemplateItemCount });
  const locale = `${language}-US`;
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: "medium", timeZone: "UTC" });
  const instantFormat = new Intl.DateTimeFormat(locale, {
    dateStyle: "medium",
    timeStyle: "short",
    timeZone: inspection.timezone
  });
  return {
    texts: reportTexts[language],
    organisationName: member.organisation.name,
    customerName,
    address,
    inspection,
    deficiencies: deficiencies.items,
    formatDate: (date) => dateFormat.format(new Date(date)),
    formatInstant: (instant) => instantFormat.format(new Date(instant)),
    readThumbnails: (fileIds) => readImages(db, fileIds, "thumbnail")
  };
}
