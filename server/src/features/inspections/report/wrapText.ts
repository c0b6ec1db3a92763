import { LineBreaker } from "linebreak";
import { splitGraphemes } from "./fonts";

const ellipsis = "…";

/** Splits `text` into lines no wider than `maxWidth`. The last line ends in an ellipsis if `maxLineCount` cuts it off. */
export function wrapText(
  text: string,
  measureWidth: (text: string) => number,
  maxWidth: number,
  maxLineCount = Infinity
): string[] {
  const lines: string[] = [];
  let line = "";
  let lineWidth = 0;

  function endLine(): void {
    lines.push(line.trimEnd());
    line = "";
    lineWidth = 0;
  }

  for (const { substring, required: isBreakRequired } of new LineBreaker(text)) {
    const word = isBreakRequired ? substring.trimEnd() : substring;
    for (const part of measureWidth(word.trimEnd()) > maxWidth ? splitGraphemes(word) : [word]) {
      if (line && lineWidth + measureWidth(part.trimEnd()) > maxWidth) endLine();
      line += part;
      lineWidth += measureWidth(part);
    }
    if (isBreakRequired) endLine();
  }
  if (line) endLine();
  if (lines.length <= maxLineCount) return lines;

  const [lastLine = ""] = wrapText(
    lines[maxLineCount - 1] ?? "",
    measureWidth,
    maxWidth - measureWidth(ellipsis)
  );
  return [...lines.slice(0, maxLineCount - 1), lastLine + ellipsis];
}
