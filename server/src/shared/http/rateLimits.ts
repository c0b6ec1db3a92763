import { HttpError } from "@crewpost/core/api/errors";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { hashSha256 } from "../authorization/secrets";
import type { Database } from "../database/database";

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
  /** What is counted separately, such as an address. Only its hash is stored. */
  subject: string;
}

function createLimiter({ pool }: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds
  });
}

function getLimitKey(limit: RateLimit): string {
  return hashSha256(limit.subject).toString("base64url");
}

/**
 * Counts one attempt against each limit in order, and throws 429 at the first that is exceeded.
 * It uses its own connection, so call it outside a transaction.
 */
export async function consumeRateLimits(database: Database, limits: readonly RateLimit[]): Promise<void> {
  for (const limit of limits) {
    try {
      await createLimiter(database, limit).consume(getLimitKey(limit));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new HttpError(
        429,
        "rate_limited",
        `limit "${limit.name}" allows ${limit.maxCount} attempts in ${limit.windowSeconds} seconds`
      );
    }
  }
}

/** Takes back an attempt that succeeded, so that only failures count. */
export async function refundRateLimits(database: Database, limits: readonly RateLimit[]): Promise<void> {
  for (const limit of limits) await createLimiter(database, limit).reward(getLimitKey(limit));
}
