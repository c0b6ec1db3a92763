import type { ServerFeature } from "../../shared/feature";

export const scheduledWorkFeature: ServerFeature = { routes: [] };
