import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { JobContact } from "@crewpost/core/jobs/schemas";
import { scheduledWorkRoutes } from "@crewpost/core/scheduledWork/routes";
import type { WorkFrequency } from "@crewpost/core/scheduledWork/schemas";
import { addDays } from "@crewpost/core/time/dates";
import { getLocalDate, resolveInstant } from "@crewpost/core/time/zones";
import { testLogins } from "../testLogins";
import { type DemoSiteKey, demoTimeZone } from "./demoDirectory";
import type { Demo } from "./seedOrganisation";

interface SiteDetails {
  contacts: (Pick<JobContact, "name"> & Partial<JobContact>)[];
  work: [title: string, frequency: WorkFrequency, daysUntilDue: number, notes?: string][];
}

const supervisorContact = {
  name: testLogins.supervisor.name,
  title: "Night supervisor",
  phone: "312 555 0107",
  staffOnly: true
};

const detailsBySite: Record<DemoSiteKey, SiteDetails> = {
  tower: {
    contacts: [
      { ...testLogins.customer, title: "Property manager", phone: "312 555 0171" },
      { name: "Security desk", title: "Lobby, 24 hours", phone: "312 555 0172", extension: "200" }
    ],
    work: [
      ["Burnish the lobby marble", "weekly", 1],
      ["Carpet extraction, floors 8 to 12", "quarterly", 9, "Tenants are told a week ahead."],
      ["Move-in clean, suite 1400", "once", 16],
      ["Interior windows", "semiannual", 58]
    ]
  },
  plaza: {
    contacts: [
      { ...testLogins.customer, title: "Property manager", phone: "312 555 0171" },
      { name: "Walter Kowalski", title: "Building engineer", phone: "312 555 0176" }
    ],
    work: [
      ["Degrease the food court floor", "biweekly", 0],
      ["Pressure-wash the loading dock", "monthly", 12]
    ]
  },
  clinic: {
    contacts: [{ name: "Lucía Barragán", title: "Practice manager", phone: "312 555 0181" }],
    work: [
      ["Terminal clean of the exam rooms", "weekly", 3],
      ["Strip and wax the corridors", "quarterly", 24, "The floor needs 8 hours to cure."]
    ]
  },
  warehouse: {
    contacts: [{ name: "Dispatch", title: "Yard and trailers, 24 hours", phone: "708 555 0190" }],
    work: [
      ["Perimeter fence and lighting check", "weekly", 2],
      ["Fire extinguisher round", "monthly", 19]
    ]
  },
  school: {
    contacts: [{ name: "Harold Simmons", title: "Head custodian", phone: "773 555 0164" }],
    work: [["Refinish the gym floor", "yearly", 45]]
  }
};

/** The school's crew punches at an annex outside the geofence, so the job suggests a new pin. */
async function seedMisplacedPin(demo: Demo, today: string): Promise<void> {
  const { school } = demo.jobs;
  const schoolCrew = demo.crew.filter(({ assignment }) => assignment.sites.includes("school"));
  for (const date of [addDays(today, -17), addDays(today, -16)]) {
    for (const [index, member] of schoolCrew.entries()) {
      const position = { lat: school.lat + 0.0022 + index * 0.0002, lng: school.lng + 0.0021, accuracyM: 14 };
      for (const [type, time] of [
        ["in", "09:00"],
        ["out", "11:00"]
      ] as const) {
        const at = resolveInstant(date, time, demoTimeZone);
        // An `in` that precedes existing entries gets 409, and is accepted when its `out` follows.
        await member.send(clockRoutes.createPunch, {
          body: { id: randomUUID(), jobId: school.id, type, at, ...position }
        });
      }
    }
  }
}

export async function seedJobDetails(demo: Demo): Promise<void> {
  const { admin, jobs, now } = demo;
  const today = getLocalDate(now, demoTimeZone);
  for (const [key, { contacts, work }] of Object.entries(detailsBySite)) {
    const job = jobs[key as DemoSiteKey];
    await admin.call(jobRoutes.updateJob, {
      params: { id: job.id },
      body: { ...job, contacts: [...contacts, supervisorContact] }
    });
    for (const [title, frequency, daysUntilDue, notes] of work) {
      const startDate = addDays(today, daysUntilDue);
      await admin.call(scheduledWorkRoutes.createScheduledWork, {
        body: { id: randomUUID(), jobId: job.id, title, frequency, startDate, notes }
      });
    }
  }
  await seedMisplacedPin(demo, today);
}
