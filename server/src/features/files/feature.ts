import type { ServerFeature } from "../../shared/feature";

export const filesFeature: ServerFeature = { routes: [] };
