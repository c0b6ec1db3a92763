import { hasAccess } from "@crewpost/core/api/access";
import type { SocketMessage } from "@crewpost/core/api/realtime";
import { allRoutes } from "@crewpost/core/routes";
import type { Member } from "../authorization/authenticateToken";
import { isJobInScope } from "../authorization/scope";
import type { BusMessage } from "./busMessages";

const accessByTopicName = new Map(
  allRoutes.flatMap((route) => route.topics ?? []).map((topic) => [topic.name, topic.access])
);

function isChangeVisible(
  { orgId, topicName, jobId, recipientIds }: BusMessage & { kind: "change" },
  member: Member
): boolean {
  if (orgId !== member.orgId) return false;
  if (recipientIds.includes(member.id)) return true;
  if (jobId && !isJobInScope(member, jobId) && !member.shiftJobIds.includes(jobId)) return false;
  return hasAccess(member, accessByTopicName.get(topicName) ?? []);
}

/** What one socket may receive of a batch of bus messages. Changes are merged into one list of topics. */
export function selectSocketMessages(
  messages: readonly BusMessage[],
  userId: string,
  member: Member
): SocketMessage[] {
  const socketMessages: SocketMessage[] = [];
  const topics = new Set<string>();
  for (const message of messages) {
    if (message.kind === "change" && isChangeVisible(message, member)) topics.add(message.topicName);
    if (message.kind === "push" && message.recipientIds.includes(userId)) {
      socketMessages.push({ type: "push", title: message.title, body: message.body, data: message.data });
    }
  }
  return topics.size > 0 ? [{ type: "change", topics: [...topics] }, ...socketMessages] : socketMessages;
}
