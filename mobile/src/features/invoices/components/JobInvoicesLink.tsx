import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import type { SlotProps } from "../../../shared/registry/sections";
import { useMembership } from "../../../shared/session/useMembership";
import ListRow from "../../../shared/ui/ListRow";

export default function JobInvoicesLink({ job }: SlotProps["jobDetail"]): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { role, jobIds } = useMembership();
  // A shift opens a job's details to a relief worker, but not its invoices.
  if (role !== "admin" && !jobIds.includes(job.id)) return null;
  return (
    <ListRow
      icon="receipt-long"
      title={t("invoices.title")}
      onPress={() => navigation.navigate("InvoiceList", { jobId: job.id })}
    />
  );
}
