import { z } from "zod";
import { defineRoute, emptyResponseSchema, type Topic } from "../api/route";
import { languages } from "../values/fields";
import {
  authTokenSchema,
  codeSignInSchema,
  contactDetailsSchema,
  emailChangeSchema,
  emailInputSchema,
  linkTokenSchema,
  passwordChangeSchema,
  passwordSignInSchema,
  userSchema
} from "./schemas";

const userTopic: Topic = { name: "user", access: [] };

export const accountRoutes = {
  signInWithPassword: defineRoute({
    method: "POST",
    path: "/auth/login",
    summary: "Signs in with an e-mail address and password",
    access: "public",
    body: passwordSignInSchema,
    response: authTokenSchema
  }),
  requestMagicLink: defineRoute({
    method: "POST",
    path: "/auth/magic",
    summary: "Mails a sign-in link and code, if the address has an account",
    access: "public",
    body: emailInputSchema.extend({ language: z.enum(languages).optional() }),
    status: 202,
    response: emptyResponseSchema
  }),
  verifyMagicLink: defineRoute({
    method: "POST",
    path: "/auth/magic/verify",
    summary: "Signs in with a mailed code, or with the token of a sign-in or invitation link",
    access: "public",
    body: z.union([codeSignInSchema, linkTokenSchema]),
    response: authTokenSchema
  }),
  confirmEmailChange: defineRoute({
    method: "POST",
    path: "/auth/email/confirm",
    summary: "Applies an e-mail change with the token mailed to the new address",
    access: "public",
    body: linkTokenSchema,
    response: emptyResponseSchema,
    topics: [userTopic]
  }),
  signOut: defineRoute({
    method: "POST",
    path: "/auth/logout",
    summary: "Revokes the caller's token",
    access: "user",
    response: emptyResponseSchema
  }),
  getUser: defineRoute({
    method: "GET",
    path: "/me",
    summary: "Returns the caller's account",
    access: "user",
    response: userSchema,
    topics: [userTopic],
    offlineCache: "pinned"
  }),
  updateContactDetails: defineRoute({
    method: "PUT",
    path: "/me",
    summary: "Replaces the caller's name, phone and address",
    access: "user",
    body: contactDetailsSchema,
    response: userSchema,
    topics: [userTopic]
  }),
  updateLanguage: defineRoute({
    method: "PUT",
    path: "/me/language",
    summary: "Sets the language of the caller's mail and notifications",
    access: "user",
    body: z.object({ language: z.enum(languages) }),
    response: emptyResponseSchema,
    topics: [userTopic]
  }),
  changePassword: defineRoute({
    method: "PUT",
    path: "/me/password",
    summary: "Sets the caller's password and revokes their other tokens",
    access: "user",
    body: passwordChangeSchema,
    response: emptyResponseSchema,
    topics: [userTopic]
  }),
  requestEmailChange: defineRoute({
    method: "POST",
    path: "/me/email",
    summary: "Mails a confirmation link to a new e-mail address",
    access: "user",
    body: emailChangeSchema,
    status: 202,
    response: emptyResponseSchema
  })
};
