import closeWithGrace from "close-with-grace";
import { createProductionDependencies } from "./createProductionDependencies";
import { createServer } from "./createServer";
import { loadConfigOrExit } from "./shared/config/loadConfig";
import { migrateDatabase } from "./shared/database/migrateDatabase";
import { createLogger } from "./shared/logging/createLogger";

const shutdownTimeoutMs = 20_000;

const config = loadConfigOrExit();
const logger = createLogger("info");
const dependencies = createProductionDependencies(config, logger);
await migrateDatabase(dependencies.database, logger);
const app = await createServer(dependencies);

closeWithGrace({ delay: shutdownTimeoutMs }, async ({ err }) => {
  if (err) logger.fatal({ err }, "uncaught error");
  await app.close();
});
await app.listen({ host: config.host, port: config.port });
