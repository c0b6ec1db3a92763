import { allowMembers } from "@crewpost/core/api/access";
import { renderApp } from "./renderApp";

/** Renders `component` as a section of Today, where it has the app's services and navigation. */
export function renderOnToday(component, options = {}) {
  return renderApp({
    grants: [],
    ...options,
    sections: [{ slot: "today", order: 0, access: allowMembers(), component }]
  });
}
