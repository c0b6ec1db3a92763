import type { ServerFeature } from "../../shared/feature";

export const deficienciesFeature: ServerFeature = { routes: [] };
