import { createProductionDependencies } from "@crewpost/server/createProductionDependencies";
import { createServer } from "@crewpost/server/createServer";
import type { ServerConfig } from "@crewpost/server/shared/config/loadConfig";
import type { Db } from "@crewpost/server/shared/database/database";
import { migrateDatabase } from "@crewpost/server/shared/database/migrateDatabase";
import type { ServerDependencies } from "@crewpost/server/shared/dependencies";
import { createLogger } from "@crewpost/server/shared/logging/createLogger";
import type { FastifyInstance } from "fastify";
import { type AdjustableClock, createAdjustableClock } from "../fakes/createAdjustableClock";
import { createRecordingPushGateway, type RecordingPushGateway } from "../fakes/createRecordingPushGateway";
import { mapTilePathTemplate, serveMapTiles } from "../fakes/serveMapTiles";
import { type MailInbox, startMailInbox } from "../fakes/startMailInbox";

export interface LocalServerOptions {
  databaseUrl: string;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  config?: Partial<ServerConfig>;
  extendApp?(app: FastifyInstance, inbox: MailInbox): void;
}

export interface LocalServer {
  url: string;
  dependencies: ServerDependencies;
  db: Db;
  clock: AdjustableClock;
  inbox: MailInbox;
  pushGateway: RecordingPushGateway;
  stop(): Promise<void>;
}

/** Starts the real server in this process, with a local SMTP inbox and map tiles, a recording PushGateway and an adjustable clock. */
export async function startLocalServer({
  databaseUrl,
  host = "127.0.0.1",
  port = 0,
  config,
  extendApp
}: LocalServerOptions): Promise<LocalServer> {
  const inbox = await startMailInbox();
  const serverConfig = {
    publicUrl: "",
    trustProxy: false,
    tileUrlTemplate: null,
    webDirectory: null,
    ...config
  };
  const productionDependencies = createProductionDependencies(
    { ...serverConfig, databaseUrl, smtpUrl: inbox.smtpUrl, mailFrom: "Crewpost <no-reply@crewpost.test>" },
    createLogger("error")
  );
  const clock = createAdjustableClock();
  const pushGateway = createRecordingPushGateway(productionDependencies.pushGateway);
  const dependencies = { ...productionDependencies, clock, pushGateway };

  await migrateDatabase(dependencies.database, dependencies.logger);
  const app = await createServer(dependencies);
  serveMapTiles(app);
  extendApp?.(app, inbox);
  const url = await app.listen({ host, port });
  dependencies.config.publicUrl ||= url;
  if (config?.tileUrlTemplate === undefined) dependencies.config.tileUrlTemplate = url + mapTilePathTemplate;

  return {
    url,
    dependencies,
    db: dependencies.database.db,
    clock,
    inbox,
    pushGateway,
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await inbox.close();
    }
  };
}
