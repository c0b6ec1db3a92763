import { randomUUID } from "node:crypto";
import { accountRoutes } from "@crewpost/core/accounts/routes";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { deletionRoutes } from "@crewpost/core/deletion/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { messageRoutes } from "@crewpost/core/messages/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { surveyRoutes } from "@crewpost/core/surveys/routes";
import { createApiCaller } from "@crewpost/dev/api/createApiCaller";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { buildResponseBody, createSurvey, prepareSignRequest } from "@crewpost/dev/api/surveyActions";
import { testPassword } from "@crewpost/dev/testLogins";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { openSocket } from "../support/openSocket";
import { registerTestServer } from "../support/registerTestServer";
import { takeMail } from "../support/takeMail";
import { waitUntil } from "../support/waitUntil";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });
let organisation, admin, job, employee;
let phoneCount = 0;
let phoneOnFile;

const generatePhone = () => `+1312555${String(100 + phoneCount++).padStart(4, "0")}`;

beforeEach(async () => {
  organisation = await setUpOrganisation(server);
  admin = organisation.admin;
  job = await organisation.createJob();
  phoneOnFile = generatePhone();
  employee = await organisation.createMember("employee", {
    name: "Ana Ruiz",
    employeeNumber: "0412",
    phone: phoneOnFile,
    grants: ["clock", "inspections.perform"],
    jobIds: [job.id]
  });
});

const selectRows = async (text, values = []) =>
  (await server.dependencies.database.pool.query(text, values)).rows;

/** Scans every row of every table, the worker's included. */
async function listTablesContaining(...texts) {
  const tables = await selectRows(`select format('%I.%I', schemaname, tablename) as path, tablename as name
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema') order by tablename`);
  const names = [];
  for (const { path, name } of tables) {
    const rows = await selectRows(
      `select from ${path} stored, unnest($1::text[]) needle where strpos(stored::text, needle) > 0`,
      [texts]
    );
    if (rows.length > 0) names.push(name);
  }
  return names;
}

const waitForIdleWorker = () =>
  waitUntil(
    async () => (await selectRows("select from graphile_worker.jobs where run_at <= now()")).length === 0,
    "an idle worker"
  );

const requestDeletion = (actor) => actor.send(deletionRoutes.requestDeletion, { body: { id: randomUUID() } });
const completeRequest = ({ id }, actor = admin) =>
  actor.send(deletionRoutes.completeDeletionRequest, { params: { id } });
const listRequests = async (status) =>
  (await admin.call(deletionRoutes.listDeletionRequests, { query: { status } })).items;
const setActive = (actor, { id }, active) =>
  actor.send(membershipRoutes.setMembershipActive, { params: { id }, body: { active } });

async function eraseMember(member) {
  const { body: request } = await requestDeletion(member);
  await waitForIdleWorker();
  return completeRequest(request);
}

test("a request reaches the admins once, and can be withdrawn until it is completed", async () => {
  const { body: request } = await requestDeletion(employee);
  expect((await requestDeletion(employee)).body.code).toBe("deletion_already_requested");
  expect(await employee.call(deletionRoutes.getOwnDeletionRequest)).toEqual({ request });
  expect(await listRequests("pending")).toMatchObject([
    { name: "Ana Ruiz", requestedAt: "2027-01-12T18:00:00.000Z" }
  ]);
  await waitUntil(
    () => server.pushGateway.sends.some(({ userIds }) => userIds.includes(admin.userId)),
    "the admin's push"
  );

  await employee.call(deletionRoutes.withdrawDeletionRequest);
  expect((await completeRequest(request)).status).toBe(404);
  expect(await employee.call(deletionRoutes.getOwnDeletionRequest)).toEqual({ request: null });
});

test("completion leaves no copy of the person's sign-in, contact details or coordinates in any table", async () => {
  const contact = { name: "Anita Ruiz Vega", phone: generatePhone(), address: "77 Private Lane" };
  const [changedEmail, unconfirmedEmail] = ["ana.changed@example.com", "ana.unconfirmed@example.com"];
  const requestEmailChange = async (email) => {
    await employee.call(accountRoutes.requestEmailChange, { body: { email, currentPassword: testPassword } });
    return takeMail(server.inbox, email, /./);
  };
  const { token } = await requestEmailChange(changedEmail);
  await employee.call(accountRoutes.confirmEmailChange, { body: { token } });
  await requestEmailChange(unconfirmedEmail);
  await employee.call(accountRoutes.updateContactDetails, { body: contact });
  await employee.call(clockRoutes.createPunch, {
    body: {
      id: randomUUID(),
      jobId: job.id,
      type: "in",
      at: "2027-01-12T17:00:00Z",
      lat: 41.880321,
      lng: -87.630456
    }
  });
  const frontDesk = { name: "Front desk", phone: generatePhone() };
  const { id: jobId } = await organisation.createJob({
    contacts: [
      { name: "Night lead", email: employee.email },
      frontDesk,
      { name: "ana ruíz", phone: contact.phone }
    ]
  });
  const socket = await openSocket(server.url, employee);
  await waitForIdleWorker();

  const details = [
    employee.userId,
    employee.email,
    changedEmail,
    unconfirmedEmail,
    phoneOnFile,
    "41.880321",
    "87.630456",
    ...Object.values(contact)
  ];
  expect(await listTablesContaining(...details)).toEqual([
    "auth_tokens",
    "jobs",
    "mail_challenges",
    "memberships",
    "punches",
    "push_installations",
    "users",
    "write_receipts"
  ]);
  expect((await eraseMember(employee)).body.status).toBe("done");
  expect(await listTablesContaining(...details)).toEqual([]);
  expect((await admin.call(jobRoutes.getJob, { params: { id: jobId } })).contacts).toMatchObject([frontDesk]);

  expect(await waitUntil(() => socket.closeCode, "the socket to close")).toBe(4401);
  expect((await employee.send(accountRoutes.getUser)).status).toBe(401);
  const body = { email: changedEmail, password: testPassword };
  expect((await createApiCaller(server.url).send(accountRoutes.signInWithPassword, { body })).status).toBe(
    401
  );
});

test("completion erases the inbox and opens future shifts, keeps time records and signed answers, and is audited once", async () => {
  const punch = { id: randomUUID(), jobId: job.id, type: "in", at: "2027-01-12T17:00:00.000Z" };
  await employee.call(clockRoutes.createPunch, { body: punch });
  const shift = await admin.call(scheduleRoutes.createShift, {
    body: {
      id: randomUUID(),
      jobId: job.id,
      employeeId: employee.id,
      start: "2027-01-14T15:00:00Z",
      end: "2027-01-14T23:00:00Z"
    }
  });
  const message = await admin.call(messageRoutes.sendMessage, {
    body: { id: randomUUID(), body: "Hello", target: { jobIds: [job.id] } }
  });
  await employee.call(messageRoutes.markMessageRead, {
    params: { id: message.id },
    body: { deviceTime: message.sentAt }
  });
  const survey = await createSurvey(admin, { jobIds: [job.id], requiresSignature: true });
  const response = await employee.call(surveyRoutes.submitSurveyResponse, {
    body: buildResponseBody(survey, job.id, [4])
  });
  const signedResponse = await employee.call(
    surveyRoutes.signSurveyResponse,
    await prepareSignRequest(employee, response)
  );

  const { body: request } = await eraseMember(employee);
  expect((await completeRequest(request)).body).toEqual(request);

  expect(await listRequests("done")).toMatchObject([{ name: "Ana Ruiz", employeeNumber: "0412" }]);
  expect(await listTablesContaining(employee.id)).not.toContain("message_recipients");
  expect((await admin.call(messageRoutes.listSentMessages)).items).toMatchObject([
    { readCount: 0, recipientCount: 0 }
  ]);
  expect(await selectRows("select status from shifts where id = $1", [shift.id])).toEqual([
    { status: "open" }
  ]);
  expect(await selectRows("select at from punches where employee_id = $1", [employee.id])).toEqual([
    { at: punch.at }
  ]);
  expect(await admin.call(surveyRoutes.getSurveyResponse, { params: { id: response.id } })).toEqual(
    signedResponse
  );
  expect(
    await selectRows(
      "select actor_id from audit_events where action = 'membership.erased' and subject_id = $1",
      [employee.id]
    )
  ).toEqual([{ actor_id: admin.id }]);
});

test("completion discards the person's undelivered mail of every kind, and nobody else's", async () => {
  const [changedEmail, unconfirmedEmail] = ["ana.second@example.com", "ana.third@example.com"];
  const requestEmailChange = (email) =>
    employee.call(accountRoutes.requestEmailChange, { body: { email, currentPassword: testPassword } });
  await requestEmailChange(changedEmail);
  const { token } = await takeMail(server.inbox, changedEmail, /Confirm/);
  const { body: request } = await requestDeletion(employee);
  await waitForIdleWorker();

  const sendMail = vi
    .spyOn(server.dependencies.mailer, "sendMail")
    .mockRejectedValue(new Error("SMTP is down"));
  onTestFinished(() => sendMail.mockRestore());
  await employee.call(accountRoutes.confirmEmailChange, { body: { token } });
  await requestEmailChange(unconfirmedEmail);
  for (const email of [changedEmail, admin.email])
    await employee.call(accountRoutes.requestMagicLink, { body: { email } });
  const postponeFailedTasks = () =>
    selectRows(`select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where last_error is not null), run_at => now() + interval '1 day')`);
  await expect.poll(postponeFailedTasks).toHaveLength(4);

  await completeRequest(request);
  expect(await listTablesContaining(employee.userId, employee.email, changedEmail, unconfirmedEmail)).toEqual(
    []
  );
  expect(await postponeFailedTasks()).toHaveLength(1);
});

test("completion also erases a phone number and a site contact that an admin had since replaced", async () => {
  const contactPhone = generatePhone();
  const { id } = await organisation.createJob({
    contacts: [{ name: "Night lead", email: employee.email, phone: contactPhone }]
  });
  await selectRows("update jobs set contacts = '[]' where id = $1", [id]);
  await selectRows("update memberships set phone = $2 where id = $1", [employee.id, generatePhone()]);
  expect(await listTablesContaining(phoneOnFile, contactPhone)).toEqual(["write_receipts"]);
  await eraseMember(employee);
  expect(await listTablesContaining(phoneOnFile, contactPhone)).toEqual([]);
});

test("a site contact who only shares the person's phone line stays", async () => {
  const frontDesk = { name: "Front desk", phone: phoneOnFile };
  const { id } = await organisation.createJob({ contacts: [frontDesk] });
  await eraseMember(employee);
  expect((await admin.call(jobRoutes.getJob, { params: { id } })).contacts).toMatchObject([frontDesk]);
});

test("an erased membership cannot be reactivated, and its address can be invited again", async () => {
  await eraseMember(employee);
  expect((await setActive(admin, employee, true)).status).toBe(404);
  const rehiredEmployee = await organisation.createMember("employee", { email: employee.email });
  expect(rehiredEmployee.userId).not.toBe(employee.userId);
  expect(await rehiredEmployee.call(deletionRoutes.getOwnDeletionRequest)).toEqual({ request: null });
});

test("a user who is active in another organisation keeps their sign-in, and can be invited again", async () => {
  const otherMembership = await (
    await setUpOrganisation(server)
  ).createMember("employee", { email: employee.email });
  await eraseMember(employee);
  expect((await employee.call(membershipRoutes.listOwnMemberships)).items).toMatchObject([
    { id: otherMembership.id }
  ]);
  expect(await listTablesContaining(phoneOnFile)).toEqual([]);
  expect((await organisation.createMember("employee", { email: employee.email })).userId).toBe(
    employee.userId
  );
});

test("a membership that had already ended in another organisation keeps no copy of the address", async () => {
  const formerEmployer = await setUpOrganisation(server);
  await setActive(
    formerEmployer.admin,
    await formerEmployer.createMember("employee", { email: employee.email }),
    false
  );
  await eraseMember(employee);
  expect(await listTablesContaining(employee.email, employee.userId)).toEqual([]);
});

test("simultaneous completions in a user's two organisations erase the user", async () => {
  const other = await setUpOrganisation(server);
  const otherMembership = await other.createMember("employee", { email: employee.email });
  const [first, second] = await Promise.all([employee, otherMembership].map(requestDeletion));
  await waitForIdleWorker();
  const results = await Promise.all([completeRequest(first.body), completeRequest(second.body, other.admin)]);
  expect(results.map(({ status }) => status)).toEqual([200, 200]);
  expect(await listTablesContaining(employee.email, employee.userId)).toEqual([]);
});

test("the last admin's request waits until there is another admin", async () => {
  expect((await eraseMember(admin)).body.code).toBe("last_admin");
  const [request] = await listRequests("pending");
  await organisation.createMember("admin");
  expect((await completeRequest(request)).status).toBe(200);
  expect((await admin.send(accountRoutes.getUser)).status).toBe(401);
});
