import type { ReactNode } from "react";
import QueryView from "../../../shared/layout/QueryView";
import StaleDataCaption from "../../../shared/layout/StaleDataCaption";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Slot from "../../../shared/registry/Slot";
import { useTimeClock } from "../../clock/api/useTimeClock";
import ClockActions from "../../clock/components/ClockActions";
import ClockCard from "../../clock/components/ClockCard";
import ClockOutReceipt from "../../clock/components/ClockOutReceipt";
import ClockSkewNotice from "../../clock/components/ClockSkewNotice";
import CurrentShiftLink from "../../clock/components/CurrentShiftLink";
import NextShiftCard from "../../clock/components/NextShiftCard";
import TodayLayout from "./TodayLayout";

export default function TodayWithClock(): ReactNode {
  const navigation = useAppNavigation();
  const query = useTimeClock();
  return (
    <TodayLayout
      scrollResetKey={query.data?.state.lastPunch?.id}
      footer={query.data?.job && <ClockActions timeClock={query.data} />}
    >
      <QueryView query={query} hidesDataAge>
        {(timeClock) => (
          <>
            <ClockSkewNotice timeClock={timeClock} />
            <ClockOutReceipt timeClock={timeClock} onPress={() => navigation.navigate("CurrentShift")} />
            <ClockCard timeClock={timeClock} />
            <CurrentShiftLink timeClock={timeClock} />
            <NextShiftCard timeClock={timeClock} />
          </>
        )}
      </QueryView>
      <Slot name="today" />
      <StaleDataCaption query={query} />
    </TodayLayout>
  );
}
