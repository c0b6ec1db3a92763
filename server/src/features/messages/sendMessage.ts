import { HttpError } from "@crewpost/core/api/errors";
import { inboxTopic, sentMessageTopic } from "@crewpost/core/messages/routes";
import type { MessageInput, SentMessage } from "@crewpost/core/messages/schemas";
import { sql } from "kysely";
import type { MemberContext } from "../../shared/http/bindRoute";
import { notifyMembers } from "../../shared/push/notifyMembers";
import { resolveRecipients } from "./messageTargets";

export async function sendMessage(
  context: MemberContext,
  { id, body, target }: MessageInput
): Promise<SentMessage> {
  const { db, member, now } = context;
  const { orgId } = member;
  const membershipIds = (await resolveRecipients(db, member, target)).map((recipient) => recipient.id);
  if (membershipIds.length === 0)
    throw new HttpError(400, "no_recipients", "target matches no active member in the sender's scope");

  const message = await db
    .insertInto("messages")
    .values({
      id,
      orgId,
      body,
      senderId: member.id,
      target: JSON.stringify(target),
      recipientCount: membershipIds.length,
      sentAt: now
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await sql`insert into message_recipients (org_id, message_id, sent_at, membership_id)
    select ${orgId}, ${id}, ${now}, unnest(${membershipIds}::uuid[])`.execute(db);

  await notifyMembers(context, {
    orgId,
    membershipIds,
    screen: "InboxMessage",
    params: { messageId: id },
    text: {
      en: { title: `Message from ${member.name}`, body },
      es: { title: `Mensaje de ${member.name}`, body }
    }
  });
  context.publishChange(inboxTopic, { membershipIds });
  context.publishChange(sentMessageTopic, { membershipIds: [member.id] });
  return message;
}
