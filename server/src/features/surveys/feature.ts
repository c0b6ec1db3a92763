import type { ServerFeature } from "../../shared/feature";

export const surveysFeature: ServerFeature = { routes: [] };
