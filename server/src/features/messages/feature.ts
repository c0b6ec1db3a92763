import { sql } from "kysely";
import type { ServerFeature } from "../../shared/feature";
import { inboxHandlers } from "./inboxHandlers";
import { senderHandlers } from "./senderHandlers";

export const messagesFeature: ServerFeature = {
  routes: [...senderHandlers, ...inboxHandlers],
  listeners: {
    async membershipErased({ db }, { membershipId }) {
      await sql`
        with erased as (
          delete from message_recipients where membership_id = ${membershipId} returning message_id, read_at)
        update messages
        set recipient_count = recipient_count - 1, read_count = read_count - (read_at is not null)::int
        from erased where id = message_id`.execute(db);
    }
  }
};
