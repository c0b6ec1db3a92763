import type { Demo } from "./seedOrganisation";

export async function seedCompliance(_demo: Demo): Promise<void> {}
