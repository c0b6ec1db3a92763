import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import Screen from "../../../shared/layout/Screen";
import Slot from "../../../shared/registry/Slot";
import { useHasAccess, useMembership } from "../../../shared/session/useMembership";
import JobDirectory from "../components/JobDirectory";

/** Staff without `jobs.view` still reach the features that have a section on this tab. */
export default function JobsScreen(): ReactNode {
  const t = useTranslate();
  const { organisation } = useMembership();
  const canListJobs = useHasAccess(jobRoutes.listJobSummaries.access);
  return canListJobs ? (
    <JobDirectory />
  ) : (
    <Screen title={t("common.tabs.Jobs")} subtitle={organisation.name}>
      <Slot name="jobs" />
    </Screen>
  );
}
