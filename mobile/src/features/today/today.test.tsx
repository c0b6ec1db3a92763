import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../../../test/renderApp";

const job = {
  id: randomUUID(),
  name: "Adams Tower",
  address: "100 W Adams St",
  lat: 41.88,
  lng: -87.63,
  geofenceMeters: 150,
  timezone: "America/Chicago"
};
const responses = [
  [clockRoutes.listClockJobs, { items: [job], nextCursor: null }],
  [
    clockRoutes.getClockStatus,
    { employeeId: randomUUID(), lateThresholdMinutes: 5, punches: [], shifts: [], jobs: [] }
  ]
];

const renderToday = (locationSource = {}) => renderApp({ grants: ["clock"], responses, locationSource });
const buildFix = (fields) => ({ lat: 41.88, lng: -87.63, accuracyM: 10, timestampMs: Date.now(), ...fields });

test("a punch that times out is shown as queued under a retry banner, and Retry sends it with its position", async () => {
  const { server } = await renderToday();
  await screen.findByText("On site");
  server.isTimingOut = true;
  fireEvent.press(screen.getByText("Clock In"));
  await screen.findByText("Can't reach Crewpost. 1 item is saved on this phone.");
  expect(screen.getByText("Clocked in")).toBeOnTheScreen();
  expect(screen.getByText("Queued")).toBeOnTheScreen();

  server.isTimingOut = false;
  fireEvent.press(screen.getByText("Retry"));
  await waitFor(() =>
    expect(server.requests.find(({ route }) => route === clockRoutes.createPunch)?.body).toMatchObject({
      jobId: job.id,
      type: "in",
      lat: 41.8805
    })
  );
});

test("a 403 hides the clock and says why", async () => {
  const { server, services } = await renderToday();
  await screen.findByText("Clock In");
  server.membership = { ...server.membership, grants: [] };
  await act(services.synchronizeData);
  expect((await screen.findAllByText("Not enabled by your employer/contractor."))[0]).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryAllByText("Clock In")).toHaveLength(0));
});

test("the reason for location is shown before the system asks", async () => {
  let permission = "requestable";
  await renderToday({
    getPermission: async () => permission,
    requestPermission: async () => (permission = "granted")
  });
  await screen.findByText(/It never tracks you in the background/);
  expect(permission).toBe("requestable");
  fireEvent.press(screen.getByText("Allow location"));
  expect(await screen.findByText("On site")).toBeOnTheScreen();
});

test("a blocked permission offers Settings", async () => {
  await renderToday({ getPermission: async () => "blocked" });
  expect(await screen.findByText("Open Settings")).toBeOnTheScreen();
});

test("a fix 3 km away with a 3 km accuracy is not verified", async () => {
  await renderToday({ getFix: async () => buildFix({ lat: 41.907, accuracyM: 3000 }) });
  expect(await screen.findByText("Location not verified")).toBeOnTheScreen();
  expect(screen.getByText(/only accurate to 3.0 km/)).toBeOnTheScreen();
});

test("an old cached fix is skipped for a fresh one", async () => {
  const fixes = [buildFix({ timestampMs: Date.now() - 600_000 })];
  await renderToday({ getFix: async () => fixes.pop() ?? buildFix({ lat: 41.907 }) });
  expect(await screen.findByText("Off site, 3.0 km away")).toBeOnTheScreen();
});
