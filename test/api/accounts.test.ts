import { accountRoutes } from "@crewpost/core/accounts/routes";
import { createApiCaller } from "@crewpost/dev/api/createApiCaller";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { testPassword } from "@crewpost/dev/testLogins";
import { beforeEach, describe, expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";
import { takeMail } from "../support/takeMail";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z", config: { trustProxy: true } });
let visitor, employee;

beforeEach(async () => {
  visitor = createApiCaller(server.url);
  employee = await (await setUpOrganisation(server)).createMember("employee");
});

const signIn = (password, email = employee.email) =>
  visitor.send(accountRoutes.signInWithPassword, { body: { email, password } });
const verifyChallenge = (body) => visitor.send(accountRoutes.verifyMagicLink, { body });

async function requestMagicMail() {
  expect(
    (await visitor.send(accountRoutes.requestMagicLink, { body: { email: employee.email } })).status
  ).toBe(202);
  return takeMail(server.inbox, employee.email, /sign-in code/);
}

describe("password sign-in", () => {
  test("ignores the address's case and surrounding spaces", async () => {
    const { status, body } = await signIn(testPassword, ` ${employee.email.toUpperCase()} `);
    expect(status).toBe(200);
    expect(await createApiCaller(server.url, body).call(accountRoutes.getUser)).toMatchObject({
      email: employee.email
    });
  });

  test("answers a wrong password and an unknown address alike", async () => {
    const [wrongPassword, unknownAddress] = [
      await signIn("wrong-password"),
      await signIn("wrong-password", "nobody@example.com")
    ];
    expect(wrongPassword).toMatchObject({ status: 401, body: { code: "invalid_credentials" } });
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });

  test("stops guessing after 10 failures, but not the owner at another address or with a link", async () => {
    const attempts = await Promise.all(Array.from({ length: 14 }, () => signIn("wrong-password")));
    expect(attempts.filter(({ status }) => status === 429)).toHaveLength(4);
    const ownerResponse = await fetch(`${server.url}/auth/login`, {
      method: "POST",
      headers: { "content-type": "application/json", "x-forwarded-for": "127.0.0.9" },
      body: JSON.stringify({ email: employee.email, password: testPassword })
    });
    expect(ownerResponse.status).toBe(200);
    expect((await verifyChallenge({ token: (await requestMagicMail()).token })).status).toBe(200);
  });

  test("lets 300 people sign in from one address", async () => {
    const { passwordHash } = await server.db
      .selectFrom("users")
      .selectAll()
      .where("id", "=", employee.userId)
      .executeTakeFirst();
    const users = Array.from({ length: 300 }, (_, index) => ({
      email: `crew${index}@example.com`,
      name: "Crew",
      passwordHash
    }));
    await server.db.insertInto("users").values(users).execute();
    for (let index = 0; index < users.length; index += 20) {
      const results = await Promise.all(
        users.slice(index, index + 20).map(({ email }) => signIn(testPassword, email))
      );
      expect(results.map(({ status }) => status)).toEqual(Array(20).fill(200));
    }
  });
});

describe("tokens", () => {
  test("expire after 30 idle days, counted from the last use", async () => {
    const statuses = [];
    for (const instant of ["2027-02-10T18:00:00Z", "2027-03-11T18:00:00Z", "2027-04-10T18:00:01Z"]) {
      server.clock.setInstant(instant);
      statuses.push((await employee.send(accountRoutes.getUser)).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  test("are revoked by sign-out", async () => {
    await employee.call(accountRoutes.signOut);
    expect((await employee.send(accountRoutes.getUser)).status).toBe(401);
  });
});

describe("magic link and code", () => {
  test("an unknown address gets the same answer and no mail", async () => {
    expect(
      await visitor.send(accountRoutes.requestMagicLink, { body: { email: "nobody@example.com" } })
    ).toMatchObject({ status: 202, body: {} });
    await requestMagicMail();
    expect(server.inbox.mails.filter(({ to }) => to === "nobody@example.com")).toEqual([]);
  });

  test("a link works once, even when used twice at the same time, and then its code is spent too", async () => {
    const { token, code } = await requestMagicMail();
    const results = await Promise.all([verifyChallenge({ token }), verifyChallenge({ token })]);
    expect(results.map(({ status }) => status).sort()).toEqual([200, 401]);
    expect((await verifyChallenge({ email: employee.email, code })).status).toBe(401);
  });

  test.each([
    [4, 200],
    [5, 401]
  ])(
    "after %i wrong codes the right one, typed with a space, answers %i",
    async (wrongCount, expectedStatus) => {
      const { code } = await requestMagicMail();
      for (let attempt = 0; attempt < wrongCount; attempt++)
        await verifyChallenge({ email: employee.email, code: "00000000" });
      expect(
        (await verifyChallenge({ email: employee.email, code: `${code.slice(0, 4)} ${code.slice(4)}` }))
          .status
      ).toBe(expectedStatus);
    }
  );

  test("only unused links count towards the limit of 5 mails", async () => {
    for (let signInCount = 0; signInCount < 6; signInCount++)
      await verifyChallenge({ token: (await requestMagicMail()).token });
    for (let unusedCount = 0; unusedCount < 5; unusedCount++) await requestMagicMail();
    const body = { email: employee.email };
    expect((await visitor.send(accountRoutes.requestMagicLink, { body })).status).toBe(429);
  });

  test("a link expires after 10 minutes", async () => {
    const { token } = await requestMagicMail();
    server.clock.setInstant("2027-01-12T18:10:00Z");
    expect(await verifyChallenge({ token })).toMatchObject({ status: 401, body: { code: "invalid_link" } });
  });

  test.each([
    ["2027-01-19T17:59:00Z", 200],
    ["2027-01-19T18:00:00Z", 401]
  ])("an invitation opened at %s answers %i", async (instant, expectedStatus) => {
    const { token } = await takeMail(server.inbox, employee.email, /invited you/);
    server.clock.setInstant(instant);
    expect((await verifyChallenge({ token })).status).toBe(expectedStatus);
  });
});

describe("changing credentials", () => {
  const newPassword = "mop-bucket-lantern";

  test("a password change needs the current password and revokes the other tokens", async () => {
    const otherDevice = createApiCaller(server.url, (await signIn(testPassword)).body);
    const sendPasswordChange = (currentPassword) =>
      employee.send(accountRoutes.changePassword, { body: { currentPassword, newPassword } });
    expect((await sendPasswordChange(null)).body.code).toBe("reauthentication_required");
    expect((await sendPasswordChange("wrong-password")).body.code).toBe("wrong_password");
    expect((await sendPasswordChange(testPassword)).status).toBe(200);
    expect((await otherDevice.send(accountRoutes.getUser)).status).toBe(401);
    expect((await employee.send(accountRoutes.getUser)).status).toBe(200);
    expect((await signIn(newPassword)).status).toBe(200);
  });

  test("a link sign-in replaces a forgotten password for 10 minutes", async () => {
    const device = createApiCaller(
      server.url,
      (await verifyChallenge({ token: (await requestMagicMail()).token })).body
    );
    expect((await device.send(accountRoutes.changePassword, { body: { newPassword } })).status).toBe(200);
    server.clock.setInstant("2027-01-12T18:10:01Z");
    expect((await device.send(accountRoutes.changePassword, { body: { newPassword } })).status).toBe(400);
  });

  test.each(["short", "1234567890", "Password123", "aaaaaaaaaaaa"])(
    "the password %s is refused",
    async (password) => {
      const { status, body } = await employee.send(accountRoutes.changePassword, {
        body: { currentPassword: testPassword, newPassword: password }
      });
      expect([status, Object.keys(body.fields)]).toEqual([400, ["newPassword"]]);
    }
  );

  test("a new address takes effect once confirmed, and the old address is told", async () => {
    const email = "new-address@example.com";
    const { token: staleToken } = await requestMagicMail();
    await employee.call(accountRoutes.requestEmailChange, { body: { email, currentPassword: testPassword } });
    const { token } = await takeMail(server.inbox, email, /Confirm/);
    expect((await verifyChallenge({ token })).status).toBe(401);
    expect((await employee.call(accountRoutes.getUser)).email).toBe(employee.email);

    await visitor.call(accountRoutes.confirmEmailChange, { body: { token } });
    expect((await employee.call(accountRoutes.getUser)).email).toBe(email);
    expect((await takeMail(server.inbox, employee.email, /was changed/)).text).toContain(email);
    expect((await verifyChallenge({ token: staleToken })).status).toBe(401);
  });
});
