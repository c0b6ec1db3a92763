import type { ServerFeature } from "../../shared/feature";

export const complianceFeature: ServerFeature = { routes: [] };
