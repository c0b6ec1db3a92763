import type { ServerFeature } from "../../shared/feature";

export const deletionFeature: ServerFeature = { routes: [] };
