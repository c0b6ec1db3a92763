import { membershipRoutes } from "@crewpost/core/memberships/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useAction } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useOwnWrites } from "../../../shared/offline/useQueue";
import { useServices } from "../../../shared/services";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import Text from "../../../shared/ui/Text";
import UnsentWriteCard from "../components/UnsentWriteCard";

/** Also opens without a membership, so that a former member can still read what was never sent. */
export default function UnsentScreen(): ReactNode {
  const t = useTranslate();
  const writes = useOwnWrites();
  const membershipsQuery = useApiQuery(membershipRoutes.listOwnMemberships, {});
  const sendNow = useAction(useServices().synchronizeData);
  const orgIds = membershipsQuery.data?.items.map(({ orgId }) => orgId) ?? [];
  const canSend = writes.some(({ orgId, refusal }) => orgIds.includes(orgId) && !refusal);
  return (
    <ListScreen
      title={t("sync.title")}
      query={{ ...membershipsQuery, error: null }}
      items={writes}
      renderItem={(write) => <UnsentWriteCard write={write} hasMembership={orgIds.includes(write.orgId)} />}
      emptyState={
        <EmptyState icon="cloud-done" tone="success" title={t("sync.empty")} message={t("sync.emptyHint")} />
      }
      footer={
        canSend && (
          <Button
            icon="cloud-upload"
            label={t("sync.sendNow")}
            isLoading={sendNow.isRunning}
            onPress={sendNow.run}
          />
        )
      }
    >
      {canSend && <Text color="muted">{t("sync.explanation")}</Text>}
    </ListScreen>
  );
}
