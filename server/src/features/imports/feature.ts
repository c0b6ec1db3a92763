import type { ServerFeature } from "../../shared/feature";

export const importsFeature: ServerFeature = { routes: [] };
