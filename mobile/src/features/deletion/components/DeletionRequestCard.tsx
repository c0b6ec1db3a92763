import { type DeletionRequest, deletionRoutes } from "@crewpost/core/deletion/routes";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { ReactNode } from "react";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { formatDate, joinDetails } from "../../../shared/i18n/format";
import { type TextKey, useTranslate } from "../../../shared/i18n/translation";
import { useMembership } from "../../../shared/session/useMembership";
import Badge from "../../../shared/ui/Badge";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { confirmAction } from "../../../shared/ui/confirmAction";
import ListRow from "../../../shared/ui/ListRow";
import { showSuccessToast } from "../../../shared/ui/toasts";

interface DeletionRequestCardProps {
  request: DeletionRequest;
}

export default function DeletionRequestCard({
  request: { id, name, role, employeeNumber, requestedAt, completedAt }
}: DeletionRequestCardProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const { timezone } = useMembership().organisation;
  const describeDate = (key: TextKey, instant: string): string =>
    t(key, { date: formatDate(getLocalDate(instant, timezone), "year") });

  const completion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("deletion.admin.confirmTitle", { name }),
      message: t("deletion.admin.confirmMessage"),
      confirmLabel: t("deletion.admin.confirm")
    });
    if (!isConfirmed) return;
    await sendWrite(deletionRoutes.completeDeletionRequest, { params: { id } });
    showSuccessToast(t("deletion.admin.completed", { name }));
  });

  return (
    <Card>
      <ListRow
        isPlain
        icon="person-remove"
        tone={completedAt ? "neutral" : "warning"}
        title={name}
        subtitle={joinDetails(t(`common.roles.${role}`), employeeNumber && `#${employeeNumber}`)}
      >
        <Badge label={describeDate("deletion.admin.requestedOn", requestedAt)} />
        {completedAt !== null && (
          <Badge
            tone="success"
            icon="check"
            label={describeDate("deletion.admin.completedOn", completedAt)}
          />
        )}
      </ListRow>
      {completedAt === null && (
        <Button
          variant="dangerSoft"
          label={t("deletion.admin.complete")}
          isLoading={completion.isRunning}
          onPress={completion.run}
        />
      )}
    </Card>
  );
}
