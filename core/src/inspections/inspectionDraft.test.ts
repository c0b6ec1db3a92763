import { expect, test } from "vitest";
import { buildRunnerPages, createInspectionDraft, parseDraft, updateAnswers } from "./inspectionDraft";

const generateItems = (area, count) =>
  Array.from({ length: count }, () => ({ id: crypto.randomUUID(), area, text: "Floor" }));

test("the runner has a page for each area, and splits a long area", () => {
  const pages = buildRunnerPages([...generateItems("Lobby", 20), ...generateItems("Offices", 21)]);
  expect(pages.map(({ title, items }) => [title, items.length])).toEqual([
    ["Lobby", 20],
    ["Offices (1/2)", 20],
    ["Offices (2/2)", 1]
  ]);
});

test("a draft can be submitted once every item is answered and at least one is scored", () => {
  const items = generateItems("Lobby", 2);
  const job = { id: crypto.randomUUID(), name: "Tower", timezone: "America/Chicago" };
  const emptyDraft = createInspectionDraft(crypto.randomUUID(), job, {
    id: crypto.randomUUID(),
    version: 1,
    name: "Nightly",
    items
  });
  const canSubmit = (...scores) =>
    parseDraft(
      scores.reduce((draft, score, index) => updateAnswers(draft, [items[index].id], { score }), emptyDraft),
      "2027-01-12T18:00:00Z"
    ).success;
  expect([canSubmit(5), canSubmit(null, null), canSubmit(0, null)]).toEqual([false, false, true]);
});
