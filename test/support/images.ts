import sharp from "sharp";

/** As a phone held upright saves it: 4032×3024 with EXIF orientation 6. Shown upright, its top half is red. */
export async function drawSidewaysPhoto() {
  return sharp({ create: { width: 2016, height: 3024, channels: 3, background: "red" } })
    .extend({ right: 2016, background: "blue" })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export async function inspectImage(image: Buffer) {
  const { format, width, height, exif } = await sharp(image).metadata();
  const [red, , blue] = await sharp(image)
    .extract({ left: width - 1, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return { format, width, height, hasExif: !!exif, topRightColor: red > blue ? "red" : "blue" };
}
