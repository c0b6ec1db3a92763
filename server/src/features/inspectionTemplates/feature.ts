import type { ServerFeature } from "../../shared/feature";

export const inspectionTemplatesFeature: ServerFeature = { routes: [] };
