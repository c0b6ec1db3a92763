import { getInspectionSignedContent, getNextSignatureKind } from "@crewpost/core/inspections/inspectionRules";
import type { Inspection } from "@crewpost/core/inspections/schemas";
import { formatPct } from "@crewpost/core/inspections/scoring";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import Screen from "../../../shared/layout/Screen";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import SignatureScreen from "../../../shared/signatures/SignatureScreen";
import EmptyState from "../../../shared/ui/EmptyState";
import { signatureWrites } from "../api/signatureWrites";
import InspectionLoader from "../components/InspectionLoader";

/** Takes whichever signature comes next: the inspector's, then the customer's. */
export default function InspectionSignatureScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const enqueueWrite = useEnqueueWrite();
  const { id: membershipId, name, role } = useMembership();

  function renderScreen(inspection: Inspection): ReactNode {
    const { id, jobName, overallPct, deficiencyCount } = inspection;
    const kind = getNextSignatureKind(inspection, membershipId);
    if (!kind) {
      return (
        <Screen title={t("inspections.singular")} subtitle={jobName}>
          <EmptyState icon="task-alt" title={t("inspections.signatures.notNeeded")} />
        </Screen>
      );
    }
    return (
      <SignatureScreen
        key={kind}
        title={t(`inspections.signatures.${kind}.title`)}
        subtitle={jobName}
        statement={t(`inspections.signatures.${kind}.statement`, {
          pct: formatPct(overallPct),
          deficiencies: t("deficiencies.count", { count: deficiencyCount })
        })}
        asksForName={kind === "signOff" && role !== "customer"}
        signedContent={getInspectionSignedContent(inspection)}
        onSign={async (body) => {
          const metadata = { member: { id: membershipId, name }, jobName };
          await enqueueWrite(signatureWrites[kind], { params: { id }, body }, { metadata });
          navigation.popTo("InspectionDetail", { inspectionId: id });
        }}
      />
    );
  }

  return <InspectionLoader>{renderScreen}</InspectionLoader>;
}
