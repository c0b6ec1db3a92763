import { complianceRoutes } from "@crewpost/core/compliance/routes";
import type { EmployeeCompliance } from "@crewpost/core/compliance/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import { useIsWideLayout } from "../../../shared/theme/theme";
import Card from "../../../shared/ui/Card";
import IconButton from "../../../shared/ui/IconButton";
import CredentialRow from "./CredentialRow";

interface EmployeeComplianceCardProps {
  employee: EmployeeCompliance;
}

export default function EmployeeComplianceCard({
  employee: { id, name, employeeNumber, credentials }
}: EmployeeComplianceCardProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const canAdd = useHasAccess(complianceRoutes.createCredential.access);
  return (
    <Card
      title={name}
      subtitle={joinDetails(
        employeeNumber && `#${employeeNumber}`,
        credentials.length === 0 && t("compliance.noCredentials")
      )}
      accessory={
        canAdd && (
          <IconButton
            icon="add"
            label={t("compliance.addFor", { name })}
            onPress={() => navigation.navigate("CredentialEditor", { employeeId: id })}
          />
        )
      }
    >
      {credentials.length > 0 && (
        <View className="flex-row flex-wrap justify-between gap-y-3">
          {credentials.map((credential) => (
            <View key={credential.id} className={isWide ? "w-[48%]" : "w-full"}>
              <CredentialRow credential={credential} />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
