import type { ReactNode } from "react";
import type { ApiQuery } from "../api/useApiQuery";
import ErrorState from "../ui/ErrorState";
import Spinner from "../ui/Spinner";
import StaleDataCaption from "./StaleDataCaption";

interface QueryViewProps<Data> {
  query: ApiQuery<Data>;
  /** For a screen that places its own `StaleDataCaption`. */
  hidesDataAge?: boolean;
  children(data: Data): ReactNode;
}

/** Renders a query's loading and error states, and the age of cached data that could not be refreshed. */
export default function QueryView<Data>({ query, hidesDataAge, children }: QueryViewProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data === undefined) return error ? <ErrorState error={error} onRetry={refetch} /> : <Spinner />;
  return (
    <>
      {children(data)}
      {!hidesDataAge && <StaleDataCaption query={query} />}
    </>
  );
}
