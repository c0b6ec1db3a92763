import { getReportFileName } from "@crewpost/core/inspections/inspectionRules";
import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { type ReactNode, useState } from "react";
import PdfScreen from "../../../shared/files/PdfScreen";
import { getLanguage, useTranslate } from "../../../shared/i18n/translation";
import IconButton from "../../../shared/ui/IconButton";
import InspectionLoader from "../components/InspectionLoader";

/** The report's language can differ from the app's, since it is often for someone else. */
export default function InspectionReportScreen(): ReactNode {
  const t = useTranslate();
  const [language, setLanguage] = useState(getLanguage);
  const otherLanguage = language === "en" ? "es" : "en";
  return (
    <InspectionLoader>
      {(inspection) => (
        <PdfScreen
          title={t("inspections.report.open")}
          subtitle={inspection.jobName}
          actions={
            <IconButton
              icon="translate"
              label={t(`inspections.report.switchTo.${otherLanguage}`)}
              onPress={() => setLanguage(otherLanguage)}
            />
          }
          fileName={getReportFileName(inspection)}
          route={inspectionRoutes.getReport}
          input={{ params: { id: inspection.id }, query: { language } }}
        />
      )}
    </InspectionLoader>
  );
}
