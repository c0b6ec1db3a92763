import { fileRoutes } from "@crewpost/core/files/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { surveyRoutes } from "@crewpost/core/surveys/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { buildResponseBody, createSurvey, prepareSignRequest } from "@crewpost/dev/api/surveyActions";
import { beforeEach, expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });
let tower, clinic, survey, people, responses;

beforeEach(async () => {
  const organisation = await setUpOrganisation(server);
  tower = await organisation.createJob({ name: "Peña Tower", jobNumber: "0101" });
  clinic = await organisation.createJob({ name: "Clinic" });
  people = { Admin: organisation.admin };
  responses = {};
  survey = await createSurvey(organisation.admin, {
    jobIds: [tower.id, clinic.id],
    requiresSignature: true,
    questions: [
      { type: "rating", text: "Overall?" },
      { type: "choice", text: "Again?", choices: ["Yes", "No", "Maybe"] },
      { type: "text", text: "Notes", required: false }
    ]
  });
  for (const [name, role, job, values] of [
    ["Ana", "employee", tower, [2, "No", "-mop lobby"]],
    ["Bo", "employee", tower, null],
    ["Sue", "supervisor", tower, null],
    ["Cal", "customer", tower, [5, "Yes", "=2+3"]],
    ["Cy", "customer", tower, null],
    ["Dee", "customer", clinic, [4, "Yes", null]]
  ]) {
    people[name] = await organisation.createMember(role, {
      name,
      grants: ["inspections.perform"],
      jobIds: role === "customer" ? [] : [job.id],
      customerAccountId: job.customerAccountId
    });
    if (!values) continue;
    const body = buildResponseBody(survey, job.id, values);
    responses[name] = await people[name].call(surveyRoutes.submitSurveyResponse, { body });
  }
});

const readSurvey = (name, route, query = {}) =>
  people[name].call(route, { params: { id: survey.id }, query });
const listRespondentNames = async (name, query?) =>
  (await readSurvey(name, surveyRoutes.listSurveyResponses, query)).items
    .map((item) => item.respondentName)
    .sort();
const signResponse = async (name) =>
  people[name].call(surveyRoutes.signSurveyResponse, await prepareSignRequest(people[name], responses[name]));

test("the results give the response rate, the average and each distribution", async () => {
  const { responseCount, recipientCount, questions } = await readSurvey(
    "Admin",
    surveyRoutes.getSurveyResults
  );
  expect([responseCount, recipientCount]).toEqual([3, 6]);
  expect(
    questions.map(({ answerCount, average, distribution }) => [
      answerCount,
      average,
      distribution.map(({ value, count }) => `${value}: ${count}`)
    ])
  ).toEqual([
    [3, 3.7, ["5: 1", "4: 1", "3: 0", "2: 1", "1: 0"]],
    [3, null, ["Yes: 2", "No: 1", "Maybe: 0"]],
    [2, null, []]
  ]);
});

test("results and responses can be narrowed to a job, an audience or a question", async () => {
  expect(
    await readSurvey("Admin", surveyRoutes.getSurveyResults, { jobId: tower.id, audience: "customers" })
  ).toMatchObject({
    responseCount: 1,
    recipientCount: 2,
    questions: [{ average: 5 }, {}, {}]
  });
  expect(await listRespondentNames("Admin", { audience: "staff" })).toEqual(["Ana"]);
  expect(await listRespondentNames("Admin", { questionId: survey.questions[2].id })).toEqual(["Ana", "Cal"]);
});

test.each([
  ["an admin", "Admin", ["Ana", "Cal", "Dee"], 6, 3.7],
  ["a supervisor", "Sue", ["Ana", "Cal"], 5, 3.5],
  ["a customer", "Cy", ["Cal"], 2, 5],
  ["another account's customer", "Dee", ["Dee"], 1, 4],
  ["an employee", "Ana", ["Ana"], 1, 2],
  ["an employee who has not answered", "Bo", [], 1, null]
])(
  "%s (%s) receives only the responses of %j, by every route",
  async (_role, name, expectedNames, expectedRecipientCount, expectedAverage) => {
    expect(await listRespondentNames(name)).toEqual(expectedNames);
    expect(await readSurvey(name, surveyRoutes.getSurveyResults)).toMatchObject({
      responseCount: expectedNames.length,
      recipientCount: expectedRecipientCount,
      questions: [{ average: expectedAverage }, {}, {}]
    });
    expect((await people[name].call(surveyRoutes.listSurveys)).items).toMatchObject([
      { responseCount: expectedNames.length }
    ]);
    const csv = String(await readSurvey(name, surveyRoutes.exportSurveyResponses));
    for (const respondentName of Object.keys(responses)) {
      const { id, signature } = await signResponse(respondentName);
      const isReadable = expectedNames.includes(respondentName);
      const results = [
        await people[name].send(surveyRoutes.getSurveyResponse, { params: { id } }),
        await people[name].send(fileRoutes.getFile, { params: { id: signature.fileId } })
      ];
      expect(results.map(({ status }) => status)).toEqual(isReadable ? [200, 200] : [404, 404]);
      expect(csv.includes(`,${respondentName},`)).toBe(isReadable);
    }
  }
);

test("a customer receives neither another account's jobs nor staff answers by filtering for them", async () => {
  expect((await readSurvey("Cy", surveyRoutes.getSurvey)).jobIds).toEqual([tower.id]);
  expect((await people.Cy.call(surveyRoutes.listSurveyAssignments)).items).toMatchObject([
    { jobs: [{ id: tower.id }], response: null }
  ]);
  expect(await listRespondentNames("Cy", { audience: "staff" })).toEqual([]);
});

test("a job that moves to another account does not bring the previous account's answers", async () => {
  await people.Admin.call(jobRoutes.updateJob, {
    params: { id: tower.id },
    body: { ...tower, customerAccountId: clinic.customerAccountId }
  });
  expect(await listRespondentNames("Dee")).toEqual(["Dee"]);
});

test("the answers of an employee who becomes a customer remain staff answers", async () => {
  await people.Admin.call(membershipRoutes.updateMembership, {
    params: { id: people.Ana.id },
    body: {
      name: "Ana",
      role: "customer",
      grants: ["inspections.perform"],
      jobIds: [],
      customerAccountId: tower.customerAccountId
    }
  });
  expect(await listRespondentNames("Cy")).toEqual(["Cal"]);
  expect(await listRespondentNames("Ana")).toEqual(["Cal"]);
  expect((await people.Ana.call(surveyRoutes.listSurveyAssignments)).items).toEqual([]);
});

test("the CSV has a column for each question, local times, and notes that open as text", async () => {
  await signResponse("Cal");
  const [header, ...rows] = String(await readSurvey("Sue", surveyRoutes.exportSurveyResponses))
    .trimEnd()
    .split("\r\n");
  expect(header).toBe("\ufeffDate,Time,Job,Job number,Name,Respondent,Signed on,Overall?,Again?,Notes");
  expect(rows.sort()).toEqual([
    `2027-01-12,12:00,Peña Tower,"=""0101""",Ana,Staff,,2,No,'-mop lobby`,
    `2027-01-12,12:00,Peña Tower,"=""0101""",Cal,Customer,2027-01-12,5,Yes,'=2+3`
  ]);
});
