import { replacementRoutes } from "@crewpost/core/replacements/routes";
import type { ShiftDetail } from "@crewpost/core/schedule/schemas";
import { type ReactNode, useState } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import Card from "../../../shared/ui/Card";
import EmptyState from "../../../shared/ui/EmptyState";
import SearchField from "../../../shared/ui/SearchField";
import Text from "../../../shared/ui/Text";
import { formatShiftTime } from "../../schedule/i18n/describeShift";
import CandidateRow from "./CandidateRow";

const maxUnsearchedCount = 10;

interface CandidateListProps {
  shift: ShiftDetail;
  /** Says how to cover this shift. */
  instructions: string;
  selectionRole: "checkbox" | "radio";
  selectedIds: readonly string[];
  onSelect(employeeId: string): void;
  footer: ReactNode;
}

/** The screen of ranked candidates, shared by offers and reliefs. */
export default function CandidateList({
  shift,
  instructions,
  selectionRole,
  selectedIds,
  onSelect,
  footer
}: CandidateListProps): ReactNode {
  const t = useTranslate();
  const [search, setSearch] = useState<string>();
  const query = usePagedList(
    replacementRoutes.listCandidates,
    { params: { id: shift.id }, query: { search } },
    { keepsPreviousData: true }
  );
  const candidates = query.data?.items ?? [];
  return (
    <ListScreen
      title={t("replacements.title")}
      subtitle={shift.jobName}
      query={query}
      items={candidates}
      renderItem={(candidate) => (
        <CandidateRow
          candidate={candidate}
          role={selectionRole}
          isChecked={selectedIds.includes(candidate.id)}
          onPress={() => onSelect(candidate.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon="person-search"
          title={t(search ? "common.noMatches" : "replacements.empty")}
          message={t(search ? "common.noMatchesHint" : "replacements.emptyHint")}
        />
      }
      footer={footer}
    >
      <Card isLead title={shift.employeeName ?? t("schedule.openShift")} subtitle={formatShiftTime(shift)}>
        <Text variant="caption" color="main">
          {instructions}
        </Text>
      </Card>
      {(search !== undefined || candidates.length > maxUnsearchedCount) && (
        <SearchField onSearch={setSearch} />
      )}
    </ListScreen>
  );
}
