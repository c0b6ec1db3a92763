import { HttpError } from "@crewpost/core/api/errors";
import { maxPhotoSidePixels } from "@crewpost/core/files/schemas";
import createConcurrencyLimit from "p-limit";
import sharp, { type Metadata } from "sharp";

const thumbnailSidePixels = 400;

// These limits bound the memory that decoding takes, however many uploads arrive at once.
const maxInputSidePixels = 10_000;
const maxBaselineJpegPixelCount = 65_000_000;
/** Enough for 12 megapixels of 8-bit RGB. */
const maxDecodedBytes = 37_000_000;
const limitDecoding = createConcurrencyLimit(1);
sharp.cache(false);

function throwInvalidImageError(cause: Error): never {
  throw new HttpError(400, "invalid_image", `the image cannot be decoded: ${cause.message}`);
}

/** A baseline JPEG is scaled down while it is read. Any other image is decoded at its full size. */
function getMaxPixelCount({ format, isProgressive, channels, depth, chromaSubsampling }: Metadata): number {
  if (format === "jpeg" && !isProgressive) return maxBaselineJpegPixelCount;
  const samplesPerPixel = chromaSubsampling === "4:2:0" ? 1.5 : Math.max(3, channels);
  const bytesPerSample = format === "png" && depth === "uchar" ? 1 : 2;
  return Math.floor(maxDecodedBytes / (samplesPerPixel * bytesPerSample));
}

function assertDecodableSize(metadata: Metadata): void {
  const { width, height } = metadata;
  const maxPixelCount = getMaxPixelCount(metadata);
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
  return limitDecoding(async () => {
    const content = await resizeToJpeg(image, maxPhotoSidePixels).catch(throwInvalidImageError);
    return { content, thumbnail: await resizeToJpeg(content, thumbnailSidePixels) };
  });
}
