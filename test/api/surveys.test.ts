import { surveyRoutes } from "@crewpost/core/surveys/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { buildResponseBody, createSurvey, prepareSignRequest } from "@crewpost/dev/api/surveyActions";
import { drawBlankImage } from "@crewpost/dev/files/drawSignature";
import { uploadFile } from "@crewpost/dev/files/uploadFiles";
import { beforeEach, describe, expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";
import { takeMail } from "../support/takeMail";
import { waitUntil } from "../support/waitUntil";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });
let organisation, admin, job, employee, customer;

beforeEach(async () => {
  organisation = await setUpOrganisation(server);
  admin = organisation.admin;
  job = await organisation.createJob();
  employee = await organisation.createMember("employee", {
    grants: ["inspections.perform"],
    jobIds: [job.id]
  });
  customer = await organisation.createMember("customer", { customerAccountId: job.customerAccountId });
});

const createJobSurvey = (fields = {}) => createSurvey(admin, { jobIds: [job.id], ...fields });
const updateSurvey = (survey, changes) =>
  admin.send(surveyRoutes.updateSurvey, { params: { id: survey.id }, body: { ...survey, ...changes } });
const submitResponse = (actor, survey, values, deviceTime?) =>
  actor.send(surveyRoutes.submitSurveyResponse, {
    body: buildResponseBody(survey, job.id, values, deviceTime)
  });
const listAssignments = async (actor) => (await actor.call(surveyRoutes.listSurveyAssignments)).items;
const getResults = ({ id }) => admin.call(surveyRoutes.getSurveyResults, { params: { id } });
const listNotifiedUserIds = ({ id }) =>
  server.pushGateway.sends
    .filter(({ data }) => data.params?.surveyId === id)
    .flatMap(({ userIds }) => userIds);

describe("recipients", () => {
  test("only the audience can see and answer a survey", async () => {
    const survey = await createJobSurvey({ audience: "staff" });
    expect(await listAssignments(employee)).toMatchObject([
      { id: survey.id, jobs: [{ id: job.id }], response: null }
    ]);
    for (const actor of [customer, admin]) {
      expect(await listAssignments(actor)).toEqual([]);
      expect((await submitResponse(actor, survey, [4])).status).toBe(404);
    }
    expect((await customer.call(surveyRoutes.listSurveys)).items).toEqual([]);
  });

  test("the count names the people who are left out for lack of the grant", async () => {
    await organisation.createMember("employee", { grants: ["clock"], jobIds: [job.id] });
    const body = { audience: "both", jobIds: [job.id] };
    expect(await admin.call(surveyRoutes.countSurveyRecipients, { body })).toEqual({
      recipientCount: 2,
      ungrantedCount: 1
    });
  });

  test("each recipient is notified once, also when an edit adds them, and a customer by mail too", async () => {
    const survey = await createJobSurvey({ audience: "staff" });
    await waitUntil(() => listNotifiedUserIds(survey).length > 0, "the employee's push");
    await updateSurvey(survey, { audience: "both" });
    expect((await takeMail(server.inbox, customer.email, /^Survey from Test Contractor$/)).text).toContain(
      "Service check"
    );
    await waitUntil(() => listNotifiedUserIds(survey).includes(customer.userId), "the customer's push");
    expect(listNotifiedUserIds(survey)).toEqual([employee.userId, customer.userId]);
  });
});

describe("answering", () => {
  test("a survey answered 4, replayed, then answered 2 on another phone has one response, 4", async () => {
    const survey = await createJobSurvey();
    const body = buildResponseBody(survey, job.id, [4]);
    expect((await employee.send(surveyRoutes.submitSurveyResponse, { body })).status).toBe(201);
    expect((await employee.send(surveyRoutes.submitSurveyResponse, { body })).status).toBe(200);
    expect(await submitResponse(employee, survey, [2])).toMatchObject({
      status: 409,
      body: { code: "survey_already_answered" }
    });
    expect(await getResults(survey)).toMatchObject({ responseCount: 1, questions: [{ average: 4 }] });
  });

  test("of five simultaneous responses by one person, one is stored", async () => {
    const survey = await createJobSurvey();
    const results = await Promise.all(
      [1, 2, 3, 4, 5].map((rating) => submitResponse(customer, survey, [rating]))
    );
    expect(results.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
  });

  test("a missing, out-of-range, repeated or unknown answer is refused", async () => {
    const survey = await createJobSurvey();
    const body = buildResponseBody(survey, job.id, [4]);
    const [answer] = body.answers;
    for (const answers of [
      [],
      [{ ...answer, value: 6 }],
      [answer, answer],
      [answer, { questionId: job.id, value: 4 }]
    ])
      expect(
        (await employee.send(surveyRoutes.submitSurveyResponse, { body: { ...body, answers } })).status
      ).toBe(400);
    expect((await getResults(survey)).responseCount).toBe(0);
  });
});

describe("closing", () => {
  test("an answer given on the closing date is accepted days later, and one given after it is refused", async () => {
    const survey = await createJobSurvey({ closesOn: "2027-01-12" });
    server.clock.setInstant("2027-01-15T18:00:00Z");
    expect(await listAssignments(customer)).toEqual([]);
    expect((await submitResponse(employee, survey, [4], "2027-01-13T05:59:00Z")).body.submittedAt).toBe(
      "2027-01-13T05:59:00.000Z"
    );
    expect((await submitResponse(customer, survey, [4], "2027-01-13T06:00:00Z")).body.code).toBe(
      "survey_closed"
    );
  });

  test("a survey that an admin closed accepts only answers given before that", async () => {
    const survey = await createJobSurvey();
    server.clock.setInstant("2027-01-12T20:00:00Z");
    await admin.call(surveyRoutes.closeSurvey, { params: { id: survey.id } });
    expect(await listAssignments(customer)).toEqual([]);
    expect((await submitResponse(employee, survey, [4], "2027-01-12T19:59:00Z")).status).toBe(201);
    expect((await submitResponse(customer, survey, [4], "2027-01-12T20:00:00Z")).body.code).toBe(
      "survey_closed"
    );
  });

  test("a new closing date cannot be in the past, but an unchanged one can", async () => {
    const survey = await createJobSurvey({ closesOn: "2027-01-12" });
    server.clock.setInstant("2027-01-15T18:00:00Z");
    expect((await updateSurvey(survey, { closesOn: "2027-01-14" })).body.fields).toEqual({
      closesOn: "closing_date_past"
    });
    expect((await updateSurvey(survey, { title: "January check" })).body.title).toBe("January check");
  });
});

describe("editing", () => {
  const rewordedQuestions = [{ type: "rating", text: "How clean is the kitchen?" }];

  test("the questions are fixed once someone has answered, and the rest is not", async () => {
    const survey = await createJobSurvey();
    const { body: response } = await submitResponse(employee, survey, [4]);
    expect((await updateSurvey(survey, { questions: rewordedQuestions })).body.code).toBe(
      "survey_questions_fixed"
    );
    expect((await updateSurvey(survey, { title: "Renamed", requiresSignature: true })).status).toBe(200);
    expect(await admin.call(surveyRoutes.getSurveyResponse, { params: { id: response.id } })).toEqual(
      response
    );
  });

  test("an offline answer to a question that was reworded meanwhile is kept under its own wording", async () => {
    const survey = await createJobSurvey();
    const { body: editedSurvey } = await updateSurvey(survey, { questions: rewordedQuestions });
    await submitResponse(employee, survey, [5]);
    await submitResponse(customer, editedSurvey, [2]);
    expect((await getResults(survey)).questions).toMatchObject([
      { question: { text: "How clean is the kitchen?" }, isCurrent: true, average: 2 },
      { question: { text: "How clean is the lobby?" }, isCurrent: false, average: 5 }
    ]);
  });
});

describe("signing", () => {
  let response;
  beforeEach(async () => {
    const survey = await createJobSurvey({ requiresSignature: true, closesOn: "2027-01-12" });
    response = (await submitResponse(customer, survey, [4])).body;
  });

  async function signResponse(signer, signedResponse, changes = {}) {
    const { params, body } = await prepareSignRequest(signer, signedResponse);
    return signer.send(surveyRoutes.signSurveyResponse, { params, body: { ...body, ...changes } });
  }

  test("an unsigned response stays assigned after the closing date, and is signed once", async () => {
    server.clock.setInstant("2027-01-15T18:00:00Z");
    expect(await listAssignments(customer)).toMatchObject([
      { response: { id: response.id, signature: null } }
    ]);
    expect((await signResponse(customer, response)).body.signature).toMatchObject({
      signerId: customer.id,
      signerName: "Test customer"
    });
    expect(await listAssignments(customer)).toEqual([]);
    expect((await signResponse(customer, response)).body.code).toBe("survey_signature_not_needed");
  });

  test("a blank signature, one for other answers and one by a colleague are refused", async () => {
    const fileId = await uploadFile(customer, await drawBlankImage("white"));
    const otherAnswers = [{ ...response.answers[0], value: 5 }];
    const colleague = await organisation.createMember("customer", {
      customerAccountId: job.customerAccountId
    });
    expect((await signResponse(customer, response, { fileId })).body.code).toBe("blank_signature");
    expect((await signResponse(customer, { ...response, answers: otherAnswers })).body.code).toBe(
      "signed_content_changed"
    );
    expect((await signResponse(colleague, response)).status).toBe(404);
    expect(await listAssignments(customer)).toMatchObject([{ response: { signature: null } }]);
  });
});
