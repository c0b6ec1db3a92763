import { build } from "esbuild";
import packageJson from "./package.json" with { type: "json" };

// Workspace sources are bundled; the server's own dependencies load from node_modules.
await build({
  entryPoints: ["src/main.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith("@crewpost/"))
});
