import { allowCustomers } from "@crewpost/core/api/access";
import { type ReactNode, useState } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import UpdatesHint from "../../../shared/layout/UpdatesHint";
import Slot from "../../../shared/registry/Slot";
import { useHasAccess, useMembership } from "../../../shared/session/useMembership";
import EmptyState from "../../../shared/ui/EmptyState";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import SiteOverview from "../components/SiteOverview";
import SiteSwitcher from "../components/SiteSwitcher";

export const siteAccess = allowCustomers("jobs.view", "attendance.view");

export default function SiteScreen(): ReactNode {
  const t = useTranslate();
  const contractor = useMembership().organisation.name;
  const canViewSites = useHasAccess(siteAccess);
  const { query, options } = useJobOptions();
  const [selectedJobId, setSelectedJobId] = useState<string>();
  const site = options.find(({ id }) => id === selectedJobId) ?? options[0];
  return (
    <Screen title={t("common.tabs.Site")} subtitle={canViewSites && site ? site.name : contractor}>
      <Slot name="site" />
      {canViewSites ? (
        <QueryView query={query}>
          {() =>
            site ? (
              <>
                <SiteSwitcher options={options} value={site.id} onChange={setSelectedJobId} />
                <SiteOverview key={site.id} jobId={site.id} />
              </>
            ) : (
              <EmptyState
                icon="apartment"
                title={t("site.empty")}
                message={t("site.emptyHint", { contractor })}
              />
            )
          }
        </QueryView>
      ) : (
        <>
          <Slot name="siteLinks" />
          <UpdatesHint />
        </>
      )}
    </Screen>
  );
}
