// Captures this release's stored data: the demo database, and a phone that has worked offline.
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { startDemoBrowser } from "@crewpost/dev/browser/startDemoBrowser";
import packageJson from "../../package.json" with { type: "json" };
import { addPhotos, drawOnSignaturePad } from "../browser/fileActions";
import { fillFields, getButton, getText } from "../browser/fixtures";
import { getFixtureUrl } from "./storedReleases";

const { version } = packageJson;

/** Leaves a punch, a signed ticket with a photo and a request in the queue, and a ticket and an inspection as drafts. */
async function workOffline({ page, setApiReachable }, inspectionPath) {
  await getButton(page, "Clock In").waitFor();
  await page.waitForLoadState("networkidle");
  await setApiReachable(false);
  await getButton(page, "Clock In").click();
  await getButton(page, "Clock Out").click({ trial: true });

  await page.goto("/app/tickets/new");
  await fillFields(page, { Title: "Stored ticket" });
  await addPhotos(page, 1);
  await getButton(page, "Save").click();
  await getButton(page, "Mark completed").click();
  await getButton(page, "Collect signature").click();
  await fillFields(page, { "Signer's name": "Sam Lee" });
  await drawOnSignaturePad(page);
  await getButton(page, "Sign").click();
  await getText(page, "Signed").waitFor();

  await page.goto("/app/requests/new");
  await page.getByRole("radio", { name: "Supplies" }).click();
  await fillFields(page, { Description: "Stored request", "Needed by": "2099-01-01" });
  await getButton(page, "Submit request").click();
  await getButton(page, "Submit request").waitFor({ state: "hidden" });

  await page.goto("/app/tickets/new");
  await fillFields(page, { Title: "Stored draft" });
  await page.goto(inspectionPath);
  await page.getByRole("radio", { name: "4", exact: true }).first().click();
  await getText(page, /80%/).waitFor();
}

const demo = await startDemoBrowser();
try {
  const { db, dependencies, clock } = demo.server;
  const { jobId, templateId } = await db
    .selectFrom("inspections")
    .innerJoin("jobs", "jobs.id", "jobId")
    .selectAll("inspections")
    .orderBy("jobs.name")
    .executeTakeFirst();
  const inspectionPath = `/app/jobs/${jobId}/inspect/${templateId}`;
  const device = await demo.openAs("employee");
  await workOffline(device, inspectionPath);
  const phone = {
    capturedAt: clock.getInstant(),
    inspectionPath,
    storageState: await device.context.storageState({ indexedDB: true })
  };
  const dump = execFileSync("pg_dump", ["--no-owner", "--no-privileges", dependencies.config.databaseUrl], {
    encoding: "utf8",
    maxBuffer: 1e9
  });

  // Fails if this release was captured already.
  mkdirSync(new URL(version, import.meta.url));
  writeFileSync(getFixtureUrl(version, "phone.json"), gzipSync(JSON.stringify(phone)));
  // Older versions of psql do not know these two commands.
  writeFileSync(getFixtureUrl(version, "database.sql"), gzipSync(dump.replace(/^\\(un)?restrict .*$/gm, "")));
} finally {
  await demo.stop();
}
