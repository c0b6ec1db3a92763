import type { ServerFeature } from "../../shared/feature";

export const ticketsFeature: ServerFeature = { routes: [] };
