import { Decimal } from "decimal.js";
import { z } from "zod";
import { stripFormatCharacters } from "./fields";

type DecimalParseResult = { value: string } | { errorCode: "invalid_number" | "ambiguous_number" };

const pointDecimalPattern = /^-?(\d+|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}( \d{3})+)?(\.\d*)?$/;
const commaDecimalPattern = /^-?(\d+|[1-9]\d{0,2}(\.\d{3})+|[1-9]\d{0,2}( \d{3})+)?,\d+$/;

interface DecimalLimits {
  min: number;
  max: number;
  maxDecimalPlaces: number;
}

/**
 * Reads a number as people type it: with a currency sign, thousands separators or a decimal comma.
 * "1,234" is ambiguous unless the limits rule out 1234 or a third decimal place. So is "18.500" where 18500 is
 * allowed and a third decimal place is not.
 */
function parseDecimalText(text: string, { min, max, maxDecimalPlaces }: DecimalLimits): DecimalParseResult {
  const numeral = stripFormatCharacters(text)
    .replace("\u2212", "-")
    .replace(/^(-?)[$€£]\s*|^\+|\s*[$€£]$/g, "$1")
    .replace(/\s/g, " ");
  if (!/\d/.test(numeral)) return { errorCode: "invalid_number" };
  const groupedValue = /^-?[1-9]\d{0,2}\.\d\d0$/.test(numeral) ? Number(numeral.replace(".", "")) : NaN;
  if (maxDecimalPlaces < 3 && groupedValue >= min && groupedValue <= max)
    return { errorCode: "ambiguous_number" };
  const pointValue = pointDecimalPattern.test(numeral) ? numeral.replace(/[, ]/g, "") : null;
  const commaValue = commaDecimalPattern.test(numeral)
    ? numeral.replace(/[. ]/g, "").replace(",", ".")
    : null;
  if (pointValue && commaValue && Number(pointValue) >= min && Number(pointValue) <= max) {
    return maxDecimalPlaces < 3 ? { value: pointValue } : { errorCode: "ambiguous_number" };
  }
  const value = maxDecimalPlaces < 3 ? (pointValue ?? commaValue) : (commaValue ?? pointValue);
  return value ? { value } : { errorCode: "invalid_number" };
}

function parseDecimal(
  input: string | number,
  limits: DecimalLimits,
  context: z.RefinementCtx
): Decimal | null {
  const result = typeof input === "number" ? { value: input } : parseDecimalText(input, limits);
  if ("errorCode" in result) {
    context.addIssue(result.errorCode);
    return null;
  }
  const { min, max, maxDecimalPlaces } = limits;
  const value = new Decimal(result.value);
  if (value.lt(min)) context.addIssue({ code: "too_small", origin: "number", minimum: min, inclusive: true });
  if (value.gt(max)) context.addIssue({ code: "too_big", origin: "number", maximum: max, inclusive: true });
  if (value.decimalPlaces() > maxDecimalPlaces)
    context.addIssue(maxDecimalPlaces === 0 ? "whole_number_required" : "too_many_decimals");
  return value;
}

/** An exact decimal, sent and stored as a string. */
export function createDecimalSchema(limits: DecimalLimits): z.ZodType<string, string> {
  return z
    .string()
    .max(40)
    .transform((text, context) => parseDecimal(text, limits, context)?.toFixed() ?? z.NEVER);
}

export const moneySchema = createDecimalSchema({
  min: 0,
  max: 999_999_999_999,
  maxDecimalPlaces: 2
}).transform((amount) => new Decimal(amount).toFixed(2));

/** A JSON number, or the text of one as typed into a form. */
export function createNumberSchema(
  min: number,
  max: number,
  maxDecimalPlaces = Infinity
): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().max(40)])
    .transform(
      (input, context) => parseDecimal(input, { min, max, maxDecimalPlaces }, context)?.toNumber() ?? z.NEVER
    )
    .pipe(z.number());
}
