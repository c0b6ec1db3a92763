import type { TargetRequestStatus, WorkRequest } from "@crewpost/core/requests/schemas";
import type { Language } from "@crewpost/core/values/fields";
import { getJobInScope } from "../../shared/authorization/scope";
import type { MemberContext } from "../../shared/http/bindRoute";
import { notifyMembers } from "../../shared/push/notifyMembers";
import { listJobCustomerIds, listJobSupervisorIds } from "../../shared/push/recipients";

const statusTitles: Record<TargetRequestStatus, Record<Language, string>> = {
  acknowledged: { en: "Request acknowledged", es: "Solicitud recibida" },
  scheduled: { en: "Request scheduled", es: "Solicitud programada" },
  completed: { en: "Request completed", es: "Solicitud completada" },
  declined: { en: "Request declined", es: "Solicitud rechazada" }
};

async function listRecipientIds({ db, member }: MemberContext, request: WorkRequest): Promise<string[]> {
  const { status, jobId, customerAccountId, createdBy } = request;
  if (status === "submitted") return listJobSupervisorIds(db, jobId, "requests.submit");
  if (!customerAccountId) return [createdBy];
  // The job may have passed to another customer since the request.
  const job = await getJobInScope(db, member, jobId);
  return job.customerAccountId === customerAccountId ? listJobCustomerIds(db, jobId, "requests.submit") : [];
}

/** Tells the supervisors of a new request, and the side that asked of every later status. */
export async function notifyRequestStatus(context: MemberContext, request: WorkRequest): Promise<void> {
  const { member } = context;
  const titles =
    request.status === "submitted"
      ? { en: `New request from ${member.name}`, es: `Nueva solicitud de ${member.name}` }
      : statusTitles[request.status];
  await notifyMembers(context, {
    orgId: member.orgId,
    membershipIds: (await listRecipientIds(context, request)).filter((id) => id !== member.id),
    text: {
      en: { title: titles.en, body: request.jobName },
      es: { title: titles.es, body: request.jobName }
    },
    screen: "Request",
    params: { requestId: request.id }
  });
}
