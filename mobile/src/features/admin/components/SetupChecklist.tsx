import { customerRoutes } from "@crewpost/core/customers/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import { useJobOptions } from "../../jobs/api/useJobOptions";

/** Leads an admin through an empty organisation, and disappears once every step is done. */
export default function SetupChecklist(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const customers = useApiQuery(customerRoutes.listCustomerAccounts, { query: { limit: 1 } }).data?.items;
  const people = useApiQuery(membershipRoutes.listMemberships, { query: { limit: 2 } }).data?.items;
  const jobs = useJobOptions().query.data?.items;
  if (!customers || !jobs || !people) return null;

  const steps = [
    { key: "customer", icon: "storefront", screen: "CustomerEditor", isDone: customers.length > 0 },
    { key: "job", icon: "apartment", screen: "JobEditor", isDone: jobs.length > 0 },
    { key: "person", icon: "person-add", screen: "PersonEditor", isDone: people.length > 1 }
  ] as const;
  if (steps.every(({ isDone }) => isDone)) return null;
  return (
    <Card isLead title={t("admin.setup.title")} subtitle={t("admin.setup.subtitle")}>
      {steps.map(({ key, icon, screen, isDone }) => (
        <ListRow
          key={key}
          isPlain
          icon={isDone ? "check" : icon}
          tone={isDone ? "success" : "accent"}
          title={t(`admin.setup.${key}`)}
          subtitle={t(isDone ? "common.done" : `admin.setup.${key}Hint`)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Card>
  );
}
