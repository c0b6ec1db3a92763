import type { UntypedRouteInput } from "@crewpost/core/api/route";
import type { Caller } from "../authorization/authenticateToken";
import type { Db } from "../database/database";
import type { ServerDependencies } from "../dependencies";
import type { ServerFeature } from "../feature";
import { type BusMessage, createChangeMessage } from "../realtime/busMessages";
import type { MemberContext, RouteBinding } from "./bindRoute";
import { executeOnce } from "./idempotency";

interface ValidatedRequest extends UntypedRouteInput, Partial<Caller> {
  ip: string;
}

/** Runs a handler, in one transaction if it writes, and publishes its events after the commit. */
export async function executeHandler(
  { route, handler, managesTransaction }: RouteBinding,
  request: ValidatedRequest,
  dependencies: ServerDependencies,
  features: readonly ServerFeature[]
): Promise<{ status: number; response: unknown }> {
  const messages: BusMessage[] = [];
  let status: number = route.status ?? 200;

  /** A handler that manages its own transaction publishes after its commit, and may still answer with an error. */
  function publishMessage(message: BusMessage): void {
    if (managesTransaction) dependencies.eventBus.publish(message);
    else messages.push(message);
  }

  function runWithDb(db: Db): Promise<unknown> {
    // `bindRoute` narrows this type to the members that the route's access rule guarantees.
    const context: MemberContext & UntypedRouteInput = {
      dependencies,
      db,
      now: dependencies.clock.getInstant(),
      setStatus: (value) => (status = value),
      revalidateSockets: (target) => publishMessage({ kind: "revalidate", ...target }),
      publishChange: (topic, audience) =>
        publishMessage(createChangeMessage(context.member.orgId, topic, audience)),
      async emitEvent(name, event) {
        for (const { listeners } of features) await listeners?.[name]?.(context, event);
      },
      // On Node 20, a literal that starts with a spread is about 20 times slower.
      ...(request as ValidatedRequest & Pick<MemberContext, "user" | "member">)
    };
    const runHandler = async (): Promise<unknown> => route.response.parse(await handler(context as never));
    return route.idempotent && !managesTransaction ? executeOnce(route, context, runHandler) : runHandler();
  }

  const { db, runTransaction } = dependencies.database;
  const response = await (route.method === "GET" || managesTransaction
    ? runWithDb(db)
    : runTransaction(runWithDb));
  for (const message of messages) dependencies.eventBus.publish(message);
  return { status, response };
}
