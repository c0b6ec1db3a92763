import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { act, cleanupAsync, configure, render, screen } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { toast } from "sonner-native";
import { createApp } from "../src/app/createApp";
import { createInMemoryServer } from "./createInMemoryServer";

configure({ asyncUtilTimeout: 60_000 });
// Queries notify from a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction((notifyObservers) => void act(notifyObservers));

const queryClients = [];
afterEach(async () => {
  await cleanupAsync();
  toast.dismiss();
  for (const queryClient of queryClients.splice(0)) queryClient.clear();
});

const onSiteLocationSource = {
  getPermission: async () => "granted",
  requestPermission: async () => "granted",
  getFix: async () => ({ lat: 41.8805, lng: -87.63, accuracyM: 10, timestampMs: Date.now() })
};

/** Renders the whole app, signed in, against an in-memory server with `responses` as `[route, fixture]` pairs. */
export async function renderApp({
  role = "employee",
  grants,
  responses = [],
  locationSource = {},
  sections = []
}) {
  const orgId = randomUUID();
  const organisation = {
    id: orgId,
    name: "Test Contractor",
    timezone: "America/Chicago",
    workweekStartDay: 1,
    lateThresholdMinutes: 5
  };
  const membership = {
    id: randomUUID(),
    userId: randomUUID(),
    orgId,
    organisation,
    name: "Ana Ruiz",
    role,
    grants,
    jobIds: [],
    customerAccountId: null,
    employeeNumber: null
  };
  const server = createInMemoryServer(membership);
  for (const [route, response] of responses) server.setResponse(route, response);

  function createTestApp() {
    const app = createApp({
      apiUrl: "http://localhost",
      httpAdapter: server.httpAdapter,
      locationSource: { ...onSiteLocationSource, ...locationSource }
    });
    app.services.registry.sections.push(...sections);
    const { queryClient } = app.services;
    const { queries, mutations } = queryClient.getDefaultOptions();
    // A garbage collection timer would keep Jest running for five minutes.
    queryClient.setDefaultOptions({ queries: { ...queries, gcTime: Infinity }, mutations });
    queryClients.push(queryClient);
    return app;
  }

  /** Starts the app again with only what is on disk. Returns its new services. */
  function restartApp() {
    screen.unmount();
    const { App, services } = createTestApp();
    render(<App />);
    return services;
  }

  await AsyncStorage.clear();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  const { App, services } = createTestApp();
  await services.session.startSession({ token: "token", userId: membership.userId });
  render(<App />);
  return { server, services, restartApp };
}
