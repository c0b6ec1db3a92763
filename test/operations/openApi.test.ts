import { allRoutes } from "@crewpost/core/routes";
import { expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer();

test("the OpenAPI document describes every declared route", async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(allRoutes.length);
  expect(paths["/auth/login"].post.security).toEqual([]);
  expect(paths["/orgs/{orgId}/punches"].post).toMatchObject({
    description: "Needs role employee|supervisor|admin with grant clock.",
    parameters: [{ name: "orgId", in: "path" }],
    requestBody: { content: { "application/json": { schema: { required: ["id", "jobId", "type", "at"] } } } },
    responses: {
      201: {
        content: { "application/json": { schema: { properties: { inGeofence: { type: "boolean" } } } } }
      }
    }
  });
});
