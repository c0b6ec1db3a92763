import { randomUUID } from "node:crypto";
import { HttpError } from "@crewpost/core/api/errors";
import { applyPunch } from "@crewpost/core/clock/applyPunch";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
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
  // On the clock card and in the list of punches.
  expect(screen.getAllByText("Queued")).toHaveLength(2);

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

const getInstantInHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** Renders Today after on-site punches, given as `[type, hours from now]`, and shifts as `[start, end]` in hours. */
function renderAfterPunches(punchTimes, shiftTimes = [], locationSource = {}) {
  const employeeId = randomUUID();
  const shifts = shiftTimes.map(([start, end]) => ({
    id: randomUUID(),
    jobId: job.id,
    employeeId,
    status: "scheduled",
    start: getInstantInHours(start),
    end: getInstantInHours(end)
  }));
  const status = { employeeId, lateThresholdMinutes: 5, punches: [], shifts, jobs: [job] };
  for (const [type, hours] of punchTimes) {
    const at = getInstantInHours(hours);
    const input = { id: randomUUID(), jobId: job.id, type, at, lat: job.lat, lng: job.lng, accuracyM: 10 };
    status.punches.push(applyPunch(input, { ...status, receivedAt: at, isJobInScope: true }).punch);
  }
  return renderApp({
    grants: ["clock"],
    responses: [...responses, [clockRoutes.getClockStatus, status]],
    locationSource
  });
}

test("a clock-out is confirmed with the time worked, and the finished shift gives way to the next", async () => {
  await renderAfterPunches(
    [
      ["in", -6],
      ["out", -0.5]
    ],
    [
      [-6, 0.25],
      [18, 24]
    ]
  );
  expect(await screen.findByText(/^You clocked out at /)).toBeOnTheScreen();
  expect(screen.getByText("5 h 30 min on the clock · Adams Tower")).toBeOnTheScreen();
  expect(screen.getByText("Sent")).toBeOnTheScreen();
  expect(screen.getByText("Next shift")).toBeOnTheScreen();
});

test("a shift that was left halfway is still in progress", async () => {
  await renderAfterPunches(
    [
      ["in", -3],
      ["out", -0.1]
    ],
    [[-3, 3]]
  );
  expect(await screen.findByText("Shift in progress")).toBeOnTheScreen();
});

test("an early clock-in's own shift is not shown as the next", async () => {
  await renderAfterPunches([["in", -0.1]], [[0.2, 6]]);
  await screen.findByText("Your shift");
  expect(screen.queryByText("Next shift")).toBeNull();
});

test("the clock-in keeps its result when the current position is off site", async () => {
  await renderAfterPunches([["in", -1]], [], { getFix: async () => buildFix({ lat: 41.907 }) });
  await screen.findByText("Where you are now");
  expect(screen.getByText("Off site, 3.0 km away")).toBeOnTheScreen();
  expect(screen.getByText("On site")).toBeOnTheScreen();
});

test("a phone clock that is earlier than the last punch is reported before the tap", async () => {
  await renderAfterPunches([
    ["in", 40],
    ["out", 46]
  ]);
  expect(await screen.findByText(/earlier than your last punch/)).toBeOnTheScreen();
});

test("a 500 shows an error with Retry, and neither the offline state nor an empty job list", async () => {
  const { server } = await renderApp({
    grants: ["clock"],
    responses: [...responses, [clockRoutes.listClockJobs, new HttpError(500, "internal_error", "")]]
  });
  await screen.findByText("This could not be loaded");
  expect(screen.queryByText(/connection|Can't reach|No job/)).toBeNull();

  server.setResponse(...responses[0]);
  fireEvent.press(screen.getByText("Retry"));
  expect(await screen.findByText("Clock In")).toBeOnTheScreen();
});

test("signing out while clocked in says that it is not a clock-out", async () => {
  await renderAfterPunches([["in", -1]]);
  await screen.findByText("Clocked in");
  fireEvent.press(screen.getByText("Me"));
  fireEvent.press(await screen.findByText("Sign out"));
  expect(await screen.findByText(/Signing out does not clock you out/)).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByText("Cancel")));
});

test("the connection banner makes room for the keyboard", async () => {
  const { server, services } = await renderToday();
  await screen.findByText("On site");
  server.isTimingOut = true;
  await act(services.synchronizeData);
  await screen.findByText("Can't reach Crewpost.");

  const event = { endCoordinates: { screenX: 0, screenY: 300, width: 320, height: 268 } };
  await act(async () => DeviceEventEmitter.emit("keyboardDidShow", event));
  expect(screen.queryByText("Can't reach Crewpost.")).toBeNull();
  await act(async () => DeviceEventEmitter.emit("keyboardDidHide", event));
  expect(screen.getByText("Can't reach Crewpost.")).toBeOnTheScreen();
});
