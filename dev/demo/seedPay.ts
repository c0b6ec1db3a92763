import type { Demo } from "./seedOrganisation";

export async function seedPay(_demo: Demo): Promise<void> {}
