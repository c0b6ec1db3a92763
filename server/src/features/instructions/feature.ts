import type { ServerFeature } from "../../shared/feature";

export const instructionsFeature: ServerFeature = { routes: [] };
