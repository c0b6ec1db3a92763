// Field schemas shared by forms and routes. A custom issue's message is an error code that the app translates.
// Each schema accepts its own output, because a form sends its parsed values to the server.
import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { z } from "zod";
import { isTimeZone } from "../time/zones";

export const idSchema = z.guid("required").toLowerCase();

export const languages = ["en", "es"] as const;
export type Language = (typeof languages)[number];

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const unstorableCharacterPattern = /[\0\p{Surrogate}]/u;

export function createTextSchema(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .trim()
    .normalize("NFC")
    .min(minLength)
    .max(maxLength)
    .refine((text) => !unstorableCharacterPattern.test(text), "invalid_character");
}

export const nameSchema = createTextSchema(200);

/** Reads a missing, null or blank value as null. */
export function createOptionalSchema<Schema extends z.ZodType>(
  schema: Schema
): z.ZodDefault<z.ZodType<z.output<Schema> | null, z.input<Schema> | null>> {
  const nullableSchema = z.preprocess(
    (value) => (typeof value === "string" && value.trim() === "" ? null : value),
    schema.nullable()
  ) as z.ZodType<z.output<Schema> | null, z.input<Schema> | null>;
  return nullableSchema.default(null);
}

/** Removes the invisible direction marks and zero-width characters that come with pasted text. */
export function stripFormatCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, "").trim();
}

export const emailSchema = z
  .string()
  .max(254, { abort: true })
  .overwrite(stripFormatCharacters)
  .toLowerCase()
  .check(z.email("invalid_email"));

/** A number without a country code is read as North American. The output is E.164. */
export const phoneSchema = z
  .string()
  .max(50)
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(stripFormatCharacters(text), "US");
    if (phoneNumber?.isValid() && !phoneNumber.ext) return String(phoneNumber.number);
    context.addIssue(phoneNumber?.ext ? "phone_extension" : "invalid_phone");
    return z.NEVER;
  });

function isSupportedYear(isoText: string): boolean {
  return isoText >= "1969" && isoText < "2200";
}

/** ISO 8601 allows `2027-01-13T00:15Z`, but zod checks the stricter RFC 3339. */
function addMissingSeconds(isoText: string): string {
  return isoText[16] === ":" ? isoText : `${isoText.slice(0, 16)}:00${isoText.slice(16)}`;
}

/** The output is UTC with milliseconds, so instants compare correctly as strings. */
export const instantSchema = z
  .string("invalid_time")
  .overwrite(addMissingSeconds)
  .check(z.iso.datetime({ offset: true, abort: true, error: "invalid_time" }))
  .overwrite((text) => (text.length === 24 && text.endsWith("Z") ? text : new Date(text).toISOString()))
  .refine(isSupportedYear, "invalid_time");

export const dateSchema = z.iso.date("invalid_date").refine(isSupportedYear, "invalid_date");

/** A wall-clock time, `HH:mm`. */
export const localTimeSchema = z.iso.time({ precision: -1, error: "invalid_time" });

export const timeZoneSchema = z
  .string()
  .trim()
  .max(64, { abort: true })
  .refine(isTimeZone, "invalid_time_zone");

/** A boolean in a query string. */
export const queryFlagSchema = z.union([z.boolean(), z.stringbool()]);
