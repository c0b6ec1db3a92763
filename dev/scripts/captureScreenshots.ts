// Writes the README's screenshots from the demo data. Run `npm run build` first.
import { mkdirSync } from "node:fs";
import { fileURLToPath } from "node:url";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { createScreenNavigator } from "../browser/createScreenNavigator";
import { startDemoBrowser } from "../browser/startDemoBrowser";
import { demoSites } from "../demo/demoDirectory";
import type { testLogins } from "../testLogins";

interface Screenshot {
  name: string;
  login: keyof typeof testLogins;
  path: string;
  preparePage?(page: Page): Promise<void>;
}

async function scoreFirstItems(page: Page): Promise<void> {
  for (const [index, name] of ["5", "2", "4"].entries())
    await page.getByRole("radio", { name, exact: true }).nth(index).click();
  await page.getByText("5 is the best score").scrollIntoViewIfNeeded();
}

const outputDirectory = new URL("../../docs/screenshots/", import.meta.url);
mkdirSync(outputDirectory, { recursive: true });

const demo = await startDemoBrowser();
try {
  const { jobId, templateId } = await demo.server.db
    .selectFrom("inspections")
    .innerJoin("jobs", "jobs.id", "inspections.jobId")
    .select(["jobId", "templateId"])
    .where("jobs.name", "=", demoSites.tower.name)
    .executeTakeFirstOrThrow();
  const screenshots: Screenshot[] = [
    { name: "today", login: "employee", path: "today" },
    { name: "job", login: "employee", path: `jobs/${jobId}` },
    { name: "attendance", login: "supervisor", path: "attendance" },
    {
      name: "inspection",
      login: "supervisor",
      path: `jobs/${jobId}/inspect/${templateId}`,
      preparePage: scoreFirstItems
    }
  ];
  for (const { name, login, path, preparePage } of screenshots) {
    const { page } = await demo.openAs(login, { path, deviceScaleFactor: 2 });
    await page.getByRole("heading").first().waitFor();
    await page.waitForLoadState("networkidle");
    await preparePage?.(page);
    await createScreenNavigator(page).waitUntilSettled();
    await sharp(await page.screenshot({ animations: "disabled" }))
      .png({ palette: true })
      .toFile(fileURLToPath(new URL(`${name}.png`, outputDirectory)));
  }
} finally {
  await demo.stop();
}
