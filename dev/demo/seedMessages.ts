import type { Demo } from "./seedOrganisation";

export async function seedMessages(_demo: Demo): Promise<void> {}
