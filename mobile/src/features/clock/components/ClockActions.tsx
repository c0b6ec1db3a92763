import type { OutReason } from "@crewpost/core/clock/schemas";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { create } from "zustand";
import { describeError } from "../../../shared/api/errors";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Notice from "../../../shared/ui/Notice";
import { useRecordPunch } from "../api/useRecordPunch";
import type { TimeClock } from "../api/useTimeClock";

/** Clock Out appears where Clock In was, on the next screen too, so a double tap would undo the punch. */
const cooldownMs = 1000;
const useIsCoolingDown = create<boolean>(() => false);

function scheduleCooldownEnd(): void {
  setTimeout(() => useIsCoolingDown.setState(false), cooldownMs);
}

const gapActions = [
  { outReason: "break", icon: "coffee", labelKey: "clock.actions.takeBreak" },
  { outReason: "travel", icon: "directions-car", labelKey: "clock.actions.travel" }
] as const;

interface ClockActionsProps {
  timeClock: TimeClock;
}

export default function ClockActions({
  timeClock: { state, job, isClockOutOverdue, confirmStillWorking }
}: ClockActionsProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isDisabled = useIsCoolingDown();
  const { mutate: recordPunch, error } = useMutation({
    mutationFn: useRecordPunch(),
    onSuccess: (_result, { outReason }) => !outReason && navigation.navigate("CurrentShift"),
    onSettled: scheduleCooldownEnd
  });

  function submitPunch(outReason?: OutReason): void {
    if (!job || useIsCoolingDown.getState()) return;
    useIsCoolingDown.setState(true);
    recordPunch({ job, lastPunch: state.lastPunch, outReason });
  }

  if (isClockOutOverdue) {
    // The punch buttons replace these, so a double tap would start a break.
    const continueWorking = (): void => {
      useIsCoolingDown.setState(true);
      scheduleCooldownEnd();
      confirmStillWorking();
    };
    return (
      <>
        <Button
          variant="soft"
          size="small"
          label={t("clock.forgotten.stillWorking")}
          onPress={continueWorking}
        />
        <Button
          icon="edit-calendar"
          label={t("clock.forgotten.enterTime")}
          onPress={() => navigation.navigate("ReportClockOut")}
        />
      </>
    );
  }
  return (
    <>
      {error && <Notice tone="danger" text={describeError(error)} />}
      {state.kind === "working" ? (
        <>
          <View className="flex-row gap-2">
            {gapActions.map(({ outReason, icon, labelKey }) => (
              <Button
                key={outReason}
                className="flex-1"
                variant="soft"
                size="small"
                icon={icon}
                label={t(labelKey)}
                isDisabled={isDisabled}
                onPress={() => submitPunch(outReason)}
              />
            ))}
          </View>
          <Button
            size="large"
            variant="danger"
            icon="logout"
            label={t("clock.actions.clockOut")}
            isDisabled={isDisabled}
            onPress={() => submitPunch("end_of_shift")}
          />
        </>
      ) : (
        <Button
          size="large"
          icon="login"
          label={t(state.kind === "clocked_out" ? "clock.actions.clockIn" : "clock.actions.resume")}
          isDisabled={isDisabled}
          onPress={submitPunch}
        />
      )}
    </>
  );
}
