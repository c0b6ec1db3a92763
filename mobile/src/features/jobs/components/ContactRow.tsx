import type { JobContact } from "@crewpost/core/jobs/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { openExternalUrl } from "../../../shared/device/openExternalUrl";
import { formatPhone } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import IconButton from "../../../shared/ui/IconButton";
import ListRow from "../../../shared/ui/ListRow";

interface ContactRowProps {
  contact: JobContact;
}

export default function ContactRow({
  contact: { name, title, phone, extension, email }
}: ContactRowProps): ReactNode {
  const t = useTranslate();
  const phoneText =
    phone &&
    (extension
      ? t("jobs.contacts.phoneWithExtension", { phone: formatPhone(phone), extension })
      : formatPhone(phone));
  return (
    <ListRow
      isPlain
      title={name}
      subtitle={[title, phoneText, email].filter(Boolean).join("\n")}
      accessory={
        <View className="flex-row gap-2">
          {email !== null && (
            <IconButton
              icon="mail-outline"
              tone="neutral"
              label={t("jobs.contacts.sendEmail", { name })}
              onPress={() => openExternalUrl(`mailto:${email}`)}
            />
          )}
          {phone !== null && (
            <IconButton
              icon="call"
              label={t("jobs.contacts.call", { name })}
              // A comma makes the dialler pause before it sends the extension.
              onPress={() => openExternalUrl(`tel:${phone}${extension ? `,${extension}` : ""}`)}
            />
          )}
        </View>
      }
    />
  );
}
