import { maxPageSize } from "@crewpost/core/api/list";
import type { FileResponse } from "@crewpost/core/api/route";
import { findAnswerValue } from "@crewpost/core/surveys/answers";
import type { ResponseFilter, Survey } from "@crewpost/core/surveys/schemas";
import { getLocalDate, getLocalTime } from "@crewpost/core/time/zones";
import type { Member } from "../../shared/authorization/authenticateToken";
import { createCsvFile, type CsvRow } from "../../shared/csv/createCsvFile";
import type { Db } from "../../shared/database/database";
import { listResponses, type ResponseRow } from "./responseQueries";
import { listQuestionResults } from "./surveyResults";

type Column = [header: string, getCell: (response: ResponseRow) => CsvRow[number]];

const respondentColumns: Column[] = [
  ["Date", ({ submittedAt, timezone }) => getLocalDate(submittedAt, timezone)],
  ["Time", ({ submittedAt, timezone }) => getLocalTime(submittedAt, timezone)],
  ["Job", ({ jobName }) => jobName],
  ["Job number", ({ jobNumber }) => jobNumber],
  ["Name", ({ respondentName }) => respondentName],
  ["Respondent", ({ isCustomer }) => (isCustomer ? "Customer" : "Staff")],
  ["Signed on", ({ signature, timezone }) => signature && getLocalDate(signature.signedAt, timezone)]
];

/** One row for each response, with one column for each question of the results. Times are in the job's zone. */
export async function exportResponses(
  db: Db,
  member: Member,
  survey: Survey,
  filter: ResponseFilter
): Promise<FileResponse> {
  const questionColumns = (await listQuestionResults(db, member, survey, filter)).map(
    ({ question, isCurrent }): Column => [
      isCurrent ? question.text : `${question.text} (earlier version)`,
      ({ answers }) => findAnswerValue(answers, question.id)
    ]
  );
  const columns = [...respondentColumns, ...questionColumns];

  async function* generateRowBatches(): AsyncGenerator<CsvRow[]> {
    let cursor: string | undefined;
    do {
      const page = await listResponses(db, member, survey.id, { ...filter, cursor, limit: maxPageSize });
      yield page.items.map((response) => columns.map(([, getCell]) => getCell(response)));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }

  return createCsvFile(
    `${survey.title}.csv`,
    columns.map(([header]) => header),
    generateRowBatches()
  );
}
