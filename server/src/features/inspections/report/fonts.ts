import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { create as parseFont, type Font } from "fontkit";

export interface TextRun {
  font: Font;
  text: string;
}

interface FontSubset {
  filePath: string;
  ranges: { first: number; last: number }[];
  /** Set at its first use. */
  font?: Font;
}

const require = createRequire(import.meta.url);
const graphemeSegmenter = new Intl.Segmenter();

function openFont(filePath: string): Font {
  return parseFont(readFileSync(require.resolve(filePath))) as Font;
}

/** Fontsource splits a family into about 100 files, and lists the CSS `unicode-range` of each. */
function listSubsets(family: string): FontSubset[] {
  const packageName = `@fontsource-variable/${family}`;
  return Object.entries<string>(require(`${packageName}/unicode.json`)).map(([name, unicodeRange]) => ({
    filePath: `${packageName}/files/${family}-${name.replace(/[[\]]/g, "")}-wght-normal.woff2`,
    ranges: unicodeRange.split(",").map((range) => {
      const [first = "", last = first] = range.replace("U+", "").split("-");
      return { first: parseInt(first, 16), last: parseInt(last, 16) };
    })
  }));
}

// Parsing a font blocks the event loop for up to 30 ms, so all reports share one parsed copy.
export const primaryFonts = {
  regular: openFont("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
  strong: openFont("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
  heavy: openFont("@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf")
};
const emojiFont = openFont("@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf");
const cjkSubsets = ["noto-sans-sc", "noto-sans-kr"].flatMap(listSubsets);

function hasGlyphs(font: Font, text: string): boolean {
  return [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

function findFallbackFont(grapheme: string): Font | undefined {
  const codePoint = grapheme.codePointAt(0) ?? 0;
  if (emojiFont.hasGlyphForCodePoint(codePoint)) return emojiFont;
  for (const subset of cjkSubsets) {
    if (!subset.ranges.some(({ first, last }) => first <= codePoint && codePoint <= last)) continue;
    subset.font ??= openFont(subset.filePath).getVariation({ wght: 400 });
    if (hasGlyphs(subset.font, grapheme)) return subset.font;
  }
  return undefined;
}

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** pdfkit has no font fallback, so text is split wherever it needs another font than `primaryFont`. */
export function splitTextRuns(text: string, primaryFont: Font): TextRun[] {
  if (hasGlyphs(primaryFont, text)) return [{ font: primaryFont, text }];
  const runs: TextRun[] = [];
  for (const grapheme of splitGraphemes(text)) {
    const font = hasGlyphs(primaryFont, grapheme) ? primaryFont : (findFallbackFont(grapheme) ?? primaryFont);
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) lastRun.text += grapheme;
    else runs.push({ font, text: grapheme });
  }
  return runs;
}
