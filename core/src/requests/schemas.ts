import { z } from "zod";
import { photoIdsSchema } from "../files/schemas";
import {
  createOptionalSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema
} from "../values/fields";

export const requestKinds = ["extra_work", "coverage", "supplies", "other"] as const;
export type RequestKind = (typeof requestKinds)[number];

/** In forward order, which is also the order of a request list. */
export const requestStatuses = ["submitted", "acknowledged", "scheduled", "completed", "declined"] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const requestInputSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  kind: z.enum(requestKinds),
  description: createTextSchema(1000, 5),
  neededBy: dateSchema,
  photos: photoIdsSchema,
  deviceTime: instantSchema
});

export const declineReasonSchema = createTextSchema(1000);

/** `id` identifies the change. */
export const requestStatusChangeSchema = z
  .object({
    id: idSchema,
    status: z.enum(requestStatuses).exclude(["submitted"]),
    reason: createOptionalSchema(declineReasonSchema),
    deviceTime: instantSchema
  })
  .refine(({ status, reason }) => status !== "declined" || reason !== null, {
    path: ["reason"],
    error: "required"
  });
export type TargetRequestStatus = z.output<typeof requestStatusChangeSchema>["status"];

const historyEntrySchema = z.object({
  status: z.enum(requestStatuses),
  at: instantSchema,
  by: idSchema,
  byName: z.string(),
  reason: z.string().nullable()
});
export type RequestHistoryEntry = z.output<typeof historyEntrySchema>;

export const requestSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  jobName: z.string(),
  timezone: z.string(),
  kind: z.enum(requestKinds),
  description: z.string(),
  neededBy: dateSchema,
  photos: z.array(idSchema),
  status: z.enum(requestStatuses),
  /** Oldest first. */
  history: z.array(historyEntrySchema),
  createdBy: idSchema,
  /** The author's account. Null marks a request by staff, which no customer receives. */
  customerAccountId: idSchema.nullable(),
  deviceTime: instantSchema
});
export type WorkRequest = z.output<typeof requestSchema>;
