import type { ServerFeature } from "../../shared/feature";

export const requestsFeature: ServerFeature = { routes: [] };
