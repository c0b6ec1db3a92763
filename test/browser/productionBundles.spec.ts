import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { testLogins, testPassword } from "@crewpost/dev/testLogins";
import { expect, test } from "@playwright/test";

const devMarkers = [
  testPassword,
  testLogins.employee.email,
  "Development controls",
  "Development inbox",
  "EXPO_PUBLIC_DEV_API_URL",
  "Lakefront Building"
];

for (const directory of ["server/dist", "mobile/dist"]) {
  test(`${directory} contains nothing from dev/`, () => {
    const bundleNames = readdirSync(directory, { recursive: true }).filter((name) => name.endsWith(".js"));
    const source = bundleNames.map((name) => readFileSync(path.join(directory, name), "utf8")).join("\n");
    expect(source.includes("/auth/magic/verify")).toBe(true);
    expect(devMarkers.filter((marker) => source.includes(marker))).toEqual([]);
  });
}
