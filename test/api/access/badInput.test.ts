import { randomUUID } from "node:crypto";
import { binaryBodySchema, buildPath, getRouteId, listPathParamNames } from "@crewpost/core/api/route";
import { allRoutes } from "@crewpost/core/routes";
import { beforeAll, expect, test } from "vitest";
import { z } from "zod";
import { registerTestServer } from "../../support/registerTestServer";
import { accessCases, createAccessFixture } from "./accessFixture";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });

const badValues = [
  ...[null, true, [], [[null]], { nested: {} }],
  ...[-1, 0.5, 2 ** 31, 1e308, "9".repeat(30)],
  ...["", "a\0b", "\ud800", "x".repeat(12_000)],
  ...[
    "2027-02-30",
    "2027-02-30T25:61:00Z",
    "0000-01-01",
    "9999-12-31T23:59:59Z",
    "1969-01-01",
    "2199-12-31",
    "1969-01-01T00:00:00Z",
    "2199-12-31T23:59:59Z"
  ]
];

const badJsonBodies = [
  "",
  "{",
  "null",
  '{"__proto__":{"role":"admin"}}',
  "[".repeat(200_000) + "]".repeat(200_000),
  '{"id":'.repeat(50_000) + "1" + "}".repeat(50_000)
];

/** Tables that a refused request or a background task changes by design. */
const volatileTables = ["rate_limits", "mail_challenges", "auth_tokens", "punches", "punch_versions"];

let selectRowVersionsSql;
beforeAll(async () => {
  const { rows } = await server.dependencies.database.pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)",
    [volatileTables]
  );
  selectRowVersionsSql = rows
    .map(({ tablename }) => `select '${tablename}', sum(xmin::text::bigint) from ${tablename}`)
    .join(" union all ");
});
const readRowVersions = async () =>
  (await server.dependencies.database.pool.query(selectRowVersionsSql)).rows;

const convertSchema = (schema) => z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });

/** A plausible value for a JSON schema, for the routes that have no access case. */
function buildSampleValue({
  type,
  format,
  anyOf,
  enum: values,
  properties = {},
  required = [],
  items,
  minimum = 1
}) {
  if (anyOf) return buildSampleValue(anyOf[0]);
  if (values) return values[0];
  if (type === "object")
    return Object.fromEntries(required.map((name) => [name, buildSampleValue(properties[name])]));
  if (type === "array") return [buildSampleValue(items)];
  const samplesByFormat = {
    uuid: randomUUID(),
    email: "sample@example.com",
    date: "2027-01-11",
    "date-time": "2027-01-12T17:00:00Z"
  };
  return { string: samplesByFormat[format] ?? "Sample text", boolean: true }[type] ?? minimum;
}

/** Copies of `value` in which one member, at any depth, is replaced by a bad value. */
function* generateMutations(value, extraKeys = []) {
  if (!value || typeof value !== "object") return;
  for (const key of Array.isArray(value) ? [0] : new Set([...Object.keys(value), ...extraKeys])) {
    for (const member of [...badValues, ...generateMutations(value[key])])
      yield Object.assign(structuredClone(value), { [key]: member });
  }
}

async function arrangeRequest(route) {
  const fixture = await createAccessFixture(server);
  await server.db
    .updateTable("memberships")
    .set({ openedAt: server.clock.getInstant() })
    .where("orgId", "=", fixture.orgId)
    .execute();
  const accessCase = accessCases.find((candidate) => candidate.route === route);
  if (accessCase) return { ...(await accessCase.arrangeRequest(fixture)) };
  const [query, body] = [route.query, route.body].map((schema) =>
    schema === binaryBodySchema ? Buffer.from("text") : schema && buildSampleValue(convertSchema(schema))
  );
  return { actor: fixture.admin, query, body };
}

const routesWithInput = allRoutes.filter((route) => route.body || route.query || route.path.includes(":"));

test.each(routesWithInput.map((route) => [getRouteId(route), route]))(
  "%s answers bad input without a 500 or a partial write",
  async (_name, route) => {
    const { actor, ...request } = await arrangeRequest(route);

    for (const part of ["query", "body"].filter((name) => route[name] && route[name] !== binaryBodySchema)) {
      const declaredKeys = Object.keys(convertSchema(route[part]).properties ?? request[part] ?? {});
      const validValue = Object.fromEntries(
        Object.entries(request[part] ?? {}).filter(([key]) => declaredKeys.includes(key))
      );
      for (const mutation of generateMutations(validValue, declaredKeys)) {
        if (route.idempotent && mutation.id === validValue.id) mutation.id = randomUUID();
        const rowVersions =
          route.method !== "GET" && route[part].safeParse(mutation).success && (await readRowVersions());
        const { status } = await actor.send(route, { ...request, [part]: mutation });
        const description = JSON.stringify(mutation).replace(/x{100,}/, "x…");
        expect(status, description).toBeLessThan(500);
        if (rowVersions && status >= 400) expect(await readRowVersions(), description).toEqual(rowVersions);
      }
    }

    for (const name of listPathParamNames(route)) {
      expect([400, 404]).toContain(
        (await actor.send(route, { ...request, params: { ...request.params, [name]: "not\0an-id" } })).status
      );
    }

    for (const body of route.body ? badJsonBodies : []) {
      const response = await fetch(server.url + buildPath(route, { orgId: actor.orgId, ...request.params }), {
        method: route.method,
        headers: { authorization: `Bearer ${actor.token}`, "content-type": "application/json" },
        body
      });
      expect([response.status, (await response.json()).code], body.slice(0, 40)).toEqual([
        400,
        "invalid_input"
      ]);
    }
  },
  180_000
);
