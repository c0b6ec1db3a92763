import { type Grant, listAssignableGrants, type Role } from "@crewpost/core/api/access";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import OptionRow from "../../../shared/ui/OptionRow";
import { toggleValue } from "../../../shared/utils/toggleValue";

interface GrantChecklistProps {
  role: Role;
  value: Grant[];
  onChange(grants: Grant[]): void;
}

export default function GrantChecklist({ role, value, onChange }: GrantChecklistProps): ReactNode {
  const t = useTranslate();
  return (
    <View>
      {listAssignableGrants(role).map((grant) => (
        <OptionRow
          key={grant}
          role="checkbox"
          label={t(
            role === "customer" && grant === "tickets.edit"
              ? "memberships.customerTicketGrant"
              : `memberships.grants.${grant}`
          )}
          isChecked={value.includes(grant)}
          onPress={() => onChange(toggleValue(value, grant))}
        />
      ))}
    </View>
  );
}
