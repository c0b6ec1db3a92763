// Writes the Kysely types of the migrated schema. With --verify, fails if the committed file differs.
import { fileURLToPath } from "node:url";
import { createDatabase } from "@crewpost/server/shared/database/database";
import { createLogger } from "@crewpost/server/shared/logging/createLogger";
import { generate, PostgresDialect } from "kysely-codegen";
import { createTemporaryDatabase } from "../database/createTemporaryDatabase";

const temporaryDatabase = await createTemporaryDatabase();
const { db, pool } = createDatabase(temporaryDatabase.url, createLogger("error"));
try {
  await generate({
    db: db.withoutPlugins(),
    dialect: new PostgresDialect(),
    camelCase: true,
    includePattern: "public.*",
    typeMapping: {
      timestamptz: "string",
      date: "string",
      numeric: "string",
      int8: "number",
      jsonb: "unknown"
    },
    customImports: { Grant: "@crewpost/core/api/access", PunchFlag: "@crewpost/core/clock/schemas" },
    overrides: {
      columns: {
        "jobs.sort_name": "Generated<string>",
        "memberships.grants": "Grant[]",
        "memberships.sort_name": "Generated<string>",
        "punches.flags": "PunchFlag[]"
      }
    },
    outFile: fileURLToPath(new URL("../../server/src/shared/database/schema.generated.ts", import.meta.url)),
    verify: process.argv.includes("--verify")
  });
} finally {
  await pool.end();
  await temporaryDatabase.drop();
}
