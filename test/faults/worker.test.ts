import { createTemporaryDatabase } from "@crewpost/dev/database/createTemporaryDatabase";
import { startTcpProxy } from "@crewpost/dev/fakes/startTcpProxy";
import { createDatabase } from "@crewpost/server/shared/database/database";
import { defineTask, enqueueTasks } from "@crewpost/server/shared/tasks/defineTask";
import { startWorker } from "@crewpost/server/shared/tasks/startWorker";
import { expect, onTestFinished, test, vi } from "vitest";

// An unhandled rejection, which ends a server process, also fails this test run.
test("the worker runs later tasks after the database goes away at the moment a task ends", async () => {
  const temporaryDatabase = await createTemporaryDatabase();
  const proxy = await startTcpProxy(temporaryDatabase.url);
  const logger = { warn: vi.fn() };
  const database = createDatabase(proxy.url, logger);
  const disconnectTask = defineTask({ name: "disconnect", run: async () => proxy.setAvailable(false) });
  const laterTask = defineTask({ name: "later", run: vi.fn() });
  await enqueueTasks(database.db, disconnectTask, [{}]);
  const worker = await startWorker([disconnectTask, laterTask], { database, logger });
  onTestFinished(async () => {
    await worker.stop();
    await database.pool.end();
    await proxy.close();
    await temporaryDatabase.drop();
  });

  await expect.poll(() => logger.warn.mock.calls.flat().join()).toContain("Failed to complete jobs");
  proxy.setAvailable(true);
  await enqueueTasks(database.db, laterTask, [{}]);
  await expect.poll(() => laterTask.run).toHaveBeenCalledOnce();
});
