import { hasAccess, type Role, staffRoles } from "@crewpost/core/api/access";
import type { TabDefinition } from "../../shared/registry/appFeature";
import type { TabKey } from "../../shared/registry/navigation";
import { listVisibleSections } from "../../shared/registry/sections";
import { useServices } from "../../shared/services";
import { useMembership } from "../../shared/session/useMembership";
import type { IconName } from "../../shared/ui/Icon";

/** Every tab in display order. Its label is `common.tabs.<key>`, and its URL the key in lower case. */
export const tabTable: Record<TabKey, { icon: IconName; roles: readonly Role[] }> = {
  Today: { icon: "schedule", roles: staffRoles },
  Jobs: { icon: "apartment", roles: staffRoles },
  Tickets: { icon: "assignment", roles: staffRoles },
  People: { icon: "groups", roles: staffRoles },
  Admin: { icon: "tune", roles: ["admin"] },
  Me: { icon: "person-outline", roles: staffRoles },
  Site: { icon: "apartment", roles: ["customer"] },
  Requests: { icon: "post-add", roles: ["customer"] },
  Inspections: { icon: "fact-check", roles: ["customer"] },
  Billing: { icon: "receipt-long", roles: ["customer"] }
};

/** The member's tabs. A customer without any grant gets the account tab, so that they can still sign out. */
export function useVisibleTabs(): TabDefinition[] {
  const { tabs, sections } = useServices().registry;
  const membership = useMembership();
  const visibleTabs = Object.entries(tabTable)
    .filter(([, { roles }]) => roles.includes(membership.role))
    .flatMap(([key]) => tabs.filter((tab) => tab.key === key))
    .filter(
      ({ access, slot }) =>
        hasAccess(membership, access) || (slot && listVisibleSections(sections, slot, membership).length > 0)
    );
  return visibleTabs.length > 0 ? visibleTabs : tabs.filter(({ key }) => key === "Me");
}
