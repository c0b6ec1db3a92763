import { startLocalServer } from "@crewpost/dev/server/startLocalServer";
import { webBuildDirectory } from "@crewpost/server/paths";
import { expect } from "@playwright/test";
import { readPhoneFixture, restoreDatabaseFixture, storedVersions } from "../storedData/storedReleases";
import { test as baseTest, getButton, getField, getText } from "./fixtures";

for (const version of storedVersions) {
  const test = baseTest.extend({
    server: async ({}, provide) => {
      const database = await restoreDatabaseFixture(version);
      const server = await startLocalServer({
        databaseUrl: database.url,
        config: { webDirectory: webBuildDirectory }
      });
      await provide(server);
      await server.stop();
      await database.drop();
    }
  });

  test(`the phone storage of release ${version} opens offline, and its queue is then sent whole`, async ({
    server,
    openApp
  }) => {
    const { capturedAt, inspectionPath, storageState } = readPhoneFixture(version);
    server.clock.setInstant(capturedAt);
    storageState.origins[0].origin = server.url;
    const { page, setApiReachable } = await openApp({
      storageState,
      startTime: capturedAt,
      isApiReachable: false
    });
    await expect(getText(page, "Clocked in")).toBeVisible();
    await page.goto(inspectionPath);
    await expect(getText(page, /80%/)).toBeVisible();
    await page.goto("/app/tickets/new");
    await expect(getField(page, "Title")).toHaveValue("Stored draft");

    await page.goto("/app/today");
    await getButton(page, "Clock Out").click();
    await getButton(page, "Change job").click();
    await expect(page.getByRole("radio", { name: "Pilsen Family Clinic" })).toBeVisible();

    await setApiReachable(true);
    await page.goto("/app/unsent");
    await expect(getText(page, "Everything is sent")).toBeVisible();
    const { db } = server;
    expect(
      await db.selectFrom("tickets").selectAll().where("title", "=", "Stored ticket").execute()
    ).toMatchObject([{ status: "signed", photoIds: [expect.any(String)] }]);
    expect(
      await db.selectFrom("requests").select("kind").where("description", "=", "Stored request").execute()
    ).toEqual([{ kind: "supplies" }]);
    expect(
      await db
        .selectFrom("punches")
        .select(["type", "status"])
        .where("receivedAt", "=", capturedAt)
        .orderBy("type")
        .execute()
    ).toEqual([
      { type: "in", status: "accepted" },
      { type: "out", status: "accepted" }
    ]);
  });
}
