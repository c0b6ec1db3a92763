import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createInterface } from "node:readline";

export interface ServerProcess {
  url: string;
  process: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** As in `npm start`. */
const heapLimitArgument = "--max-old-space-size=400";
const sourceEntryArguments = ["--import", "tsx", "server/src/main.ts"];

/** Runs the production entry point in its own process, on a free loopback port unless `settings` has a PORT. */
export async function startServerProcess(
  settings: { DATABASE_URL: string; SMTP_URL: string } & Record<string, string>,
  nodeArguments: readonly string[] = sourceEntryArguments
): Promise<ServerProcess> {
  const childProcess = spawn(process.execPath, [heapLimitArgument, ...nodeArguments], {
    cwd: new URL("../..", import.meta.url),
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT: "0",
      PUBLIC_URL: "http://localhost",
      MAIL_FROM: "no-reply@crewpost.test",
      ...settings
    },
    stdio: ["ignore", "pipe", "inherit"]
  });
  const exit = once(childProcess, "exit");

  let url: string | undefined;
  const lines = createInterface(childProcess.stdout);
  for await (const line of lines) {
    url = /Server listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) break;
  }
  lines.close();
  if (!url) throw new Error(`server process exited with ${(await exit).join(" ")} before listening`);
  childProcess.stdout.resume();

  return {
    url,
    process: childProcess,
    async stop(signal = "SIGTERM") {
      childProcess.kill(signal);
      await exit;
    }
  };
}

/** The process's peak resident memory since it started. Linux only. */
export function getPeakMemoryMb({ process: { pid } }: ServerProcess): number {
  return Math.round(Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, "utf8"))?.[1]) / 1024);
}
