import { randomUUID } from "node:crypto";
import { complianceRoutes } from "@crewpost/core/compliance/routes";
import { addDays } from "@crewpost/core/time/dates";
import { getLocalDate } from "@crewpost/core/time/zones";
import { testLogins } from "../testLogins";
import { demoTimeZone } from "./demoDirectory";
import type { Demo } from "./seedOrganisation";

const guardLicence = "Security officer licence";
const firstAid = "First aid and CPR";
const pathogens = "Bloodborne pathogens training";
const chemicals = "Hazard communication training";

const remainingDaysByPerson: Record<string, Record<string, number>> = {
  [testLogins.employee.name]: { [pathogens]: 204, [chemicals]: 290 },
  [testLogins.guard.name]: { [guardLicence]: 412, [firstAid]: 18 },
  [testLogins.supervisor.name]: { [firstAid]: 530 },
  "Samuel Okafor": { [guardLicence]: 655, [firstAid]: 340 },
  "Brianna Fitzgerald": { [guardLicence]: -6, [firstAid]: 122 },
  "Rosa Delgado": { [pathogens]: 9 },
  "Keisha Turner": { [chemicals]: 75 },
  "José Luis Hernández": { "Aerial lift operator card": 248 }
};

export async function seedCompliance({ admin, supervisor, crew, now }: Demo): Promise<void> {
  const today = getLocalDate(now, demoTimeZone);
  for (const person of [supervisor, ...crew]) {
    for (const [name, remainingDays] of Object.entries(remainingDaysByPerson[person.name] ?? {})) {
      await admin.call(complianceRoutes.createCredential, {
        body: { id: randomUUID(), employeeId: person.id, name, expiresOn: addDays(today, remainingDays) }
      });
    }
  }
}
