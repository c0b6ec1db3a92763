import { randomUUID } from "node:crypto";
import type { Browser, BrowserContext, BrowserContextOptions, Page, WebSocketRoute } from "@playwright/test";
import type { Actor } from "../api/setUpOrganisation";

/** Matches the API's URLs, and not the web build's files. */
export const apiUrlPattern = /^https?:\/\/[^/]+\/(orgs|me|auth|health)\b/;

export interface DeviceOptions extends BrowserContextOptions {
  /** Starts signed in as this member. */
  actor?: Pick<Actor, "token" | "userId" | "orgId">;
  /** The first screen's URL below `/app/`. */
  path?: string;
  /** The instant at which the phone's clock starts. Defaults to real time. */
  startTime?: string;
  /** False opens the app without the API. */
  isApiReachable?: boolean;
}

export interface Device {
  page: Page;
  context: BrowserContext;
  /** Uncaught exceptions and console errors, other than failed requests. */
  errors: string[];
  /** While false, API requests and sockets fail, but the app itself can still be reloaded. */
  setApiReachable(isReachable: boolean): Promise<void>;
}

/** Opens the web build in a phone-sized browser context of its own, 56 m from the default test job. */
export async function openDevice(
  browser: Browser,
  serverUrl: string,
  { actor, path = "", startTime, isApiReachable = true, ...contextOptions }: DeviceOptions = {}
): Promise<Device> {
  const localStorage = actor
    ? [
        {
          name: "crewpost.credentials",
          value: JSON.stringify({ token: actor.token, userId: actor.userId, installationId: randomUUID() })
        },
        { name: "crewpost.orgId", value: actor.orgId }
      ]
    : [];
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Chicago",
    permissions: ["geolocation"],
    geolocation: { latitude: 41.8805, longitude: -87.63, accuracy: 10 },
    serviceWorkers: "block",
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
    ...contextOptions
  });

  if (startTime) await context.clock.install({ time: startTime });

  const sockets: WebSocketRoute[] = [];
  await context.route(apiUrlPattern, (route) => (isApiReachable ? route.fallback() : route.abort()));
  await context.routeWebSocket(/\/realtime$/, (socket) =>
    isApiReachable ? sockets.push(socket, socket.connectToServer()) : socket.close()
  );

  const page = await context.newPage();
  const errors: string[] = [];
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (message.type() === "error" && !/^(Failed to load resource|WebSocket connection)/.test(message.text()))
      errors.push(message.text());
  });
  await page.goto(`/app/${path}`);

  return {
    page,
    context,
    errors,
    async setApiReachable(isReachable) {
      isApiReachable = isReachable;
      if (!isReachable) await Promise.allSettled(sockets.splice(0).map((socket) => socket.close()));
    }
  };
}
