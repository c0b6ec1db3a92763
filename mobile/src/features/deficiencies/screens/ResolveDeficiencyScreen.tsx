import type { ReactNode } from "react";
import DeficiencyLoader from "../components/DeficiencyLoader";
import StatusChangeForm from "../components/StatusChangeForm";

export default function ResolveDeficiencyScreen(): ReactNode {
  return (
    <DeficiencyLoader>
      {(deficiency) => <StatusChangeForm deficiency={deficiency} status="resolved" />}
    </DeficiencyLoader>
  );
}
