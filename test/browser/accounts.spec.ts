import { accountRoutes } from "@crewpost/core/accounts/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { testPassword } from "@crewpost/dev/testLogins";
import { setLicenceActive } from "@crewpost/server/features/organisations/licensing";
import { expect } from "@playwright/test";
import { takeMail } from "../support/takeMail";
import { fillFields, getButton, getField, getText, openTab, signIn, signOut, test } from "./fixtures";

test("a link that a mail scanner has opened still works, once", async ({
  server,
  organisation: { admin },
  openApp
}) => {
  await admin.call(accountRoutes.requestMagicLink, { body: { email: admin.email } });
  const path = (await takeMail(server.inbox, admin.email, /sign-in code/)).link.split("/app/")[1];
  const scanner = await openApp({ path });
  await expect(getText(scanner.page, "Finish signing in")).toBeVisible();

  const { page } = await openApp({ path });
  await getButton(page, "Sign in").click();
  await expect(page).toHaveURL(/\/app\/today$/);

  await getButton(scanner.page, "Sign in").click();
  await expect(getText(scanner.page, /This link has expired or was already used/)).toBeVisible();
});

test("a forgotten password is replaced with a mailed code", async ({
  server,
  organisation: { admin },
  openApp
}) => {
  const { page } = await openApp();
  await signIn(page, admin.email, "not-the-password");
  await expect(getText(page, "That e-mail and password do not match.")).toBeVisible();
  await getButton(page, "Forgot your password?").click();
  await getButton(page, "Send code").click();
  await fillFields(page, {
    "8-digit code": (await takeMail(server.inbox, admin.email, /sign-in code/)).code
  });
  await getButton(page, "Sign in").click();
  await fillFields(page, { "New password": "1234567890" });
  await getButton(page, "Save password").click();
  await expect(getText(page, /too easy to guess/)).toBeVisible();
  await fillFields(page, { "New password": "mop bucket lantern" });
  await getButton(page, "Save password").click();

  await signOut(page);
  await signIn(page, admin.email, "mop bucket lantern");
  await expect(page.getByRole("tab", { name: "Admin" })).toBeVisible();
});

test("a person with two employers picks one, and one with none is told so", async ({
  server,
  organisation,
  openApp
}) => {
  const employee = await organisation.createMember("employee");
  const otherOrganisation = await setUpOrganisation(server, { name: "Second Employer" });
  const otherMembership = await otherOrganisation.createMember("employee", { email: employee.email });
  const { page } = await openApp();
  await signIn(page, employee.email);
  await getButton(page, /Second Employer/).click();
  await openTab(page, "Me");
  await getButton(page, "Switch organisation").click();
  await getButton(page, /Test Contractor/).click();
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();

  await otherOrganisation.admin.call(membershipRoutes.setMembershipActive, {
    params: { id: otherMembership.id },
    body: { active: false }
  });
  await organisation.admin.call(membershipRoutes.setMembershipActive, {
    params: { id: employee.id },
    body: { active: false }
  });
  await expect(getText(page, "Your organisation has not enabled access.")).toBeVisible();
});

test("an inactive licence signs an open app out with a message", async ({
  server,
  organisation,
  openApp
}) => {
  const { page } = await openApp({ actor: await organisation.createMember("employee", { grants: [] }) });
  await expect(page.getByRole("tab", { name: "Me" })).toBeVisible();
  await setLicenceActive(server.dependencies, organisation.orgId, false);
  await expect(getText(page, /licence is not active/)).toBeVisible();
  await expect(getButton(page, "Sign in")).toBeVisible();
});

test("contact details are validated and saved, and a new address is confirmed by link", async ({
  server,
  organisation,
  openApp
}) => {
  const employee = await organisation.createMember("employee");
  const { page } = await openApp({ actor: employee, path: "account/contact" });
  await fillFields(page, { Phone: "555-0142" });
  await getButton(page, "Save").click();
  await expect(getText(page, "Enter the full number with its area code.")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  await expect(getField(page, "Phone")).toHaveValue("555-0142");
  await fillFields(page, { Phone: "312 555 0142" });
  await getButton(page, "Save").click();

  await openTab(page, "Me");
  await expect(getText(page, "(312) 555-0142")).toBeVisible();
  await getButton(page, /Change e-mail/).click();
  await fillFields(page, { "New e-mail": "new@example.com", "Current password": testPassword });
  await getButton(page, "Send confirmation link").click();
  await page.waitForURL("**/app/me");
  await page.goto((await takeMail(server.inbox, "new@example.com", /Confirm/)).link);
  await getButton(page, "Confirm e-mail").click();
  await openTab(page, "Me");
  await expect(getText(page, "new@example.com")).toBeVisible();
});

test("the language follows the phone and can be changed before sign-in", async ({ openApp }) => {
  const { page } = await openApp({ locale: "es-MX" });
  await expect(getButton(page, "Iniciar sesión")).toBeVisible();
  await page.getByRole("radio", { name: "English" }).click();
  await expect(getButton(page, "Sign in")).toBeVisible();
  await page.reload();
  await expect(getButton(page, "Sign in")).toBeVisible();
});
