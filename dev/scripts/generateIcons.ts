// Renders the app's icons from the logo's SVG source.
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import colors from "../../mobile/src/shared/theme/colors.json";
import { logoMarkSvg, logoSvg } from "../../mobile/src/shared/theme/logo";

function wrapSvg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

// The system rounds the corners of these itself.
const squareIconSvg = wrapSvg(
  "0 0 96 96",
  `<rect width="96" height="96" fill="${colors.accent}"/>${logoMarkSvg}`
);

const icons = [
  { path: "src/assets/logo.png", sizePx: 512, svg: logoSvg },
  { path: "src/assets/icon.png", sizePx: 1024, svg: squareIconSvg },
  { path: "public/icon-192.png", sizePx: 192, svg: squareIconSvg },
  { path: "public/icon-512.png", sizePx: 512, svg: squareIconSvg },
  // Android masks all but the central two thirds.
  { path: "src/assets/adaptive-icon.png", sizePx: 1024, svg: wrapSvg("-24 -24 144 144", logoMarkSvg) }
];

for (const { path, sizePx, svg } of icons) {
  await sharp(Buffer.from(svg))
    .resize(sizePx, sizePx)
    .png()
    .toFile(fileURLToPath(new URL(`../../mobile/${path}`, import.meta.url)));
}
