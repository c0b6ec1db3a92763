import type { Demo } from "./seedOrganisation";

export async function seedInstructions(_demo: Demo): Promise<void> {}
