// `npm run dev`: the API with stand-ins and demo data, and the app's development server.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { serverTimeHeader } from "@crewpost/core/api/realtime";
import cors from "@fastify/cors";
import { devDatabaseUrl } from "../database/databaseAdmin";
import { prepareDevDatabase } from "../database/prepareDevDatabase";
import { ensureUpcomingShift } from "../demo/ensureUpcomingShift";
import { inboxPagePath, serveInboxPage } from "../fakes/serveInboxPage";
import { mapTilePathTemplate } from "../fakes/serveMapTiles";
import { testLogins, testPassword } from "../testLogins";
import { startLocalServer } from "./startLocalServer";

const upcomingShiftIntervalMs = 5 * 60_000;

const { values: flags } = parseArgs({
  options: {
    lan: { type: "boolean" },
    reset: { type: "boolean" },
    "api-port": { type: "string", default: "3000" },
    "app-port": { type: "string", default: "8081" }
  }
});

function exitWithMessage({ message }: Error): never {
  console.error(message);
  return process.exit(1);
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  return (
    lanInterface?.address ??
    exitWithMessage(new Error("--lan needs a network interface with an IPv4 address"))
  );
}

async function assertPortAvailable(flagName: "api-port" | "app-port"): Promise<void> {
  const listener = createServer().listen(Number(flags[flagName]), "localhost");
  await once(listener, "listening").catch(({ code }) => {
    throw new Error(
      `Port ${flags[flagName]} is unavailable (${code}). Use npm run dev -- --${flagName} <port>`
    );
  });
  await once(listener.close(), "close");
}

const hostname = flags.lan ? getLanAddress() : "localhost";
const apiUrl = `http://${hostname}:${flags["api-port"]}`;
const appUrl = `http://${hostname}:${flags["app-port"]}`;

await Promise.all([assertPortAvailable("api-port"), assertPortAvailable("app-port")]).catch(exitWithMessage);
await prepareDevDatabase(devDatabaseUrl, flags.reset).catch(exitWithMessage);

const server = await startLocalServer({
  databaseUrl: devDatabaseUrl,
  host: flags.lan ? "0.0.0.0" : "localhost",
  port: Number(flags["api-port"]),
  config: { publicUrl: appUrl, tileUrlTemplate: apiUrl + mapTilePathTemplate },
  extendApp(app, inbox) {
    app.register(cors, {
      methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
      exposedHeaders: [serverTimeHeader, "content-disposition"]
    });
    serveInboxPage(app, inbox);
  }
}).catch(exitWithMessage);
await ensureUpcomingShift(server);
setInterval(ensureUpcomingShift, upcomingShiftIntervalMs, server).unref();

const expoCliPath = createRequire(import.meta.url).resolve("expo/bin/cli");
const expoProcess = spawn(
  process.execPath,
  [expoCliPath, "start", flags.lan ? "--lan" : "--localhost", "--port", flags["app-port"]],
  {
    cwd: new URL("..", import.meta.url),
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      EXPO_PUBLIC_DEV_API_URL: apiUrl,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1"
    }
  }
);
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expoProcess.kill());

const loginLines = Object.entries(testLogins).map(([role, { email }]) => `  ${role.padEnd(12)}${email}`);
console.log(`
Crewpost is starting. The app's first load takes a minute while it is bundled.

  App         ${appUrl}/app/${flags.lan ? `\n  Expo Go     exp://${hostname}:${flags["app-port"]}` : ""}
  API         ${apiUrl}
  Mail inbox  ${apiUrl}${inboxPagePath}

Test logins, all with the password ${testPassword}
${loginLines.join("\n")}
`);

const [exitCode] = await once(expoProcess, "exit");
await server.stop();
process.exitCode = exitCode ?? 0;
