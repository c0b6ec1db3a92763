import { customerRoutes } from "@crewpost/core/customers/routes";
import { importRoutes } from "@crewpost/core/imports/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { payRoutes } from "@crewpost/core/pay/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { postShift } from "@crewpost/dev/api/createShifts";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { beforeEach, describe, expect, test } from "vitest";
import { waitForTasks } from "../support/createScheduleFixture";
import { listErrors, previewImport, readSample, sendImport } from "../support/importFiles";
import { registerTestServer } from "../support/registerTestServer";
import { takeMail } from "../support/takeMail";

// Tuesday noon in Chicago.
const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });
let organisation, admin;

beforeEach(async () => {
  organisation = await setUpOrganisation(server);
  admin = organisation.admin;
});

const listJobs = async () => (await admin.call(jobRoutes.listJobs)).items;
const findPerson = async (search) =>
  (await admin.call(membershipRoutes.listMemberships, { query: { search } })).items[0];
const listChanges = ({ rows }) => rows.map((row) => [row.importAction, ...row.changedColumns].join(" "));

describe("jobs", () => {
  test("a dry run stores nothing, and the import stores what it previewed", async () => {
    await organisation.createCustomerAccount("MERIDIAN");
    const preview = await previewImport(admin, "jobs");
    expect(preview.newCustomerNames).toEqual(["Prairie Health"]);
    expect(await listJobs()).toEqual([]);

    expect(await sendImport(admin, "jobs")).toEqual(preview);
    expect(await listJobs()).toMatchObject([
      { jobNumber: "0205", customerName: "Prairie Health", timezone: "America/Denver" },
      { jobNumber: "0101", name: "Peña Plaza", customerName: "MERIDIAN", lat: 41.88, actualCost: "14212.40" },
      { jobNumber: "0102", geofenceMeters: 1500, billedAmount: "0.00" }
    ]);
  });

  test("one wrong row stops the whole file, and each error names its row and column", async () => {
    const result = await sendImport(
      admin,
      "jobs",
      readSample("jobs").replace("41.8877", "north").replace("0205", "0101")
    );
    expect(result).toMatchObject({ status: 400, code: "import_refused", errorCount: 2 });
    expect(result.errors).toEqual([
      { rowNumber: 3, column: "lat", code: "invalid_number", value: "north" },
      { rowNumber: 4, column: "job_number", code: "repeated_key", value: "0101", detail: "2" }
    ]);
    expect(await listJobs()).toEqual([]);
    expect((await admin.call(customerRoutes.listCustomerAccounts)).items).toEqual([]);
  });

  test("a file sent twice at once duplicates nothing", async () => {
    const results = await Promise.all([sendImport(admin, "jobs"), sendImport(admin, "jobs")]);
    expect(results.map(listChanges).sort()).toEqual([
      ["create", "create", "create"],
      ["update", "update", "update"]
    ]);
    expect((await admin.call(customerRoutes.listCustomerAccounts)).items).toHaveLength(2);
  });

  test("an absent column or an empty cell keeps the stored value, and the zone follows only a distant pin", async () => {
    const stored = {
      geofenceMeters: 300,
      timezone: "America/New_York",
      budgetAmount: "900.00",
      accessNotes: "Dock"
    };
    const { id } = await organisation.createJob({ jobNumber: "7", ...stored });
    const importAt = (position) =>
      sendImport(
        admin,
        "jobs",
        `job_number,name,customer,address,lat,lng,budget_amount\n7,Renamed,Test Customer,1 Main,${position},`
      );
    expect(listChanges(await importAt("41.881,-87.63"))).toEqual(["update name address lat"]);
    expect(await admin.call(jobRoutes.getJob, { params: { id } })).toMatchObject({
      name: "Renamed",
      ...stored
    });
    await importAt("39.74,-104.98");
    expect((await listJobs())[0].timezone).toBe("America/Denver");
  });

  test("a name that two customers share is not guessed at", async () => {
    await organisation.createCustomerAccount("Prairie Health");
    await organisation.createCustomerAccount("Prairie Health");
    expect(listErrors(await previewImport(admin, "jobs"))).toEqual(["4 customer ambiguous_customer"]);
  });
});

describe("people", () => {
  beforeEach(async () => {
    await sendImport(admin, "jobs");
    await sendImport(admin, "people");
  });

  test("get their role's grants and their jobs, and an invitation only when the admin sends it", async () => {
    const maria = await findPerson("maria");
    expect(maria).toMatchObject({
      employeeNumber: "0412",
      phone: "+13125550142",
      grants: ["clock", "jobs.view", "tickets.edit", "requests.submit", "inspections.perform", "pay.view"],
      invitedAt: null
    });
    expect(maria.jobIds).toHaveLength(2);
    expect(await admin.call(importRoutes.countPendingInvitations)).toEqual({ personCount: 4 });
    expect(await admin.call(importRoutes.sendPendingInvitations)).toEqual({ personCount: 4 });
    await takeMail(server.inbox, "maria@example.com", /invited you/);
    expect(await admin.call(importRoutes.sendPendingInvitations)).toEqual({ personCount: 0 });
  });

  test("keep customised grants and unlisted values until their role changes, which is audited", async () => {
    const { id, ...maria } = await findPerson("maria");
    await admin.call(membershipRoutes.updateMembership, {
      params: { id },
      body: { ...maria, grants: ["clock"] }
    });
    await sendImport(admin, "people", "name,email,role\nMaria Ruiz,MARIA@example.com,Employee");
    expect(await findPerson("maria")).toEqual({ ...maria, id, name: "Maria Ruiz", grants: ["clock"] });

    await sendImport(admin, "people", "name,email,role\nMaria Ruiz,maria@example.com,supervisor");
    const { grants } = await findPerson("maria");
    expect(grants).toHaveLength(15);
    const events = await server.db
      .selectFrom("auditEvents")
      .selectAll()
      .where("subjectId", "=", id)
      .execute();
    expect(events.find(({ details }) => details.role === "supervisor")).toMatchObject({
      action: "membership.updated",
      actorId: admin.id,
      details: { grants }
    });
  });

  test("are still matched by the file's address after they change their own", async () => {
    const { id, userId, email } = await organisation.createMember("employee");
    await server.db
      .updateTable("users")
      .set({ email: `new-${email}` })
      .where("id", "=", userId)
      .execute();
    await sendImport(admin, "people", `name,email,role\nMoved,${email},employee`);
    expect((await findPerson("moved")).id).toBe(id);
  });

  test("can exchange employee numbers", async () => {
    const content =
      "name,email,role,employee_number\nM,maria@example.com,employee,0413\nD,darnell@example.com,employee,0412";
    expect((await sendImport(admin, "people", content)).status).toBe(200);
    expect((await findPerson("darnell")).employeeNumber).toBe("0412");
  });

  test("cannot demote the last admin, unless the file names another", async () => {
    const content = `name,email,role\nOwen,${admin.email},supervisor`;
    expect(listErrors(await sendImport(admin, "people", content))).toEqual(["2 role last_admin"]);
    expect((await sendImport(admin, "people", `${content}\nTeresa,teresa@example.com,admin`)).status).toBe(
      200
    );
  });

  test.each([
    ["M,maria@example.com,employee,412,,,", "2 employee_number similar_code"],
    ["Ana,ana@example.com,employee,0412,,,", "2 employee_number employee_number_taken"],
    ["Ana,ana@example.com,employee,,555-0142,,", "2 phone invalid_phone"],
    ["Ana,ana@example.com,employee,,,0101;0999,", "2 job_numbers unknown_job"],
    ["Ana,ana@example.com,employee,,,101,", "2 job_numbers similar_code"],
    ["Ana,ana@example.com,employee,,,,Meridian", "2 customer customer_for_staff"],
    ["Ana,ana@example.com,customer,,,,", "2 customer customer_required"],
    ["Ana,ana@example.com,customer,,,0205,Meridian", "2 job_numbers job_of_other_customer"],
    ["Ana,ana@example.com,admin,,,,\nAna,ANA@example.com,employee,,,,", "3 email repeated_key"]
  ])("in the row %j report %s", async (line, expectedError) => {
    const [header] = readSample("people").split("\n");
    expect(listErrors(await previewImport(admin, "people", `${header}\n${line}`))).toEqual([expectedError]);
  });

  test("of another organisation, and its jobs, are neither matched nor changed", async () => {
    const { admin: otherAdmin } = await setUpOrganisation(server);
    expect(listErrors(await previewImport(otherAdmin, "people"))[0]).toBe("2 job_numbers unknown_job");
    expect(listErrors(await previewImport(otherAdmin, "balances"))[0]).toBe(
      "2 employee_number unknown_employee"
    );
    const result = await sendImport(otherAdmin, "people", "name,email,role\nOther,maria@example.com,admin");
    expect(listChanges(result)).toEqual(["create"]);
    expect(await findPerson("maria")).toMatchObject({ name: "María Peña", role: "employee" });
  });

  test("import at the limit of 20,000 rows", async () => {
    const lines = Array.from(
      { length: 20_000 },
      (_value, index) => `P${index},p${index}@example.com,employee,0101`
    );
    expect(
      (await sendImport(admin, "people", `name,email,role,job_numbers\n${lines.join("\n")}`)).status
    ).toBe(200);
    expect(await admin.call(importRoutes.countPendingInvitations)).toEqual({ personCount: 20_004 });
  });

  test("get the balances of the latest import", async () => {
    await sendImport(admin, "balances");
    const result = await sendImport(admin, "balances", readSample("balances").replace("-8.25", "(4)"));
    expect(listChanges(result)).toEqual(["update", "update pto_hours"]);
    const params = { employeeId: (await findPerson("darnell")).id };
    const { balance } = await admin.call(payRoutes.getBalance, { params });
    expect(balance).toEqual({ ...params, ptoHours: "-4", sickHours: "3.0769", asOf: "2026-12-31" });
  });
});

describe("schedules", () => {
  beforeEach(async () => {
    for (const kind of ["jobs", "people", "schedules"]) await sendImport(admin, kind);
  });

  const listShiftsThroughSunday = async () => {
    const shifts = await server.db
      .selectFrom("shifts")
      .selectAll()
      .where("employeeId", "=", (await findPerson("maria")).id)
      .where("status", "=", "scheduled")
      .where("startAt", "<", "2027-01-18T06:00:00Z")
      .orderBy("startAt")
      .execute();
    return shifts.map(({ startAt, endAt }) => `${startAt.slice(8, 16)} ${endAt.slice(8, 16)}`);
  };

  test("become weekly shifts in the job's zone, once however often they are imported", async () => {
    expect(listChanges(await sendImport(admin, "schedules"))).toEqual(["update", "update", "update"]);
    expect(await listShiftsThroughSunday()).toEqual([
      "13T04:00 13T12:00",
      "14T04:00 14T12:00",
      "15T04:00 15T12:00",
      "16T04:00 16T12:00",
      "17T15:30 17T19:00"
    ]);
  });

  const listMariasShifts = async () =>
    server.db
      .selectFrom("shifts")
      .selectAll()
      .where("employeeId", "=", (await findPerson("maria")).id)
      .orderBy("startAt")
      .execute();

  test("reach 8 weeks ahead once the worker has run", async () => {
    await waitForTasks(server.dependencies.database);
    const shifts = await listMariasShifts();
    expect(shifts).toHaveLength(49);
    expect(shifts.at(-1)).toMatchObject({ seriesDate: "2027-03-09", status: "scheduled" });
  });

  test("are announced once to an invited person, and not before the invitation", async () => {
    const listPushTitles = async () => {
      await waitForTasks(server.dependencies.database);
      return server.pushGateway.sends
        .filter(({ data }) => data.orgId === admin.orgId)
        .map(({ title }) => title);
    };
    expect(await listPushTitles()).toEqual([]);
    await admin.call(importRoutes.sendPendingInvitations);
    const content = readSample("schedules").replace("09:30,13:00", "09:00,13:00\n0102,0412,Sat,12:00,14:00");
    await sendImport(admin, "schedules", content);
    expect(await listPushTitles()).toEqual(["Your schedule has changed"]);
  });

  test("can change a weekly shift whose employee works elsewhere on a date cancelled from it", async () => {
    const [, { id, jobId, employeeId, startAt: start, endAt: end }] = await listMariasShifts();
    await admin.call(scheduleRoutes.cancelShift, { params: { id }, body: { scope: "single" } });
    await postShift(admin, { jobId, employeeId, start, end });
    const result = await sendImport(admin, "schedules", readSample("schedules").replace("06:00", "05:00"));
    expect(listErrors(result)).toEqual([]);
    expect((await listShiftsThroughSunday()).slice(0, 3)).toEqual([
      "13T04:00 13T11:00",
      "14T04:00 14T12:00",
      "15T04:00 15T11:00"
    ]);
  });

  test("change a weekly shift that was reassigned from a later date only from that date", async () => {
    const { id } = (await listMariasShifts())[2];
    const employeeId = (await findPerson("teresa")).id;
    await admin.call(scheduleRoutes.updateFollowingShifts, {
      params: { id },
      body: { employeeId, weekdays: [1, 2, 3, 4, 5], startTime: "22:00", endTime: "06:00" }
    });
    const content = "job_number,employee_number,days,start,end\n0101,0107,Mon-Fri,21:00,06:00";
    expect(listChanges(await sendImport(admin, "schedules", content))).toEqual(["update start"]);
    expect(await listShiftsThroughSunday()).toEqual([
      "13T04:00 13T12:00",
      "14T04:00 14T12:00",
      "17T15:30 17T19:00"
    ]);
  });

  test("with other days or times change the existing weekly shift", async () => {
    const content = readSample("schedules").replace("Mon-Fri,22:00,06:00", "Wed/Sat,9 PM,6 AM");
    expect(listChanges(await sendImport(admin, "schedules", content))).toEqual([
      "update days start",
      "update",
      "update"
    ]);
    expect(await listShiftsThroughSunday()).toEqual([
      "14T03:00 14T12:00",
      "17T03:00 17T12:00",
      "17T15:30 17T19:00"
    ]);
  });

  test.each([
    ["0205,0412,Sat,04:00,08:00", "2 start shift_overlap"],
    ["0101,0107,Sat,08:00,12:00\n0102,0107,Sat,11:00,15:00", "3 start shift_overlap"],
    ["0101,0107,Sat,9:00,5:00", "2 end ambiguous_time"],
    ["0101,0999,Sat,08:00,12:00", "2 employee_number unknown_employee"]
  ])("in the row %j report %s", async (line, expectedError) => {
    const content = `job_number,employee_number,days,start,end\n${line}`;
    expect(listErrors(await previewImport(admin, "schedules", content))).toEqual([expectedError]);
  });

  test("can move two weekly shifts of one employee into each other's times", async () => {
    const content = readSample("schedules")
      .replace("Sun,09:30,13:00", "Wed/Sun,21:00,06:00")
      .replace("Mon-Fri,22:00,06:00", "Fri/Sun,09:30,13:00");
    await sendImport(admin, "schedules", content);
    expect(await listShiftsThroughSunday()).toEqual([
      "14T03:00 14T12:00",
      "15T15:30 15T19:00",
      "17T15:30 17T19:00",
      "18T03:00 18T12:00"
    ]);
  });
});

test("a repeated row's error quotes the file's address, not the one that the user has changed to", async () => {
  const organisation = await setUpOrganisation(server);
  const { userId, email } = await organisation.createMember("employee");
  await server.db
    .updateTable("users")
    .set({ email: `new-${email}` })
    .where("id", "=", userId)
    .execute();
  const row = `Ana,${email},employee\n`;
  const { errors } = await previewImport(organisation.admin, "people", `name,email,role\n${row}${row}`);
  expect(errors).toMatchObject([{ code: "repeated_key", value: email }]);
});
