import type { Demo } from "./seedOrganisation";

export async function seedSurveys(_demo: Demo): Promise<void> {}
