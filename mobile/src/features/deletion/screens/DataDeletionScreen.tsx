import { deletionRoutes } from "@crewpost/core/deletion/routes";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { formatDate } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import Screen from "../../../shared/layout/Screen";
import { useMembership } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { confirmAction } from "../../../shared/ui/confirmAction";
import Notice from "../../../shared/ui/Notice";
import Text from "../../../shared/ui/Text";
import { showSuccessToast } from "../../../shared/ui/toasts";
import { generateId } from "../../../shared/utils/generateId";
import DeletionTerms from "../components/DeletionTerms";

export default function DataDeletionScreen(): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const { organisation } = useMembership();
  const query = useApiQuery(deletionRoutes.getOwnDeletionRequest, {});

  const submission = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("deletion.confirmTitle"),
      message: t("deletion.confirmMessage"),
      confirmLabel: t("deletion.confirm")
    });
    if (isConfirmed) await sendWrite(deletionRoutes.requestDeletion, { body: { id: generateId() } });
  });
  const withdrawal = useAction(async () => {
    await sendWrite(deletionRoutes.withdrawDeletionRequest, {});
    showSuccessToast(t("deletion.withdrawn"));
  });

  // The request button follows the terms instead of sitting in the footer, so that they are read first.
  return (
    <QueryScreen title={t("deletion.title")} query={query}>
      {({ request }) => (
        <Screen title={t("deletion.title")} subtitle={organisation.name}>
          <Card isLead>
            <Text>{t("deletion.introduction", { organisation: organisation.name })}</Text>
          </Card>
          <DeletionTerms />
          {request ? (
            <>
              <Notice
                tone="warning"
                icon="hourglass-top"
                text={t("deletion.pending", {
                  date: formatDate(getLocalDate(request.requestedAt, organisation.timezone), "year")
                })}
              />
              <Button
                variant="soft"
                label={t("deletion.withdraw")}
                isLoading={withdrawal.isRunning}
                onPress={withdrawal.run}
              />
            </>
          ) : (
            <Button
              variant="danger"
              label={t("deletion.request")}
              isLoading={submission.isRunning}
              onPress={submission.run}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
