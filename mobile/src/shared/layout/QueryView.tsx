import { type ReactNode, useContext } from "react";
import type { ApiQuery } from "../api/useApiQuery";
import { formatInstant } from "../i18n/format";
import { useTranslate } from "../i18n/translation";
import { MembershipContext } from "../session/useMembership";
import ErrorState from "../ui/ErrorState";
import Spinner from "../ui/Spinner";
import Text from "../ui/Text";

interface QueryViewProps<Data> {
  query: ApiQuery<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's loading and error states, and the age of cached data that could not be refreshed. */
export default function QueryView<Data>({
  query: { data, error, dataUpdatedAt, refetch },
  children
}: QueryViewProps<Data>): ReactNode {
  const t = useTranslate();
  const timeZone = useContext(MembershipContext)?.organisation.timezone;
  if (data === undefined) return error ? <ErrorState error={error} onRetry={refetch} /> : <Spinner />;
  return (
    <>
      {children(data)}
      {error && dataUpdatedAt > 0 && !!timeZone && (
        <Text variant="caption" className="text-center">
          {t("common.lastUpdated", { time: formatInstant(new Date(dataUpdatedAt).toISOString(), timeZone) })}
        </Text>
      )}
    </>
  );
}
