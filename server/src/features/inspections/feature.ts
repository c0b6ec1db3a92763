import type { ServerFeature } from "../../shared/feature";

export const inspectionsFeature: ServerFeature = { routes: [] };
