import { readFile } from "node:fs/promises";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { expect } from "@playwright/test";
import { readSample } from "../support/importFiles";
import { takeMail } from "../support/takeMail";
import { chooseFiles } from "./fileActions";
import { getButton, getText, test } from "./fixtures";

const chooseCsv = (page, content) =>
  chooseFiles(getButton(page, /^Choose (a )?file/), [
    { name: "office.csv", mimeType: "text/csv", buffer: Buffer.from(content) }
  ]);

test("the checklist leads an admin from an empty organisation through imports and invitations to a template", async ({
  server,
  organisation,
  openApp
}) => {
  const { page } = await openApp({ actor: organisation.admin });
  await expect(getText(page, "0 of 5 steps done")).toBeVisible();
  await getButton(page, "Import customers and jobs").click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Download template").click()
  ]);
  expect(await readFile(await download.path(), "utf8")).toContain(
    "job_number,name,customer,address,lat,lng,"
  );

  await chooseCsv(page, readSample("jobs"));
  await expect(getText(page, "2 new customers: Meridian, Prairie Health")).toBeVisible();
  expect((await organisation.admin.call(jobRoutes.listJobs)).items).toEqual([]);
  await getButton(page, "Import 3 rows").click();

  await getButton(page, "Next: People").click();
  await chooseCsv(page, readSample("people"));
  await getButton(page, "Import 4 rows").click();
  await expect(getText(page, "4 people have not been invited")).toBeVisible();

  await getButton(page, "Next: Schedules").click();
  await chooseCsv(page, readSample("schedules"));
  await expect(getText(page, /Peña Plaza\s*Mon, Tue, Wed, Thu, Fri\s*10:00\sPM – 6:00\sAM/)).toBeVisible();
  await getButton(page, "Import 3 rows").click();
  await expect(getText(page, "Import complete")).toBeVisible();

  await getButton(page, "Back").click();
  await expect(getText(page, "4 of 5 steps done")).toBeVisible();
  await getButton(page, "Send invitations").click();
  await getButton(page, "Send").click();
  await takeMail(server.inbox, "priya@example.com", /invited you/);
  await getButton(page, /Make an inspection template/).click();
  await getButton(page, "New template").click();
  await getButton(page, /Janitorial checklist/).click();
  await getButton(page, "Save").click();
  await expect(getText(page, "20 items · All jobs · Version 1")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, "Clock In")).toBeVisible();
  await expect(getText(page, /steps done/)).toBeHidden();
});

test("a file that cannot be imported says why, by row and column where it can", async ({
  organisation,
  openApp
}) => {
  const { page } = await openApp({ actor: organisation.admin, path: "admin/import" });
  await chooseCsv(page, Buffer.from(readSample("jobs"), "latin1"));
  await expect(getText(page, /Save it as "CSV UTF-8"/)).toBeVisible();
  await chooseCsv(page, Buffer.alloc(10 * 1024 * 1024 + 1));
  await expect(getText(page, /larger than 10 MB/)).toBeVisible();

  await chooseCsv(page, readSample("jobs").replace("41.8877", "418.877"));
  await expect(getText(page, "Row 3 · lat")).toBeVisible();
  await expect(getText(page, "Enter 90 or less.")).toBeVisible();
  await expect(getButton(page, /^Import \d/)).toBeHidden();
});
