import type { ReactNode } from "react";
import { openExternalUrl } from "../../../shared/device/openExternalUrl";
import { formatPhone } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import IconButton from "../../../shared/ui/IconButton";

interface CallButtonProps {
  name: string;
  /** Without a number, nothing is rendered. */
  phone: string | null | undefined;
}

export default function CallButton({ name, phone }: CallButtonProps): ReactNode {
  const t = useTranslate();
  if (!phone) return null;
  return (
    <IconButton
      icon="call"
      label={t("attendance.call", { name, phone: formatPhone(phone) })}
      onPress={() => openExternalUrl(`tel:${phone}`)}
    />
  );
}
