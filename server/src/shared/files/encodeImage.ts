import { HttpError } from "@crewpost/core/api/errors";
import { maxPhotoSidePixels } from "@crewpost/core/files/schemas";
import createConcurrencyLimit from "p-limit";
import sharp, { type Metadata } from "sharp";

const thumbnailSidePixels = 400;
const maxInputSidePixels = 16_384;
const maxStreamedPixelCount = 65_000_000;
/** A progressive JPEG or interlaced PNG is decoded whole, at up to 8 bytes a pixel. */
const maxProgressivePixelCount = 12_600_000;

// With the pixel limits, these bound the memory that decoding takes, however many uploads arrive at once.
const limitStreamedDecoding = createConcurrencyLimit(2);
const limitProgressiveDecoding = createConcurrencyLimit(1);
sharp.cache(false);

function throwInvalidImageError(cause: Error): never {
  throw new HttpError(400, "invalid_image", `the image cannot be decoded: ${cause.message}`);
}

function assertDecodableSize({ width, height, isProgressive }: Metadata): void {
  const maxPixelCount = isProgressive ? maxProgressivePixelCount : maxStreamedPixelCount;
  if (width * height <= maxPixelCount && Math.max(width, height) <= maxInputSidePixels) return;
  throw new HttpError(
    413,
    "image_too_large",
    `image of ${width}x${height} exceeds the limit of ${maxPixelCount} pixels, or ${maxInputSidePixels} on a side`
  );
}

function resizeToJpeg(image: Uint8Array, maxSidePixels: number): Promise<Buffer> {
  // Some phone cameras write JPEGs that decode with warnings, which the default level rejects.
  return sharp(image, { autoOrient: true, failOn: "error" })
    .resize(maxSidePixels, maxSidePixels, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 80 })
    .toBuffer();
}

/** Re-encodes an image as upright JPEGs without metadata. */
export async function encodeImage(image: Uint8Array): Promise<{ content: Buffer; thumbnail: Buffer }> {
  const metadata = await sharp(image, { limitInputPixels: false, failOn: "error" })
    .metadata()
    .catch(throwInvalidImageError);
  assertDecodableSize(metadata);
  const limitDecoding = metadata.isProgressive ? limitProgressiveDecoding : limitStreamedDecoding;
  return limitDecoding(async () => {
    const content = await resizeToJpeg(image, maxPhotoSidePixels).catch(throwInvalidImageError);
    return { content, thumbnail: await resizeToJpeg(content, thumbnailSidePixels) };
  });
}
