import { expect, test } from "vitest";
import { wrapText } from "./wrapText";

test.each([
  ["between words", "mop the lobby floor", undefined, ["mop the", "lobby", "floor"]],
  ["at each line break", "one\n\ntwo", undefined, ["one", "", "two"]],
  ["inside a word that is wider than a line", "abcdefghijk", undefined, ["abcdefgh", "ijk"]],
  ["between Chinese characters", "请把大厅的地板拖干净", undefined, ["请把大厅的地板拖", "干净"]],
  ["to a line limit, with room for the ellipsis", "mop the hall and stairs", 2, ["mop the", "hall…"]]
])("text wraps %s", (_name, text, maxLineCount, expectedLines) => {
  expect(wrapText(text, ({ length }) => length, 8, maxLineCount)).toEqual(expectedLines);
});
