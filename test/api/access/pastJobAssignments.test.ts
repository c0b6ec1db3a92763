import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { requestRoutes } from "@crewpost/core/requests/routes";
import { surveyRoutes } from "@crewpost/core/surveys/routes";
import { createWorkInputBuilder } from "@crewpost/dev/api/createWorkInputBuilder";
import { buildInspectionBody, prepareSignature } from "@crewpost/dev/api/inspectionActions";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { buildResponseBody, createSurvey } from "@crewpost/dev/api/surveyActions";
import { beforeEach, expect, test } from "vitest";
import { registerTestServer } from "../../support/registerTestServer";
import { setUpInspectionSite } from "../../support/setUpInspectionSite";

const beforeRemoval = "2027-01-12T17:00:00Z";
const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });
const { buildRequest } = createWorkInputBuilder(server);

let site, supervisor, survey;
beforeEach(async () => {
  site = await setUpInspectionSite(server, await setUpOrganisation(server));
  supervisor = site.supervisor;
  survey = await createSurvey(site.admin, { jobIds: [site.job.id] });
  await site.admin.call(membershipRoutes.updateMembership, {
    params: { id: supervisor.id },
    body: {
      name: "Sam",
      role: "supervisor",
      grants: ["jobs.view", "inspections.perform", "requests.submit"],
      jobIds: []
    }
  });
  server.clock.setInstant("2027-01-20T18:00:00Z");
});

async function sendQueuedWork(deviceTime) {
  const jobId = site.job.id;
  const results = await Promise.all([
    supervisor.send(inspectionRoutes.createInspection, {
      body: buildInspectionBody(site.buildFields([2], { deviceTime }))
    }),
    supervisor.send(requestRoutes.createRequest, buildRequest(jobId, { deviceTime })),
    supervisor.send(surveyRoutes.submitSurveyResponse, {
      body: buildResponseBody(survey, jobId, [4], deviceTime)
    })
  ]);
  return results.map(({ status }) => status);
}

test("an inspection, a request and a survey response from before a job was unassigned arrive", async () => {
  expect(await sendQueuedWork(beforeRemoval)).toEqual([201, 201, 201]);
});

test("those from after it are refused", async () => {
  expect(await sendQueuedWork("2027-01-12T18:00:01Z")).toEqual([404, 404, 404]);
});

test("after 30 days an earlier device time no longer counts", async () => {
  // Keeps the token from expiring.
  await supervisor.call(inspectionRoutes.listInspections);
  server.clock.setInstant("2027-02-11T18:00:01Z");
  expect(await sendQueuedWork(beforeRemoval)).toEqual([404, 404, 404]);
});

test("both queued signatures arrive, and neither the job nor the inspection becomes readable", async () => {
  const inspection = await site.submitScores([5], { deviceTime: beforeRemoval });
  for (const route of [inspectionRoutes.signInspection, inspectionRoutes.signOffInspection])
    await supervisor.call(route, await prepareSignature(supervisor, inspection, "Andrés Muñoz"));

  const params = { id: inspection.id };
  expect((await site.customer.call(inspectionRoutes.getInspection, { params })).isSignedOff).toBe(true);
  expect((await supervisor.send(inspectionRoutes.getInspection, { params })).status).toBe(404);
  expect((await supervisor.send(jobRoutes.getJob, { params: { id: site.job.id } })).status).toBe(404);
});
