import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useAction } from "../../../shared/api/useApiWrite";
import { useIsKeyboardVisible } from "../../../shared/device/useIsKeyboardVisible";
import { useTranslate } from "../../../shared/i18n/translation";
import { useOwnWrites } from "../../../shared/offline/useQueue";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useServices } from "../../../shared/services";
import Button from "../../../shared/ui/Button";
import Notice from "../../../shared/ui/Notice";
import { useRefusedCount } from "../api/useRefusedCount";

export default function ConnectionBanner(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isOnUnsentScreen = useRoute().name === "Unsent";
  const { connection, synchronizeData } = useServices();
  const hasNetwork = useStore(connection.store, (state) => state.hasNetwork);
  const isApiReachable = useStore(connection.store, (state) => state.isApiReachable);
  const retry = useAction(synchronizeData);
  const refusedCount = useRefusedCount();
  const waitingCount = useOwnWrites().length - refusedCount;
  const connectionText = t(hasNetwork ? "sync.unreachable" : "sync.offline");
  // On a small phone the header, this banner and the footer would leave less than one field above the keyboard.
  if (useIsKeyboardVisible()) return null;

  return (
    <>
      {!(hasNetwork && isApiReachable) && (
        <Notice
          isCompact
          tone="warning"
          icon="cloud-off"
          text={
            waitingCount > 0
              ? `${connectionText} ${t("sync.waiting", { count: waitingCount })}`
              : connectionText
          }
        >
          <Button
            variant="plain"
            size="small"
            label={t("common.retry")}
            isLoading={retry.isRunning}
            onPress={retry.run}
          />
        </Notice>
      )}
      {refusedCount > 0 && !isOnUnsentScreen && (
        <Notice isCompact tone="danger" text={t("sync.refused", { count: refusedCount })}>
          <Button
            variant="plain"
            size="small"
            label={t("sync.review")}
            onPress={() => navigation.navigate("Unsent")}
          />
        </Notice>
      )}
    </>
  );
}
