import { appendFileSync, cpSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { webBuildDirectory } from "@crewpost/server/paths";
import { expect } from "@playwright/test";
import { startTestServer } from "../support/startTestServer";
import { test as baseTest, getButton, getText } from "./fixtures";

/** Serves a copy of the web build, which a test may change to publish a new release. */
const test = baseTest.extend({
  server: async ({}, provide, testInfo) => {
    const webDirectory = testInfo.outputPath("web");
    cpSync(webBuildDirectory, webDirectory, { recursive: true });
    const server = await startTestServer({ config: { webDirectory } });
    await provide(server);
    await server.stop();
  }
});

function publishNewRelease({ webDirectory }) {
  appendFileSync(path.join(webDirectory, "index.html"), '<meta name="release" content="next">');
  const workerPath = path.join(webDirectory, "service-worker.js");
  writeFileSync(
    workerPath,
    readFileSync(workerPath, "utf8").replace(/(url:"index\.html",revision:")\w+/, "$1next")
  );
}

test("the web build is compressed, cached for good, installable and under a strict content security policy", async ({
  server
}) => {
  const page = await fetch(`${server.url}/app/today`);
  expect(page.headers.get("cache-control")).toBe("no-cache");
  expect(page.headers.get("content-security-policy")).toContain("script-src 'self';");
  expect(page.headers.get("strict-transport-security")).toContain("max-age=");

  const [scriptPath] = /\/_expo\/static\/js\/web\/index-\w+\.js/.exec(await page.text());
  const { headers } = await fetch(server.url + scriptPath, {
    method: "HEAD",
    headers: { "accept-encoding": "br" }
  });
  expect([headers.get("content-encoding"), headers.get("cache-control")]).toEqual([
    "br",
    "public, max-age=31536000, immutable"
  ]);

  const manifest = await (await fetch(`${server.url}/manifest.webmanifest`)).json();
  expect(manifest).toMatchObject({ name: "Crewpost", display: "standalone" });
  for (const { src } of manifest.icons)
    expect((await fetch(server.url + src, { method: "HEAD" })).headers.get("content-type")).toBe("image/png");
});

test("the web app opens with no connection, and a new release replaces it without losing the queue", async ({
  server,
  organisation,
  openApp
}) => {
  const job = await organisation.createJob();
  const employee = await organisation.createMember("employee", { jobIds: [job.id] });
  const { page, context, setApiReachable } = await openApp({ actor: employee, serviceWorkers: "allow" });
  await expect(getButton(page, "Clock In")).toBeVisible();
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe("activated");

  await Promise.all([setApiReachable(false), context.setOffline(true)]);
  await page.goto("/app/today");
  await getButton(page, "Clock In").click();
  await expect(getText(page, "Queued")).toBeVisible();
  await getButton(page, "Back").click();

  publishNewRelease(server.dependencies.config);
  await context.setOffline(false);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await getButton(page, "Update").click();
  await expect(page.locator('meta[name="release"]')).toBeAttached();
  await expect(getText(page, "Queued")).toBeVisible();

  await setApiReachable(true);
  await expect(getText(page, "Queued")).toBeHidden();
  expect((await employee.call(clockRoutes.getClockStatus)).punches).toMatchObject([
    { type: "in", status: "accepted" }
  ]);
});
