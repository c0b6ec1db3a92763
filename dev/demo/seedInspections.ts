import type { Demo } from "./seedOrganisation";

export async function seedInspections(_demo: Demo): Promise<void> {}
