import { z } from "zod";
import { idSchema, nameSchema, timeZoneSchema } from "../values/fields";
import { createNumberSchema } from "../values/numbers";

export const organisationSettingsSchema = z.object({
  name: nameSchema,
  timezone: timeZoneSchema,
  /** 0 is Sunday. */
  workweekStartDay: z.int().min(0).max(6),
  lateThresholdMinutes: createNumberSchema(0, 120, 0)
});

export const organisationSchema = organisationSettingsSchema.extend({ id: idSchema });
export type Organisation = z.output<typeof organisationSchema>;
