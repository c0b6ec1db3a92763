import { useEffect, useReducer } from "react";
import { useServices } from "../services";

/** The current instant, corrected for the phone's clock offset. Re-renders every `intervalMs`. */
export function useNow(intervalMs = 15_000): string {
  const { clock } = useServices();
  const [, incrementTickCount] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(incrementTickCount, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.getTime().at;
}
