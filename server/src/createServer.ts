import { randomUUID } from "node:crypto";
import { HttpError } from "@crewpost/core/api/errors";
import { serverTimeHeader } from "@crewpost/core/api/realtime";
import { allRoutes } from "@crewpost/core/routes";
import fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { serverFeatures } from "./features/serverFeatures";
import { closeDependencies, type ServerDependencies } from "./shared/dependencies";
import { createErrorHandler } from "./shared/http/createErrorHandler";
import { registerRoutes } from "./shared/http/registerRoutes";
import { serveWebApp } from "./shared/http/serveWebApp";
import { sendMailTask } from "./shared/mail/sendMailTask";
import { sendPushTask } from "./shared/push/notifyMembers";
import { serveRealtime } from "./shared/realtime/serveRealtime";
import { maintainQueueTask } from "./shared/tasks/maintainQueueTask";
import { startWorker } from "./shared/tasks/startWorker";

/** Builds the API, the realtime socket and the task worker on a migrated database. Closing it also closes `dependencies`. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { config, clock } = dependencies;
  const app = fastify({
    loggerInstance: dependencies.logger as FastifyBaseLogger,
    // The built-in request log includes query strings.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: config.trustProxy,
    requestTimeout: 5 * 60_000
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(
    createErrorHandler(Object.assign({}, ...serverFeatures.map((feature) => feature.constraintErrors)))
  );
  app.setNotFoundHandler(({ method }) => {
    throw new HttpError(404, "route_not_found", `no ${method} route matches this path`);
  });
  app.addHook("onResponse", ({ log, method, routeOptions }, reply, done) => {
    log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime)
      },
      "request"
    );
    done();
  });

  app.register(async (api) => {
    api.addHook("onSend", (request, reply, _payload, done) => {
      reply.headers({
        "cache-control": "no-store",
        "x-content-type-options": "nosniff",
        [serverTimeHeader]: clock.getInstant(),
        "x-request-id": request.id
      });
      // A kept-alive connection would delay shutdown after its last request has finished.
      if (!app.server.listening) reply.header("connection", "close");
      done();
    });
    registerRoutes(api, allRoutes, serverFeatures, dependencies);
  });
  app.register((scope) => serveRealtime(scope, dependencies));
  app.register((scope) => serveWebApp(scope, config));

  const featureTasks = serverFeatures.flatMap((feature) => feature.tasks ?? []);
  const worker = await startWorker(
    [maintainQueueTask, sendMailTask, sendPushTask, ...featureTasks],
    dependencies
  );
  app.addHook("onClose", async () => {
    await worker.stop();
    await closeDependencies(dependencies);
  });
  return app;
}
