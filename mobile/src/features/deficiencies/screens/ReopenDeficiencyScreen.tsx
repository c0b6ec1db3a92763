import type { ReactNode } from "react";
import DeficiencyLoader from "../components/DeficiencyLoader";
import StatusChangeForm from "../components/StatusChangeForm";

export default function ReopenDeficiencyScreen(): ReactNode {
  return (
    <DeficiencyLoader>
      {(deficiency) => <StatusChangeForm deficiency={deficiency} status="open" />}
    </DeficiencyLoader>
  );
}
