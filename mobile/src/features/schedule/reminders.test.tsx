import { randomUUID } from "node:crypto";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { renderApp } from "../../../test/renderApp";

test("turning reminders on schedules a notification 30 minutes before the next shift", async () => {
  const startMs = Date.now() + 5 * 3_600_000;
  const unsentShifts = [
    {
      id: randomUUID(),
      jobId: randomUUID(),
      employeeId: randomUUID(),
      seriesId: null,
      status: "scheduled",
      start: new Date(startMs).toISOString(),
      end: new Date(startMs + 3_600_000).toISOString(),
      employeeName: "Ana Ruiz",
      jobName: "Adams Tower",
      jobAddress: "100 W Adams St",
      timezone: "America/Chicago"
    }
  ];
  // Two weeks are requested, and the shift belongs to the first.
  const shiftsByWeekStart = {};
  const listShifts = ({ query }) => ({
    items: (shiftsByWeekStart[query.weekStart] ??= unsentShifts.splice(0)),
    nextCursor: null
  });
  Notifications.requestPermissionsAsync.mockImplementation(() =>
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true })
  );
  await renderApp({ grants: [], responses: [[scheduleRoutes.listOwnShifts, listShifts]] });

  const enableButton = await screen.findByText("Turn on");
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  fireEvent.press(enableButton);
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());

  const [{ content, trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(content.body).toBe("You are expected at Adams Tower.");
  expect(Math.round((startMs - trigger.date) / 60_000)).toBe(30);
  expect(screen.queryByText("Turn on")).toBeNull();
});
