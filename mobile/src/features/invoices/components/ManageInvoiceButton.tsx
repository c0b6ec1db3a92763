import { invoiceRoutes } from "@crewpost/core/invoices/routes";
import type { Invoice, InvoiceStatus } from "@crewpost/core/invoices/schemas";
import { type ReactNode, useState } from "react";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import { confirmAction } from "../../../shared/ui/confirmAction";
import IconButton from "../../../shared/ui/IconButton";
import Sheet from "../../../shared/ui/Sheet";
import { showSuccessToast } from "../../../shared/ui/toasts";
import InvoiceStatusField from "./InvoiceStatusField";

interface ManageInvoiceButtonProps {
  invoice: Invoice;
}

/** Opens the sheet in which an admin sets an invoice's status or removes it. */
export default function ManageInvoiceButton({ invoice }: ManageInvoiceButtonProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const [isOpen, setIsOpen] = useState(false);
  const { id, number, customerName } = invoice;

  const statusChange = useAction(async (status: InvoiceStatus) => {
    setIsOpen(false);
    await sendWrite(invoiceRoutes.setInvoiceStatus, { params: { id }, body: { status } });
    showSuccessToast(t("common.saved"));
  });
  const removal = useAction(async () => {
    setIsOpen(false);
    const isConfirmed = await confirmAction({
      title: t("invoices.removeTitle", { number }),
      message: t("invoices.removeMessage", { customerName }),
      confirmLabel: t("common.remove")
    });
    if (!isConfirmed) return;
    await sendWrite(invoiceRoutes.deleteInvoice, { params: { id } });
    finishEditing(t("invoices.removed"));
  });

  return (
    <>
      <IconButton
        icon="edit"
        label={t("invoices.manage")}
        isDisabled={statusChange.isRunning || removal.isRunning}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("invoices.numbered", { number })} onClose={() => setIsOpen(false)}>
          <InvoiceStatusField value={invoice.status} onChange={statusChange.run} />
          <Button
            variant="dangerSoft"
            icon="delete-outline"
            className="mt-auto"
            label={t("invoices.remove")}
            onPress={removal.run}
          />
        </Sheet>
      )}
    </>
  );
}
