import type { PushData } from "@crewpost/core/api/realtime";
import type { Topic } from "@crewpost/core/api/route";

export interface ChangeAudience {
  /** Limits the topic's readers to those who have this job in scope. */
  jobId?: string;
  /** These members are told whatever their grants and scope. */
  membershipIds?: readonly string[];
}

export interface RevalidationTarget {
  orgId?: string;
  userId?: string;
}

/** `recipientIds` are membership ids in a change, and user ids in a push. */
export type BusMessage =
  | { kind: "change"; orgId: string; topicName: string; jobId?: string; recipientIds: readonly string[] }
  | { kind: "push"; recipientIds: readonly string[]; title: string; body: string; data: PushData }
  | ({ kind: "revalidate" } & RevalidationTarget);

export function createChangeMessage(
  orgId: string,
  topic: Topic,
  { jobId, membershipIds = [] }: ChangeAudience = {}
): BusMessage {
  return { kind: "change", orgId, topicName: topic.name, jobId, recipientIds: membershipIds };
}

const maxRecipientsPerMessage = 100;
const maxNotifyPayloadBytes = 7900;

function splitMessage(message: BusMessage): BusMessage[] {
  if (message.kind === "revalidate" || message.recipientIds.length <= maxRecipientsPerMessage)
    return [message];
  return [
    { ...message, recipientIds: message.recipientIds.slice(0, maxRecipientsPerMessage) },
    ...splitMessage({ ...message, recipientIds: message.recipientIds.slice(maxRecipientsPerMessage) })
  ];
}

/** Removes repeats and packs the messages into JSON arrays that each fit one NOTIFY. */
export function encodePayloads(messages: readonly BusMessage[]): string[] {
  const batches: string[][] = [];
  let batchBytes = Infinity;
  for (const json of new Set(messages.flatMap(splitMessage).map((message) => JSON.stringify(message)))) {
    const byteCount = Buffer.byteLength(json) + 1;
    if (batchBytes + byteCount > maxNotifyPayloadBytes) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1)?.push(json);
    batchBytes += byteCount;
  }
  return batches.map((batch) => `[${batch.join(",")}]`);
}
