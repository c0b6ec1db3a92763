import { HttpError } from "@crewpost/core/api/errors";
import { getRouteId, type Route, type UntypedRouteInput } from "@crewpost/core/api/route";
import { serializeCanonically } from "@crewpost/core/values/text";
import { hashSha256 } from "../authorization/secrets";
import type { MemberContext } from "./bindRoute";

/** `sentAt` changes with every attempt, so it is not part of a write's content. */
export function hashRequest({ member, params, body }: MemberContext & UntypedRouteInput): Buffer {
  return hashSha256(serializeCanonically([member.id, params, { ...(body as object), sentAt: null }]));
}

export function createIdConflictError(id: string): HttpError {
  return new HttpError(409, "id_conflict", `id ${id} was already used for a write with other content`);
}

/** Runs `executeWrite` once for each `body.id`. A concurrent replay blocks on the receipt until the first commits. */
export async function executeOnce(
  route: Route,
  context: MemberContext & UntypedRouteInput,
  executeWrite: () => Promise<unknown>
): Promise<unknown> {
  const { db, member, now } = context;
  const key = { id: (context.body as { id: string }).id, routeId: getRouteId(route) };
  const requestHash = hashRequest(context);
  const insertedReceipt = await db
    .insertInto("writeReceipts")
    .values({ ...key, orgId: member.orgId, membershipId: member.id, requestHash, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();

  if (insertedReceipt) {
    const response = await executeWrite();
    await db
      .updateTable("writeReceipts")
      .set({ response: JSON.stringify(response) })
      .where((eb) => eb.and(key))
      .execute();
    return response;
  }

  const receipt = await db
    .selectFrom("writeReceipts")
    .select(["requestHash", "response"])
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
  if (!receipt.requestHash.equals(requestHash)) throw createIdConflictError(key.id);
  context.setStatus(200);
  return receipt.response;
}
