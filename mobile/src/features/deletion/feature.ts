import type { AppFeature } from "../../shared/registry/appFeature";

export const deletionFeature: AppFeature = {};
