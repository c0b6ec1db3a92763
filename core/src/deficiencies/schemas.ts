import { z } from "zod";
import { photoIdsSchema } from "../files/schemas";
import {
  createOptionalSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema
} from "../values/fields";

export const deficiencyStatuses = ["open", "in_progress", "resolved"] as const;
export type DeficiencyStatus = (typeof deficiencyStatuses)[number];

export const deficiencyFilters = ["unresolved", "overdue", "resolved"] as const;
export type DeficiencyFilter = (typeof deficiencyFilters)[number];

const deficiencyEventSchema = z.object({
  id: idSchema,
  kind: z.enum(["created", "assigned", "started", "resolved", "reopened"]),
  actorName: z.string(),
  /** Who became the assignee, if the event set one. */
  assigneeName: z.string().nullable(),
  note: z.string().nullable(),
  photoIds: z.array(idSchema),
  at: instantSchema
});
export type DeficiencyEvent = z.output<typeof deficiencyEventSchema>;

export const deficiencySchema = z.object({
  id: idSchema,
  inspectionId: idSchema,
  itemId: idSchema,
  jobId: idSchema,
  jobName: z.string(),
  timezone: z.string(),
  area: z.string(),
  itemText: z.string(),
  score: z.int(),
  comment: z.string().nullable(),
  beforePhotoId: idSchema.nullable(),
  /** The item also failed the job's previous inspection on the same template. */
  isRepeat: z.boolean(),
  status: z.enum(deficiencyStatuses),
  assigneeId: idSchema,
  assigneeName: z.string(),
  dueDate: dateSchema,
  reopenCount: z.int(),
  resolvedAt: instantSchema.nullable(),
  /** In order of receipt. */
  history: z.array(deficiencyEventSchema)
});
export type Deficiency = z.output<typeof deficiencySchema>;

export const statusChangeFieldsSchema = z
  .object({
    /** "open" reopens a resolved deficiency. */
    status: z.enum(deficiencyStatuses),
    note: createOptionalSchema(createTextSchema(1000)),
    photoIds: photoIdsSchema
  })
  .refine(({ status, note }) => status !== "open" || note !== null, { path: ["note"], error: "required" });

export const statusChangeSchema = statusChangeFieldsSchema.safeExtend({
  id: idSchema,
  deviceTime: instantSchema,
  /** The deficiency's `reopenCount` as the sender saw it. */
  reopenCount: z.int32().min(0).optional()
});
export type StatusChange = z.output<typeof statusChangeSchema>;

export const maxAssignmentCount = 200;

export const assignmentSchema = z.object({
  deficiencyIds: z.array(idSchema).min(1).max(maxAssignmentCount),
  assigneeId: idSchema,
  /** Null keeps each deficiency's due date. */
  dueDate: createOptionalSchema(dateSchema)
});
export type Assignment = z.output<typeof assignmentSchema>;
