import { getMissingOutDeadline } from "@crewpost/core/clock/clockState";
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
import ForgottenClockOutCard from "./ForgottenClockOutCard";

/** Clock Out appears where Clock In was, on the next screen too, so a double tap would undo the punch. */
const cooldownMs = 1000;
const useIsCoolingDown = create<boolean>(() => false);

/** The open entry for which the employee has answered "I'm still working". */
const useConfirmedEntryId = create<string | null>(() => null);

interface ClockActionsProps {
  timeClock: TimeClock;
}

export default function ClockActions({
  timeClock: { state, job, status, now }
}: ClockActionsProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isDisabled = useIsCoolingDown();
  const confirmedEntryId = useConfirmedEntryId();
  const { mutate: recordPunch, error } = useMutation({
    mutationFn: useRecordPunch(),
    onSuccess: (_result, { outReason }) => !outReason && navigation.navigate("CurrentShift"),
    onSettled: () => void setTimeout(() => useIsCoolingDown.setState(false), cooldownMs)
  });

  function submitPunch(outReason?: OutReason): void {
    if (!job || useIsCoolingDown.getState()) return;
    useIsCoolingDown.setState(true);
    recordPunch({ job, lastPunch: state.lastPunch, outReason });
  }

  if (!job) return null;
  const { kind, lastPunch } = state;
  if (
    kind === "working" &&
    lastPunch.id !== confirmedEntryId &&
    now >= getMissingOutDeadline(lastPunch, status.shifts)
  ) {
    return (
      <ForgottenClockOutCard
        inPunch={lastPunch}
        job={job}
        onStillWorking={() => useConfirmedEntryId.setState(lastPunch.id)}
      />
    );
  }
  return (
    <>
      {error && <Notice tone="danger" text={describeError(error)} />}
      {kind === "working" ? (
        <>
          <View className="flex-row gap-2">
            <Button
              className="flex-1"
              variant="soft"
              size="small"
              icon="coffee"
              label={t("clock.actions.takeBreak")}
              isDisabled={isDisabled}
              onPress={() => submitPunch("break")}
            />
            <Button
              className="flex-1"
              variant="soft"
              size="small"
              icon="directions-car"
              label={t("clock.actions.travel")}
              isDisabled={isDisabled}
              onPress={() => submitPunch("travel")}
            />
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
          label={t(kind === "clocked_out" ? "clock.actions.clockIn" : "clock.actions.resume")}
          isDisabled={isDisabled}
          onPress={submitPunch}
        />
      )}
    </>
  );
}
