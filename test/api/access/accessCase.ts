import type { Route, RouteInput } from "@crewpost/core/api/route";
import type { Job } from "@crewpost/core/jobs/schemas";
import type { Actor, OrganisationBuilder } from "@crewpost/dev/api/setUpOrganisation";
import type { TestServer } from "../../support/startTestServer";

/** A new organisation with one job. `employee`, `supervisor` and `customer` have that job and every grant open to them. */
export interface AccessFixture extends OrganisationBuilder {
  server: TestServer;
  job: Job;
  employee: Actor;
  supervisor: Actor;
  customer: Actor;
}

/**
 * Declares a valid request to `route` that refers to the fixture's records, and an actor for whom it succeeds.
 * The access test sends the same request as outsiders. Each `*.cases.ts` file default-exports a list of these.
 */
export function defineAccessCase<R extends Route>(
  route: R,
  arrangeRequest: (
    fixture: AccessFixture
  ) => (RouteInput<R> & { actor: Actor }) | Promise<RouteInput<R> & { actor: Actor }>
) {
  return { route, arrangeRequest };
}
