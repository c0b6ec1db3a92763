import { createNotFoundError } from "@crewpost/core/api/errors";
import { messageRoutes } from "@crewpost/core/messages/routes";
import type { SentMessage } from "@crewpost/core/messages/schemas";
import type { SelectQueryBuilder } from "kysely";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import { bindRoute, type MemberContext } from "../../shared/http/bindRoute";
import { resolveRecipients, selectContacts } from "./messageTargets";
import { sendMessage } from "./sendMessage";

function selectSentMessages({ db, member }: MemberContext): SelectQueryBuilder<DB, "messages", SentMessage> {
  return db
    .selectFrom("messages")
    .select(["id", "body", "sentAt", "recipientCount", "readCount"])
    .where("senderId", "=", member.id);
}

function getSentMessage(context: MemberContext, id: string): Promise<SentMessage> {
  return selectSentMessages(context)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("message", id));
}

export const senderHandlers = [
  bindRoute(messageRoutes.listMessageContacts, ({ db, member, query }) => {
    const contacts = selectContacts(db, member)
      .leftJoin("customerAccounts", "customerAccounts.id", "memberships.customerAccountId")
      .select(["memberships.name", "memberships.employeeNumber", "customerAccounts.name as customerName"]);
    return fetchPage(contacts, query, ["memberships.sortName", "memberships.id"]);
  }),

  bindRoute(messageRoutes.countMessageRecipients, async ({ db, member, body }) => {
    const recipients = await resolveRecipients(db, member, body.target);
    return {
      recipientCount: recipients.length,
      customerCount: recipients.filter(({ role }) => role === "customer").length
    };
  }),

  bindRoute(messageRoutes.sendMessage, (context) => sendMessage(context, context.body)),

  bindRoute(messageRoutes.listSentMessages, (context) =>
    fetchPage(selectSentMessages(context), context.query, ["sentAt", "id"], "desc")
  ),

  bindRoute(messageRoutes.getSentMessage, (context) => getSentMessage(context, context.params.id)),

  bindRoute(messageRoutes.listMessageRecipients, async (context) => {
    const { db, params, query } = context;
    await getSentMessage(context, params.id);
    const recipients = db
      .selectFrom("messageRecipients")
      .innerJoin("memberships", "memberships.id", "messageRecipients.membershipId")
      .select(["id", "name", "role", "readAt"])
      .where("messageId", "=", params.id)
      .$if(query.hasRead !== undefined, (qb) => qb.where("readAt", query.hasRead ? "is not" : "is", null));
    return fetchPage(recipients, query, ["sortName", "id"]);
  })
];
