import type { Page } from "@crewpost/core/api/list";
import type { Route } from "@crewpost/core/api/route";
import type { z } from "zod";
import type { TypedWrite, WriteDefinition } from "../offline/queuedWrite";
import { defineQueueReducer, type QueueReducer } from "../offline/queueReducers";

export interface JobRecord {
  id: string;
  jobId: string;
  jobName: string;
  status: string;
}

export interface RecordFilter<Item extends JobRecord> {
  jobId?: string;
  status?: Item["status"];
}

/**
 * Records that belong to a job and move through statuses. The list holds whole records, unfinished ones first,
 * so its first page is all that a phone needs offline.
 */
export interface RecordCollection<Item extends JobRecord> {
  /** Accepts a `RecordFilter` as its query. */
  listRoute: Route & { query: z.ZodType; response: z.ZodType<Page<Item>> };
  /** Has the path parameter `id`. */
  detailRoute: Route & { response: z.ZodType<Item> };
  /** In the order of the list. */
  statuses: readonly Item["status"][];
}

/** Adds the record to every list. `useRecordList` filters and sorts, because later writes can change its status. */
export function defineCreateReducer<Item extends JobRecord, W extends Route, Metadata>(
  { listRoute }: RecordCollection<Item>,
  definition: WriteDefinition<W, Metadata>,
  buildRecord: (write: TypedWrite<W, Metadata>) => NoInfer<Item>
): QueueReducer {
  return defineQueueReducer(definition, listRoute, {
    applyWrite: (page, write) =>
      page.items.some(({ id }) => id === write.id)
        ? page
        : { ...page, items: [buildRecord(write), ...page.items] }
  });
}

/** The order key of `definition` is the record's id, and `updateRecord` is idempotent. */
export function defineUpdateReducers<Item extends JobRecord, W extends Route, Metadata>(
  { listRoute, detailRoute }: RecordCollection<Item>,
  definition: WriteDefinition<W, Metadata>,
  updateRecord: (record: Item, write: TypedWrite<W, Metadata>) => NoInfer<Item>
): QueueReducer[] {
  const applyWrite = (record: Item, write: TypedWrite<W, Metadata>): Item =>
    record.id === write.orderKey ? updateRecord(record, write) : record;
  return [
    defineQueueReducer(definition, detailRoute, { applyWrite }),
    defineQueueReducer(definition, listRoute, {
      applyWrite: (page, write) => ({ ...page, items: page.items.map((record) => applyWrite(record, write)) })
    })
  ];
}
