import { expect, test } from "vitest";
import { createAnswersSchema } from "./answers";
import { assignQuestionIds } from "./assignQuestionIds";
import { questionInputSchema } from "./questions";
import { calculateSharePct } from "./results";
import { summarizeQuestions } from "./summarizeQuestions";
import { isSurveyOpen } from "./surveyRules";

const rating = { id: "rating", type: "rating", text: "Lobby?", required: true, choices: [] };
const choice = { id: "choice", type: "choice", text: "Again?", required: false, choices: ["Yes", "No"] };
const comment = { id: "comment", type: "text", text: "Why?", required: false, choices: [] };

test("blank choices are dropped, and so are the choices of another type of question", () => {
  expect(questionInputSchema.parse({ ...choice, choices: [" Yes", " ", "No"] }).choices).toEqual([
    "Yes",
    "No"
  ]);
  expect(questionInputSchema.parse({ ...rating, choices: ["Yes", "Yes"] }).choices).toEqual([]);
});

test.each([
  [["Yes", ""], "too_few_choices"],
  [["Yes", "Yes "], "duplicate_choice"]
])("the choices %j are refused as %s", (choices, expectedCode) => {
  expect(questionInputSchema.safeParse({ ...choice, choices }).error.issues).toMatchObject([
    { path: ["choices"], message: expectedCode }
  ]);
});

test("a moved question keeps its id, and a reworded or repeated one gets a new id", () => {
  let idCount = 0;
  const inputs = [{ ...comment, required: true }, { ...choice, choices: ["Yes", "Maybe"] }, rating, rating];
  const questions = assignQuestionIds(inputs, [rating, choice, comment], () => `new-${++idCount}`);
  expect(questions.map(({ id }) => id)).toEqual(["comment", "new-1", "rating", "new-2"]);
});

test("answers come out trimmed and in question order, without the skipped ones", () => {
  expect(
    createAnswersSchema([rating, choice, comment]).parse({ comment: " Fine ", choice: null, rating: 4 })
  ).toEqual([
    { questionId: "rating", value: 4 },
    { questionId: "comment", value: "Fine" }
  ]);
});

test.each([
  [{}, "rating"],
  [{ rating: 0 }, "rating"],
  [{ rating: 4.5 }, "rating"],
  [{ rating: "4" }, "rating"],
  [{ rating: 4, choice: "Maybe" }, "choice"],
  [{ rating: 4, comment: 7 }, "comment"]
])("the values %j are refused at question %s", (values, expectedId) => {
  expect(createAnswersSchema([rating, choice, comment]).safeParse(values).error.issues).toMatchObject([
    { path: [expectedId] }
  ]);
});

test("choices that look like numbers or object keys can be chosen", () => {
  const choices = ["2", "1", "__proto__"];
  for (const value of choices)
    expect(createAnswersSchema([{ ...choice, choices }]).parse({ choice: value })).toEqual([
      { questionId: "choice", value }
    ]);
});

test("a survey of optional questions needs at least one answer", () => {
  expect(createAnswersSchema([choice, comment]).safeParse({ comment: " " }).error.issues).toMatchObject([
    { message: "no_answers" }
  ]);
});

test("13 fours and 7 fives average 4.35, which rounds up to 4.4", () => {
  const tallies = [
    { questionId: "rating", value: 4, count: 13 },
    { questionId: "rating", value: 5, count: 7 }
  ];
  expect(summarizeQuestions([[rating]], tallies)).toMatchObject([{ answerCount: 20, average: 4.4 }]);
  expect(summarizeQuestions([[rating]], [])).toMatchObject([{ answerCount: 0, average: null }]);
});

test.each([
  [0, 0, 0],
  [1, 4000, 1],
  [2, 3, 67],
  [3999, 4000, 99],
  [3, 3, 100]
])("%i of %i shows as %i percent", (count, totalCount, expectedPct) => {
  expect(calculateSharePct(count, totalCount)).toBe(expectedPct);
});

test("a survey is open through the end of its closing date in the organisation's zone", () => {
  const survey = { closesOn: "2027-01-12", closedAt: null };
  expect(isSurveyOpen(survey, "2027-01-13T05:59:59.000Z", "America/Chicago")).toBe(true);
  expect(isSurveyOpen(survey, "2027-01-13T06:00:00.000Z", "America/Chicago")).toBe(false);
});
