import type { PushData } from "@crewpost/core/api/realtime";
import type { Db } from "../database/database";
import { isAnyOf } from "../database/expressions";
import type { EventBus } from "../realtime/createEventBus";

export interface PushGateway {
  /** Records that the app installation identified by `token` belongs to `userId`. */
  register(token: string, userId: string): Promise<void>;
  send(userIds: readonly string[], title: string, body: string, data: PushData): Promise<void>;
}

/** Keeps a push within PostgreSQL's NOTIFY payload limit. */
function truncateText(text: string): string {
  const characters = [...text];
  return characters.length > 240 ? `${characters.slice(0, 239).join("")}…` : text;
}

/** Delivers over the realtime socket, so it reaches only installations that are open. */
export function createSocketPushGateway(db: Db, eventBus: EventBus): PushGateway {
  return {
    async register(token, userId) {
      await db
        .insertInto("pushInstallations")
        .values({ token, userId })
        .onConflict((conflict) =>
          conflict
            .column("token")
            .doUpdateSet((eb) => ({ userId, registeredAt: eb.ref("excluded.registeredAt") }))
        )
        .execute();
    },
    async send(userIds, title, body, data) {
      const installations = await db
        .selectFrom("pushInstallations")
        .select("userId")
        .distinct()
        .where(isAnyOf("userId", userIds))
        .execute();
      if (installations.length === 0) return;
      const recipientIds = installations.map(({ userId }) => userId);
      eventBus.publish({
        kind: "push",
        recipientIds,
        title: truncateText(title),
        body: truncateText(body),
        data
      });
    }
  };
}
