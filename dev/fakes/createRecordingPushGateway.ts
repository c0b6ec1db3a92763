import type { PushData } from "@crewpost/core/api/realtime";
import type { PushGateway } from "@crewpost/server/shared/push/pushGateway";

export interface RecordingPushGateway extends PushGateway {
  sends: { userIds: readonly string[]; title: string; body: string; data: PushData }[];
  /** While true, `send` rejects. */
  isFailing: boolean;
}

/** Records each send in memory, then passes it to `delivery` so that an open app still shows it. */
export function createRecordingPushGateway(delivery: PushGateway): RecordingPushGateway {
  const gateway: RecordingPushGateway = {
    sends: [],
    isFailing: false,
    register: delivery.register,
    async send(userIds, title, body, data) {
      if (gateway.isFailing) throw new Error("push delivery failed because isFailing is true");
      gateway.sends.push({ userIds, title, body, data });
      await delivery.send(userIds, title, body, data);
    }
  };
  return gateway;
}
