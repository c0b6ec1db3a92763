import type { Page } from "@playwright/test";

/** Runs in the page. */
function trackHistoryTraversal() {
  const traverseHistory = history.go.bind(history);
  history.go = (delta) => {
    window.pendingTraversal = new Promise((resolve) =>
      addEventListener("popstate", () => resolve(), { once: true })
    );
    traverseHistory(delta);
  };
}

/**
 * The app leaves a screen at once and then updates the URL with an asynchronous `history.go`. This makes the test's own
 * navigations wait for it, because it would abort them or let a reload open the screen that was left.
 */
export async function serializeNavigations(page: Page) {
  await page.addInitScript(trackHistoryTraversal);
  await page.evaluate(trackHistoryTraversal);
  for (const methodName of ["goto", "reload", "goBack"]) {
    const startNavigation = page[methodName].bind(page);
    page[methodName] = async (...parameters) => {
      await page.evaluate(() => window.pendingTraversal);
      return startNavigation(...parameters);
    };
  }
}
