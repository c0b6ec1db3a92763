import { z } from "zod";
import { idSchema } from "../values/fields";

export const maxPhotosPerRecord = 10;
export const maxPhotoSidePixels = 1600;
export const maxFileBytes = 20 * 1024 * 1024;

export const photoIdsSchema = z
  .array(idSchema)
  .max(maxPhotosPerRecord)
  .overwrite((photoIds) => [...new Set(photoIds)])
  .default([]);

export const storedFileSchema = z.object({
  id: idSchema,
  contentType: z.enum(["image/jpeg", "application/pdf"]),
  byteCount: z.number()
});
export type StoredFile = z.output<typeof storedFileSchema>;
