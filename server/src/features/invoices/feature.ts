import type { ServerFeature } from "../../shared/feature";

export const invoicesFeature: ServerFeature = { routes: [] };
