import { useAssignedDeficiencies } from "../api/useAssignedDeficiencies";

/** Keeps the member's own deficiencies cached, whichever screen is open. */
export default function DeficiencyPrefetch(): null {
  useAssignedDeficiencies();
  return null;
}
