import { customerRoutes } from "@crewpost/core/customers/routes";
import type { ReactNode } from "react";
import { useCompleteList } from "../../../shared/api/useApiQuery";
import FieldFrame, { type FieldProps } from "../../../shared/forms/FieldFrame";
import SelectField from "../../../shared/forms/SelectField";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";

/** Picks a customer account, or offers to add the first. */
export default function CustomerAccountField(props: FieldProps<string>): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const accounts = useCompleteList(customerRoutes.listCustomerAccounts, { query: {} }).data?.items;
  return accounts?.length === 0 ? (
    <FieldFrame {...props}>
      <Button
        variant="soft"
        icon="add"
        label={t("customers.add")}
        onPress={() => navigation.navigate("CustomerEditor")}
      />
    </FieldFrame>
  ) : (
    <SelectField {...props} options={accounts?.map(({ id, name }) => ({ value: id, label: name })) ?? []} />
  );
}
