import type { Clock } from "@crewpost/server/shared/dependencies";

export interface AdjustableClock extends Clock {
  /** Stops the clock at `instant`; null returns it to real time. */
  setInstant(instant: string | null): void;
}

export function createAdjustableClock(): AdjustableClock {
  let fixedInstant: string | null = null;
  return {
    getInstant: () => new Date(fixedInstant ?? Date.now()).toISOString(),
    setInstant(instant) {
      fixedInstant = instant;
    }
  };
}
