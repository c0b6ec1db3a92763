import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import IconButton from "../../../shared/ui/IconButton";

export default function AccountButton(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="person-outline"
      tone="neutral"
      label={t("accounts.account")}
      onPress={() => navigation.navigate("Account")}
    />
  );
}
