import { membershipRoutes } from "@crewpost/core/memberships/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useAction } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import { useServices } from "../../../shared/services";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import UnsentLink from "../../sync/components/UnsentLink";
import SignOutButton from "../components/SignOutButton";
import WelcomeLayout from "../components/WelcomeLayout";

export default function OrganisationPickerScreen(): ReactNode {
  const t = useTranslate();
  const { session } = useServices();
  const { data, refetch } = useApiQuery(membershipRoutes.listOwnMemberships, {});
  const refresh = useAction(() => refetch());
  return (
    <WelcomeLayout>
      {data?.items.length ? (
        <Card title={t("accounts.organisations.title")}>
          {data.items.map(({ orgId, organisation, role }) => (
            <ListRow
              key={orgId}
              isPlain
              icon="business"
              title={organisation.name}
              subtitle={t(`common.roles.${role}`)}
              onPress={() => session.selectOrganisation(orgId)}
            />
          ))}
        </Card>
      ) : (
        <Card title={t("accounts.organisations.none")} subtitle={t("accounts.organisations.noneHint")}>
          <Button
            variant="soft"
            icon="refresh"
            label={t("accounts.organisations.checkAgain")}
            isLoading={refresh.isRunning}
            onPress={refresh.run}
          />
        </Card>
      )}
      <UnsentLink />
      <SignOutButton />
    </WelcomeLayout>
  );
}
