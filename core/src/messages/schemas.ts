import { z } from "zod";
import { roles } from "../api/access";
import { createTextSchema, idSchema, instantSchema } from "../values/fields";

/**
 * Addresses the people with one of `roles` at one of `jobIds`, and also `membershipIds`.
 * Roles without jobs cover the sender's whole scope. Jobs without roles cover employees and supervisors,
 * so a customer is never included by default.
 */
const messageTargetSchema = z.object({
  jobIds: z.array(idSchema).max(5000).default([]),
  roles: z.array(z.enum(roles)).max(roles.length).default([]),
  membershipIds: z.array(idSchema).max(5000).default([])
});
export type MessageTarget = z.output<typeof messageTargetSchema>;

export const messageInputSchema = z.object({
  id: idSchema,
  body: createTextSchema(2000),
  target: messageTargetSchema
});
export type MessageInput = z.output<typeof messageInputSchema>;

const messageBaseSchema = z.object({ id: idSchema, body: z.string(), sentAt: instantSchema });

export const sentMessageSchema = messageBaseSchema.extend({
  recipientCount: z.number(),
  readCount: z.number()
});
export type SentMessage = z.output<typeof sentMessageSchema>;

export const inboxMessageSchema = messageBaseSchema.extend({
  senderName: z.string(),
  readAt: instantSchema.nullable()
});
export type InboxMessage = z.output<typeof inboxMessageSchema>;

export const messageContactSchema = z.object({ id: idSchema, name: z.string(), role: z.enum(roles) });
