import { type ReactNode, useContext } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { IsTabContext } from "../../../shared/layout/IsTabContext";
import Button from "../../../shared/ui/Button";
import Notice from "../../../shared/ui/Notice";
import { useWaitingRelease } from "../api/useWaitingRelease";

/** Shown only on tabs, where a reload interrupts no form. */
export default function NewReleaseBanner(): ReactNode {
  const t = useTranslate();
  const { activateRelease } = useWaitingRelease();
  if (!useContext(IsTabContext) || !activateRelease) return null;
  return (
    <Notice icon="system-update" text={t("releases.ready")}>
      <Button variant="plain" size="small" label={t("releases.update")} onPress={activateRelease} />
    </Notice>
  );
}
