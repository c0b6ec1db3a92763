import type { CredentialStatus } from "@crewpost/core/compliance/credentialStatus";
import { complianceRoutes } from "@crewpost/core/compliance/routes";
import type { Credential } from "@crewpost/core/compliance/schemas";
import type { ReactNode } from "react";
import { formatDate } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import type { Tone } from "../../../shared/theme/theme";
import Badge from "../../../shared/ui/Badge";
import type { IconName } from "../../../shared/ui/Icon";
import ListRow from "../../../shared/ui/ListRow";

const appearanceByStatus: Record<CredentialStatus, { icon: IconName; tone: Tone }> = {
  expired: { icon: "gpp-bad", tone: "danger" },
  expiring: { icon: "gpp-maybe", tone: "warning" },
  valid: { icon: "verified-user", tone: "success" }
};

interface CredentialRowProps {
  credential: Credential;
}

export default function CredentialRow({
  credential: { id, employeeId, name, expiresOn, status }
}: CredentialRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = useHasAccess(complianceRoutes.updateCredential.access);
  const { icon, tone } = appearanceByStatus[status];
  return (
    <ListRow
      isPlain
      icon={icon}
      tone={tone}
      title={name}
      subtitle={t(status === "expired" ? "compliance.expiredOn" : "compliance.validThrough", {
        date: formatDate(expiresOn, "year")
      })}
      onPress={
        canEdit ? () => navigation.navigate("CredentialEditor", { employeeId, credentialId: id }) : undefined
      }
    >
      {status !== "valid" && <Badge tone={tone} label={t(`compliance.statuses.${status}`)} />}
    </ListRow>
  );
}
