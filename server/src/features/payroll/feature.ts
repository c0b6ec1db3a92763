import type { ServerFeature } from "../../shared/feature";

export const payrollFeature: ServerFeature = { routes: [] };
