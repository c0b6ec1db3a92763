import { payRoutes } from "@crewpost/core/pay/routes";
import type { PayUpload } from "@crewpost/core/pay/schemas";
import type { ReactNode } from "react";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { confirmAction } from "../../../shared/ui/confirmAction";
import IconButton from "../../../shared/ui/IconButton";
import ListRow from "../../../shared/ui/ListRow";
import { formatPayPeriod } from "../i18n/formatPayPeriod";
import { payDocumentIcons } from "./payDocumentIcons";

interface PayUploadRowProps {
  upload: PayUpload;
}

export default function PayUploadRow({ upload }: PayUploadRowProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const { id, kind, employeeName, fileName } = upload;
  const description = joinDetails(t(`pay.kinds.${kind}.name`), formatPayPeriod(upload));
  const removal = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("pay.uploads.removeTitle", { fileName }),
      message: t("pay.uploads.removeMessage", { description, employeeName }),
      confirmLabel: t("common.remove")
    });
    if (isConfirmed) await sendWrite(payRoutes.deletePayDocument, { params: { id } });
  });
  return (
    <ListRow
      icon={payDocumentIcons[kind]}
      title={employeeName}
      subtitle={`${description}\n${fileName}`}
      accessory={
        <IconButton
          icon="delete-outline"
          tone="neutral"
          label={t("pay.removeFile", { fileName })}
          onPress={removal.run}
        />
      }
    />
  );
}
