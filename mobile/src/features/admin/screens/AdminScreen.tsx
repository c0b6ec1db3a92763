import type { ReactNode } from "react";
import HubScreen from "../../../shared/layout/HubScreen";

export default function AdminScreen(): ReactNode {
  return <HubScreen tabKey="Admin" slot="admin" />;
}
