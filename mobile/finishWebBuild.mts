// Adds the service worker and compressed copies to the exported web build.
import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { generateSW } from "workbox-build";

const outputDirectory = "dist";

const { warnings } = await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ["**/*.{html,js,css,ttf,png,ico,webmanifest}"],
  // The default ignores node_modules, which is part of the fonts' paths.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  navigateFallback: "/index.html",
  navigateFallbackAllowlist: [/^\/app\b/],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: path.join(outputDirectory, "service-worker.js")
});
if (warnings.length > 0) throw new Error(`the service worker is incomplete: ${warnings.join("; ")}`);

const compressibleNames = (await readdir(outputDirectory, { recursive: true })).filter((name) =>
  /[0-9a-f]{32}\.(js|css|ttf)$/.test(name)
);
await Promise.all(
  compressibleNames.map(async (name) => {
    const filePath = path.join(outputDirectory, name);
    const content = await readFile(filePath);
    await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
    await writeFile(
      `${filePath}.br`,
      await promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } })
    );
  })
);
