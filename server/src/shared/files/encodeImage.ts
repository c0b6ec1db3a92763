import { HttpError } from "@crewpost/core/api/errors";
import { maxPhotoSidePixels } from "@crewpost/core/files/schemas";
import createConcurrencyLimit from "p-limit";
import sharp, { type Metadata } from "sharp";

const thumbnailSidePixels = 400;
const maxInputSidePixels = 16_384;

/** These bound the memory that decoding takes, however many uploads arrive at once. */
const decodingLimits = {
  /** A baseline JPEG is scaled down while it is read. */
  scaled: { maxRgbPixelCount: 65_000_000, limitConcurrency: createConcurrencyLimit(2) },
  /** A PNG or a progressive JPEG is decoded at its full size, in up to 2 bytes a channel. */
  fullSize: { maxRgbPixelCount: 12_600_000, limitConcurrency: createConcurrencyLimit(1) }
};
sharp.cache(false);

function throwInvalidImageError(cause: Error): never {
  throw new HttpError(400, "invalid_image", `the image cannot be decoded: ${cause.message}`);
}

function assertDecodableSize({ width, height, channels }: Metadata, maxRgbPixelCount: number): void {
  const maxPixelCount = (maxRgbPixelCount * 3) / Math.max(3, channels);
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
  const isBaselineJpeg = metadata.format === "jpeg" && !metadata.isProgressive;
  const { maxRgbPixelCount, limitConcurrency } = decodingLimits[isBaselineJpeg ? "scaled" : "fullSize"];
  assertDecodableSize(metadata, maxRgbPixelCount);
  return limitConcurrency(async () => {
    const content = await resizeToJpeg(image, maxPhotoSidePixels).catch(throwInvalidImageError);
    return { content, thumbnail: await resizeToJpeg(content, thumbnailSidePixels) };
  });
}
