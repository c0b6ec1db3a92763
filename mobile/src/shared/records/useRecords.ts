import type { Page } from "@crewpost/core/api/list";
import { type ApiQuery, useApiQuery, usePagedList } from "../api/useApiQuery";
import { useQueuedWrites } from "../offline/useQueue";
import type { JobRecord, RecordCollection, RecordFilter } from "./recordCollection";

const listOptions: { fallbackData: Page<never> } = { fallbackData: { items: [], nextCursor: null } };

/** Offline, and until the server has answered for `filter`, the unfiltered list is filtered on the phone. */
export function useRecordList<Item extends JobRecord>(
  { listRoute, statuses }: RecordCollection<Item>,
  filter: RecordFilter<Item> = {}
): ApiQuery<Item[]> & { loadNextPage(): void } {
  const unfilteredQuery = usePagedList(listRoute, { query: {} }, listOptions);
  const filteredQuery = usePagedList(listRoute, { query: filter }, listOptions);
  const selectRecords = (page: Page<Item> | undefined): Item[] | undefined =>
    page &&
    (filter.status ? [filter.status] : statuses).flatMap((status) =>
      page.items.filter(
        (record) => record.status === status && (!filter.jobId || record.jobId === filter.jobId)
      )
    );

  const { error, dataUpdatedAt } = filteredQuery;
  const localRecords = selectRecords(unfilteredQuery.data);
  const usesLocalRecords = error
    ? unfilteredQuery.dataUpdatedAt > dataUpdatedAt
    : dataUpdatedAt === 0 && !!localRecords?.length;
  return usesLocalRecords
    ? { ...filteredQuery, data: localRecords, dataUpdatedAt: unfilteredQuery.dataUpdatedAt }
    : { ...filteredQuery, data: selectRecords(filteredQuery.data) };
}

/** Reads a record from the cached list where it can, so that it opens at once and offline. */
export function useRecord<Item extends JobRecord>(
  collection: RecordCollection<Item>,
  id: string
): ApiQuery<Item> {
  const listQuery = useRecordList(collection);
  const isCreateQueued = useQueuedWrites((write) => write.id === id).length > 0;
  const detailQuery = useApiQuery(collection.detailRoute, isCreateQueued ? null : { params: { id } });
  const listedRecord = listQuery.data?.find((record) => record.id === id);
  return listedRecord ? { ...listQuery, data: listedRecord } : detailQuery;
}
