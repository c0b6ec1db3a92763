import closeWithGrace from "close-with-grace";
import { createServer } from "./createServer";
import { exitWithError, initializeOrExit } from "./initializeOrExit";

const shutdownTimeoutMs = 20_000;

const { config, dependencies } = await initializeOrExit("info");
const app = await createServer(dependencies).catch((error) =>
  exitWithError("Cannot start the task worker on the database of DATABASE_URL", error)
);

closeWithGrace({ delay: shutdownTimeoutMs }, async ({ err }) => {
  if (err) dependencies.logger.fatal({ err }, "uncaught error");
  await app.close();
});
await app.listen({ host: config.host, port: config.port });
