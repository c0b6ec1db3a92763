import closeWithGrace from "close-with-grace";
import { createServer } from "./createServer";
import { exitWithError, initializeOrExit } from "./initializeOrExit";

const shutdownTimeoutMs = 20_000;
const stopSignals: closeWithGrace.Signals[] = ["SIGINT", "SIGTERM"];

const { config, dependencies } = await initializeOrExit("info");
const app = await createServer(dependencies).catch((error) =>
  exitWithError("Cannot start the task worker on the database of DATABASE_URL", error)
);

const { close } = closeWithGrace({ delay: shutdownTimeoutMs, skip: stopSignals }, async ({ err }) => {
  if (err) dependencies.logger.fatal({ err }, "uncaught error");
  await app.close();
});
// A signal to the process group arrives twice, because npm forwards it. close-with-grace would exit on the second.
void new Promise((resolve) => stopSignals.forEach((signal) => process.on(signal, resolve))).then(close);
await app.listen({ host: config.host, port: config.port });
