import { type InspectionDraft, listUnscoredItems } from "@crewpost/core/inspections/inspectionDraft";
import { calculateOverallPct, formatPct } from "@crewpost/core/inspections/scoring";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../../shared/i18n/translation";
import IconButton from "../../../../shared/ui/IconButton";
import ProgressBar from "../../../../shared/ui/ProgressBar";
import Text from "../../../../shared/ui/Text";
import { describeProgress } from "../../i18n/describeProgress";

interface RunnerFooterProps extends PropsWithChildren {
  draft: InspectionDraft;
  onOpenPage(pageIndex: number): void;
}

/** Progress and the running score, above the way back and `children`, the way on. */
export default function RunnerFooter({ draft, onOpenPage, children }: RunnerFooterProps): ReactNode {
  const t = useTranslate();
  const progressText = describeProgress(draft, draft.template.items, t);
  const pct = calculateOverallPct(Object.values(draft.answersByItemId));
  return (
    <>
      <View className="flex-row justify-between gap-3 px-1">
        <Text variant="label" color="muted" className="shrink">
          {progressText}
        </Text>
        <Text variant="label">{t("inspections.runner.runningScore", { pct: formatPct(pct) })}</Text>
      </View>
      <ProgressBar
        label={progressText}
        fraction={1 - listUnscoredItems(draft).length / draft.template.items.length}
      />
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-left"
          label={t("inspections.runner.previous")}
          isDisabled={draft.pageIndex === 0}
          onPress={() => onOpenPage(draft.pageIndex - 1)}
        />
        <View className="flex-1">{children}</View>
      </View>
    </>
  );
}
