import { HttpError } from "@crewpost/core/api/errors";
import { offerTopic } from "@crewpost/core/replacements/routes";
import type {
  ReceivedOffer,
  ReplacementOffer,
  ReplacementOfferInput
} from "@crewpost/core/replacements/schemas";
import { sql } from "kysely";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";
import { notifyMembers } from "../../shared/push/notifyMembers";
import { applyShiftChanges } from "../schedule/applyShiftChanges";
import { requireAssignableEmployees } from "../schedule/scheduleScope";
import { requireNoOverlap } from "../schedule/shiftOverlaps";
import { getShiftDetail } from "../schedule/shiftQueries";
import {
  buildEdit,
  lockSchedule,
  lockShift,
  selectStoredShifts,
  type ShiftChange
} from "../schedule/shiftStore";
import { describeShift } from "../schedule/shiftTexts";
import { getReceivedOffer } from "./offerQueries";

export function createAlreadyCoveredError(shiftId: string): HttpError {
  return new HttpError(409, "shift_already_covered", `shift ${shiftId} has been given to another employee`);
}

export async function createOffer(
  context: MemberContext,
  input: ReplacementOfferInput
): Promise<ReplacementOffer> {
  const { db, member, now } = context;
  const { orgId } = member;
  const { id, shiftId } = input;
  const employeeIds = [...new Set(input.employeeIds)];
  await lockShift(context, shiftId);
  const shift = await getShiftDetail(context, shiftId);
  if (shift.start <= now)
    throw new HttpError(409, "shift_started", `shift ${shiftId} started at ${shift.start}`);
  await requireAssignableEmployees(context, employeeIds);
  // Under the offer's id these do not replace the stored shift, so its own employee is refused too.
  await requireNoOverlap(
    context,
    employeeIds.map((employeeId) => ({ ...shift, id, employeeId }))
  );

  await db
    .updateTable("replacementOfferRecipients")
    .set({ isDismissed: true })
    .where("offerId", "in", db.selectFrom("replacementOffers").select("id").where("shiftId", "=", shiftId))
    .where(isAnyOf("employeeId", employeeIds))
    .execute();
  await db
    .insertInto("replacementOffers")
    .values({ id, orgId, shiftId, createdBy: member.id, createdAt: now })
    .execute();
  await db
    .insertInto("replacementOfferRecipients")
    .values(employeeIds.map((employeeId) => ({ orgId, offerId: id, employeeId })))
    .execute();
  await notifyMembers(context, {
    orgId,
    membershipIds: employeeIds,
    text: {
      en: {
        title: "Can you cover a shift?",
        body: `${describeShift(shift, "en")}. The first to accept gets it.`
      },
      es: {
        title: "¿Puedes cubrir un turno?",
        body: `${describeShift(shift, "es")}. Es de quien acepte primero.`
      }
    },
    alsoByMail: true,
    screen: "Tabs",
    params: { screen: "Today" }
  });
  context.publishChange(offerTopic, { jobId: shift.jobId, membershipIds: employeeIds });
  return { id, shiftId, employeeIds, status: "open", acceptedBy: null };
}

/** `lockSchedule` orders simultaneous acceptances. Accepting a shift that is already the caller's changes nothing. */
export async function acceptOffer(context: MemberContext, id: string): Promise<ReceivedOffer> {
  const { db, member, now } = context;
  await lockSchedule(db, member.orgId);
  const offer = await getReceivedOffer(context, id);
  const shift = await selectStoredShifts(db).where("id", "=", offer.shiftId).executeTakeFirstOrThrow();
  if (offer.status === "filled" && shift.status !== "cancelled") {
    if (shift.employeeId === member.id) return offer;
    throw createAlreadyCoveredError(shift.id);
  }
  if (offer.status !== "open" || shift.start <= now)
    throw new HttpError(
      409,
      "offer_expired",
      `shift ${shift.id} has started or has changed since offer ${id}`
    );

  // The caller may have been deactivated while waiting for the lock.
  await requireAssignableEmployees(context, [member.id]);
  await applyShiftChanges(context, [
    buildEdit(shift, { employeeId: member.id, status: "covered", isDetached: true })
  ]);
  await db.updateTable("replacementOffers").set({ acceptedBy: member.id }).where("id", "=", id).execute();
  await notifyMembers(context, {
    orgId: member.orgId,
    membershipIds: [offer.createdBy],
    text: {
      en: { title: `${member.name} accepted the shift`, body: describeShift(offer, "en") },
      es: { title: `${member.name} aceptó el turno`, body: describeShift(offer, "es") }
    },
    alsoByMail: true,
    screen: "ShiftDetail",
    params: { shiftId: shift.id }
  });
  return { ...offer, status: "filled" };
}

export async function dismissOffer(context: MemberContext, id: string): Promise<void> {
  const { db, member } = context;
  const { jobId } = await getReceivedOffer(context, id);
  await db
    .updateTable("replacementOfferRecipients")
    .set({ isDismissed: true })
    .where((eb) => eb.and({ offerId: id, employeeId: member.id }))
    .execute();
  context.publishChange(offerTopic, { jobId, membershipIds: [member.id] });
}

/** A reassignment fills a shift's open offers. A cancellation or a new time, which nobody was offered, expires them. */
export async function closeOffers(
  { db, publishChange }: MemberContext,
  changes: readonly ShiftChange[]
): Promise<void> {
  const filledIds: string[] = [];
  const expiredIds: string[] = [];
  for (const { previous, current } of changes) {
    if (current.employeeId && current.employeeId !== previous?.employeeId) filledIds.push(current.id);
    else if (
      current.status === "cancelled" ||
      current.start !== previous?.start ||
      current.end !== previous.end
    )
      expiredIds.push(current.id);
  }
  const closedOffers = await db
    .updateTable("replacementOffers")
    .set({
      status: sql`(case when ${isAnyOf("shiftId", filledIds)} then 'filled' else 'expired' end)::replacement_offer_status`
    })
    .where(isAnyOf("shiftId", [...filledIds, ...expiredIds]))
    .where("status", "=", "open")
    .returning([
      sql<string>`(select job_id from shifts where id = shift_id)`.as("jobId"),
      sql<string[]>`array(select employee_id from replacement_offer_recipients where offer_id = id)`.as(
        "membershipIds"
      )
    ])
    .execute();
  for (const audience of closedOffers) publishChange(offerTopic, audience);
}
