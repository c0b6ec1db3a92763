import type { Membership } from "@crewpost/core/memberships/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatPhone, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useIsWideLayout } from "../../../shared/theme/theme";
import Icon from "../../../shared/ui/Icon";
import ListRow from "../../../shared/ui/ListRow";
import Text from "../../../shared/ui/Text";
import MembershipBadge from "./MembershipBadge";

interface PersonRowProps {
  person: Membership;
}

export default function PersonRow({ person }: PersonRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const { id, name, role, employeeNumber, email, phone } = person;
  const badge = !(person.active && person.openedAt) && <MembershipBadge membership={person} />;
  const wideColumns = (
    <>
      <View className="flex-1 gap-0.5">
        <Text numberOfLines={1}>{email}</Text>
        {phone !== null && <Text variant="caption">{formatPhone(phone)}</Text>}
      </View>
      <View className="w-36 flex-row items-center justify-end gap-2">
        {badge}
        <Icon name="chevron-right" />
      </View>
    </>
  );
  return (
    <ListRow
      icon={role === "customer" ? "storefront" : "person"}
      title={name}
      subtitle={joinDetails(t(`common.roles.${role}`), employeeNumber && `#${employeeNumber}`)}
      accessory={isWide && wideColumns}
      onPress={() => navigation.navigate("PersonEditor", { membershipId: id })}
    >
      {!isWide && badge}
    </ListRow>
  );
}
