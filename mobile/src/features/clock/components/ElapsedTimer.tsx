import { getElapsedMs } from "@crewpost/core/time/durations";
import type { ReactNode } from "react";
import { useNow } from "../../../shared/device/useNow";
import Text from "../../../shared/ui/Text";

interface ElapsedTimerProps {
  since: string;
}

export default function ElapsedTimer({ since }: ElapsedTimerProps): ReactNode {
  const totalSeconds = Math.max(0, Math.floor(getElapsedMs(since, useNow(1000)) / 1000));
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60].map((value) =>
    String(value).padStart(2, "0")
  );
  return (
    <Text role="timer" variant="figure" color="accent-strong" style={{ fontVariant: ["tabular-nums"] }}>
      {[Math.floor(totalSeconds / 3600), ...minutesAndSeconds].join(":")}
    </Text>
  );
}
