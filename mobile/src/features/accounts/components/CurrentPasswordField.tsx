import { accountRoutes } from "@crewpost/core/accounts/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import type { FieldProps } from "../../../shared/forms/FieldFrame";
import TextField from "../../../shared/forms/TextField";
import { useTranslate } from "../../../shared/i18n/translation";
import Notice from "../../../shared/ui/Notice";

/** Asks for the proof that a change of credentials needs, unless the user has just signed in by mail. */
export default function CurrentPasswordField(props: Omit<FieldProps<string>, "label">): ReactNode {
  const t = useTranslate();
  const { data: user } = useApiQuery(accountRoutes.getUser, {});
  if (user?.isRecentlyVerified && !props.error && !props.value) return null;
  if (user?.hasPassword === false)
    return <Notice tone="warning" text={t("accounts.passwordChange.needsCode")} />;
  return (
    <TextField
      {...props}
      kind="currentPassword"
      label={t("accounts.passwordChange.current")}
      hint={t("accounts.passwordChange.currentHint")}
    />
  );
}
