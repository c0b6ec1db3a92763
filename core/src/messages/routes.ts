import { z } from "zod";
import { allowMembers, allowStaff } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, emptyResponseSchema, type Topic } from "../api/route";
import { membershipTopic } from "../memberships/routes";
import { instantSchema, queryFlagSchema } from "../values/fields";
import { inboxMessageSchema, messageContactSchema, messageInputSchema, sentMessageSchema } from "./schemas";

const senderAccess = allowStaff("messages.send");

// Changes to these reach only the members that they name.
export const inboxTopic: Topic = { name: "inbox", access: [] };
export const sentMessageTopic: Topic = { name: "sentMessages", access: [] };

export const messageRoutes = {
  listMessageContacts: defineRoute({
    method: "GET",
    path: "/message-contacts",
    summary: "Lists the people to whom the caller may send a message, by name",
    access: senderAccess,
    query: pageQuerySchema,
    response: createPageSchema(
      messageContactSchema.extend({
        employeeNumber: z.string().nullable(),
        customerName: z.string().nullable()
      })
    ),
    topics: [membershipTopic]
  }),
  countMessageRecipients: defineRoute({
    method: "POST",
    path: "/messages/recipient-count",
    summary: "Counts the people whom a target would reach, without sending",
    access: senderAccess,
    body: messageInputSchema.pick({ target: true }),
    response: z.object({ recipientCount: z.number(), customerCount: z.number() })
  }),
  sendMessage: defineRoute({
    method: "POST",
    path: "/messages",
    summary: "Puts a message in each recipient's inbox and notifies them",
    access: senderAccess,
    body: messageInputSchema,
    status: 201,
    idempotent: true,
    response: sentMessageSchema,
    topics: [sentMessageTopic]
  }),
  listSentMessages: defineRoute({
    method: "GET",
    path: "/messages",
    summary: "Lists the messages that the caller sent, newest first",
    access: senderAccess,
    query: pageQuerySchema,
    response: createPageSchema(sentMessageSchema),
    topics: [sentMessageTopic]
  }),
  getSentMessage: defineRoute({
    method: "GET",
    path: "/messages/:id",
    summary: "Returns a message that the caller sent",
    access: senderAccess,
    response: sentMessageSchema,
    topics: [sentMessageTopic]
  }),
  listMessageRecipients: defineRoute({
    method: "GET",
    path: "/messages/:id/recipients",
    summary: "Lists the recipients of a message that the caller sent, with when each read it",
    access: senderAccess,
    query: pageQuerySchema.extend({ hasRead: queryFlagSchema.optional() }),
    response: createPageSchema(messageContactSchema.extend({ readAt: instantSchema.nullable() })),
    topics: [sentMessageTopic]
  }),
  listInbox: defineRoute({
    method: "GET",
    path: "/inbox",
    summary: "Lists the messages sent to the caller, newest first",
    access: allowMembers(),
    query: pageQuerySchema,
    response: createPageSchema(inboxMessageSchema),
    topics: [inboxTopic],
    offlineCache: "pinned"
  }),
  getInboxMessage: defineRoute({
    method: "GET",
    path: "/inbox/:id",
    summary: "Returns a message sent to the caller",
    access: allowMembers(),
    response: inboxMessageSchema,
    topics: [inboxTopic]
  }),
  markMessageRead: defineRoute({
    method: "PUT",
    path: "/inbox/:id/read",
    summary: "Records that the caller read a message; the first time recorded is kept",
    access: allowMembers(),
    body: z.object({ deviceTime: instantSchema }),
    response: emptyResponseSchema,
    topics: [inboxTopic]
  })
};
