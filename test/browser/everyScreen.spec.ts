import AxeBuilder from "@axe-core/playwright";
import { createScreenNavigator } from "@crewpost/dev/browser/createScreenNavigator";
import { listScreens } from "@crewpost/dev/browser/listScreens";
import { startDemoBrowser } from "@crewpost/dev/browser/startDemoBrowser";
import { demoSites } from "@crewpost/dev/demo/demoDirectory";
import { testLogins } from "@crewpost/dev/testLogins";
import { test as baseTest, expect } from "@playwright/test";

const test = baseTest.extend({
  demo: [
    async ({}, provide) => {
      const demo = await startDemoBrowser();
      await provide(demo);
      await demo.stop();
    },
    { scope: "worker", timeout: 300_000 }
  ]
});

const narrowSpanishPhone = { locale: "es-MX", viewport: { width: 320, height: 640 } };

/** Runs in the page. Content may pass the window's edge only inside the map or a horizontal scroller. */
function listOverflowingText() {
  const isInScroller = (element) =>
    element &&
    (element.matches(".leaflet-container") ||
      getComputedStyle(element).overflowX === "auto" ||
      isInScroller(element.parentElement));
  return [...document.querySelectorAll("[dir=auto], input, button, img")]
    .filter(
      (element) =>
        element.checkVisibility() &&
        element.getBoundingClientRect().right > innerWidth + 1 &&
        !isInScroller(element)
    )
    .map((element) => element.textContent || element.tagName);
}

async function listScreenProblems({ page, errors }) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const rawValuePattern =
    /\{\{|\bundefined\b|\bNaN\b|Invalid Date|\d{4}-\d\d-\d\dT|[0-9a-f]{8}-[0-9a-f]{4}-/g;
  return [
    // A missing translation is logged as a console error.
    ...errors.splice(0),
    ...(await page.evaluate(listOverflowingText)).map((text) => `overflow: ${text}`),
    ...((await page.locator("body").innerText()).match(rawValuePattern) ?? []).map(
      (text) => `raw value: ${text}`
    ),
    ...violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)
  ].map((problem) => `${new URL(page.url()).pathname} ${problem}`);
}

for (const [role, deviceOptions, expectedTabs] of [
  ["employee", narrowSpanishPhone, ["Hoy", "Sitios", "Órdenes", "Yo"]],
  ["supervisor", { viewport: { width: 1280, height: 800 } }, ["Today", "Jobs", "Tickets", "People", "Me"]],
  ["customer", {}, ["Site", "Requests", "Inspections", "Billing"]],
  ["admin", narrowSpanishPhone, ["Hoy", "Sitios", "Órdenes", "Equipo", "Admin", "Yo"]]
]) {
  test(`every screen of the ${role} is free of errors, overflow, raw values and serious accessibility findings`, async ({
    demo
  }) => {
    test.setTimeout(900_000);
    const { db, pool } = demo.server.dependencies.database;
    const viewer = await db
      .selectFrom("memberships")
      .select("id")
      .where("invitedEmail", "=", testLogins[role].email)
      .executeTakeFirst();
    const job = await db
      .selectFrom("jobs")
      .select("id")
      .where("name", "=", demoSites.tower.name)
      .executeTakeFirst();
    const screens = await listScreens(pool, viewer.id, job.id);
    expect(screens.filter(({ path }) => !path)).toEqual([]);

    const device = await demo.openAs(role, deviceOptions);
    const { openPath, waitUntilSettled } = createScreenNavigator(device.page);
    const tabs = device.page.getByRole("tab");
    await expect(tabs).toHaveText(expectedTabs.map((label) => new RegExp(`${label}$`)));
    const problems = [];
    for (const tab of await tabs.all()) {
      await tab.click();
      await waitUntilSettled();
      problems.push(...(await listScreenProblems(device)));
    }
    for (const { path } of screens) {
      await openPath(path);
      const isForbidden = await device.page
        .getByRole("heading", { name: /^(Not available|No disponible)$/ })
        .isVisible();
      problems.push(...(isForbidden ? device.errors.splice(0) : await listScreenProblems(device)));
    }
    await device.context.close();
    expect(problems).toEqual([]);
  });
}

test("the screens before sign-in are free of the same problems", async ({ demo }) => {
  for (const path of ["sign-in", "sign-in/code", "link/invitation#token=unused"]) {
    const device = await demo.openAs("employee", { ...narrowSpanishPhone, actor: undefined, path });
    await expect(device.page.getByRole("heading", { name: "Crewpost" })).toBeVisible();
    expect(await listScreenProblems(device)).toEqual([]);
    await device.context.close();
  }
});
