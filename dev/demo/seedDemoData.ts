import { sql } from "kysely";
import { startLocalServer } from "../server/startLocalServer";
import { seedClockHistory } from "./seedClockHistory";
import { seedCompliance } from "./seedCompliance";
import { seedDeletion } from "./seedDeletion";
import { seedHours } from "./seedHours";
import { seedInspections } from "./seedInspections";
import { seedInstructions } from "./seedInstructions";
import { seedInvoices } from "./seedInvoices";
import { seedJobDetails } from "./seedJobDetails";
import { seedMessages } from "./seedMessages";
import { type Demo, seedOrganisation } from "./seedOrganisation";
import { seedPay } from "./seedPay";
import { seedRequests } from "./seedRequests";
import { seedSchedule } from "./seedSchedule";
import { seedSurveys } from "./seedSurveys";
import { seedTickets } from "./seedTickets";

const featureSeeds: ((demo: Demo) => Promise<void>)[] = [
  seedClockHistory,
  seedJobDetails,
  seedInstructions,
  seedCompliance,
  seedHours,
  seedSchedule,
  seedInspections,
  seedSurveys,
  seedTickets,
  seedRequests,
  seedMessages,
  seedPay,
  seedInvoices,
  seedDeletion
];

/** Creates the demo contractor through the API. */
export async function seedDemoData(databaseUrl: string): Promise<void> {
  const server = await startLocalServer({ databaseUrl });
  try {
    const demo = await seedOrganisation(server);
    for (const seedFeature of featureSeeds) {
      await seedFeature(demo);
      server.clock.setInstant(null);
    }
    // Discards the mail and notifications that seeding enqueued.
    await sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(
      server.db
    );
  } finally {
    await server.stop();
  }
}
