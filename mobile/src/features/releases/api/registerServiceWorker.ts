/** Phone builds carry their code and are updated by the store, so only the web build has a service worker. */
export function registerServiceWorker(): void {}
