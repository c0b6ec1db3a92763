// `src/` and `dist/` are at the same depth, so these paths hold for the source and for the bundle.
import { fileURLToPath } from "node:url";

export const migrationsDirectory = fileURLToPath(new URL("../migrations", import.meta.url));
export const webBuildDirectory = fileURLToPath(new URL("../../mobile/dist", import.meta.url));
