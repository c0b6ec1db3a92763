import { randomUUID } from "node:crypto";
import { fileRoutes } from "@crewpost/core/files/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { ticketRoutes } from "@crewpost/core/tickets/routes";
import { createApiCaller } from "@crewpost/dev/api/createApiCaller";
import { createWorkInputBuilder } from "@crewpost/dev/api/createWorkInputBuilder";
import { drawBlankImage } from "@crewpost/dev/files/drawSignature";
import { uploadFile, uploadPhoto } from "@crewpost/dev/files/uploadFiles";
import { startServerProcess } from "@crewpost/dev/server/startServerProcess";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";
import { waitUntil } from "../support/waitUntil";
import { createAccessFixture } from "./access/accessFixture";

const server = registerTestServer({ now: "2027-01-12T18:00:00.000Z" });
const { buildTicket, buildEdit, buildSignature } = createWorkInputBuilder(server);
const pricedFields = { billable: true, lines: [{ desc: "Labor", qty: "2", rate: "37.50" }] };
let job, admin, employee, supervisor, customer, createMember;

beforeEach(async () => {
  ({ job, admin, employee, supervisor, customer, createMember } = await createAccessFixture(server));
});

const createTicket = (fields) => employee.call(ticketRoutes.createTicket, buildTicket(job.id, fields));
const getTicket = ({ id }) => supervisor.call(ticketRoutes.getTicket, { params: { id } });
const sendEdit = (actor, { id }, changes) => actor.send(ticketRoutes.editTicket, buildEdit(id, changes));
const completeTicket = async (ticket) => (await sendEdit(employee, ticket, { action: "complete" })).body;
const sendSignature = async (actor, ticket, signerName) =>
  actor.send(ticketRoutes.signTicket, await buildSignature(actor, ticket, signerName));
const buildRefusal = (status, code) => ({ status, body: { code } });
const listPushTitles = ({ userId }) =>
  server.pushGateway.sends.filter(({ userIds }) => userIds.includes(userId)).map(({ title }) => title);

describe("creating", () => {
  test("the required fields alone give a numbered draft with its total and the phone's time", async () => {
    const body = {
      id: randomUUID(),
      jobId: job.id,
      title: "Spill",
      billable: true,
      lines: [...pricedFields.lines, { desc: "Liner", qty: "1", rate: "0.10" }],
      deviceTime: "2027-01-09T04:00:00.000Z"
    };
    expect(await employee.send(ticketRoutes.createTicket, { body })).toMatchObject({
      status: 201,
      body: { ...body, number: 1, total: "75.10", status: "draft" }
    });
  });

  test("one id posted twice at once takes one number, and a refused ticket takes none", async () => {
    await server.db.insertInto("ticketCounters").values({ orgId: job.orgId, lastNumber: 41 }).execute();
    const input = buildTicket(job.id);
    const responses = await Promise.all([1, 2].map(() => employee.send(ticketRoutes.createTicket, input)));
    expect(responses.map(({ status, body }) => [status, body.number]).sort()).toEqual([
      [200, 42],
      [201, 42]
    ]);
    await expect(createTicket({ id: input.body.id, title: "Other" })).rejects.toThrow("id_conflict");
    await expect(createTicket({ photos: [randomUUID()] })).rejects.toThrow("file_missing");
    expect((await createTicket()).number).toBe(43);
  });

  test("the largest amounts are stored exactly, and larger or negative ones are refused", async () => {
    const line = { desc: "Limit", qty: "100000000", rate: "100000000" };
    expect((await createTicket({ lines: Array(100).fill(line) })).total).toBe("1000000000000000000.00");
    for (const qty of ["100000001", "-1", "1e3", "0.00001"])
      await expect(createTicket({ lines: [{ ...line, qty }] })).rejects.toThrow("answered 400");
    await expect(createTicket({ lines: [{ ...line, rate: "abc" }] })).rejects.toThrow("answered 400");
  });

  test("the list pages through unfinished tickets first, newest first", async () => {
    for (const action of ["cancel", "start", "complete", undefined, "start"])
      await sendEdit(employee, await createTicket(), { action });
    const listPage = (query) => employee.call(ticketRoutes.listTickets, { query });
    const firstPage = await listPage({ limit: 2 });
    const pages = [
      firstPage,
      await listPage({ cursor: firstPage.nextCursor }),
      await listPage({ status: "open" })
    ];
    expect(pages.map(({ items }) => items.map(({ number }) => number))).toEqual([
      [4, 5],
      [2, 3, 1],
      [5, 2]
    ]);
  });
});

describe("editing", () => {
  test("simultaneous edits from two phones merge", async () => {
    const ticket = await createTicket({
      ...pricedFields,
      tasks: ["Mop", "Wax", "Buff"].map((text) => ({ text, done: false }))
    });
    const [mopId, waxId, buffId] = ticket.tasks.map(({ id }) => id);
    const photos = [await uploadPhoto(employee), await uploadPhoto(supervisor)];
    await Promise.all([
      sendEdit(employee, ticket, {
        notes: "Two coats",
        tasks: { changed: [mopId, buffId].map((id) => ({ id, done: true })) },
        lines: { changed: [{ id: ticket.lines[0].id, qty: "3" }] },
        addedPhotos: [photos[0]]
      }),
      sendEdit(supervisor, ticket, {
        title: "Lobby floor",
        tasks: {
          changed: [
            { id: mopId, text: "Damp mop" },
            { id: waxId, done: true }
          ],
          removedIds: [buffId]
        },
        lines: { added: [{ id: randomUUID(), desc: "Wax", qty: "1", rate: "20" }] },
        addedPhotos: [photos[1]]
      })
    ]);
    expect(await getTicket(ticket)).toMatchObject({
      title: "Lobby floor",
      notes: "Two coats",
      tasks: [
        { text: "Damp mop", done: true },
        { text: "Wax", done: true }
      ],
      photos: expect.arrayContaining(photos),
      total: "132.50"
    });
  });

  test("neither a replayed edit nor a late start undoes later work", async () => {
    const ticket = await createTicket();
    const edit = buildEdit(ticket.id, { notes: "First" });
    await employee.call(ticketRoutes.editTicket, edit);
    await sendEdit(supervisor, ticket, { notes: "Second", action: "complete" });
    await employee.call(ticketRoutes.editTicket, edit);
    await sendEdit(employee, ticket, { action: "start" });
    expect(await getTicket(ticket)).toMatchObject({ notes: "Second", status: "completed" });
  });

  test("an edit that brings the photos to 11 is refused whole", async () => {
    const [extraPhoto, ...photos] = await Promise.all(
      Array.from({ length: 11 }, () => uploadPhoto(employee))
    );
    const ticket = await createTicket({ photos });
    expect(await sendEdit(employee, ticket, { notes: "More", addedPhotos: [extraPhoto] })).toMatchObject(
      buildRefusal(409, "ticket_limit_exceeded")
    );
    expect(await getTicket(ticket)).toEqual(ticket);
  });

  test("a removed photo is no longer served", async () => {
    const ticket = await createTicket({ photos: [await uploadPhoto(employee)] });
    await sendEdit(employee, ticket, { removedPhotos: ticket.photos });
    expect((await supervisor.send(fileRoutes.getFile, { params: { id: ticket.photos[0] } })).status).toBe(
      404
    );
  });

  test("a cancelled ticket refuses edits", async () => {
    const ticket = await createTicket();
    await sendEdit(supervisor, ticket, { action: "cancel" });
    expect(await sendEdit(employee, ticket, { action: "complete" })).toMatchObject(
      buildRefusal(409, "ticket_cancelled")
    );
  });
});

describe("grants", () => {
  const listStatuses = async (responses) => (await Promise.all(responses)).map(({ status }) => status);

  test("tickets.edit alone completes a priced ticket but sets no price", async () => {
    const actor = await createMember("employee", { grants: ["tickets.edit"], jobIds: [job.id] });
    const ticket = await createTicket(pricedFields);
    expect(
      await listStatuses([
        actor.send(ticketRoutes.createTicket, buildTicket(job.id, { billable: true })),
        actor.send(ticketRoutes.createTicket, buildTicket(job.id, { lines: pricedFields.lines })),
        sendEdit(actor, ticket, { billable: false }),
        sendEdit(actor, ticket, { lines: { removedIds: [ticket.lines[0].id] } }),
        sendEdit(actor, ticket, { notes: "Done", action: "complete" })
      ])
    ).toEqual([403, 403, 403, 403, 200]);
  });

  test("tickets.billable alone prices any ticket and writes its own drafts, but completes none", async () => {
    const actor = await createMember("employee", { grants: ["tickets.billable"], jobIds: [job.id] });
    const ownTicket = await actor.call(ticketRoutes.createTicket, buildTicket(job.id, pricedFields));
    const otherTicket = await createTicket();
    expect(
      await listStatuses([
        sendEdit(actor, otherTicket, { billable: true }),
        sendEdit(actor, ownTicket, { title: "Corrected" }),
        sendEdit(actor, ownTicket, { action: "complete" }),
        sendEdit(actor, otherTicket, { title: "Corrected" }),
        sendEdit(actor, otherTicket, { action: "cancel" }),
        actor.send(ticketRoutes.createTicket, buildTicket(job.id))
      ])
    ).toEqual([200, 200, 403, 403, 403, 403]);
  });

  test("a customer reads a ticket and its photo only once it is completed", async () => {
    const ticket = await createTicket({ photos: [await uploadPhoto(employee)] });
    const readTicket = (actor) =>
      listStatuses([
        actor.send(ticketRoutes.getTicket, { params: { id: ticket.id } }),
        actor.send(fileRoutes.getFile, { params: { id: ticket.photos[0] } })
      ]);
    expect(await readTicket(customer)).toEqual([404, 404]);
    expect((await customer.call(ticketRoutes.listTickets, { query: { status: "draft" } })).items).toEqual([]);
    await completeTicket(ticket);
    expect(await readTicket(customer)).toEqual([200, 200]);
    expect(
      await readTicket(await createMember("employee", { grants: ["jobs.view"], jobIds: [job.id] }))
    ).toEqual([403, 404]);
  });
});

describe("signing", () => {
  test("the customer is asked, signs, and the ticket then refuses edits and signatures", async () => {
    const ticket = await completeTicket(await createTicket(pricedFields));
    const { body: signedTicket } = await sendSignature(customer, ticket);
    expect(signedTicket).toMatchObject({ status: "signed", signature: { signerId: customer.id } });
    expect(await sendEdit(employee, ticket, { notes: "Late" })).toMatchObject(
      buildRefusal(409, "ticket_signed")
    );
    expect(await sendSignature(employee, ticket, "Sam Lee")).toMatchObject(
      buildRefusal(409, "ticket_signed")
    );
    expect(await getTicket(ticket)).toEqual(signedTicket);
    expect(
      (await employee.send(fileRoutes.getFile, { params: { id: signedTicket.signature.fileId } })).status
    ).toBe(200);
    await expect
      .poll(() => [customer, employee].map(listPushTitles))
      .toEqual([["Ticket #1 needs your signature"], ["Test customer signed ticket #1"]]);
  });

  test("an unfinished ticket, a changed price and a blank image are each refused", async () => {
    const ticket = await createTicket(pricedFields);
    expect(await sendSignature(employee, ticket, "Sam Lee")).toMatchObject(
      buildRefusal(409, "ticket_not_completed")
    );

    const lines = { changed: [{ id: ticket.lines[0].id, rate: "99" }] };
    const { body: repricedTicket } = await sendEdit(supervisor, ticket, { lines, action: "complete" });
    expect(await sendSignature(customer, ticket)).toMatchObject(buildRefusal(409, "signed_content_changed"));

    const input = await buildSignature(customer, repricedTicket);
    input.body.fileId = await uploadFile(customer, await drawBlankImage("white"));
    expect(await customer.send(ticketRoutes.signTicket, input)).toMatchObject(
      buildRefusal(400, "blank_signature")
    );
    expect((await getTicket(ticket)).status).toBe("completed");
  });
});

test(
  "200 simultaneous tickets over two processes get 200 consecutive numbers",
  { timeout: 180_000 },
  async () => {
    // The processes read the real clock, so the token must be recent by it.
    server.clock.setInstant(null);
    const author = await createMember("employee", { jobIds: [job.id] });
    const settings = { DATABASE_URL: server.databaseUrl, SMTP_URL: server.inbox.smtpUrl };
    const processes = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
    onTestFinished(() => Promise.all(processes.map(({ stop }) => stop())));

    const numbers = await Promise.all(
      Array.from({ length: 200 }, (_, index) => {
        const caller = createApiCaller(processes[index % 2].url, author);
        const input = buildTicket(job.id);
        // On a slow machine the connection pool times out with 503, which a phone retries.
        const sendTicket = async () => {
          const { status, body } = await caller.send(ticketRoutes.createTicket, input);
          expect([201, 503]).toContain(status);
          return body.number;
        };
        return waitUntil(sendTicket, `ticket ${index}`, 120_000);
      })
    );
    expect(numbers.sort((left, right) => left - right)).toEqual(
      Array.from({ length: 200 }, (_, index) => index + 1)
    );
  }
);

test("a completion from a phone whose clock is fast takes the time of receipt", async () => {
  const { body } = await sendEdit(employee, await createTicket(), {
    action: "complete",
    deviceTime: "2027-01-13T18:00:00.000Z"
  });
  expect(body.completedAt).toBe("2027-01-12T18:00:00.000Z");
});

test("a ticket that was written and signed offline arrives after its job is taken from the author", async () => {
  const otherTicket = await supervisor.call(ticketRoutes.createTicket, buildTicket(job.id));
  await admin.call(membershipRoutes.updateMembership, {
    params: { id: employee.id },
    body: { name: "Ana", role: "employee", grants: ["tickets.edit"], jobIds: [] }
  });
  const deviceTime = "2027-01-12T17:00:00.000Z";
  const draft = await createTicket({ deviceTime });
  const { body: ticket } = await sendEdit(employee, draft, { action: "complete", deviceTime });
  const { params, body } = await buildSignature(employee, ticket, "Priya Raman");
  const responses = [
    await employee.send(ticketRoutes.signTicket, { params, body: { ...body, deviceTime } }),
    await sendEdit(employee, otherTicket, { notes: "Late", deviceTime }),
    await employee.send(ticketRoutes.createTicket, buildTicket(job.id))
  ];
  expect(responses).toMatchObject([{ body: { status: "signed" } }, { status: 404 }, { status: 404 }]);
});
