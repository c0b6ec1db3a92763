import { randomUUID } from "node:crypto";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { fireEvent, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { renderApp } from "../../../test/renderApp";

const job = {
  id: randomUUID(),
  orgId: randomUUID(),
  customerAccountId: randomUUID(),
  customerName: "Meridian",
  name: "Peña Plaza (East)",
  jobNumber: "0101",
  address: "100 W Adams St",
  lat: 41.88,
  lng: -87.63,
  geofenceMeters: 150,
  timezone: "America/Chicago",
  archivedAt: null,
  accessNotes: null,
  contacts: [
    {
      name: "Front desk",
      title: null,
      phone: "+13125550172",
      extension: "200",
      email: "desk@example.com",
      staffOnly: false
    }
  ],
  scheduledWork: []
};

const expectedMapUrls = {
  ios: "maps://?ll=41.880000,-87.630000&q=Pe%C3%B1a%20Plaza%20East",
  android: "geo:41.880000,-87.630000?q=41.880000,-87.630000(Pe%C3%B1a%20Plaza%20East)"
};

test("a job opens in the phone's maps app, and its contact in the dialler and the mail app", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderApp({
    grants: ["jobs.view"],
    responses: [
      [jobRoutes.listJobSummaries, { items: [job], nextCursor: null }],
      [jobRoutes.getJob, job]
    ]
  });
  fireEvent.press(await screen.findByText("Jobs"));
  fireEvent.press(await screen.findByText(job.name));
  await screen.findByText("On site, 56 m from the pin");

  fireEvent.press(screen.getByText("Open in Maps"));
  fireEvent.press(await screen.findByLabelText("Call Front desk"));
  fireEvent.press(screen.getByLabelText("E-mail Front desk"));
  expect(openUrl.mock.calls.flat()).toEqual([
    expectedMapUrls[Platform.OS],
    "tel:+13125550172,200",
    "mailto:desk@example.com"
  ]);
});
