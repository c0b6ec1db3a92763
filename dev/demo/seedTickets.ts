import type { Demo } from "./seedOrganisation";

export async function seedTickets(_demo: Demo): Promise<void> {}
