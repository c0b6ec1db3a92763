import { isAnyOf } from "../database/expressions";
import type { RequestContext } from "../http/bindRoute";

/** A socket holds a copy of its member's job scope. This refreshes it for the memberships whose `column` is in `ids`. */
export async function revalidateMemberSockets(
  { db, revalidateSockets }: RequestContext,
  column: "id" | "customerAccountId",
  ids: readonly string[]
): Promise<void> {
  const members = await db.selectFrom("memberships").select("userId").where(isAnyOf(column, ids)).execute();
  members.forEach(revalidateSockets);
}
