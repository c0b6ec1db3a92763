import fc from "fast-check";
import { expect, test } from "vitest";
import { applyItemChanges, diffItems } from "./itemChanges";
import { lineAmountsSchema } from "./schemas";
import { diffTicketContent } from "./ticketChanges";
import { calculateTicketTotal } from "./totals";

test.each([
  [[], "0.00"],
  [
    [
      ["2", "37.50"],
      ["1", "0.10"]
    ],
    "75.10"
  ],
  [
    [
      ["0.25", "21.50"],
      ["0.25", "21.50"]
    ],
    "10.75"
  ],
  [[["1,5", "37,50"]], "56.25"],
  [[["1", "1.005"]], "1.01"],
  [[["1850", "$0.185"]], "342.25"],
  [[["99999999.9999", "99999950.0001"]], "9999995000000000.00"]
])("the lines %j total %s", (amounts, expectedTotal) => {
  expect(calculateTicketTotal(amounts.map(([qty, rate]) => lineAmountsSchema.parse({ qty, rate })))).toBe(
    expectedTotal
  );
});

test("an edit holds only the fields and tasks that changed", () => {
  const tasks = [
    { id: "a", text: "Mop", done: false },
    { id: "b", text: "Wax", done: false }
  ];
  const original = { title: "Lobby", notes: "Old", billable: true, tasks, lines: [], photos: ["p"] };
  const edited = {
    ...original,
    notes: "",
    tasks: [tasks[0], { ...tasks[1], done: true }],
    photos: ["p", "q"]
  };
  expect(JSON.stringify(diffTicketContent(original, edited))).toBe(
    '{"notes":"","tasks":{"changed":[{"done":true,"id":"b"}]},"addedPhotos":["q"]}'
  );
});

test("applying the difference of two lists to the first gives the second's items, also when applied twice", () => {
  const listArbitrary = fc.uniqueArray(
    fc.record({ id: fc.constantFrom(..."abcde"), text: fc.constantFrom("Mop", "Wax"), done: fc.boolean() }),
    { selector: ({ id }) => id }
  );
  fc.assert(
    fc.property(listArbitrary, listArbitrary, (original, edited) => {
      const changes = diffItems(original, edited);
      const result = applyItemChanges(original, changes);
      expect(new Set(result)).toEqual(new Set(edited));
      expect(applyItemChanges(result, changes)).toEqual(result);
    })
  );
});
