import { randomUUID } from "node:crypto";
import { grants, listAssignableGrants, roles } from "@crewpost/core/api/access";
import { getRouteId } from "@crewpost/core/api/route";
import { allRoutes } from "@crewpost/core/routes";
import { createApiCaller } from "@crewpost/dev/api/createApiCaller";
import { beforeAll, describe, expect, test } from "vitest";
import { z } from "zod";
import { registerTestServer } from "../../support/registerTestServer";
import { accessCases, createAccessFixture } from "./accessFixture";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });

const expectedPublicRouteIds = [
  "GET /health",
  "GET /openapi.json",
  "POST /auth/email/confirm",
  "POST /auth/login",
  "POST /auth/magic",
  "POST /auth/magic/verify"
];

const memberRoutes = allRoutes.filter((route) => typeof route.access !== "string");

function nameRoutes(routes) {
  return routes.map((route) => [getRouteId(route), route]);
}

function generateParams(route) {
  return Object.fromEntries((route.path.match(/(?<=:)\w+/g) ?? []).map((name) => [name, randomUUID()]));
}

function refersToRecords(route) {
  const schemas = [route.query, route.body].map(
    (schema) => schema && z.toJSONSchema(schema, { io: "input", unrepresentable: "any" })
  );
  return route.path.includes(":") || /"\w+Ids?":/.test(JSON.stringify(schemas));
}

function listClauses(route, role) {
  return route.access.filter((clause) => clause.roles.includes(role));
}

function canRoleCall(route, role) {
  return listClauses(route, role).some(
    (clause) =>
      clause.grants.length === 0 || clause.grants.some((grant) => listAssignableGrants(role).includes(grant))
  );
}

test("only the listed routes are public", () => {
  expect(
    allRoutes
      .filter((route) => route.access === "public")
      .map(getRouteId)
      .sort()
  ).toEqual(expectedPublicRouteIds);
});

test.each(nameRoutes(allRoutes.filter((route) => route.access !== "public")))(
  "%s answers 401 without a valid token",
  async (_name, route) => {
    for (const token of [undefined, "unknown-token"]) {
      const { status } = await createApiCaller(server.url, { token, orgId: randomUUID() }).send(route, {
        params: generateParams(route)
      });
      expect(status).toBe(401);
    }
  }
);

describe("a member who holds every grant except those that the route accepts", () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createAccessFixture(server);
  });

  const listRefusedRoles = (route) =>
    roles.filter((role) => listClauses(route, role).every((clause) => clause.grants.length > 0));

  test.each(nameRoutes(memberRoutes.filter((route) => listRefusedRoles(route).length > 0)))(
    "gets 403 from %s",
    async (_name, route) => {
      for (const role of listRefusedRoles(route)) {
        const acceptedGrants = listClauses(route, role).flatMap((clause) => clause.grants);
        const otherGrants = grants.filter((grant) => !acceptedGrants.includes(grant));
        await server.db
          .updateTable("memberships")
          .set({ grants: otherGrants })
          .where("id", "=", fixture[role].id)
          .execute();
        expect((await fixture[role].send(route, { params: generateParams(route) })).status, role).toBe(403);
      }
    }
  );
});

describe("a record outside the caller's organisation or scope", () => {
  let foreignFixture;
  beforeAll(async () => {
    foreignFixture = await createAccessFixture(server);
  });

  test("every route that refers to a record has a case", () => {
    const uncoveredRoutes = memberRoutes.filter(
      (route) => refersToRecords(route) && !accessCases.some((accessCase) => accessCase.route === route)
    );
    expect(uncoveredRoutes.map(getRouteId)).toEqual([]);
  });

  test("every route answers 404 to someone who is not a member", async () => {
    const { orgId } = await createAccessFixture(server);
    const nonMember = createApiCaller(server.url, { token: foreignFixture.admin.token, orgId });
    for (const route of memberRoutes) {
      expect((await nonMember.send(route, { params: generateParams(route) })).status, getRouteId(route)).toBe(
        404
      );
    }
  });

  test.each(accessCases.map((accessCase) => [getRouteId(accessCase.route), accessCase]))(
    "is 404 on %s",
    async (_name, { route, arrangeRequest }) => {
      const fixture = await createAccessFixture(server);
      const otherJobFixture = await createAccessFixture(server, fixture);
      const request = await arrangeRequest(fixture);

      for (const role of roles.filter((role) => canRoleCall(route, role))) {
        expect(
          (await foreignFixture[role].send(route, request)).status,
          `${role} of another organisation`
        ).toBe(404);
        if (role !== "admin")
          expect((await otherJobFixture[role].send(route, request)).status, `${role} of another job`).toBe(
            404
          );
      }
      const { status, body } = await request.actor.send(route, request);
      expect(status, JSON.stringify(body).slice(0, 300)).toBeLessThan(300);
    }
  );
});
