import { complianceRoutes } from "@crewpost/core/compliance/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import CredentialForm from "../components/CredentialForm";

export default function CredentialEditorScreen(): ReactNode {
  const t = useTranslate();
  const { employeeId, credentialId } = useScreenParams<"CredentialEditor">();
  const query = useApiQuery(
    complianceRoutes.getEmployeeCompliance,
    { params: { employeeId } },
    { requiresFreshData: true }
  );
  return (
    <QueryScreen title={t("compliance.credentials")} query={query}>
      {(employee) => (
        <CredentialForm
          employee={employee}
          credential={employee.credentials.find(({ id }) => id === credentialId)}
        />
      )}
    </QueryScreen>
  );
}
