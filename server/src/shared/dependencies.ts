import type { Logger } from "pino";
import type { ServerConfig } from "./config/loadConfig";
import type { Database } from "./database/database";
import type { Mailer } from "./mail/createSmtpMailer";
import type { PushGateway } from "./push/pushGateway";
import type { EventBus } from "./realtime/createEventBus";

export interface Clock {
  /** The current instant in ISO 8601. Queries take this value instead of calling `now()`. */
  getInstant(): string;
}

export const systemClock: Clock = { getInstant: () => new Date().toISOString() };

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  config: ServerConfig;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  pushGateway: PushGateway;
  eventBus: EventBus;
  logger: Logger;
}

export async function closeDependencies({ mailer, eventBus, database }: ServerDependencies): Promise<void> {
  mailer.close();
  await eventBus.close();
  await database.pool.end();
}
