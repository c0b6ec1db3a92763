import { createFieldError, HttpError } from "@crewpost/core/api/errors";
import {
  getInspectionSignedContent,
  getSignErrorCode,
  getSignOffErrorCode
} from "@crewpost/core/inspections/inspectionRules";
import { inspectionTopic } from "@crewpost/core/inspections/routes";
import type { Inspection, InspectionSummary } from "@crewpost/core/inspections/schemas";
import { formatPct } from "@crewpost/core/inspections/scoring";
import type { SignatureInput } from "@crewpost/core/signatures/schemas";
import { getJobInScope, matchesJobScope } from "../../shared/authorization/scope";
import type { MemberContext } from "../../shared/http/bindRoute";
import { notifyMembers } from "../../shared/push/notifyMembers";
import { listJobCustomerIds } from "../../shared/push/recipients";
import { storeSignature } from "../../shared/signatures/signatureStorage";
import { getInspection } from "./inspectionQueries";

/** Locks the inspection, so that only the first of two concurrent signatures passes `getErrorCode`. */
async function storeInspectionSignature(
  context: MemberContext,
  id: string,
  input: SignatureInput,
  getErrorCode: (inspection: Inspection) => string | null
): Promise<Inspection> {
  await context.db
    .selectFrom("inspections")
    .select("id")
    .where("id", "=", id)
    .where(matchesJobScope(context.member, "inspections"))
    .forNoKeyUpdate()
    .execute();
  const inspection = await getInspection(context, id);
  const errorCode = getErrorCode(inspection);
  if (errorCode)
    throw new HttpError(
      409,
      errorCode,
      `inspection ${id} with status "${inspection.status}" cannot take signature ${input.id}`
    );
  await storeSignature(context, { type: "inspection", id }, input, getInspectionSignedContent(inspection));
  context.publishChange(inspectionTopic, { jobId: inspection.jobId });
  return inspection;
}

async function requestSignOff(
  context: MemberContext,
  { id, jobId, jobName, overallPct }: InspectionSummary
): Promise<void> {
  const body = `${jobName}: ${formatPct(overallPct)}`;
  await notifyMembers(context, {
    orgId: context.member.orgId,
    membershipIds: await listJobCustomerIds(context.db, jobId, "inspections.perform"),
    screen: "InspectionDetail",
    params: { inspectionId: id },
    text: {
      en: { title: "An inspection needs your signature", body },
      es: { title: "Una inspección necesita tu firma", body }
    }
  });
}

export async function signInspection(
  context: MemberContext,
  id: string,
  input: SignatureInput
): Promise<InspectionSummary> {
  const { db, member } = context;
  const unsigned = await storeInspectionSignature(context, id, { ...input, signerName: null }, (inspection) =>
    getSignErrorCode(inspection, member.id)
  );
  const { customerAccountId } = await db
    .updateTable("inspections")
    .set({ status: "signed", signatureId: input.id })
    .where("id", "=", id)
    .returning("customerAccountId")
    .executeTakeFirstOrThrow();
  const job = await getJobInScope(db, member, unsigned.jobId);
  const signed: InspectionSummary = { ...unsigned, status: "signed" };
  if (getSignOffErrorCode(signed) === null && job.customerAccountId === customerAccountId)
    await requestSignOff(context, signed);
  return signed;
}

export async function signOffInspection(
  context: MemberContext,
  id: string,
  input: SignatureInput
): Promise<InspectionSummary> {
  const { db, member } = context;
  const inspection = await storeInspectionSignature(context, id, input, getSignOffErrorCode);
  if (member.role !== "customer" && !input.signerName)
    throw createFieldError("signerName", "required", "signerName is required when staff collect a sign-off");
  await db.updateTable("inspections").set({ signOffId: input.id }).where("id", "=", id).execute();
  return { ...inspection, isSignedOff: true };
}
