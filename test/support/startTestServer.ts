import { createTemporaryDatabase } from "@crewpost/dev/database/createTemporaryDatabase";
import { type LocalServerOptions, startLocalServer } from "@crewpost/dev/server/startLocalServer";

/** The real server on a database of its own, which `stop` drops. */
export async function startTestServer(options: Omit<LocalServerOptions, "databaseUrl"> = {}) {
  const database = await createTemporaryDatabase();
  const server = await startLocalServer({ ...options, databaseUrl: database.url });
  return {
    ...server,
    databaseUrl: database.url,
    async stop() {
      await server.stop();
      await database.drop();
    }
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
