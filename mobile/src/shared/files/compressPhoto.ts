import { fitPhotoSize } from "@crewpost/core/files/photoSize";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** Returns the picture at `uri` as an upright JPEG within the size limit. */
export async function compressPhoto(uri: string, quality: number): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own dimensions may be 0, or those from before the EXIF rotation.
  const originalImage = await context.renderAsync();
  const resizedImage = await context.resize(fitPhotoSize(originalImage)).renderAsync();
  const result = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  // A decoded 12-megapixel photo takes 48 MB until it is released.
  for (const nativeObject of [context, originalImage, resizedImage]) nativeObject.release();
  // The picker's full-size copy takes several megabytes, and still holds the position in its EXIF.
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  const file = new File(result.uri);
  return file.bytes().finally(() => file.delete());
}
