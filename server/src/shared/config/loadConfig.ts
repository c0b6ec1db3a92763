import { isLoopbackUrl } from "@crewpost/core/api/urls";
import { createOptionalSchema } from "@crewpost/core/values/fields";
import { z } from "zod";
import { webBuildDirectory } from "../../paths";

export interface ServerConfig {
  /** The origin that mailed links point to. */
  publicUrl: string;
  trustProxy: boolean | string;
  /** A 512-pixel tile URL with `{z}`, `{x}` and `{y}`, or null when there is no tile source. */
  tileUrlTemplate: string | null;
  /** Null serves the API alone. */
  webDirectory: string | null;
}

export interface ProductionConfig extends ServerConfig {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
}

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, abort: true, error: `must be set to a URL such as ${example}` });
}

function isAddressList(text: string): boolean {
  const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
  return text.split(",").every((address) => addressSchema.safeParse(address.trim()).success);
}

const environmentSchema = z.object({
  DATABASE_URL: z.string("must be set").regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  PUBLIC_URL: createUrlSchema(/^https?$/, "https://crewpost.example.com")
    .refine(
      (url) => url.startsWith("https:") || isLoopbackUrl(url),
      "must use https unless its host is loopback"
    )
    .refine((url) => new URL(url).pathname === "/", "must not have a path"),
  SMTP_URL: createUrlSchema(/^smtps?$/, "smtps://user:password@mail.example.com").refine(
    (url) =>
      isLoopbackUrl(url) || !/[?&](requireTLS|ignoreTLS|opportunisticTLS|tls\.rejectUnauthorized)=/.test(url),
    "must not override TLS options unless its host is loopback"
  ),
  MAIL_FROM: z.string("must be set").includes("@", "must contain an e-mail address"),
  HOST: createOptionalSchema(z.string()),
  PORT: createOptionalSchema(z.coerce.number("must be a port number").int().min(0).max(65535)),
  TRUST_PROXY: createOptionalSchema(
    z.union([
      z.stringbool(),
      z.string().refine(isAddressList, "must be true, false or a list of IP addresses and CIDR ranges")
    ])
  ),
  MAPBOX_ACCESS_TOKEN: createOptionalSchema(
    z.string().startsWith("pk.", "must be a public token (pk.…), because phones receive it")
  )
});

/** Throws an error with one line for each invalid setting. */
export function loadConfig(environment: NodeJS.ProcessEnv): ProductionConfig {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      result.error.issues.map((issue) => `${issue.path.join(".")} ${issue.message}`).join("\n")
    );
  }
  const settings = result.data;
  return {
    databaseUrl: settings.DATABASE_URL,
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    host: settings.HOST ?? "127.0.0.1",
    port: settings.PORT ?? 3000,
    // Trusting every hop would let a client choose its own address, so "true" trusts private networks only.
    trustProxy:
      settings.TRUST_PROXY === true ? "loopback,linklocal,uniquelocal" : (settings.TRUST_PROXY ?? false),
    tileUrlTemplate:
      settings.MAPBOX_ACCESS_TOKEN &&
      `https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/512/{z}/{x}/{y}@2x?access_token=${settings.MAPBOX_ACCESS_TOKEN}`,
    webDirectory: webBuildDirectory
  };
}
