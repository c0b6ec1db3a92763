import type { ServerFeature } from "../../shared/feature";

export const hoursFeature: ServerFeature = { routes: [] };
