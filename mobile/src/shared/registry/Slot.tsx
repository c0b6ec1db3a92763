import { type ReactNode, useContext } from "react";
import { useServices } from "../services";
import { MembershipContext } from "../session/useMembership";
import ErrorBoundary from "../ui/ErrorBoundary";
import { listVisibleSections, type SlotName, type SlotProps } from "./sections";

/** Renders the sections of slot `name` that the member may see. A section that fails cannot take the screen down. */
export default function Slot<Name extends SlotName>({
  name,
  ...props
}: { name: Name } & SlotProps[Name]): ReactNode {
  const { sections } = useServices().registry;
  const membership = useContext(MembershipContext);
  if (!membership) return null;
  return listVisibleSections(sections, name, membership).map((section) => (
    <ErrorBoundary key={sections.indexOf(section)}>
      <section.component {...props} />
    </ErrorBoundary>
  ));
}
