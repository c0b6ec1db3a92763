import { z } from "zod";
import { credentialStatuses } from "../compliance/credentialStatus";
import { staffOptionSchema } from "../memberships/schemas";
import { shiftSummarySchema } from "../schedule/schemas";
import { idSchema, instantSchema } from "../values/fields";

export const maxOfferRecipientCount = 200;

export const replacementCandidateSchema = staffOptionSchema.extend({
  phone: z.string().nullable(),
  /** Scheduled at all jobs in the workweek in which the shift starts. */
  weeklySeconds: z.number(),
  /** That of the credential that expires first, on the shift's date. A person without credentials is "valid". */
  credentialStatus: z.enum(credentialStatuses),
  /** The person's answer to an open offer of this shift; null if they have had none. */
  offerState: z.enum(["pending", "declined"]).nullable()
});
export type ReplacementCandidate = z.output<typeof replacementCandidateSchema>;

export const replacementOfferInputSchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  employeeIds: z.array(idSchema).min(1).max(maxOfferRecipientCount)
});
export type ReplacementOfferInput = z.output<typeof replacementOfferInputSchema>;

export const replacementOfferSchema = replacementOfferInputSchema.extend({
  status: z.enum(["open", "filled", "expired"]),
  acceptedBy: idSchema.nullable()
});
export type ReplacementOffer = z.output<typeof replacementOfferSchema>;

/** An offer as a recipient sees it: with the shift's job and times, and without the other people. */
export const receivedOfferSchema = shiftSummarySchema
  .pick({ jobName: true, jobAddress: true, timezone: true, start: true, end: true })
  .extend(replacementOfferSchema.pick({ id: true, shiftId: true, status: true }).shape);
export type ReceivedOffer = z.output<typeof receivedOfferSchema>;

export const reliefShiftInputSchema = z.object({ id: idSchema, employeeId: idSchema, start: instantSchema });
export type ReliefShiftInput = z.output<typeof reliefShiftInputSchema>;
