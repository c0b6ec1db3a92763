import type { Logger } from "pino";
import type { ProductionConfig } from "./shared/config/loadConfig";
import { createDatabase } from "./shared/database/database";
import { type ServerDependencies, systemClock } from "./shared/dependencies";
import { createSmtpMailer } from "./shared/mail/createSmtpMailer";
import { createSocketPushGateway } from "./shared/push/pushGateway";
import { createEventBus } from "./shared/realtime/createEventBus";

export function createProductionDependencies(
  config: Omit<ProductionConfig, "host" | "port">,
  logger: Logger
): ServerDependencies {
  const database = createDatabase(config.databaseUrl, logger);
  const eventBus = createEventBus(database, logger);
  return {
    config,
    database,
    eventBus,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    pushGateway: createSocketPushGateway(database.db, eventBus)
  };
}
