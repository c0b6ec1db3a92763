import type { ReactNode } from "react";
import type { ApiQuery } from "../api/useApiQuery";
import QueryView from "./QueryView";
import Screen from "./Screen";

interface QueryScreenProps<Data> {
  /** The header's title until the data is there. */
  title: string;
  query: ApiQuery<Data>;
  /** Renders the whole screen. */
  children(data: Data): ReactNode;
}

/** For a screen that cannot be drawn without its record, such as a form that starts from it. */
export default function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
