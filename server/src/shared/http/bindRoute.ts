import type { ParsedRouteInput, Route, RouteResponse, Topic } from "@crewpost/core/api/route";
import type { AuthenticatedUser, Member } from "../authorization/authenticateToken";
import type { Db } from "../database/database";
import type { ServerDependencies } from "../dependencies";
import type { DomainEvents } from "../feature";
import type { ChangeAudience, RevalidationTarget } from "../realtime/busMessages";

export interface RequestContext {
  dependencies: ServerDependencies;
  /** The request's transaction for a write; the pool for a GET. */
  db: Db;
  now: string;
  ip: string;
  setStatus(status: number): void;
  /** After commit, makes the matching sockets authenticate again. */
  revalidateSockets(target: RevalidationTarget): void;
}

export interface UserContext extends RequestContext {
  user: AuthenticatedUser;
}

export interface MemberContext extends UserContext {
  member: Member;
  /** After commit, tells the connected clients in `audience` to refetch `topic`. */
  publishChange(topic: Topic, audience?: ChangeAudience): void;
  emitEvent<Name extends keyof DomainEvents>(name: Name, event: DomainEvents[Name]): Promise<void>;
}

export type HandlerContext<R extends Route> = ParsedRouteInput<R> &
  (R["access"] extends "public" ? RequestContext : R["access"] extends "user" ? UserContext : MemberContext);

interface BindingOptions {
  /** The handler gets the pool, and is responsible for its own atomicity and replay detection. */
  managesTransaction?: true;
}

export interface RouteBinding extends BindingOptions {
  route: Route;
  handler: (context: never) => Promise<unknown>;
}

/** Implements a declared route. Access and input are checked first; the result is filtered by the response schema. */
export function bindRoute<R extends Route>(
  route: R,
  handler: (context: HandlerContext<R>) => Promise<NoInfer<RouteResponse<R>>>,
  options: BindingOptions = {}
): RouteBinding {
  return { route, handler, ...options };
}
