import type { Demo } from "./seedOrganisation";

export async function seedInvoices(_demo: Demo): Promise<void> {}
