import { adminRoutes, type SetupStep } from "@crewpost/core/admin/routes";
import type { ImportKind } from "@crewpost/core/imports/schemas";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { PropsWithChildren, ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import { defineDraft, useDraft } from "../../../shared/offline/useDraft";
import { type ScreenName, useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import type { IconName } from "../../../shared/ui/Icon";
import IconButton from "../../../shared/ui/IconButton";
import ListRow from "../../../shared/ui/ListRow";
import ProgressBar from "../../../shared/ui/ProgressBar";

const allSteps = [
  { key: "customer", icon: "storefront", screen: "CustomerEditor", importKind: "jobs" },
  { key: "job", icon: "apartment", screen: "JobEditor", importKind: "jobs" },
  { key: "person", icon: "person-add", screen: "PersonEditor", importKind: "people" },
  { key: "shift", icon: "calendar-month", screen: "JobSchedule", importKind: "schedules" },
  { key: "template", icon: "fact-check", screen: "TemplateList", importKind: null }
] as const satisfies { key: SetupStep; icon: IconName; screen: ScreenName; importKind: ImportKind | null }[];

const dismissalDraft = defineDraft<boolean>("setupChecklist", 1);

/** Shows the remaining set-up steps and `children`, until there are none or the admin hides it on this device. */
export default function SetupChecklist({ children }: PropsWithChildren): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canSchedule = useHasAccess(scheduleRoutes.createShift.access);
  const { value: isDismissed, saveDraft: setIsDismissed } = useDraft(dismissalDraft, "isDismissed", false);
  const progress = useApiQuery(adminRoutes.getSetupProgress, isDismissed ? null : {}).data;
  const steps = allSteps.filter(({ key }) => key !== "shift" || canSchedule);
  const remainingSteps = steps.filter(({ key }) => progress?.[key] === false);
  const [nextStep] = remainingSteps;
  if (!nextStep) return null;

  const { importKind } = nextStep;
  const doneCount = steps.length - remainingSteps.length;
  const progressText = t("admin.setup.progress", { doneCount, stepCount: steps.length });
  return (
    <>
      <Card
        isLead
        title={t("admin.setup.title")}
        subtitle={progressText}
        accessory={
          progress?.person && (
            <IconButton
              icon="close"
              label={t("admin.setup.hide")}
              onPress={() => void setIsDismissed(true)}
            />
          )
        }
      >
        <ProgressBar label={progressText} fraction={doneCount / steps.length} />
        {importKind && (
          <Button
            icon="upload-file"
            label={t(`admin.setup.imports.${importKind}`)}
            onPress={() => navigation.navigate("Import", { kind: importKind })}
          />
        )}
        {remainingSteps.map(({ key, icon, screen }) => (
          <ListRow
            key={key}
            isPlain
            icon={icon}
            title={t(`admin.setup.${key}`)}
            subtitle={t(`admin.setup.${key}Hint`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Card>
      {children}
    </>
  );
}
