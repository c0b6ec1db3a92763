import { canManageTimeOf } from "@crewpost/core/hours/timeRecords";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useMembership } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import WrapRow from "../../../shared/ui/WrapRow";
import ReasonForm, { type ReasonAction } from "./ReasonForm";

interface ReviewActionsProps extends PropsWithChildren {
  employeeId: string;
  actions: readonly ReasonAction[];
}

/** A card's buttons: `children`, then one for each action that asks for a reason. Hidden on a supervisor's own time. */
export default function ReviewActions({ employeeId, actions, children }: ReviewActionsProps): ReactNode {
  const membership = useMembership();
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const selectedAction = actions.find(({ label }) => label === selectedLabel);
  if (!canManageTimeOf(membership, employeeId)) return null;
  if (selectedAction)
    return <ReasonForm action={selectedAction} onClose={() => setSelectedLabel(undefined)} />;
  return (
    <WrapRow>
      {children}
      {actions.map(({ label, isDestructive }) => (
        <Button
          key={label}
          size="small"
          variant={isDestructive ? "dangerSoft" : "soft"}
          className="grow"
          label={label}
          onPress={() => setSelectedLabel(label)}
        />
      ))}
    </WrapRow>
  );
}
