import type { ServerFeature } from "../../shared/feature";

export const replacementsFeature: ServerFeature = { routes: [] };
