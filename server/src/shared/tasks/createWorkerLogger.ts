import { Logger as WorkerLogger } from "graphile-worker";
import type { Logger } from "pino";

/** Forwards graphile-worker's warnings and errors without their metadata, which contains task payloads. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === "error" || level === "warning") logger.warn(message);
  });
}
