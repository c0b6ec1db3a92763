import { readFile } from "node:fs/promises";
import { surveyRoutes } from "@crewpost/core/surveys/routes";
import { buildResponseBody, createSurvey } from "@crewpost/dev/api/surveyActions";
import { expect } from "@playwright/test";
import { drawOnSignaturePad } from "./fileActions";
import {
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  selectOption,
  selectOptions,
  test
} from "./fixtures";

const getRadio = (scope, name) => scope.getByRole("radio", { name, exact: true });
const getQuestionEditor = (page, number) => page.getByRole("group", { name: `Question ${number}` });

async function submitAnswers(page, buttonLabel) {
  await getButton(page, buttonLabel).click();
  await getButton(page, "Submit").click();
}

async function signAnswers(page) {
  await drawOnSignaturePad(page);
  await getButton(page, "Sign").click();
  await expect(getText(page, "Thank you. You have answered this survey.")).toBeVisible();
}

test("an admin builds a survey, a customer answers and signs it and is refused a second answer, and the admin reads the results", async ({
  organisation,
  openApp
}) => {
  const { customerAccountId } = await organisation.createJob();
  const customer = await organisation.createMember("customer", { name: "Priya Raman", customerAccountId });

  const { page: adminPage } = await openApp({ actor: organisation.admin });
  await openTab(adminPage, "Admin");
  await getButton(adminPage, /^Surveys/).click();
  await getButton(adminPage, "New survey").click();
  await fillFields(adminPage, { Title: "Service review", Question: "How clean is the lobby?" });
  await getButton(adminPage, "Add question").click();
  await fillFields(getQuestionEditor(adminPage, 2), { Question: "Anything else?" });
  await getRadio(getQuestionEditor(adminPage, 2), "Text").click();
  await getQuestionEditor(adminPage, 2).getByRole("checkbox", { name: "Answer required" }).click();
  await getButton(adminPage, "Add question").click();
  await getRadio(getQuestionEditor(adminPage, 3), "Choice").click();
  await fillFields(getQuestionEditor(adminPage, 3), {
    Question: "Would you recommend us?",
    "Choice 1": "Yes"
  });
  await getButton(getQuestionEditor(adminPage, 3), "Move up").click();
  await selectOptions(adminPage, "Jobs", ["Test Tower"]);
  await expect(getText(adminPage, "Goes to 1 person")).toBeVisible();
  await adminPage.getByRole("checkbox", { name: "Ask for a signature" }).click();
  await getButton(adminPage, "Send survey").click();
  await expect(getText(getQuestionEditor(adminPage, 2), "Enter at least two choices.")).toBeVisible();
  await fillFields(adminPage, { "Choice 2": "No" });
  await getButton(adminPage, "Send survey").click();
  await getButton(adminPage, /^Service review/).click();
  await expect(getText(adminPage, "No responses yet")).toBeVisible();

  const [firstPhone, secondPhone] = [await openApp({ actor: customer }), await openApp({ actor: customer })];
  await getButton(secondPhone.page, /^Service review/).click();
  await secondPhone.setApiReachable(false);

  const { page } = firstPhone;
  await openTab(page, "Inspections");
  await getButton(page, /^Service review/).click();
  await getRadio(page, "4 out of 5").click();
  await getButton(page, "Submit and sign").click();
  await expect(getText(page, "Check question 2.")).toBeVisible();
  await getRadio(page, "Yes").click();
  await fillFields(page, { "Your answer": " Thank <b>María</b> " });
  await submitAnswers(page, "Submit and sign");
  await signAnswers(page);
  await expect(getText(page, "Queued")).toBeHidden();

  await getRadio(secondPhone.page, "2 out of 5").click();
  await getRadio(secondPhone.page, "No").click();
  await submitAnswers(secondPhone.page, "Submit and sign");
  await secondPhone.setApiReachable(true);
  await secondPhone.page.goto("/app/unsent");
  await expect(getText(secondPhone.page, /You have already answered this survey/)).toBeVisible();
  await expect(getText(secondPhone.page, /How clean is the lobby\? — 2/)).toBeVisible();

  for (const text of ["1 of 1", "4.0", "Thank <b>María</b>"])
    await expect(getText(adminPage, text)).toBeVisible();
  await expect(adminPage.getByRole("progressbar", { name: "Yes" })).toHaveAttribute("aria-valuenow", "100");
  const [download] = await Promise.all([
    adminPage.waitForEvent("download"),
    getButton(adminPage, "Export CSV").click()
  ]);
  expect(await readFile(await download.path(), "utf8")).toMatch(
    /Priya Raman,Customer,[\d-]{10},4,Yes,Thank <b>María<\/b>\r\n$/
  );
  await getButton(adminPage, "Responses").click();
  await getButton(adminPage, /^Priya Raman.*Signed/).click();
  await expect(adminPage.getByRole("heading", { name: "Signature" })).toBeVisible();
});

test("an employee resumes a draft after a restart, answers and signs offline, and the server gets it once", async ({
  organisation,
  openApp
}) => {
  const jobIds = [(await organisation.createJob()).id, (await organisation.createJob({ name: "Clinic" })).id];
  const employee = await organisation.createMember("employee", { grants: ["inspections.perform"], jobIds });
  const survey = await createSurvey(organisation.admin, {
    jobIds,
    requiresSignature: true,
    questions: [
      { type: "rating", text: "How is your equipment?" },
      { type: "text", text: "What is missing?" }
    ]
  });
  const { page, setApiReachable } = await openApp({ actor: employee });
  await expect(getText(page, "Surveys for you")).toBeVisible();
  await setApiReachable(false);
  await getButton(page, /^Service check/).click();
  await selectOption(page, "Which site are your answers about\\?", "Clinic");
  await getRadio(page, "3 out of 5").click();
  await fillFields(page, { "Your answer": "A mop" });

  await page.goto("/app/today");
  await getButton(page, /^Service check.*Draft saved/).click();
  await expect(getRadio(page, "3 out of 5")).toBeChecked();
  await expect(getField(page, "Your answer")).toHaveValue("A mop");
  await submitAnswers(page, "Submit and sign");
  await expect(getButton(page, "Sign")).toBeVisible();

  await page.goto("/app/today");
  await getButton(page, /^Service check.*Needs your signature/).click();
  await getButton(page, "Sign your answers").click();
  await signAnswers(page);
  await expect(getText(page, "Queued")).toBeVisible();
  await getButton(page, "Done").click();
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  await expect(getText(page, "Surveys for you")).toBeHidden();

  await setApiReachable(true);
  await page.reload();
  await expect
    .poll(() => organisation.admin.call(surveyRoutes.listSurveyResponses, { params: { id: survey.id } }))
    .toMatchObject({
      items: [
        {
          jobName: "Clinic",
          answers: [{ value: 3 }, { value: "A mop" }],
          signature: { signerId: employee.id }
        }
      ]
    });
});

test("an admin finds an answered survey's questions fixed, closes it, and duplicates it to ask again", async ({
  organisation,
  openApp
}) => {
  const { id: jobId, customerAccountId } = await organisation.createJob();
  const customer = await organisation.createMember("customer", { customerAccountId });
  const survey = await createSurvey(organisation.admin, { jobIds: [jobId] });
  await customer.call(surveyRoutes.submitSurveyResponse, { body: buildResponseBody(survey, jobId, [4]) });

  const { page } = await openApp({ actor: organisation.admin, path: "surveys" });
  await getButton(page, /^Service check/).click();
  await getButton(page, "Edit").click();
  await expect(getText(page, /the questions are fixed/)).toBeVisible();
  await fillFields(page, { Title: "January check" });
  await getButton(page, "Save").click();
  await getButton(page, "Close survey").click();
  await getButton(page.getByRole("dialog"), "Close survey").click();
  await expect(getText(page, "Closed")).toBeVisible();

  await getButton(page, "Duplicate").click();
  await expect(getField(page, "Question")).toHaveValue("How clean is the lobby?");
  await fillFields(page, { Title: "April check" });
  await getButton(page, "Send survey").click();
  await expect(getButton(page, /^April check.*0 responses/)).toBeVisible();
  expect((await customer.call(surveyRoutes.listSurveyAssignments)).items).toMatchObject([
    { title: "April check", response: null }
  ]);
});

test("a customer who opens an unanswered survey from the list can answer it, and filters by site", async ({
  organisation,
  openApp
}) => {
  const { id, customerAccountId } = await organisation.createJob();
  const secondJob = await organisation.createJob({ name: "Clinic", customerAccountId });
  const actor = await organisation.createMember("customer", { customerAccountId });
  await createSurvey(organisation.admin, { jobIds: [id, secondJob.id] });

  const { page } = await openApp({ actor, path: "surveys" });
  await getButton(page, /^Service check/).click();
  await expect(getButton(page, /^Site.*All sites/)).toBeVisible();
  await getButton(page, "Answer this survey").click();
  await expect(getRadio(page, "4 out of 5")).toBeVisible();
});
