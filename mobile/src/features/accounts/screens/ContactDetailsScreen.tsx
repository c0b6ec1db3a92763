import { accountRoutes } from "@crewpost/core/accounts/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import ContactDetailsForm from "../components/ContactDetailsForm";

export default function ContactDetailsScreen(): ReactNode {
  const t = useTranslate();
  const query = useApiQuery(accountRoutes.getUser, {});
  return (
    <QueryScreen title={t("accounts.contact.title")} query={query}>
      {(user) => <ContactDetailsForm user={user} />}
    </QueryScreen>
  );
}
