import type { ServerFeature } from "../../shared/feature";

export const messagesFeature: ServerFeature = { routes: [] };
