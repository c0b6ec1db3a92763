import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import type { Inspection } from "@crewpost/core/inspections/schemas";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";

interface InspectionLoaderProps {
  children(inspection: Inspection): ReactNode;
}

/** Renders a screen once the inspection in its parameters has loaded. */
export default function InspectionLoader({ children }: InspectionLoaderProps): ReactNode {
  const t = useTranslate();
  const { inspectionId } = useScreenParams<"InspectionDetail">();
  const query = useApiQuery(inspectionRoutes.getInspection, { params: { id: inspectionId } });
  return (
    <QueryScreen title={t("inspections.singular")} query={query}>
      {children}
    </QueryScreen>
  );
}
