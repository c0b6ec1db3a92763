import { type InvoiceStatus, invoiceStatuses } from "@crewpost/core/invoices/schemas";
import type { ReactNode } from "react";
import type { FieldProps } from "../../../shared/forms/FieldFrame";
import PillField from "../../../shared/forms/PillField";
import { useTranslate } from "../../../shared/i18n/translation";

export default function InvoiceStatusField(props: Omit<FieldProps<InvoiceStatus>, "label">): ReactNode {
  const t = useTranslate();
  const options = invoiceStatuses.map((value) => ({ value, label: t(`invoices.statuses.${value}`) }));
  return <PillField {...props} label={t("invoices.status")} options={options} />;
}
