import { Workbox } from "workbox-window";
import { useWaitingRelease } from "./useWaitingRelease";

/** Caches the web build, so that it opens with no connection. A new release waits for a tap or for the app to close. */
export function registerServiceWorker(): void {
  if (!("serviceWorker" in navigator)) return;
  const workbox = new Workbox("/service-worker.js");
  workbox.addEventListener("waiting", () => {
    workbox.addEventListener("controlling", () => window.location.reload());
    useWaitingRelease.setState({ activateRelease: () => workbox.messageSkipWaiting() });
  });
  workbox.register().catch((error) => console.warn("service worker registration failed", error));
}
