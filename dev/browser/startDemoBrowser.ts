import { webBuildDirectory } from "@crewpost/server/paths";
import { chromium } from "@playwright/test";
import { createTemporaryDatabase } from "../database/createTemporaryDatabase";
import { ensureUpcomingShift, getDemoActor } from "../demo/ensureUpcomingShift";
import { demoSites } from "../demo/demoDirectory";
import { seedDemoData } from "../demo/seedDemoData";
import { type LocalServer, startLocalServer } from "../server/startLocalServer";
import { testLogins } from "../testLogins";
import { getChromiumLaunchOptions } from "./chromium";
import { type Device, type DeviceOptions, openDevice } from "./openDevice";

export interface DemoBrowser {
  server: LocalServer;
  /** Opens the app as a test login, positioned at the first demo site. */
  openAs(login: keyof typeof testLogins, options?: DeviceOptions): Promise<Device>;
  stop(): Promise<void>;
}

/** Serves the web build on the demo data in a temporary database, and starts Chromium. */
export async function startDemoBrowser(): Promise<DemoBrowser> {
  const database = await createTemporaryDatabase();
  await seedDemoData(database.url);
  const server = await startLocalServer({
    databaseUrl: database.url,
    config: { webDirectory: webBuildDirectory }
  });
  await ensureUpcomingShift(server);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const geolocation = {
    latitude: demoSites.tower.lat + 0.0003,
    longitude: demoSites.tower.lng,
    accuracy: 12
  };
  return {
    server,
    openAs: async (login, options) =>
      openDevice(browser, server.url, {
        actor: await getDemoActor(server, testLogins[login].email),
        geolocation,
        ...options
      }),
    async stop() {
      await browser.close();
      await server.stop();
      await database.drop();
    }
  };
}
