import { type OrganisationBuilder, setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { type Device, type DeviceOptions, openDevice } from "@crewpost/dev/browser/openDevice";
import { testPassword } from "@crewpost/dev/testLogins";
import { webBuildDirectory } from "@crewpost/server/paths";
import { test as baseTest, expect, type Page } from "@playwright/test";
import { startTestServer, type TestServer } from "../support/startTestServer";
import { serializeNavigations } from "./serializeNavigations";

interface Fixtures {
  /** The real server with the production web build, on a database of its own. */
  server: TestServer;
  /** An empty organisation. */
  organisation: OrganisationBuilder;
  /** The test fails if a device logs an error. */
  openApp(options?: DeviceOptions): Promise<Device>;
}

export const test = baseTest.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await startTestServer({ config: { webDirectory: webBuildDirectory } });
    await provide(server);
    await server.stop();
  },
  organisation: async ({ server }, provide) => provide(await setUpOrganisation(server)),
  openApp: async ({ browser, server }, provide) => {
    const devices: Device[] = [];
    await provide(async (options) => {
      const device = await openDevice(browser, server.url, options);
      devices.push(device);
      await serializeNavigations(device.page);
      return device;
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(devices.flatMap(({ errors }) => errors)).toEqual([]);
  }
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** Covered screens stay in the document, so text is looked up among the visible elements only. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name, exact: true }).click();
}

/** A sheet rests below the window before it slides in, so Playwright would take its options for stable too early. */
async function openOptionSheet(page: Page, fieldLabel: string) {
  await getButton(page, new RegExp(`^${fieldLabel}:`)).click();
  await expect(page.getByRole("dialog")).toBeInViewport({ ratio: 0.99 });
}

export async function selectOption(page: Page, fieldLabel: string, optionName: string) {
  await openOptionSheet(page, fieldLabel);
  await page.getByRole("dialog").getByRole("radio", { name: optionName }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function selectOptions(page: Page, fieldLabel: string, optionNames: string[]) {
  await openOptionSheet(page, fieldLabel);
  for (const name of optionNames) await page.getByRole("dialog").getByRole("checkbox", { name }).click();
  await getButton(page, "Done").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function signIn(page: Page, email: string, password = testPassword) {
  await fillFields(page, { "E-mail": email, Password: password });
  await getButton(page, "Sign in").click();
}

export async function signOut(page: Page) {
  await openTab(page, "Me");
  await getButton(page, "Sign out").click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(getButton(page, "Sign in")).toBeVisible();
}
