import type { JobContact } from "@crewpost/core/jobs/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { openExternalUrl } from "../../../shared/device/openExternalUrl";
import { formatPhone } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import IconButton from "../../../shared/ui/IconButton";
import Text from "../../../shared/ui/Text";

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
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        {[title, phoneText].map(
          (line, index) =>
            line !== null && (
              <Text key={index} variant="caption" selectable>
                {line}
              </Text>
            )
        )}
        {email !== null && (
          <Text variant="caption" selectable numberOfLines={1}>
            {email}
          </Text>
        )}
      </View>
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
  );
}
