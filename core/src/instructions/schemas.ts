import { z } from "zod";
import { photoIdsSchema } from "../files/schemas";
import { areDistinct } from "../values/areDistinct";
import {
  createOptionalSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema
} from "../values/fields";

export const maxSectionCount = 30;
export const maxAttachmentsPerSection = 10;

/** Versions count from 1. Version 0 stands for "none". */
const versionNumberSchema = z.int32().min(0);

const attachmentSchema = z.object({ fileId: idSchema, name: nameSchema });
export type InstructionAttachment = z.output<typeof attachmentSchema>;

const sectionFieldsSchema = z.object({
  /** Stays the same from version to version. */
  id: idSchema,
  title: nameSchema,
  body: createTextSchema(10_000, 0).default(""),
  photoIds: photoIdsSchema,
  attachments: z.array(attachmentSchema).max(maxAttachmentsPerSection).default([])
});
export type SectionFields = z.output<typeof sectionFieldsSchema>;

const sectionSchema = sectionFieldsSchema.extend({ changedInVersion: z.number() });
export type InstructionSection = z.output<typeof sectionSchema>;

export const instructionFieldsSchema = z.object({
  sections: z
    .array(sectionFieldsSchema)
    .max(maxSectionCount)
    .refine((sections) => areDistinct(sections.map(({ id }) => id)), "invalid_input"),
  changeNote: createOptionalSchema(createTextSchema(300))
});

export const instructionInputSchema = instructionFieldsSchema.extend({
  id: idSchema,
  /** The latest version that the author has seen. */
  baseVersion: versionNumberSchema
});
export type InstructionInput = z.output<typeof instructionInputSchema>;

export const instructionVersionSchema = z.object({
  id: idSchema,
  version: z.number(),
  sections: z.array(sectionSchema),
  changeNote: z.string().nullable(),
  publishedAt: instantSchema,
  publishedByName: z.string()
});
export type InstructionVersion = z.output<typeof instructionVersionSchema>;

/** The latest version at a job, and the latest that the caller has acknowledged. */
export const instructionStatusSchema = z.object({
  jobId: idSchema,
  version: versionNumberSchema,
  acknowledgedVersion: versionNumberSchema
});
export type InstructionStatus = z.output<typeof instructionStatusSchema>;

export const siteInstructionsSchema = instructionStatusSchema.extend({
  jobName: z.string(),
  timezone: z.string(),
  latest: instructionVersionSchema.nullable()
});
export type SiteInstructions = z.output<typeof siteInstructionsSchema>;

export const acknowledgementInputSchema = z.object({
  id: idSchema,
  version: versionNumberSchema,
  deviceTime: instantSchema
});

/** A person who works at the job, with their latest acknowledgement. `id` is their membership's. */
export const instructionReaderSchema = z.object({
  id: idSchema,
  name: z.string(),
  acknowledgedVersion: versionNumberSchema,
  acknowledgedAt: instantSchema.nullable()
});
export type InstructionReader = z.output<typeof instructionReaderSchema>;
