import { setTimeout as sleep } from "node:timers/promises";
import type { Page, Request } from "@playwright/test";

const settleTimeoutMs = 60_000;

export interface ScreenNavigator {
  /** Resolves once no request is in flight and no spinner is showing. */
  waitUntilSettled(): Promise<void>;
  /** Navigates without reloading, as the browser's Forward button does, and waits until the screen has settled. */
  openPath(path: string): Promise<void>;
}

export function createScreenNavigator(page: Page): ScreenNavigator {
  const pendingRequests = new Set<Request>();
  page.on("request", (request) => pendingRequests.add(request));
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));

  async function isSettled(): Promise<boolean> {
    const hasSpinner = await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      return [...document.querySelectorAll("[role=progressbar]:not([aria-valuenow])")].some((spinner) =>
        spinner.checkVisibility()
      );
    });
    return !hasSpinner && pendingRequests.size === 0;
  }

  async function waitUntilSettled(): Promise<void> {
    const deadlineMs = Date.now() + settleTimeoutMs;
    // A response can start another request, so the screen must be settled in two frames in a row.
    while (!((await isSettled()) && (await isSettled()))) {
      if (Date.now() > deadlineMs)
        throw new Error(`${page.url()} did not settle within ${settleTimeoutMs} ms`);
      await sleep(2);
    }
  }

  return {
    waitUntilSettled,
    async openPath(path) {
      await page.evaluate((url) => {
        history.pushState(null, "", url);
        dispatchEvent(new PopStateEvent("popstate"));
      }, `/app/${path}`);
      await waitUntilSettled();
    }
  };
}
