import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import type { Deficiency } from "@crewpost/core/deficiencies/schemas";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";

interface DeficiencyLoaderProps {
  children(deficiency: Deficiency): ReactNode;
}

/** Renders a screen once the deficiency in its parameters has loaded. */
export default function DeficiencyLoader({ children }: DeficiencyLoaderProps): ReactNode {
  const t = useTranslate();
  const { deficiencyId } = useScreenParams<"DeficiencyDetail">();
  const query = useApiQuery(deficiencyRoutes.getDeficiency, { params: { id: deficiencyId } });
  return (
    <QueryScreen title={t("deficiencies.singular")} query={query}>
      {children}
    </QueryScreen>
  );
}
