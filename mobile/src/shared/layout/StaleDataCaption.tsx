import { type ReactNode, useContext } from "react";
import { View } from "react-native";
import { isApiUnreachable } from "../api/errors";
import type { ApiQuery } from "../api/useApiQuery";
import { formatInstant } from "../i18n/format";
import { useTranslate } from "../i18n/translation";
import { MembershipContext } from "../session/useMembership";
import Button from "../ui/Button";
import Text from "../ui/Text";

interface StaleDataCaptionProps {
  query: ApiQuery<unknown>;
}

/** The age of cached data that could not be refreshed. It offers Retry unless the connection banner does. */
export default function StaleDataCaption({
  query: { data, error, dataUpdatedAt, refetch }
}: StaleDataCaptionProps): ReactNode {
  const t = useTranslate();
  const timeZone = useContext(MembershipContext)?.organisation.timezone;
  if (data === undefined || !error || dataUpdatedAt === 0 || !timeZone) return null;
  return (
    <View className="flex-row items-center justify-center">
      <Text variant="caption" className="shrink text-center">
        {t("common.lastUpdated", { time: formatInstant(new Date(dataUpdatedAt).toISOString(), timeZone) })}
      </Text>
      {!isApiUnreachable(error) && (
        <Button variant="plain" size="small" label={t("common.retry")} onPress={refetch} />
      )}
    </View>
  );
}
