import { z } from "zod";
import type { Role } from "../api/access";
import { createTextSchema, stripFormatCharacters } from "../values/fields";
import { foldText } from "../values/text";

/** What is left of a code that a program treated as a quantity: "412.0", "1,204" or "1.2E+11". */
const reformattedCodePattern = /^(\d+\.0|\d{1,3}(,\d{3})+|\d([.,]\d+)?e[+-]\d+)$/i;

/** A job number or an employee number. */
export const codeCellSchema = z
  .string()
  .overwrite((text) => stripFormatCharacters(text).normalize("NFKC"))
  .refine((code) => !reformattedCodePattern.test(code), "reformatted_code")
  .pipe(createTextSchema(50));

export const codeListCellSchema = z
  .string()
  .max(10_000)
  .transform((text) => [...new Set(text.split(/[,;|\n]/).map(stripFormatCharacters))].filter(Boolean))
  .refine((codes) => codes.length > 0, "invalid_value");

const roleNames: Record<Role, RegExp> = {
  employee: /^(employee|emplead[oa])\.?$/,
  supervisor: /^supervisora?\.?$/,
  customer: /^(customer|cliente?)\.?$/,
  admin: /^admin(istrator|istradora?)?\.?$/
};

export const roleCellSchema = z.string().transform((text, context) => {
  const role = (Object.keys(roleNames) as Role[]).find((key) =>
    roleNames[key].test(foldText(text.normalize("NFKC")))
  );
  if (!role) context.addIssue("invalid_role");
  return role ?? z.NEVER;
});
