import { maxPhotoSidePixels } from "./schemas";

interface ImageDimensions {
  width: number;
  height: number;
}

/** Scales the longer side down to the limit. A smaller image keeps its size. */
export function fitPhotoSize({ width, height }: ImageDimensions): ImageDimensions {
  const scale = Math.min(1, maxPhotoSidePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
