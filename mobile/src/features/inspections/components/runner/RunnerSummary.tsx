import {
  type InspectionDraft,
  type ItemAnswer,
  listUnscoredItems,
  parseDraft
} from "@crewpost/core/inspections/inspectionDraft";
import { maxNotesLength } from "@crewpost/core/inspections/schemas";
import {
  calculateAreaScores,
  calculateAreaTotals,
  calculateOverallPct,
  isFailed
} from "@crewpost/core/inspections/scoring";
import type { ReactNode } from "react";
import { useAction } from "../../../../shared/api/useApiWrite";
import { useNow } from "../../../../shared/device/useNow";
import { describeIssue } from "../../../../shared/forms/describeIssue";
import { joinDetails } from "../../../../shared/i18n/format";
import { useTranslate } from "../../../../shared/i18n/translation";
import Screen from "../../../../shared/layout/Screen";
import Button from "../../../../shared/ui/Button";
import Card from "../../../../shared/ui/Card";
import Notice from "../../../../shared/ui/Notice";
import Text from "../../../../shared/ui/Text";
import WrapRow from "../../../../shared/ui/WrapRow";
import AreaScoresCard from "../scores/AreaScoresCard";
import ScoredItemRow from "../scores/ScoredItemRow";
import ScoreRing from "../scores/ScoreRing";
import CommentField from "./CommentField";
import RunnerFooter from "./RunnerFooter";

interface RunnerSummaryProps {
  draft: InspectionDraft;
  actions: ReactNode;
  onChangeAnswers(itemIds: string[], change: ItemAnswer): void;
  onChangeNotes(notes: string): void;
  onOpenPage(pageIndex: number): void;
  onOpenUnscored(): void;
  onSubmit(): Promise<void>;
}

export default function RunnerSummary({
  draft,
  actions,
  onChangeAnswers,
  onChangeNotes,
  onOpenPage,
  onOpenUnscored,
  onSubmit
}: RunnerSummaryProps): ReactNode {
  const t = useTranslate();
  const now = useNow(60_000);
  const submit = useAction(onSubmit);
  const items = draft.template.items.map((item) => ({ ...item, ...draft.answersByItemId[item.id] }));
  const failedItems = items.filter(isFailed);
  const unscoredIds = listUnscoredItems(draft).map(({ id }) => id);
  const issue = parseDraft(draft, now).error?.issues[0];
  const invalidItem = items[Number(issue?.path[1])];

  const footer = (
    <>
      {issue && unscoredIds.length === 0 && (
        <Notice
          tone="danger"
          text={joinDetails(invalidItem?.area, invalidItem?.text, describeIssue(issue))}
        />
      )}
      <RunnerFooter draft={draft} onOpenPage={onOpenPage}>
        <Button
          icon="draw"
          label={t("inspections.summary.submit")}
          isDisabled={issue !== undefined}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      </RunnerFooter>
    </>
  );

  return (
    <Screen
      title={t("inspections.summary.title")}
      subtitle={draft.job.name}
      actions={actions}
      footer={footer}
    >
      {unscoredIds.length > 0 && (
        <Card title={t("inspections.summary.unscored", { count: unscoredIds.length })}>
          <WrapRow>
            <Button
              className="grow"
              size="small"
              label={t("inspections.summary.keepScoring")}
              onPress={onOpenUnscored}
            />
            <Button
              className="grow"
              size="small"
              variant="soft"
              label={t("inspections.summary.markNotApplicable")}
              onPress={() => onChangeAnswers(unscoredIds, { score: null })}
            />
          </WrapRow>
        </Card>
      )}
      <Card>
        <ScoreRing pct={calculateOverallPct(items)}>
          <Text variant="heading">{draft.template.name}</Text>
          <Text color="muted">{t("deficiencies.count", { count: failedItems.length })}</Text>
        </ScoreRing>
      </Card>
      <AreaScoresCard
        title={t("inspections.areaScores")}
        areas={calculateAreaScores(calculateAreaTotals(items))}
      />
      {failedItems.length > 0 && (
        <Card title={t("deficiencies.title")} subtitle={t("inspections.summary.deficiencyHint")}>
          {failedItems.map((item) => (
            <ScoredItemRow key={item.id} item={item} showsArea />
          ))}
        </Card>
      )}
      <Card>
        <CommentField
          label={t("inspections.notes")}
          hint={t("inspections.summary.notesHint")}
          maxLength={maxNotesLength}
          value={draft.notes}
          onChange={onChangeNotes}
        />
      </Card>
    </Screen>
  );
}
