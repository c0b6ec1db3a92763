import { HttpError } from "@crewpost/core/api/errors";

const imageMagicNumbers = { jpeg: "ffd8ff", png: "89504e47" };

/** PDF readers accept this many bytes of other data before the header and after the end marker. */
const maxPdfPaddingBytes = 1024;

/** sharp also reads formats such as SVG and TIFF, whose cost the pixel limits do not bound. */
export function hasImageHeader(content: Uint8Array): boolean {
  const header = Buffer.from(content.subarray(0, 4)).toString("hex");
  return Object.values(imageMagicNumbers).some((magicNumber) => header.startsWith(magicNumber));
}

export function hasPdfHeader(content: Uint8Array): boolean {
  return Buffer.from(content.subarray(0, maxPdfPaddingBytes)).includes("%PDF-");
}

export function assertCompletePdf(content: Uint8Array): void {
  if (hasPdfHeader(content) && Buffer.from(content.subarray(-maxPdfPaddingBytes)).includes("%%EOF")) return;
  throw new HttpError(400, "invalid_pdf", "the body lacks the %PDF- header or the %%EOF marker of a PDF");
}
