import type { Signature } from "@crewpost/core/signatures/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import StoredImage from "../files/StoredImage";
import { formatInstant } from "../i18n/format";
import { useTranslate } from "../i18n/translation";
import Text from "../ui/Text";

interface SignatureViewProps {
  signature: Signature;
  timeZone: string;
}

export default function SignatureView({ signature, timeZone }: SignatureViewProps): ReactNode {
  const t = useTranslate();
  const { fileId, signerName, collectedByName, signedAt } = signature;
  return (
    <View className="gap-0.5">
      <View className="mb-1.5 h-32 overflow-hidden rounded-tile border border-hairline bg-card">
        <StoredImage fileId={fileId} size="full" label={t("files.signature.image", { name: signerName })} />
      </View>
      <Text variant="strong">{signerName}</Text>
      <Text variant="caption">
        {t("files.signature.signedAt", { time: formatInstant(signedAt, timeZone) })}
      </Text>
      {!!collectedByName && (
        <Text variant="caption">{t("files.signature.collectedBy", { name: collectedByName })}</Text>
      )}
    </View>
  );
}
