import { addDays } from "../time/dates";

const expiryWarningDays = 30;

/** Worst first. */
export const credentialStatuses = ["expired", "expiring", "valid"] as const;
export type CredentialStatus = (typeof credentialStatuses)[number];

/**
 * The status on the calendar date `date`. A credential is valid through `expiresOn`.
 * A person's status is that of their earliest `expiresOn`; they are compliant unless it is "expired".
 */
export function getCredentialStatus(expiresOn: string, date: string): CredentialStatus {
  if (expiresOn < date) return "expired";
  return expiresOn <= addDays(date, expiryWarningDays) ? "expiring" : "valid";
}
