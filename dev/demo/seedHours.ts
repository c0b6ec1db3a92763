import type { Demo } from "./seedOrganisation";

export async function seedHours(_demo: Demo): Promise<void> {}
