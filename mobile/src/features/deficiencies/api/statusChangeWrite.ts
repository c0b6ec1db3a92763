import type { Page } from "@crewpost/core/api/list";
import { applyStatusChange, deficiencyTransitions } from "@crewpost/core/deficiencies/deficiencyRules";
import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import { type Deficiency, statusChangeSchema } from "@crewpost/core/deficiencies/schemas";
import type { TypedWrite, WriteDefinition } from "../../../shared/offline/queuedWrite";
import { defineQueueReducer } from "../../../shared/offline/queueReducers";

type Metadata = Pick<Deficiency, "jobName" | "itemText"> & { actorName: string };
type StatusChangeWrite = TypedWrite<typeof deficiencyRoutes.changeStatus, Metadata>;

export const statusChangeWrite: WriteDefinition<typeof deficiencyRoutes.changeStatus, Metadata> = {
  route: deficiencyRoutes.changeStatus,
  lane: "records",
  getOrderKey: ({ params }) => params.id,
  continuesAfterRefusal: true,
  describeWrite: ({ body, metadata: { jobName, itemText, actorName } }, t) => ({
    title: t("deficiencies.singular"),
    lines: [
      jobName,
      itemText,
      t(`deficiencies.events.${deficiencyTransitions[body.status].eventKind}`, { name: actorName }),
      ...(body.note ? [body.note] : [])
    ]
  })
};

function applyToDeficiency(
  deficiency: Deficiency,
  { params, body, metadata }: StatusChangeWrite
): Deficiency {
  return deficiency.id === params.id
    ? applyStatusChange(deficiency, statusChangeSchema.parse(body), metadata.actorName)
    : deficiency;
}

/** `isResolved` drops the deficiencies that no longer belong in a filtered list. */
function applyToPage(
  page: Page<Deficiency>,
  write: StatusChangeWrite,
  isResolved?: boolean
): Page<Deficiency> {
  const items = page.items
    .map((deficiency) => applyToDeficiency(deficiency, write))
    .filter(({ status }) => isResolved === undefined || isResolved === (status === "resolved"));
  return { ...page, items };
}

export const statusChangeReducers = [
  defineQueueReducer(statusChangeWrite, deficiencyRoutes.getDeficiency, { applyWrite: applyToDeficiency }),
  defineQueueReducer(statusChangeWrite, deficiencyRoutes.listAssignedDeficiencies, {
    applyWrite: (page, write) => applyToPage(page, write, false)
  }),
  defineQueueReducer(statusChangeWrite, deficiencyRoutes.listDeficiencies, {
    applyWrite: (page, write, { query: { filter } }) =>
      applyToPage(page, write, filter && filter === "resolved")
  })
];
