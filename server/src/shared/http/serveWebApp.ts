import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance, FastifyReply } from "fastify";
import type { ServerConfig } from "../config/loadConfig";

/** Serves the web build's files, and its `index.html` for every screen under `/app/`. */
export async function serveWebApp(
  app: FastifyInstance,
  { webDirectory, tileUrlTemplate }: ServerConfig
): Promise<void> {
  if (!webDirectory) return;
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", "blob:", "data:", ...(tileUrlTemplate ? [new URL(tileUrlTemplate).origin] : [])],
        connectSrc: ["'self'", "blob:", "data:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", "data:"],
        upgradeInsecureRequests: null
      }
    },
    // A Mapbox token with URL restrictions needs the origin in the Referer header.
    referrerPolicy: { policy: "strict-origin" }
  });
  await app.register(fastifyStatic, {
    root: webDirectory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, filePath) {
      const hasContentHash = /[0-9a-f]{32}[^/]*$/.test(filePath);
      response.setHeader(
        "cache-control",
        hasContentHash ? "public, max-age=31536000, immutable" : "no-cache"
      );
      response.setHeader("vary", "accept-encoding");
    }
  });
  const sendIndex = (_request: unknown, reply: FastifyReply): FastifyReply => reply.sendFile("index.html");
  app.get("/app", sendIndex);
  app.get("/app/*", sendIndex);
}
