import type { ClockJob, Punch } from "@crewpost/core/clock/schemas";
import type { ReactNode } from "react";
import { formatInstant, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useMembership } from "../../../shared/session/useMembership";
import ListRow from "../../../shared/ui/ListRow";
import PunchResult from "./PunchResult";

const icons = { in: "login", end_of_shift: "logout", break: "coffee", travel: "directions-car" } as const;

interface PunchRowProps {
  punch: Punch;
  /** Undefined for a punch that was refused as out of scope. */
  job: ClockJob | undefined;
  showsJobName: boolean;
}

export default function PunchRow({ punch, job, showsJobName }: PunchRowProps): ReactNode {
  const t = useTranslate();
  const { organisation } = useMembership();
  const kind = punch.outReason ?? "in";
  return (
    <ListRow
      isPlain
      icon={icons[kind]}
      tone={punch.status === "accepted" ? "neutral" : "danger"}
      title={t(`clock.punches.${kind}`)}
      subtitle={joinDetails(
        formatInstant(punch.at, (job ?? organisation).timezone),
        showsJobName && job?.name
      )}
    >
      <PunchResult punch={punch} />
    </ListRow>
  );
}
