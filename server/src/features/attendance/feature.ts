import type { ServerFeature } from "../../shared/feature";

export const attendanceFeature: ServerFeature = { routes: [] };
