import { z } from "zod";
import {
  createOptionalSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  languages,
  nameSchema,
  phoneSchema
} from "../values/fields";

export const minPasswordLength = 10;
const maxPasswordLength = 200;

const passwordSchema = z.string().normalize("NFKC").min(1).max(maxPasswordLength);

export const passwordSignInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const emailInputSchema = z.object({ email: emailSchema });

export const codeSignInSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .max(30)
    .overwrite((code) => code.replace(/[\s\p{Cf}-]/gu, ""))
    .regex(/^\d{8}$/, "invalid_code_format")
});

export const linkTokenSchema = z.object({ token: z.string().min(1).max(200) });

export const authTokenSchema = z.object({ token: z.string(), userId: idSchema, hasPassword: z.boolean() });
export type AuthToken = z.output<typeof authTokenSchema>;

export const contactDetailsSchema = z.object({
  name: nameSchema,
  phone: createOptionalSchema(phoneSchema),
  address: createOptionalSchema(createTextSchema(500))
});

export const passwordChangeSchema = z.object({
  currentPassword: createOptionalSchema(passwordSchema),
  newPassword: z.string().normalize("NFKC").min(minPasswordLength).max(maxPasswordLength)
});

export const emailChangeSchema = z.object({
  email: emailSchema,
  currentPassword: createOptionalSchema(passwordSchema)
});

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  language: z.enum(languages).nullable(),
  hasPassword: z.boolean(),
  /** True for 10 minutes after a link or code sign-in, when credentials change without the current password. */
  isRecentlyVerified: z.boolean()
});
export type User = z.output<typeof userSchema>;
