import { Decimal } from "decimal.js";
import { z } from "zod";
import { maxPhotosPerRecord, photoIdsSchema } from "../files/schemas";
import { signatureSchema } from "../signatures/schemas";
import { areDistinct } from "../values/areDistinct";
import { createTextSchema, idSchema, instantSchema, nameSchema } from "../values/fields";
import { createDecimalSchema } from "../values/numbers";

export const maxItemCounts = { tasks: 100, lines: 100, photos: maxPhotosPerRecord };

/** In the order of a ticket list. */
export const ticketStatuses = ["draft", "open", "completed", "signed", "cancelled"] as const;
export type TicketStatus = (typeof ticketStatuses)[number];

const amountSchema = createDecimalSchema({ min: 0, max: 100_000_000, maxDecimalPlaces: 4 });
const itemTextSchema = createTextSchema(500);
const notesSchema = createTextSchema(5000, 0);

const taskSchema = z.object({ id: idSchema, text: itemTextSchema, done: z.boolean() });
export type TicketTask = z.output<typeof taskSchema>;

export const lineAmountsSchema = z.object({
  qty: amountSchema,
  rate: amountSchema.transform((text) => {
    const rate = new Decimal(text);
    return rate.toFixed(Math.max(2, rate.decimalPlaces()));
  })
});
export type LineAmounts = z.output<typeof lineAmountsSchema>;

const lineSchema = lineAmountsSchema.extend({ id: idSchema, desc: itemTextSchema });

function createItemListSchema<Item extends z.ZodType<{ id?: string }>>(
  itemSchema: Item,
  maxCount: number
): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .max(maxCount)
    .refine((items) => areDistinct(items.flatMap(({ id }) => id ?? [])), "repeated_id");
}

/** What people enter, and what a signature covers. */
export const ticketContentSchema = z.object({
  title: nameSchema,
  tasks: createItemListSchema(taskSchema, maxItemCounts.tasks),
  notes: notesSchema,
  photos: photoIdsSchema,
  billable: z.boolean(),
  lines: createItemListSchema(lineSchema, maxItemCounts.lines)
});
export type TicketContent = z.output<typeof ticketContentSchema>;

export const emptyTicketContent: TicketContent = {
  title: "",
  tasks: [],
  notes: "",
  photos: [],
  billable: false,
  lines: []
};

/** The server gives an id to a task or line that has none. */
export const ticketInputSchema = ticketContentSchema.extend({
  id: idSchema,
  jobId: idSchema,
  tasks: createItemListSchema(taskSchema.partial({ id: true }), maxItemCounts.tasks).default([]),
  lines: createItemListSchema(lineSchema.partial({ id: true }), maxItemCounts.lines),
  notes: notesSchema.default(""),
  status: z.enum(["draft", "open"]).default("draft"),
  deviceTime: instantSchema
});

/** Holds only what changed, so that the edits of two phones merge. `id` identifies the edit. */
export const ticketEditSchema = z.object({
  id: idSchema,
  deviceTime: instantSchema,
  title: nameSchema.optional(),
  notes: notesSchema.optional(),
  billable: z.boolean().optional(),
  tasks: z
    .object({
      added: createItemListSchema(taskSchema, maxItemCounts.tasks),
      changed: createItemListSchema(taskSchema.partial({ text: true, done: true }), maxItemCounts.tasks),
      removedIds: z.array(idSchema).max(maxItemCounts.tasks)
    })
    .partial()
    .optional(),
  lines: z
    .object({
      added: createItemListSchema(lineSchema, maxItemCounts.lines),
      changed: createItemListSchema(
        lineSchema.partial({ desc: true, qty: true, rate: true }),
        maxItemCounts.lines
      ),
      removedIds: z.array(idSchema).max(maxItemCounts.lines)
    })
    .partial()
    .optional(),
  addedPhotos: z.array(idSchema).max(maxItemCounts.photos).optional(),
  removedPhotos: z.array(idSchema).max(maxItemCounts.photos).optional(),
  /** Applied after the other changes. It is not a status, so that a late "start" cannot reopen a completed ticket. */
  action: z.enum(["start", "complete", "reopen", "cancel"]).optional()
});
export type TicketChanges = Omit<z.output<typeof ticketEditSchema>, "id" | "deviceTime">;
export type TicketAction = NonNullable<TicketChanges["action"]>;

export const ticketSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  jobName: z.string(),
  timezone: z.string(),
  /** Null only on the phone that created the ticket, until it has the server's number. */
  number: z.number().nullable(),
  title: z.string(),
  tasks: z.array(taskSchema.extend({ text: z.string() })),
  notes: z.string(),
  photos: z.array(idSchema),
  billable: z.boolean(),
  lines: z.array(z.object({ id: idSchema, desc: z.string(), qty: z.string(), rate: z.string() })),
  total: z.string(),
  status: z.enum(ticketStatuses),
  signature: signatureSchema.nullable(),
  createdBy: idSchema,
  createdByName: z.string(),
  deviceTime: instantSchema,
  completedAt: instantSchema.nullable()
});
export type WorkTicket = z.output<typeof ticketSchema>;
