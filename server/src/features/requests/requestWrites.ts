import { HttpError } from "@crewpost/core/api/errors";
import {
  advanceRequest,
  buildHistoryEntry,
  requireNeededByNotPast
} from "@crewpost/core/requests/requestRules";
import { type requestRoutes, requestTopic } from "@crewpost/core/requests/routes";
import type { WorkRequest } from "@crewpost/core/requests/schemas";
import { clampToNow } from "@crewpost/core/time/clampToNow";
import { getJobInScope } from "../../shared/authorization/scope";
import { attachFiles } from "../../shared/files/fileOwners";
import type { HandlerContext } from "../../shared/http/bindRoute";
import { notifyRequestStatus } from "./requestNotifications";
import { getRequest, lockRequest } from "./requestQueries";

export async function submitRequest(
  context: HandlerContext<typeof requestRoutes.createRequest>
): Promise<WorkRequest> {
  const { db, member, now } = context;
  const { photos, ...fields } = context.body;
  const { id, jobId, neededBy } = fields;
  const deviceTime = clampToNow(fields.deviceTime, now);
  const { timezone } = await getJobInScope(db, member, jobId);
  requireNeededByNotPast(neededBy, deviceTime, timezone);

  await attachFiles(context, { type: "request", id }, photos);
  await db
    .insertInto("requests")
    .values({
      ...fields,
      orgId: member.orgId,
      createdBy: member.id,
      customerAccountId: member.customerAccountId,
      photoIds: photos,
      status: "submitted",
      history: JSON.stringify([buildHistoryEntry({ status: "submitted", deviceTime }, member)])
    })
    .execute();
  const request = await getRequest(context, id);
  await notifyRequestStatus(context, request);
  context.publishChange(requestTopic, { jobId });
  return request;
}

export async function changeRequestStatus(
  context: HandlerContext<typeof requestRoutes.changeRequestStatus>
): Promise<WorkRequest> {
  const { db, member, params, body, now } = context;
  const storedRequest = await lockRequest(context, params.id);
  // Two people made the same change. It is refused only if a reason would be lost.
  if (storedRequest.status === body.status && body.reason === null) return storedRequest;
  const deviceTime = clampToNow(body.deviceTime, now);
  const request = advanceRequest(storedRequest, buildHistoryEntry({ ...body, deviceTime }, member));
  if (!request) {
    throw new HttpError(
      409,
      "request_status_not_forward",
      `request ${params.id} cannot move from "${storedRequest.status}" to "${body.status}"`
    );
  }

  await db
    .updateTable("requests")
    .set({ status: request.status, history: JSON.stringify(request.history) })
    .where("id", "=", request.id)
    .execute();
  await notifyRequestStatus(context, request);
  context.publishChange(requestTopic, { jobId: request.jobId });
  return request;
}
