import { readdirSync, readFileSync } from "node:fs";
import type pg from "pg";

const featuresDirectory = new URL("../../mobile/src/features/", import.meta.url);

/** For each path parameter, a query for a record of `job` that `viewer` can open if they have the screen at all. */
const recordQueries: Record<string, string> = {
  jobId: "select job.id",
  customerAccountId: "select job.customer_account_id",
  membershipId: "select membership_id from membership_jobs where job_id = job.id",
  employeeId:
    "select employee_id from shifts where job_id = job.id and employee_id is not null order by employee_id = viewer.id desc",
  shiftId:
    "select id from shifts where job_id = job.id and start_at > now() and status = 'scheduled' order by start_at",
  templateId: "select template_id from inspections where job_id = job.id",
  inspectionId: "select id from inspections where job_id = job.id order by submitted_at desc",
  deficiencyId: "select id from deficiencies where job_id = job.id order by status",
  surveyId:
    "select id from surveys order by id in (select survey_id from survey_responses where customer_account_id is not distinct from viewer.customer_account_id) desc",
  openSurveyId:
    "select id from surveys order by (audience = 'customers') = (viewer.role = 'customer') desc, created_at desc",
  surveyResponseId:
    "select id from survey_responses order by membership_id = viewer.id desc, job_id = job.id desc",
  ticketId: "select id from tickets where job_id = job.id order by status = 'completed' desc",
  requestId: "select id from requests where job_id = job.id order by customer_account_id, status",
  invoiceId: "select id from invoices where job_id = job.id",
  payDocumentId: "select id from pay_documents order by employee_id = viewer.id desc",
  messageId: "select message_id from message_recipients order by membership_id = viewer.id desc",
  sentMessageId: "select id from messages order by sender_id = viewer.id desc",
  fileId:
    "select id from files where owner_type = 'instructions' and content_type = 'application/pdf' order by owner_id = job.id desc"
};

/** The results need a survey that has answers, and the runner one that is still open. */
const patternOverrides: Record<string, string> = { "surveys/:surveyId": "surveys/:openSurveyId" };

/** Read from the features' source, because their modules import React Native and cannot load in Node. */
function listPathPatterns(): string[] {
  return readdirSync(featuresDirectory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => /\bfeature\.tsx?$/.test(fileName))
    .sort()
    .flatMap(
      (fileName) =>
        readFileSync(new URL(fileName, featuresDirectory), "utf8").match(/(?<=\bpath: ")[^"]+/g) ?? []
    );
}

export interface ScreenAddress {
  pattern: string;
  /** Null if the database has no record for one of the parameters. */
  path: string | null;
}

/** Every stack screen of the app, with its required parameters filled and its optional ones left out. */
export async function listScreens(pool: pg.Pool, viewerId: string, jobId: string): Promise<ScreenAddress[]> {
  const columns = Object.entries(recordQueries).map(([name, query]) => `(${query} limit 1) as "${name}"`);
  const { rows } = await pool.query(
    `select ${columns.join(", ")} from memberships viewer, jobs job where viewer.id = $1 and job.id = $2`,
    [viewerId, jobId]
  );
  return listPathPatterns().map((pattern) => {
    const path = (patternOverrides[pattern] ?? pattern)
      .replace(/\/:\w+\?/g, "")
      .replace(/:(\w+)/g, (parameter, name) => rows[0][name] ?? parameter);
    return { pattern, path: path.includes(":") ? null : path };
  });
}
