import type { Demo } from "./seedOrganisation";

export async function seedRequests(_demo: Demo): Promise<void> {}
