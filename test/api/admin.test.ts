import { adminRoutes } from "@crewpost/core/admin/routes";
import { postShift } from "@crewpost/dev/api/createShifts";
import { createTemplate } from "@crewpost/dev/api/inspectionActions";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer({ now: "2027-01-13T12:00:00Z" });

async function listDoneSteps({ admin }) {
  const progress = await admin.call(adminRoutes.getSetupProgress);
  return Object.keys(progress).filter((step) => progress[step]);
}

test("a set-up step is done once the caller's own organisation has such a record", async () => {
  const organisation = await setUpOrganisation(server);
  const job = await organisation.createJob();
  expect(await listDoneSteps(organisation)).toEqual(["customer", "job"]);

  await organisation.createMember("employee");
  await postShift(organisation.admin, {
    jobId: job.id,
    start: "2027-02-01T08:00:00Z",
    end: "2027-02-01T12:00:00Z"
  });
  await createTemplate(organisation.admin);
  expect(await listDoneSteps(organisation)).toEqual(["customer", "job", "person", "shift", "template"]);
  expect(await listDoneSteps(await setUpOrganisation(server))).toEqual([]);
});
