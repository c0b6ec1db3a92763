import sharp from "sharp";

const width = 600;
const height = 240;

/** A PNG of a looped stroke whose shape follows from `name`. */
export function drawSignature(name: string): Promise<Buffer> {
  const loops = [...name.slice(0, 12)].map((letter) => {
    const code = letter.charCodeAt(0);
    if (letter === " ") return "m28 4";
    const loopHeight = letter === letter.toUpperCase() ? 150 : 24 + (code % 5) * 16;
    return `c${40 + (code % 17)} ${-loopHeight} ${-(code % 23)} ${-loopHeight} 16 -6q6 16 22 4`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <path d="M60 175${loops.join("")}M90 205q200 -26 420 -22" fill="none" stroke="#0f172a" stroke-width="4" stroke-linecap="round"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export function drawBlankImage(background: "white" | "transparent"): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 4, background } })
    .png()
    .toBuffer();
}
