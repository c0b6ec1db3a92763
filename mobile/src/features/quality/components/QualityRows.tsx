import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Slot from "../../../shared/registry/Slot";
import Badge from "../../../shared/ui/Badge";
import Button from "../../../shared/ui/Button";
import ListRow from "../../../shared/ui/ListRow";
import { useInspectionsAwaitingSignOff } from "../../inspections/api/useInspectionsAwaitingSignOff";
import { useDueInspections } from "../api/useDueInspections";
import DeficiencyCountRow from "./DeficiencyCountRow";
import DraftRows from "./DraftRows";
import DueInspectionRow from "./DueInspectionRow";

const maxSignatureRowCount = 3;
const maxDueRowCount = 2;

/** What waits for the member: signatures, drafts, due inspections, deficiencies and the rows of other features. */
export default function QualityRows(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const awaitingRows = useInspectionsAwaitingSignOff();
  const dueSchedules = useDueInspections();
  return (
    <>
      {awaitingRows.slice(0, maxSignatureRowCount).map(({ id, title, subtitle, open }) => (
        <ListRow key={id} isPlain icon="draw" tone="warning" title={title} subtitle={subtitle} onPress={open}>
          <Badge tone="warning" label={t("quality.needsSignature")} />
        </ListRow>
      ))}
      <DraftRows />
      {dueSchedules.slice(0, maxDueRowCount).map((schedule) => (
        <DueInspectionRow key={schedule.jobId} schedule={schedule} isPlain />
      ))}
      {dueSchedules.length > maxDueRowCount && (
        <Button
          variant="soft"
          size="small"
          label={t("quality.due.showAll", { number: dueSchedules.length })}
          onPress={() => navigation.navigate("DueInspectionList")}
        />
      )}
      <DeficiencyCountRow />
      <Slot name="quality" />
    </>
  );
}
