import { type ReactNode, useState } from "react";
import { useTranslate } from "../i18n/translation";
import ListScreen from "../layout/ListScreen";
import type { ScreenFrameProps } from "../layout/ScreenFrame";
import { useMembership } from "../session/useMembership";
import FilterBar from "../ui/FilterBar";
import type { JobRecord, RecordCollection } from "./recordCollection";
import { useRecordList } from "./useRecords";

interface RecordListScreenProps<Item extends JobRecord> extends Omit<ScreenFrameProps, "subtitle"> {
  collection: RecordCollection<Item>;
  jobId: string | undefined;
  filterLabel: string;
  /** The statuses that the filter offers. Defaults to all of the collection's. */
  statuses?: readonly Item["status"][];
  getStatusLabel(status: Item["status"]): string;
  renderItem(record: Item): ReactNode;
  renderEmptyState(isFiltered: boolean): ReactNode;
}

/** A collection's list with a status filter. `children` appear above the filter. */
export default function RecordListScreen<Item extends JobRecord>({
  collection,
  jobId,
  filterLabel,
  statuses = collection.statuses,
  getStatusLabel,
  renderEmptyState,
  children,
  ...listProps
}: RecordListScreenProps<Item>): ReactNode {
  const t = useTranslate();
  const { organisation } = useMembership();
  const [status, setStatus] = useState<Item["status"]>("");
  const query = useRecordList(collection, { jobId, status: status || undefined });
  const filterOptions = [
    { value: "", label: t("common.all") },
    ...statuses.map((value) => ({ value, label: getStatusLabel(value) }))
  ];
  return (
    <ListScreen
      {...listProps}
      subtitle={jobId ? query.data?.[0]?.jobName : organisation.name}
      query={query}
      items={query.data}
      emptyState={renderEmptyState(status !== "")}
    >
      {children}

      <FilterBar label={filterLabel} options={filterOptions} value={status} onChange={setStatus} />
    </ListScreen>
  );
}
