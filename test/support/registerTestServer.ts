import { afterAll, beforeAll, beforeEach } from "vitest";
import { startTestServer, type TestServer } from "./startTestServer";

/** Runs one server for the calling test file. Before each test its clock is stopped at `now`, or set to real time. */
export function registerTestServer({
  now = null,
  ...options
}: { now?: string | null } & Parameters<typeof startTestServer>[0] = {}) {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
    server.clock.setInstant(now);
  });
  beforeEach(() => server.clock.setInstant(now));
  afterAll(() => server.stop());
  return server;
}
