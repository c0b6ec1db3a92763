import { z } from "zod";
import { roles } from "../api/access";
import { pageQuerySchema } from "../api/list";
import { maxTemplateItemCount } from "../inspectionTemplates/schemas";
import { locationReadingSchema } from "../location/geofence";
import { signatureSchema } from "../signatures/schemas";
import { areDistinct } from "../values/areDistinct";
import {
  createOptionalSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema
} from "../values/fields";
import { calculateOverallPct, countRemainingPhotos, maxScore } from "./scoring";

export const maxCommentLength = 1000;
export const maxNotesLength = 2000;

const itemScoreSchema = z.object({
  itemId: idSchema,
  /** Null is N/A. */
  score: z.int().min(0).max(maxScore).nullable(),
  comment: createOptionalSchema(createTextSchema(maxCommentLength)),
  /** The id of an uploaded file. */
  photo: createOptionalSchema(idSchema)
});
export type ItemScore = z.output<typeof itemScoreSchema>;

export const inspectionInputSchema = locationReadingSchema.safeExtend({
  id: idSchema,
  jobId: idSchema,
  templateId: idSchema,
  templateVersion: z.int32().min(1),
  /** An item of the template that is left out is N/A. */
  scores: z
    .array(itemScoreSchema)
    .max(maxTemplateItemCount)
    .refine((scores) => calculateOverallPct(scores) !== null, "no_scored_item")
    .refine((scores) => areDistinct(scores.map(({ itemId }) => itemId)), "duplicate_item")
    .refine((scores) => areDistinct(scores.flatMap(({ photo }) => photo ?? [])), "duplicate_photo")
    .refine((scores) => countRemainingPhotos(scores) >= 0, "too_many_inspection_photos"),
  notes: createOptionalSchema(createTextSchema(maxNotesLength)),
  deviceTime: instantSchema
});
export type InspectionInput = z.output<typeof inspectionInputSchema>;

export const inspectionSummarySchema = z.object({
  id: idSchema,
  jobId: idSchema,
  jobName: z.string(),
  timezone: z.string(),
  templateId: idSchema,
  templateVersion: z.int(),
  templateName: z.string(),
  performedBy: idSchema,
  performerName: z.string(),
  performerRole: z.enum(roles),
  overallPct: z.number(),
  /** An inspection in progress is a draft on the inspector's phone. */
  status: z.enum(["submitted", "signed"]),
  isSignedOff: z.boolean(),
  submittedAt: instantSchema,
  deficiencyCount: z.int()
});
export type InspectionSummary = z.output<typeof inspectionSummarySchema>;

const scoredItemSchema = itemScoreSchema.extend({ area: z.string(), text: z.string() });
export type ScoredItem = z.output<typeof scoredItemSchema>;

export const inspectionSchema = inspectionSummarySchema.extend({
  /** Every item of the template version, in its order. */
  scores: z.array(scoredItemSchema),
  notes: z.string().nullable(),
  deviceTime: instantSchema,
  signature: signatureSchema.nullable(),
  signOff: signatureSchema.nullable(),
  /** Whether the inspector was on site. Absent for customers. */
  location: z
    .object({ inGeofence: z.boolean(), distanceMeters: z.number().nullable(), flags: z.array(z.string()) })
    .optional()
});
export type Inspection = z.output<typeof inspectionSchema>;

export const defaultPeriodDays = 90;

export const resultsQuerySchema = z.object({
  /** The period ends now. */
  periodDays: z.coerce.number<number>().int().min(1).max(366).default(defaultPeriodDays)
});

export const rankingQuerySchema = pageQuerySchema.extend({
  ...resultsQuerySchema.shape,
  order: z.enum(["highest", "lowest"]).default("highest")
});
export type RankingQuery = z.output<typeof rankingQuerySchema>;

export const jobQualitySchema = z.object({
  /** The job's id. */
  id: idSchema,
  name: z.string(),
  averagePct: z.number().nullable(),
  inspectionCount: z.int(),
  /** The deficiencies that are unresolved now, whatever the period. */
  openCount: z.int(),
  overdueCount: z.int()
});
export type JobQuality = z.output<typeof jobQualitySchema>;

export const jobResultsSchema = jobQualitySchema.extend({
  /** The mean score of each local date that has an inspection, oldest first. */
  trend: z.array(z.object({ date: dateSchema, pct: z.number() })),
  /** Lowest first. */
  areas: z.array(z.object({ area: z.string(), pct: z.number() }))
});
export type JobResults = z.output<typeof jobResultsSchema>;
