import { getPresence, type Presence } from "@crewpost/core/location/geofence";
import type { ReactNode } from "react";
import { formatDistance } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import type { Tone } from "../../../shared/theme/theme";
import Badge from "../../../shared/ui/Badge";
import type { IconName } from "../../../shared/ui/Icon";

const appearances: Record<Presence | "checking", { tone: Tone; icon: IconName }> = {
  checking: { tone: "neutral", icon: "location-searching" },
  on_site: { tone: "success", icon: "check-circle" },
  off_site: { tone: "warning", icon: "wrong-location" },
  unverified: { tone: "warning", icon: "location-disabled" }
};

interface PresenceBadgeProps {
  /** A punch or a geofence result; undefined while the position is being read. */
  result: { flags: readonly string[]; distanceMeters: number | null } | undefined;
}

export default function PresenceBadge({ result }: PresenceBadgeProps): ReactNode {
  const t = useTranslate();
  const presence = result ? getPresence(result.flags) : "checking";
  const distance = result?.distanceMeters == null ? null : formatDistance(result.distanceMeters);
  // A deletion request erases the distance but keeps the flag.
  const label =
    presence === "off_site" && !distance
      ? t("clock.flags.outside_geofence")
      : t(`clock.presence.${presence}`, { distance });
  return <Badge {...appearances[presence]} label={label} />;
}
