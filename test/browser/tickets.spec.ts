import { accountRoutes } from "@crewpost/core/accounts/routes";
import { ticketRoutes } from "@crewpost/core/tickets/routes";
import { createWorkInputBuilder } from "@crewpost/dev/api/createWorkInputBuilder";
import { expect } from "@playwright/test";
import { addPhotos, drawOnSignaturePad } from "./fileActions";
import { test as baseTest, fillFields, getButton, getField, getText, openTab, signIn } from "./fixtures";

const test = baseTest.extend({
  job: async ({ organisation }, provide) => provide(await organisation.createJob()),
  employee: async ({ organisation, job }, provide) =>
    provide(await organisation.createMember("employee", { jobIds: [job.id] })),
  inputs: ({ server }, provide) => provide(createWorkInputBuilder(server)),
  ticket: async ({ organisation, job, inputs }, provide) => {
    const input = inputs.buildTicket(job.id, {
      status: "open",
      tasks: ["Mop", "Wax"].map((text) => ({ text, done: false })),
      billable: true,
      lines: [{ desc: "Labor", qty: "2", rate: "37.50" }]
    });
    await provide(await organisation.admin.call(ticketRoutes.createTicket, input));
  }
});

const getCheckbox = (page, name) => page.getByRole("checkbox", { name });
const expectTickets = (actor, expectedTickets) =>
  expect
    .poll(async () => (await actor.call(ticketRoutes.listTickets)).items, { timeout: 45_000 })
    .toMatchObject(expectedTickets);

test("acceptance 5: with tickets.billable alone, lines of 2 × 37.50 and 1 × 0.10 total 75.10", async ({
  organisation,
  job,
  openApp
}) => {
  const actor = await organisation.createMember("employee", {
    grants: ["tickets.billable"],
    jobIds: [job.id]
  });
  const { page } = await openApp({ actor });
  await openTab(page, "Tickets");
  await getButton(page, "New billable ticket").click();
  await fillFields(page, { Title: "Spill" });
  for (const [name, quantity, rate] of [
    ["Line 1", "2", "37.50"],
    ["Line 2", "1", "0,10"]
  ]) {
    await getButton(page, "Add line").click();
    await fillFields(page.getByRole("group", { name }), { [name]: "Labor", Quantity: quantity, Rate: rate });
  }
  await expect(getText(page, "$75.10")).toBeVisible();
  await getButton(page, "Save").click();
  await expect(getText(page, "Ticket #1")).toBeVisible();
  await expect(getText(page, "Draft")).toBeVisible();
  await expect(getButton(page, "Mark completed")).toBeHidden();
  await expectTickets(actor, [{ total: "75.10", status: "draft" }]);
});

test("acceptance 6: the customer signs a completed ticket from Site, and it becomes read-only", async ({
  organisation,
  job,
  employee,
  ticket,
  inputs,
  openApp
}) => {
  await employee.call(ticketRoutes.editTicket, inputs.buildEdit(ticket.id, { action: "complete" }));
  const { page: employeePage } = await openApp({ actor: employee, path: `tickets/${ticket.id}` });
  await expect(getCheckbox(employeePage, "Mop")).toBeEnabled();

  const { customerAccountId } = job;
  const customer = await organisation.createMember("customer", {
    customerAccountId,
    grants: ["tickets.edit"]
  });
  const { page } = await openApp({ actor: customer });
  await expect(getText(page, "Needs your signature")).toBeVisible();
  await getButton(page, /Strip and wax/).click();
  await getButton(page, "Sign ticket").click();
  await expect(getText(page, /accept the charge of \$75\.00/)).toBeVisible();
  await drawOnSignaturePad(page);
  await getButton(page, "Sign").click();
  await expectTickets(employee, [{ status: "signed", signature: { signerId: customer.id } }]);
  await getButton(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Site" })).toBeVisible();
  await expect(getText(page, "Needs your signature")).toBeHidden();
  await getButton(page, /^Tickets/).click();
  await getButton(page, /Strip and wax.*Signed/).click();
  await expect(getText(page, "A signed ticket cannot be changed.")).toBeVisible();

  await expect(getText(employeePage, "Signed")).toBeVisible();
  await expect(getCheckbox(employeePage, "Mop")).toBeDisabled();
  await expect(getButton(employeePage, /Edit ticket|Choose photos|Cancel ticket|Reopen/)).toHaveCount(0);
});

test("a ticket is written, completed and signed offline across restarts, and then gets its number", async ({
  employee,
  openApp
}) => {
  const { page, setApiReachable } = await openApp({ actor: employee, path: "tickets" });
  await getButton(page, "New ticket").click();
  await getButton(page, "Add task").click();
  await setApiReachable(false);
  await fillFields(page, { Title: "Spill", "Task 1": " Mop " });
  await addPhotos(page, 1);
  await expect(getButton(page, "Photo 1 of 1")).toBeVisible();
  await page.reload();
  await expect(getField(page, "Title")).toHaveValue("Spill");
  await getButton(page, "Save").click();

  await getCheckbox(page, "Mop").click();
  await expect(getCheckbox(page, "Mop")).toBeChecked();
  await getButton(page, "Mark completed").click();
  await getButton(page, "Collect signature").click();
  await fillFields(page, { "Signer's name": "Sam Lee" });
  await drawOnSignaturePad(page);
  await getButton(page, "Sign").click();
  await expect(getText(page, "Signed")).toBeVisible();
  await page.reload();
  await expect(getText(page, "Number pending")).toBeVisible();

  await setApiReachable(true);
  await page.reload();
  await expect(getText(page, "Ticket #1")).toBeVisible();
  await expectTickets(employee, [
    {
      status: "signed",
      tasks: [{ text: "Mop", done: true }],
      photos: [expect.any(String)],
      signature: { signerName: "Sam Lee" }
    }
  ]);
});

test("saving the editor keeps what another phone changed while it was open", async ({
  organisation,
  job,
  employee,
  ticket,
  inputs,
  openApp
}) => {
  const { page } = await openApp({ actor: employee, path: `jobs/${job.id}` });
  await getButton(page, /Strip and wax/).click();
  await getButton(page, "Edit ticket").click();
  await fillFields(page, { Notes: "Two coats", "Task 2": "Wax twice" });
  const changes = { title: "Lobby floor", tasks: { changed: [{ id: ticket.tasks[1].id, done: true }] } };
  await organisation.admin.call(ticketRoutes.editTicket, inputs.buildEdit(ticket.id, changes));
  await expect(page.getByText("Lobby floor").first()).toBeAttached();
  await getButton(page, "Save").click();
  await expectTickets(employee, [
    { title: "Lobby floor", notes: "Two coats", tasks: [{ done: false }, { text: "Wax twice", done: true }] }
  ]);
});

test("an edit that arrives after the signature is refused and stays readable", async ({
  organisation: { admin },
  employee,
  ticket,
  inputs,
  openApp
}) => {
  const { page, setApiReachable } = await openApp({ actor: employee, path: "tickets" });
  await expect(getButton(page, /Strip and wax/)).toBeVisible();
  await setApiReachable(false);
  await page.getByRole("radio", { name: "Draft" }).click();
  await expect(getText(page, "No tickets with this status")).toBeVisible();
  await page.getByRole("radio", { name: "Open" }).click();
  await getButton(page, /Strip and wax/).click();
  await getButton(page, "Edit ticket").click();
  await fillFields(page, { Notes: "Ran out of wax" });
  await getButton(page, "Save").click();
  await expect(getText(page, "Queued")).toBeVisible();

  const completedTicket = await admin.call(
    ticketRoutes.editTicket,
    inputs.buildEdit(ticket.id, { action: "complete" })
  );
  await admin.call(ticketRoutes.signTicket, await inputs.buildSignature(admin, completedTicket, "Sam Lee"));
  await setApiReachable(true);
  await page.reload();
  await expect(getText(page, "Ticket change")).toBeVisible();
  await page.reload();
  await expect(getText(page, "This ticket is already signed, so it cannot be changed.")).toBeVisible();
  await expect(getText(page, /Ran out of wax/)).toBeVisible();
  await expectTickets(employee, [{ status: "signed", notes: "" }]);
});

test("typed text survives an expired session, also after Keep editing", async ({ employee, openApp }) => {
  const { page } = await openApp({ actor: employee, path: "tickets" });
  await getButton(page, "New ticket").click();
  await fillFields(page, { Title: "Flooded pantry" });
  await expect(getField(page, "Notes")).toHaveCSS("min-height", "112px");
  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  await employee.call(accountRoutes.signOut);

  await signIn(page, employee.email);
  await openTab(page, "Tickets");
  await getButton(page, "New ticket").click();
  await expect(getField(page, "Title")).toHaveValue("Flooded pantry");
});
