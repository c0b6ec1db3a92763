import type { z } from "zod";
import { translateErrorCode, translateText } from "../i18n/translation";

const limitKeys = {
  too_small: { string: "minLength", array: "minItems", number: "minValue" },
  too_big: { string: "maxLength", array: "maxItems", number: "maxValue" }
} as const;

/** The user's words for a validation issue that was reported with its input. */
export function describeIssue(issue: z.core.$ZodIssue): string {
  const hasErrorCode = /^[a-z_]+$/.test(issue.message);
  if (hasErrorCode) return translateErrorCode(issue.message, "common.validation.invalid");
  if (issue.input === "" || issue.input == null) return translateText("common.errors.required");
  if (issue.code !== "too_small" && issue.code !== "too_big")
    return translateText("common.validation.invalid");
  const origin = issue.origin === "string" ? "string" : issue.origin === "array" ? "array" : "number";
  return translateText(`common.validation.${limitKeys[issue.code][origin]}`, {
    limit: String(issue.code === "too_small" ? issue.minimum : issue.maximum)
  });
}
