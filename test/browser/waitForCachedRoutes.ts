import { getRouteId, type Route } from "@crewpost/core/api/route";
import { expect, type Page } from "@playwright/test";

/** Resolves once the phone's storage holds a response of each route. */
export async function waitForCachedRoutes(page: Page, routes: Route[]) {
  for (const route of routes)
    await expect
      .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
      .toContain(`"${getRouteId(route)}"`);
}
