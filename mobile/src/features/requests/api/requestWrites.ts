import { advanceRequest, buildHistoryEntry } from "@crewpost/core/requests/requestRules";
import { requestRoutes } from "@crewpost/core/requests/routes";
import { requestStatuses, type WorkRequest } from "@crewpost/core/requests/schemas";
import { formatDate, joinDetails } from "../../../shared/i18n/format";
import type { WriteDefinition } from "../../../shared/offline/queuedWrite";
import {
  defineCreateReducer,
  defineUpdateReducers,
  type RecordCollection
} from "../../../shared/records/recordCollection";

interface WriteAuthor {
  member: { id: string; name: string };
}

export const requestCollection: RecordCollection<WorkRequest> = {
  listRoute: requestRoutes.listRequests,
  detailRoute: requestRoutes.getRequest,
  statuses: requestStatuses
};

export const requestCreateWrite: WriteDefinition<
  typeof requestRoutes.createRequest,
  WriteAuthor & Pick<WorkRequest, "jobName" | "timezone" | "customerAccountId">
> = {
  route: requestRoutes.createRequest,
  lane: "records",
  getOrderKey: ({ body }) => body.id,
  describeWrite: ({ body, metadata }, t) => ({
    title: t("requests.new"),
    lines: [
      joinDetails(t(`requests.kinds.${body.kind}`), metadata.jobName),
      body.description,
      t("requests.neededByDate", { date: formatDate(body.neededBy) })
    ]
  })
};

export const requestStatusWrite: WriteDefinition<
  typeof requestRoutes.changeRequestStatus,
  WriteAuthor & Pick<WorkRequest, "jobName" | "description">
> = {
  route: requestRoutes.changeRequestStatus,
  lane: "records",
  getOrderKey: ({ params }) => params.id,
  continuesAfterRefusal: true,
  describeWrite: ({ body, metadata }, t) => ({
    title: t("requests.status"),
    lines: [
      metadata.jobName,
      metadata.description,
      joinDetails(t(`requests.statuses.${body.status}`), body.reason)
    ]
  })
};

export const requestReducers = [
  defineCreateReducer(
    requestCollection,
    requestCreateWrite,
    ({ body, metadata: { member, ...fields } }): WorkRequest => ({
      ...body,
      ...fields,
      photos: body.photos ?? [],
      createdBy: member.id,
      status: "submitted",
      history: [buildHistoryEntry({ status: "submitted", deviceTime: body.deviceTime }, member)]
    })
  ),
  ...defineUpdateReducers(
    requestCollection,
    requestStatusWrite,
    (request, { body, metadata }) =>
      advanceRequest(request, buildHistoryEntry(body, metadata.member)) ?? request
  )
];
