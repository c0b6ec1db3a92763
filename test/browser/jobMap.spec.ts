import { expect } from "@playwright/test";
import { test as baseTest, getButton, getText } from "./fixtures";

const tileUrlPattern = /\/dev\/tiles\//;

const test = baseTest.extend({
  /** Opens a job's detail. `handleRequest` answers the requests that match `urlPattern`. */
  openJob: async ({ organisation, openApp }, provide) => {
    const job = await organisation.createJob();
    const actor = await organisation.createMember("employee", { jobIds: [job.id] });
    await provide(async (handleRequest = (route) => route.fallback(), urlPattern = tileUrlPattern) => {
      const device = await openApp({ actor, path: "jobs", viewport: { width: 390, height: 480 } });
      await device.page.route(urlPattern, handleRequest);
      await getButton(device.page, /^Test Tower/).click();
      return device;
    });
  }
});

const getMap = (page) => page.getByRole("img", { name: "Map of the job with its 150 m geofence" });
const getLoadedTiles = (page) => page.locator(".leaflet-tile-loaded");

async function expectLocation(page) {
  await expect(page.locator(".map-pin")).toBeInViewport();
  await expect(page.locator(".map-geofence")).toBeInViewport({ ratio: 1 });
  for (const text of ["You", "100 W Adams St, Chicago, IL", "41.88, -87.63", "On site, 56 m from the pin"])
    await expect(getText(page, text)).toBeVisible();
}

test("the map loads the job's tiles, credits them, zooms by its buttons and lets the page scroll", async ({
  openJob
}) => {
  const { page } = await openJob();
  await expectLocation(page);
  // (41.88, -87.63) is in column 8407 and row 12178 at zoom level 15.
  await expect(getLoadedTiles(page).and(page.locator('[src$="/15/8407/12178"]'))).toBeVisible();
  await expect(page.getByRole("link")).toHaveText(["© Mapbox", "© OpenStreetMap", "Improve this map"]);
  await expect(page.getByRole("img", { name: "Mapbox" })).toBeVisible();

  const getCircleWidth = async () => (await page.locator(".map-geofence").boundingBox())?.width;
  await expect.poll(getCircleWidth).toBeGreaterThan(120);
  await getButton(page, "Zoom out").click();
  await expect.poll(getCircleWidth).toBeLessThan(70);

  const { x, y } = await getMap(page).boundingBox();
  await page.mouse.move(x + 100, y + 100);
  await page.mouse.wheel(0, 50);
  await expect.poll(async () => (await getMap(page).boundingBox()).y).toBe(y - 50);
});

test("the pin, circle, address and coordinates show before slow tiles arrive", async ({ openJob }) => {
  let releaseTiles;
  const tileRelease = new Promise((resolve) => (releaseTiles = resolve));
  const { page } = await openJob((route) => tileRelease.then(() => route.fallback()));
  await expectLocation(page);
  await expect(getLoadedTiles(page)).toHaveCount(0);
  releaseTiles();
  await expect(getLoadedTiles(page).first()).toBeVisible();
});

test("failing tiles leave the location in view, with no broken image", async ({ openJob }) => {
  let failureCount = 0;
  const { page } = await openJob((route) => route.fulfill({ status: 401 }).then(() => failureCount++));
  await expect.poll(() => failureCount).toBeGreaterThan(0);
  await expectLocation(page);
  await expect(page.locator(".leaflet-tile").filter({ visible: true })).toHaveCount(0);
});

test("without a Mapbox token the location shows, and Mapbox is not credited", async ({ server, openJob }) => {
  server.dependencies.config.tileUrlTemplate = null;
  const { page } = await openJob();
  await expectLocation(page);
  await expect(page.locator(".leaflet-tile")).toHaveCount(0);
  await expect(page.getByRole("link")).toHaveCount(0);
});

test("the job stays readable when the map's code cannot be loaded", async ({ openJob }) => {
  const { page, errors } = await openJob((route) => route.abort(), /\/MapCanvas-\w+\.js/);
  await expect.poll(() => errors.join()).toContain("MapCanvas");
  await expect(getMap(page).locator("circle")).toBeVisible();
  await expect(getText(page, "41.88, -87.63")).toBeVisible();
  expect(errors.splice(0)).toHaveLength(1);
});
