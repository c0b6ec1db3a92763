import type { ServerFeature } from "../../shared/feature";

export const payFeature: ServerFeature = { routes: [] };
