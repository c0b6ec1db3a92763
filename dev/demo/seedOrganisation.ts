import { defaultGrantsByRole } from "@crewpost/core/api/access";
import type { Job } from "@crewpost/core/jobs/schemas";
import { foldText } from "@crewpost/core/values/text";
import { type Actor, type OrganisationBuilder, setUpOrganisation } from "../api/setUpOrganisation";
import type { LocalServer } from "../server/startLocalServer";
import { testLogins } from "../testLogins";
import { type CrewAssignment, demoCrew, type DemoSiteKey, demoSites, demoTimeZone } from "./demoDirectory";

export interface CrewMember extends Actor {
  assignment: CrewAssignment;
}

/** What each feature's seed function receives. A seed may move `server.clock` back to write history. */
export interface Demo extends OrganisationBuilder {
  server: LocalServer;
  /** The real time at which seeding began. */
  now: string;
  jobs: Record<DemoSiteKey, Job>;
  /** Includes `employee` and `guard`. */
  crew: CrewMember[];
  employee: Actor;
  guard: Actor;
  supervisor: Actor;
  /** The contact for `jobs.tower` and `jobs.plaza`. */
  customer: Actor;
}

export async function seedOrganisation(server: LocalServer): Promise<Demo> {
  const organisation = await setUpOrganisation(server, {
    name: "Lakefront Building Services",
    timezone: demoTimeZone,
    adminEmail: testLogins.admin.email,
    adminName: testLogins.admin.name
  });

  const accountIdsByName = new Map<string, string>();
  const jobs = {} as Demo["jobs"];
  for (const [key, { customer, ...site }] of Object.entries(demoSites)) {
    if (!accountIdsByName.has(customer))
      accountIdsByName.set(customer, (await organisation.createCustomerAccount(customer)).id);
    jobs[key as DemoSiteKey] = await organisation.createJob({
      ...site,
      customerAccountId: accountIdsByName.get(customer)
    });
  }

  const crew: CrewMember[] = [];
  for (const [index, assignment] of demoCrew.entries()) {
    const actor = await organisation.createMember("employee", {
      name: assignment.name,
      email: assignment.email ?? `${foldText(assignment.name).replaceAll(" ", ".")}@crewpost.test`,
      employeeNumber: String(412 + index).padStart(4, "0"),
      phone: `+1312555${String(140 + index).padStart(4, "0")}`,
      grants: [...defaultGrantsByRole.employee, ...(assignment.email ? (["tickets.billable"] as const) : [])],
      jobIds: assignment.sites.map((key) => jobs[key].id)
    });
    crew.push({ ...actor, assignment });
  }
  const [employee, guard] = crew as [CrewMember, CrewMember];

  const supervisor = await organisation.createMember("supervisor", {
    ...testLogins.supervisor,
    employeeNumber: "0107",
    phone: "+13125550107",
    jobIds: Object.values(jobs).map(({ id }) => id)
  });
  const customer = await organisation.createMember("customer", {
    ...testLogins.customer,
    customerAccountId: jobs.tower.customerAccountId
  });
  return {
    ...organisation,
    server,
    now: server.clock.getInstant(),
    jobs,
    crew,
    employee,
    guard,
    supervisor,
    customer
  };
}
