import type { Demo } from "./seedOrganisation";

export async function seedSchedule(_demo: Demo): Promise<void> {}
