import { createFieldError, HttpError } from "@crewpost/core/api/errors";
import { isValidReliefStart } from "@crewpost/core/replacements/reliefStart";
import type { ReliefShiftInput } from "@crewpost/core/replacements/schemas";
import type { Shift } from "@crewpost/core/schedule/schemas";
import type { MemberContext } from "../../shared/http/bindRoute";
import { getShiftDetail } from "../schedule/shiftQueries";
import { lockShift } from "../schedule/shiftStore";
import { cancelShift, createShift } from "../schedule/shiftWrites";
import { createAlreadyCoveredError } from "./offerWrites";

/** A new shift from the agreed time keeps the no-show on record, and does not make the relief late. */
export async function createReliefShift(
  context: MemberContext,
  shiftId: string,
  input: ReliefShiftInput
): Promise<Shift> {
  const shift = await lockShift(context, shiftId);
  const { jobId, start, end } = shift;
  if (start > context.now)
    throw new HttpError(409, "shift_not_started", `shift ${shiftId} starts at ${start}`);
  if ((await getShiftDetail(context, shiftId)).reliefName !== null) throw createAlreadyCoveredError(shiftId);
  if (!isValidReliefStart(shift, input.start))
    throw createFieldError(
      "start",
      "relief_outside_shift",
      `start ${input.start} is not between ${start} and ${end}`
    );

  // An open shift records nobody's absence, so the relief replaces it.
  if (shift.status === "open") await cancelShift(context, shiftId, "single");
  return createShift(context, { ...input, jobId, end, status: "covered", relievedShiftId: shiftId });
}
