import type { Job } from "@crewpost/core/jobs/schemas";
import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { Survey } from "@crewpost/core/surveys/schemas";
import { addDays } from "@crewpost/core/time/dates";
import { addMilliseconds, dayMs, minuteMs } from "@crewpost/core/time/durations";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { Actor } from "../api/setUpOrganisation";
import { buildResponseBody, createSurvey, prepareSignRequest } from "../api/surveyActions";
import { demoTimeZone } from "./demoDirectory";
import type { Demo } from "./seedOrganisation";

type DemoResponse = [respondent: Actor, job: Job, ...values: (number | string | null)[]];

async function submitResponses({ server }: Demo, survey: Survey, responses: DemoResponse[]): Promise<void> {
  for (const [index, [respondent, job, ...values]] of responses.entries()) {
    const deviceTime = addMilliseconds(survey.createdAt, (index + 1) * 317 * minuteMs);
    server.clock.setInstant(deviceTime);
    const response = await respondent.call(surveyRoutes.submitSurveyResponse, {
      body: buildResponseBody(survey, job.id, values, deviceTime)
    });
    if (survey.requiresSignature)
      await respondent.call(surveyRoutes.signSurveyResponse, await prepareSignRequest(respondent, response));
  }
}

export async function seedSurveys(demo: Demo): Promise<void> {
  const { server, now, admin, employee, guard, customer } = demo;
  const { tower, plaza, clinic, warehouse } = demo.jobs;
  const jobIds = Object.values(demo.jobs).map(({ id }) => id);
  const today = getLocalDate(now, demoTimeZone);
  const createContact = (name: string, { id, customerAccountId }: Job): Promise<Actor> =>
    demo.createMember("customer", {
      name,
      email: `${name.toLowerCase().replace(" ", ".")}@crewpost.test`,
      customerAccountId,
      jobIds: [id]
    });
  const plazaContact = await createContact("Graham Whitlock", plaza);
  const clinicContact = await createContact("Elena Vargas", clinic);
  const warehouseContact = await createContact("Curtis Boyd", warehouse);

  server.clock.setInstant(addMilliseconds(now, -22 * dayMs));
  const siteSurvey = await createSurvey(admin, {
    title: "How is your site doing?",
    description: "Two minutes of your time help us decide where to put extra hours.",
    jobIds,
    closesOn: addDays(today, -12),
    questions: [
      { type: "rating", text: "How would you rate the site's overall condition?" },
      {
        type: "choice",
        text: "Which area needs the most attention?",
        choices: ["Entrances", "Restrooms", "Break rooms", "Loading dock"]
      },
      { type: "text", text: "What should we do differently?", required: false }
    ]
  });
  await submitResponses(demo, siteSurvey, [
    [customer, tower, 4, "Entrances", "Grit builds up in the lobby by noon. A second mopping would help."],
    [plazaContact, plaza, 3, "Restrooms", "The third-floor restrooms run out of towels on Thursdays."],
    [clinicContact, clinic, 5, "Entrances", "Nothing. Rosa is wonderful."],
    [warehouseContact, warehouse, 5, "Loading dock", null],
    [employee, tower, 4, "Restrooms", "A second vacuum on the upper floors would save many trips."],
    [guard, warehouse, 4, "Loading dock", "The light over dock 6 has been out for two weeks."]
  ]);

  server.clock.setInstant(addMilliseconds(now, -4 * dayMs));
  const customerSurvey = await createSurvey(admin, {
    title: "Quarterly service review",
    description: "Your signed review becomes part of our quarterly report to you.",
    audience: "customers",
    jobIds,
    closesOn: addDays(today, 17),
    requiresSignature: true,
    questions: [
      { type: "rating", text: "How would you rate the quality of our work?" },
      { type: "rating", text: "How well do we respond to your requests?" },
      { type: "choice", text: "Would you recommend us?", choices: ["Yes", "Not sure", "No"] },
      { type: "text", text: "Is there anyone you would like us to thank?", required: false }
    ]
  });
  await submitResponses(demo, customerSurvey, [
    [clinicContact, clinic, 5, 5, "Yes", "Rosa, for staying late after the pipe leak."],
    [plazaContact, plaza, 4, 3, "Yes", null]
  ]);

  server.clock.setInstant(addMilliseconds(now, -2 * dayMs));
  const staffSurvey = await createSurvey(admin, {
    title: "Equipment and safety",
    audience: "staff",
    jobIds,
    questions: [
      { type: "rating", text: "What condition is your equipment in?" },
      {
        type: "choice",
        text: "Do you have the supplies that you need?",
        choices: ["Always", "Most nights", "Rarely"]
      },
      { type: "text", text: "Does anything at your site feel unsafe?", required: false }
    ]
  });
  await submitResponses(demo, staffSurvey, [
    [guard, warehouse, 3, "Most nights", "The steps at gate 2 ice over after midnight."]
  ]);
}
