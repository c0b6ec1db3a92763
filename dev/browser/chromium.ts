import type { LaunchOptions } from "@playwright/test";
import which from "which";

const executableNames = ["chromium", "chromium-browser", "google-chrome"];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    executableNames.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(
      `none of ${executableNames.join(", ")} is on PATH; install Chromium or set CHROMIUM_PATH`
    );
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
