import { randomUUID } from "node:crypto";
import { grants } from "@crewpost/core/api/access";
import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import { createProductionDependencies } from "@crewpost/server/createProductionDependencies";
import { loadConfig } from "@crewpost/server/shared/config/loadConfig";
import type { ServerDependencies } from "@crewpost/server/shared/dependencies";
import { createLogger } from "@crewpost/server/shared/logging/createLogger";
import sharp from "sharp";
import { type Actor, setUpOrganisation } from "../api/setUpOrganisation";
import { createTemporaryDatabase } from "../database/createTemporaryDatabase";
import { startMailInbox } from "../fakes/startMailInbox";
import { startTcpProxy, type TcpProxy } from "../fakes/startTcpProxy";
import { drawPhoto } from "../files/drawPhoto";
import { drawSignature } from "../files/drawSignature";
import { type AuditFindings, auditRecords } from "./auditRecords";
import { createFaultyNetwork, type NetworkFaultCounts } from "./createFaultyNetwork";
import { createRandomSource } from "./createRandomSource";
import { type PhoneScenario, runPhone } from "./runPhone";
import { type ServerCluster, startServerCluster } from "./startServerCluster";

interface SimulationOptions {
  /** Fixes each phone's writes, restarts and token expiries. Which request meets a network fault depends on timing. */
  seed: number;
  phoneCount: number;
  writesPerPhone: number;
  /** A process is killed each time the phones have queued this many more writes. */
  writesPerKill: number;
  /** Likewise for cutting every database connection. */
  writesPerCut: number;
  timeoutMs: number;
  /** Defaults to the server's source. */
  serverArguments?: readonly string[];
}

interface SimulationReport {
  /** File uploads are not included. */
  writeCount: number;
  fileCount: number;
  faultCounts: NetworkFaultCounts &
    Record<"phoneRestarts" | "expiredTokens" | "killedProcesses" | "cutConnections", number>;
  responseCountsByStatus: Record<number, number>;
  crashes: readonly string[];
  findings: AuditFindings & { unsent: string[] };
}

async function arrangeScenario(
  server: { url: string; dependencies: ServerDependencies },
  phoneCount: number
): Promise<Pick<PhoneScenario, "job" | "template" | "images"> & { actors: Actor[] }> {
  const organisation = await setUpOrganisation(server);
  const job = await organisation.createJob();
  const items = ["Floor", "Bins"].map((text) => ({ id: randomUUID(), area: "Lobby", text }));
  const template = await organisation.admin.call(inspectionTemplateRoutes.createTemplate, {
    body: { id: randomUUID(), name: "Nightly", items }
  });
  const actors: Actor[] = [];
  while (actors.length < phoneCount)
    actors.push(await organisation.createMember("employee", { grants: [...grants], jobIds: [job.id] }));
  // Small images keep the run's time in the queue and the database, not in JPEG encoding.
  const shrinkImage = async (image: Buffer): Promise<Uint8Array<ArrayBuffer>> =>
    new Uint8Array(await sharp(image).resize(320).toBuffer());
  const images = {
    photo: await shrinkImage(await drawPhoto()),
    signature: await shrinkImage(await drawSignature("Sam Lee"))
  };
  return { job, template, images, actors };
}

async function runPhones(
  { seed, phoneCount, writesPerPhone, writesPerKill, writesPerCut, timeoutMs }: SimulationOptions,
  dependencies: ServerDependencies,
  cluster: ServerCluster,
  databaseProxy: TcpProxy
): Promise<SimulationReport> {
  const { db } = dependencies.database;
  const serverUrl = cluster.selectUrl(0);
  const { actors, ...scenario } = await arrangeScenario({ url: serverUrl, dependencies }, phoneCount);
  const network = createFaultyNetwork(cluster, createRandomSource(`${seed} network`));
  const signal = AbortSignal.timeout(timeoutMs);
  const faultCounts = { phoneRestarts: 0, expiredTokens: 0, killedProcesses: 0, cutConnections: 0 };
  let writeCount = 0;

  function injectServerFaults(): void {
    writeCount++;
    if (writeCount % writesPerKill === 0 && cluster.killProcess()) faultCounts.killedProcesses++;
    if (writeCount % writesPerCut === 0) faultCounts.cutConnections += databaseProxy.cutConnections();
  }

  const environment = {
    ...scenario,
    serverUrl,
    network,
    signal,
    writeCount: writesPerPhone,
    onWriteQueued: injectServerFaults
  };
  // The phones share one open connection, because opening another can time out while they all start.
  const results = await db.connection().execute((connection) =>
    Promise.all(
      actors.map((actor, index) =>
        runPhone({
          ...environment,
          actor,
          db: connection,
          getRandom: createRandomSource(`${seed} phone ${index}`)
        })
      )
    )
  );
  await network.waitForRequests();

  for (const { restartCount, expiredTokenCount } of results) {
    faultCounts.phoneRestarts += restartCount;
    faultCounts.expiredTokens += expiredTokenCount;
  }
  const expectedRecords = results.flatMap((result) => result.expectedRecords);
  return {
    writeCount,
    fileCount: expectedRecords.filter(({ key }) => key.startsWith("file ")).length,
    faultCounts: { ...network.faultCounts, ...faultCounts },
    responseCountsByStatus: network.responseCountsByStatus,
    crashes: cluster.crashes,
    findings: {
      ...(await auditRecords(db, expectedRecords)),
      unsent: results.flatMap(({ unsent }) => unsent)
    }
  };
}

/** Runs simulated phones against two server processes on a temporary database, all on loopback, and audits the result. */
export async function runFaultSimulation(options: SimulationOptions): Promise<SimulationReport> {
  const database = await createTemporaryDatabase();
  const [databaseProxy, inbox] = await Promise.all([startTcpProxy(database.url), startMailInbox()]);
  const settings = {
    SMTP_URL: inbox.smtpUrl,
    PUBLIC_URL: "http://localhost",
    MAIL_FROM: "no-reply@crewpost.test"
  };
  const config = loadConfig({ ...settings, DATABASE_URL: database.url });
  const dependencies = createProductionDependencies(config, createLogger("error"));
  try {
    const cluster = await startServerCluster(
      { ...settings, DATABASE_URL: databaseProxy.url },
      options.serverArguments
    );
    return await runPhones(options, dependencies, cluster, databaseProxy).finally(cluster.stop);
  } finally {
    await Promise.all([databaseProxy.close(), inbox.close(), dependencies.database.pool.end()]);
    await database.drop();
  }
}
