import { type AccessRule, hasAccess, type Principal } from "@crewpost/core/api/access";
import type { Job } from "@crewpost/core/jobs/schemas";
import type { Shift } from "@crewpost/core/schedule/schemas";
import type { ComponentType } from "react";

/** The places where a screen shows sections of other features, and the props that those sections receive. */
export interface SlotProps {
  /** Below the header of every screen. */
  banner: object;
  /** At the right of every tab's header. */
  tabHeader: object;
  /** On Today above the clock: only what cannot wait. */
  todayAlerts: object;
  today: object;
  jobs: object;
  /** Plain rows inside the Quality card. */
  quality: object;
  people: object;
  admin: object;
  me: object;
  /** At the bottom of Me, above Sign out. */
  privacy: object;
  /** At the top of a customer's Site tab. */
  site: object;
  /** On the Site tab, between today's staff and the site's details. */
  siteLinks: object;
  /** On the screen that follows a clock-in. */
  currentShift: { jobId: string };
  jobDetail: { job: Job };
  /** Buttons for a shift that a supervisor has opened, in the schedule or in attendance. */
  shiftActions: { shift: Shift };
  /** In the admin's editor of an existing staff member. */
  personEditor: { employeeId: string };
}

export type SlotName = keyof SlotProps;

export interface Section<Name extends SlotName = SlotName> {
  slot: Name;
  /** Lower values come first. */
  order: number;
  access: AccessRule;
  component: ComponentType<SlotProps[Name]>;
}

export function defineSection<Name extends SlotName>(
  slot: Name,
  section: Omit<Section<Name>, "slot">
): Section {
  return { slot, ...section } as unknown as Section;
}

export function listVisibleSections(
  sections: readonly Section[],
  slot: SlotName,
  principal: Principal
): Section[] {
  return sections.filter((section) => section.slot === slot && hasAccess(principal, section.access));
}
