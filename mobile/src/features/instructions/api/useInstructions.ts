import { instructionRoutes } from "@crewpost/core/instructions/routes";
import type { SiteInstructions } from "@crewpost/core/instructions/schemas";
import { type ApiQuery, useApiQuery } from "../../../shared/api/useApiQuery";

export function useInstructions(jobId: string): ApiQuery<SiteInstructions> {
  return useApiQuery(instructionRoutes.getInstructions, { params: { jobId } });
}
