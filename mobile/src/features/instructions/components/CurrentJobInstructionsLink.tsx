import type { ReactNode } from "react";
import { useHasAccess } from "../../../shared/session/useMembership";
import { instructionRoutes } from "@crewpost/core/instructions/routes";
import { useTimeClock } from "../../clock/api/useTimeClock";
import InstructionsLink from "./InstructionsLink";

/** Links to the instructions of the job that the clock shows. */
export default function CurrentJobInstructionsLink(): ReactNode {
  const canRead = useHasAccess(instructionRoutes.getInstructions.access);
  const { data: timeClock } = useTimeClock();
  if (!canRead || !timeClock?.job) return null;
  return <InstructionsLink jobId={timeClock.job.id} isClockedOut={timeClock.state.kind !== "working"} />;
}
