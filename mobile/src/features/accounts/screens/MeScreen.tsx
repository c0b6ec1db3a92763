import { accountRoutes } from "@crewpost/core/accounts/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { formatPhone, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Screen from "../../../shared/layout/Screen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Slot from "../../../shared/registry/Slot";
import { useServices } from "../../../shared/services";
import { useMembership } from "../../../shared/session/useMembership";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import { useClockedInJobId } from "../../clock/api/useClockedInJobId";
import LanguagePicker from "../components/LanguagePicker";
import SignOutButton from "../components/SignOutButton";

export default function MeScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { session } = useServices();
  const { name, role, employeeNumber, organisation } = useMembership();
  const { data: user } = useApiQuery(accountRoutes.getUser, {});
  const isClockedIn = useClockedInJobId() !== undefined;
  const membershipCount = useApiQuery(membershipRoutes.listOwnMemberships, {}).data?.items.length ?? 0;
  return (
    <Screen
      title={t(role === "customer" ? "accounts.account" : "common.tabs.Me")}
      subtitle={organisation.name}
    >
      <Card
        isLead
        title={user?.name ?? name}
        subtitle={joinDetails(t(`common.roles.${role}`), employeeNumber && `#${employeeNumber}`)}
      />
      <Slot name="me" />
      <Card title={t("accounts.details")}>
        <ListRow
          isPlain
          icon="contact-phone"
          title={t("accounts.contact.title")}
          subtitle={user?.phone ? formatPhone(user.phone) : t("accounts.contact.empty")}
          onPress={() => navigation.navigate("ContactDetails")}
        />
        <ListRow
          isPlain
          icon="mail-outline"
          title={t("accounts.emailChange.title")}
          subtitle={user?.email}
          onPress={() => navigation.navigate("EmailChange")}
        />
        <ListRow
          isPlain
          icon="lock-outline"
          title={t(
            user?.hasPassword === false
              ? "accounts.passwordChange.chooseTitle"
              : "accounts.passwordChange.title"
          )}
          onPress={() => navigation.navigate("PasswordChange")}
        />
        {membershipCount > 1 && (
          <ListRow
            isPlain
            icon="swap-horiz"
            title={t("accounts.organisations.switch")}
            onPress={() => session.selectOrganisation(null)}
          />
        )}
      </Card>
      <Card title={t("accounts.language")}>
        <LanguagePicker />
      </Card>
      <Slot name="privacy" />
      <SignOutButton isClockedIn={isClockedIn} />
    </Screen>
  );
}
