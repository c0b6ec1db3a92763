import { randomUUID } from "node:crypto";
import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import {
  createTemplate,
  listInspectionDeficiencies,
  submitInspection
} from "@crewpost/dev/api/inspectionActions";
import type { OrganisationBuilder } from "@crewpost/dev/api/setUpOrganisation";
import type { TestServer } from "./startTestServer";

/** One job with a three-item template, its supervisor and customer, and an employee who holds no grant. */
export async function setUpInspectionSite(server: TestServer, organisation: OrganisationBuilder) {
  const job = await organisation.createJob();
  const [template, supervisor, employee, customer] = await Promise.all([
    createTemplate(organisation.admin),
    organisation.createMember("supervisor", { name: "Sam Supervisor", jobIds: [job.id] }),
    organisation.createMember("employee", { name: "Eva Peña", grants: [], jobIds: [job.id] }),
    organisation.createMember("customer", { name: "Cleo Customer", customerAccountId: job.customerAccountId })
  ]);
  const buildFields = (scores, fields = {}) => ({
    jobId: job.id,
    template,
    scores,
    deviceTime: server.clock.getInstant(),
    ...fields
  });
  const submitScores = (scores, { actor = supervisor, ...fields } = {}) =>
    submitInspection(actor, buildFields(scores, fields));
  return {
    ...organisation,
    job,
    template,
    supervisor,
    employee,
    customer,
    buildFields,
    submitScores,
    createDeficiencies: async (scores, fields?) =>
      listInspectionDeficiencies(organisation.admin, await submitScores(scores, fields)),
    sendStatus: (actor, { id }, status, fields = {}) =>
      actor.send(deficiencyRoutes.changeStatus, {
        params: { id },
        body: { id: randomUUID(), status, deviceTime: server.clock.getInstant(), ...fields }
      })
  };
}
