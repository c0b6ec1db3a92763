import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "pino";
import type { Database } from "../database/database";
import { type BusMessage, encodePayloads } from "./busMessages";

const channel = "crewpost_events";
const flushDelayMs = 20;
const reconnectDelayMs = 500;

/** Carries messages to every server process, including this one, through LISTEN/NOTIFY. */
export interface EventBus {
  /** Batches messages for 20 ms, because a NOTIFY in each transaction would serialise commits. */
  publish(message: BusMessage): void;
  /** Listens until `close`. After a reconnect the listener gets a "revalidate" for everyone, as messages may be lost. */
  subscribe(listener: (messages: BusMessage[]) => void): void;
  close(): Promise<void>;
}

export function createEventBus({ pool }: Database, logger: Logger): EventBus {
  const closeController = new AbortController();
  const { signal } = closeController;
  let pendingMessages: BusMessage[] = [];
  let flushTimer: NodeJS.Timeout | undefined;
  let subscription: Promise<void> | undefined;

  async function flushMessages(): Promise<void> {
    const messages = pendingMessages;
    pendingMessages = [];
    clearTimeout(flushTimer);
    flushTimer = undefined;
    if (messages.length === 0) return;
    try {
      await pool.query("select pg_notify($1, payload) from unnest($2::text[]) payload", [
        channel,
        encodePayloads(messages)
      ]);
    } catch (error) {
      logger.warn({ err: error }, "NOTIFY failed");
      if (signal.aborted) return;
      pendingMessages = [...messages, ...pendingMessages];
      flushTimer ??= setTimeout(flushMessages, reconnectDelayMs);
    }
  }

  async function listenUntilClosed(listener: (messages: BusMessage[]) => void): Promise<void> {
    while (!signal.aborted) {
      try {
        const client = await pool.connect();
        try {
          client.on("notification", ({ payload = "[]" }) => listener(JSON.parse(payload)));
          await client.query(`listen ${channel}`);
          listener([{ kind: "revalidate" }]);
          await once(client, "end", { signal });
        } finally {
          client.release(true);
        }
      } catch (error) {
        if (signal.aborted) return;
        logger.warn({ err: error }, "LISTEN connection lost");
        await sleep(reconnectDelayMs);
      }
    }
  }

  return {
    publish(message) {
      pendingMessages.push(message);
      flushTimer ??= setTimeout(flushMessages, flushDelayMs);
    },
    subscribe(listener) {
      subscription = listenUntilClosed(listener);
    },
    async close() {
      closeController.abort();
      await Promise.all([flushMessages(), subscription]);
    }
  };
}
