import { fitPhotoSize } from "@crewpost/core/files/photoSize";

/** On web, expo-image-manipulator resamples in JavaScript on the main thread; a canvas does it natively. */
export async function compressPhoto(uri: string, quality: number): Promise<Uint8Array<ArrayBuffer>> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const canvas = Object.assign(document.createElement("canvas"), fitPhotoSize(image));
  const context = canvas.getContext("2d") as CanvasRenderingContext2D;
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, "image/jpeg", quality));
  if (!blob) throw new Error(`canvas of ${canvas.width}x${canvas.height} could not be encoded`);
  return new Uint8Array(await blob.arrayBuffer());
}
