import { type AccessRule, hasAccess } from "@crewpost/core/api/access";
import type { OwnMembership } from "@crewpost/core/memberships/schemas";
import { createContext, useContext } from "react";

export const MembershipContext = createContext<OwnMembership | null>(null);

export function useMembership(): OwnMembership {
  const membership = useContext(MembershipContext);
  if (!membership) throw new Error("useMembership was called outside MembershipContext");
  return membership;
}

/** Pass a route's `access`, so that an action is hidden by the same rule that the server enforces. */
export function useHasAccess(rule: AccessRule): boolean {
  return hasAccess(useMembership(), rule);
}
