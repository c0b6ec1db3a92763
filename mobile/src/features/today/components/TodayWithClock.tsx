import { getElapsedMs, hourMs } from "@crewpost/core/time/durations";
import type { ReactNode } from "react";
import QueryView from "../../../shared/layout/QueryView";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Card from "../../../shared/ui/Card";
import { useTimeClock } from "../../clock/api/useTimeClock";
import ClockActions from "../../clock/components/ClockActions";
import ClockCard from "../../clock/components/ClockCard";
import ClockSkewNotice from "../../clock/components/ClockSkewNotice";
import NextShiftCard from "../../clock/components/NextShiftCard";
import PunchRow from "../../clock/components/PunchRow";
import TodayLayout from "./TodayLayout";

/** How long a clock-out stays on Today as the employee's receipt. */
const receiptDurationMs = 8 * hourMs;

export default function TodayWithClock(): ReactNode {
  const navigation = useAppNavigation();
  const query = useTimeClock();
  return (
    <TodayLayout footer={query.data?.job && <ClockActions timeClock={query.data} />}>
      <ClockSkewNotice />
      <QueryView query={query}>
        {(timeClock) => {
          const { kind, lastPunch } = timeClock.state;
          const showsLastPunch =
            lastPunch &&
            (kind !== "clocked_out" || getElapsedMs(lastPunch.at, timeClock.now) < receiptDurationMs);
          return (
            <>
              <ClockCard timeClock={timeClock} />
              {showsLastPunch && (
                <Card>
                  <PunchRow
                    punch={lastPunch}
                    jobs={timeClock.status.jobs}
                    onPress={() => navigation.navigate("CurrentShift")}
                  />
                </Card>
              )}
              <NextShiftCard timeClock={timeClock} />
            </>
          );
        }}
      </QueryView>
    </TodayLayout>
  );
}
