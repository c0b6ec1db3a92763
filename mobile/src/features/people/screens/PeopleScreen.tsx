import type { ReactNode } from "react";
import HubScreen from "../../../shared/layout/HubScreen";

export default function PeopleScreen(): ReactNode {
  return <HubScreen tabKey="People" slot="people" />;
}
