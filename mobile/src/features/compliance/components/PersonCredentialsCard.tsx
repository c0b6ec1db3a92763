import { complianceRoutes } from "@crewpost/core/compliance/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import CredentialRow from "./CredentialRow";

interface PersonCredentialsCardProps {
  employeeId: string;
}

export default function PersonCredentialsCard({ employeeId }: PersonCredentialsCardProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = useApiQuery(complianceRoutes.getEmployeeCompliance, { params: { employeeId } });
  return (
    <Card title={t("compliance.credentials")} subtitle={t("compliance.credentialsHint")}>
      <QueryView query={query}>
        {({ credentials }) =>
          credentials.map((credential) => <CredentialRow key={credential.id} credential={credential} />)
        }
      </QueryView>
      <Button
        variant="soft"
        icon="add"
        label={t("compliance.add")}
        onPress={() => navigation.navigate("CredentialEditor", { employeeId })}
      />
    </Card>
  );
}
