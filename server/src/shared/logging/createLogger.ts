import { destination, type LevelWithSilent, type Logger, pino } from "pino";

/** Keeps only these fields, because a PostgreSQL error's `detail` quotes row values such as coordinates. */
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: LevelWithSilent): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination({ sync: false }));
}
