import type { LocationReading } from "@crewpost/core/location/geofence";
import { formatDistance } from "../../../shared/i18n/format";
import type { Translate } from "../../../shared/i18n/translation";

/** Why a position is not verified, or null if it is usable. */
export function describeLocationProblem(
  flags: readonly string[],
  { locationError, accuracyM }: LocationReading,
  t: Translate
): string | null {
  if (flags.includes("no_location")) return t(`clock.locationReasons.${locationError ?? "no_location"}`);
  if (flags.includes("mock_location")) return t("clock.locationReasons.mock_location");
  return flags.includes("low_accuracy")
    ? t("clock.locationReasons.low_accuracy", { accuracy: formatDistance(accuracyM ?? 0) })
    : null;
}
