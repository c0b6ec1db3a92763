import {
  buildRunnerPages,
  type InspectionDraft,
  type ItemAnswer,
  listUnscoredItems,
  updateAnswers
} from "@crewpost/core/inspections/inspectionDraft";
import { type ReactNode, useCallback, useState } from "react";
import { useAction } from "../../../../shared/api/useApiWrite";
import { useTranslate } from "../../../../shared/i18n/translation";
import ScreenFrame from "../../../../shared/layout/ScreenFrame";
import { useDraft } from "../../../../shared/offline/useDraft";
import { useAppNavigation } from "../../../../shared/registry/navigation";
import Button from "../../../../shared/ui/Button";
import { confirmAction } from "../../../../shared/ui/confirmAction";
import IconButton from "../../../../shared/ui/IconButton";
import { getDraftId, inspectionDraftDefinition } from "../../api/inspectionDrafts";
import { useSubmitInspection } from "../../api/useSubmitInspection";
import ItemPage from "./ItemPage";
import PageSheet from "./PageSheet";
import RunnerFooter from "./RunnerFooter";
import RunnerSummary from "./RunnerSummary";

interface InspectionRunnerProps {
  initialDraft: InspectionDraft;
}

export default function InspectionRunner({ initialDraft }: InspectionRunnerProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const submitInspection = useSubmitInspection();
  const draftId = getDraftId(initialDraft.job.id, initialDraft.template.id);
  const { value: draft, saveDraft, deleteDraft } = useDraft(inspectionDraftDefinition, draftId, initialDraft);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pages = buildRunnerPages(draft.template.items);
  const page = pages[draft.pageIndex];

  const changeAnswers = useCallback(
    (itemIds: string[], change: ItemAnswer) =>
      void saveDraft((current) => updateAnswers(current, itemIds, change)),
    [saveDraft]
  );

  function openPage(pageIndex: number): void {
    setIsSheetOpen(false);
    void saveDraft((current) => ({ ...current, pageIndex }));
  }

  const discardDraft = useAction(async () => {
    setIsSheetOpen(false);
    const isConfirmed = await confirmAction({
      title: t("inspections.discard.question"),
      message: t("inspections.discard.message"),
      confirmLabel: t("inspections.discard.action")
    });
    if (!isConfirmed) return;
    await deleteDraft();
    navigation.goBack();
  });

  // Submit takes the position of Next, so one tap too many must not fix the scores.
  async function submitDraft(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("inspections.summary.confirmQuestion"),
      message: t("inspections.summary.confirmMessage"),
      confirmLabel: t("inspections.summary.confirm"),
      isDestructive: false
    });
    if (!isConfirmed) return;
    await submitInspection(draft);
    navigation.replace("InspectionSignature", { inspectionId: draft.id });
    await deleteDraft();
  }

  const actions = (
    <IconButton
      icon="format-list-bulleted"
      label={t("inspections.runner.areas")}
      onPress={() => setIsSheetOpen(true)}
    />
  );
  const isLastPage = draft.pageIndex === pages.length - 1;
  return (
    <>
      {page ? (
        <ScreenFrame
          title={page.title}
          subtitle={draft.job.name}
          actions={actions}
          footer={
            <RunnerFooter draft={draft} onOpenPage={openPage}>
              <Button
                variant={listUnscoredItems(draft, page.items).length === 0 ? "filled" : "soft"}
                label={t(isLastPage ? "inspections.runner.review" : "inspections.runner.next")}
                onPress={() => openPage(draft.pageIndex + 1)}
              />
            </RunnerFooter>
          }
        >
          <ItemPage key={draft.pageIndex} draft={draft} page={page} onChange={changeAnswers} />
        </ScreenFrame>
      ) : (
        <RunnerSummary
          draft={draft}
          actions={actions}
          onChangeAnswers={changeAnswers}
          onChangeNotes={(notes) => saveDraft((current) => ({ ...current, notes }))}
          onOpenPage={openPage}
          onOpenUnscored={() =>
            openPage(pages.findIndex(({ items }) => listUnscoredItems(draft, items).length > 0))
          }
          onSubmit={submitDraft}
        />
      )}
      {isSheetOpen && (
        <PageSheet
          draft={draft}
          pages={pages}
          onOpenPage={openPage}
          onDiscard={discardDraft.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
