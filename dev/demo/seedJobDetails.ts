import type { Demo } from "./seedOrganisation";

export async function seedJobDetails(_demo: Demo): Promise<void> {}
