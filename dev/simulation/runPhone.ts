import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { accountRoutes } from "@crewpost/core/accounts/routes";
import { dayMs, minuteMs } from "@crewpost/core/time/durations";
import { tokenIdleDays } from "@crewpost/server/shared/authorization/authenticateToken";
import type { Db } from "@crewpost/server/shared/database/database";
import type { Actor } from "../api/setUpOrganisation";
import { testPassword } from "../testLogins";
import type { AuditRecord } from "./auditRecords";
import type { FaultyNetwork } from "./createFaultyNetwork";
import type { RandomSource } from "./createRandomSource";
import { createSimulatedPhone } from "./createSimulatedPhone";
import { type WorkloadContext, workloads, workloadWrites } from "./workloads";

const restartProbability = 0.08;
const tokenExpiryProbability = 0.02;
/** A phone adds a write only while its queue is shorter, so that writes are in flight for the whole run. */
const maxQueueLength = 6;
const pollIntervalMs = 200;
/** Shorter than the app's, yet long enough that retries do not starve the database proxy in this process. */
const backoffLimits = { baseMs: 50, maxMs: 4000 };

export interface PhoneScenario extends Pick<WorkloadContext, "job" | "template"> {
  actor: Actor;
  writeCount: number;
  images: Record<"photo" | "signature", Uint8Array<ArrayBuffer>>;
  serverUrl: string;
  db: Db;
  network: FaultyNetwork;
  /** Ends the run, whatever is still queued. */
  signal: AbortSignal;
  getRandom: RandomSource;
  onWriteQueued(): void;
}

export interface PhoneResult {
  expectedRecords: AuditRecord[];
  /** The writes and files that are still on the phone. */
  unsent: string[];
  restartCount: number;
  /** Counts only the expiries that a request met. */
  expiredTokenCount: number;
}

/** Queues `writeCount` mixed writes, with restarts and token expiries between them, and waits until all are sent. */
export async function runPhone(scenario: PhoneScenario): Promise<PhoneResult> {
  const { actor, writeCount, job, template, images, db, network, signal, getRandom } = scenario;
  const result: PhoneResult = { expectedRecords: [], unsent: [], restartCount: 0, expiredTokenCount: 0 };
  const phone = createSimulatedPhone(scenario.serverUrl, actor, workloadWrites, backoffLimits);
  let isSignedOut = false;
  // The writes are hours old when they are sent, so a time that the server took from its own clock cannot match.
  let deviceEpochMs = Date.now() - (writeCount + 10) * 10 * minuteMs;

  phone.interceptRequest = async (config, sendRequest) => {
    const { token } = phone;
    const response = await network.interceptRequest(config, sendRequest);
    if (response.status === 401 && token === phone.token && !isSignedOut) {
      result.expiredTokenCount++;
      isSignedOut = true;
      phone.queue.setSender(null);
    }
    return response;
  };

  async function signIn(): Promise<void> {
    const body = { email: actor.email, password: testPassword };
    phone.token = (await phone.apiClient.request(accountRoutes.signInWithPassword, { body })).token;
    isSignedOut = false;
    phone.queue.setSender({ userId: actor.userId, orgIds: [actor.orgId] });
  }

  /** Returns false after a timeout or a refusal. */
  async function waitForQueueLength(maxLength: number): Promise<boolean> {
    while (phone.listWrites().length > maxLength) {
      if (signal.aborted || phone.listWrites().some(({ refusal }) => refusal)) return false;
      if (isSignedOut) await signIn().catch(() => undefined);
      await sleep(pollIntervalMs);
    }
    return true;
  }

  async function expireTokens(): Promise<void> {
    const lastUsedAt = new Date(Date.now() - (tokenIdleDays + 1) * dayMs).toISOString();
    await db.updateTable("authTokens").set({ lastUsedAt }).where("userId", "=", actor.userId).execute();
  }

  const context: WorkloadContext = {
    job,
    template,
    member: { id: actor.id, name: actor.name, role: "employee" },
    enqueueWrite: phone.enqueueWrite,
    createWriteIdentity: () => ({
      id: randomUUID(),
      deviceTime: new Date((deviceEpochMs += 10 * minuteMs)).toISOString()
    }),
    expectRecord: (key, time, content) => result.expectedRecords.push({ key, time, content }),
    async saveImage(kind, ownerId) {
      const id = randomUUID();
      const contentType = kind === "photo" ? "image/jpeg" : "image/png";
      await phone.fileStores.unsent.writeFile(id, { contentType, content: images[kind] });
      context.expectRecord(`file ${id}`, null, ownerId);
      if (kind === "photo") context.expectRecord(`photo ${id}`, null, ownerId);
      return id;
    }
  };

  await phone.startApp();
  const generators = workloads.map((startWorkload) => startWorkload(context));
  for (let index = 0; index < writeCount && (await waitForQueueLength(maxQueueLength - 1)); index++) {
    await generators[Math.floor(getRandom() * generators.length)]?.next();
    scenario.onWriteQueued();
    if (getRandom() < tokenExpiryProbability) await expireTokens();
    if (getRandom() < restartProbability) {
      result.restartCount++;
      await phone.startApp();
    }
  }
  await waitForQueueLength(0);

  // A last restart shows what is in storage, not only in memory.
  await phone.startApp();
  phone.stopApp();
  result.unsent = [
    ...phone.listWrites().map(({ routeId, id, refusal }) => `${routeId} ${id} ${refusal?.code ?? "queued"}`),
    ...(await phone.fileStores.unsent.listKeys()).map((id) => `file ${id}`)
  ];
  return result;
}
