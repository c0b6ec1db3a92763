import { createNotFoundError } from "@crewpost/core/api/errors";
import { inboxTopic, messageRoutes, sentMessageTopic } from "@crewpost/core/messages/routes";
import type { InboxMessage } from "@crewpost/core/messages/schemas";
import { type SelectQueryBuilder, sql } from "kysely";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import { bindRoute, type MemberContext } from "../../shared/http/bindRoute";

type InboxRow = InboxMessage & { senderId: string };

function selectInbox({
  db,
  member
}: MemberContext): SelectQueryBuilder<DB, "messageRecipients" | "messages" | "memberships", InboxRow> {
  return db
    .selectFrom("messageRecipients")
    .innerJoin("messages", "messages.id", "messageRecipients.messageId")
    .innerJoin("memberships", "memberships.id", "messages.senderId")
    .select([
      "messages.id",
      "body",
      "messages.sentAt",
      "readAt",
      "senderId",
      "memberships.name as senderName"
    ])
    .where("membershipId", "=", member.id);
}

function getInboxMessage(context: MemberContext, id: string): Promise<InboxRow> {
  return selectInbox(context)
    .where("messageId", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("message", id));
}

export const inboxHandlers = [
  bindRoute(messageRoutes.listInbox, (context) =>
    fetchPage(selectInbox(context), context.query, ["messageRecipients.sentAt", "messageId"], "desc")
  ),

  bindRoute(messageRoutes.getInboxMessage, (context) => getInboxMessage(context, context.params.id)),

  bindRoute(messageRoutes.markMessageRead, async (context) => {
    const { db, member, params, body, now } = context;
    const { senderId } = await getInboxMessage(context, params.id);
    await sql`
      with newly_read as (
        update message_recipients set read_at = greatest(sent_at, least(${body.deviceTime}::timestamptz, ${now}))
        where message_id = ${params.id} and membership_id = ${member.id} and read_at is null
        returning message_id)
      update messages set read_count = read_count + 1 from newly_read where id = message_id`.execute(db);
    context.publishChange(inboxTopic, { membershipIds: [member.id] });
    context.publishChange(sentMessageTopic, { membershipIds: [senderId] });
    return {};
  })
];
