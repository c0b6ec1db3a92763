import { openApiRoutes } from "@crewpost/core/openApi/routes";
import { allRoutes } from "@crewpost/core/routes";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { buildOpenApiDocument } from "./buildOpenApiDocument";

let document: ReturnType<typeof buildOpenApiDocument> | undefined;

export const openApiFeature: ServerFeature = {
  routes: [bindRoute(openApiRoutes.getDocument, async () => (document ??= buildOpenApiDocument(allRoutes)))]
};
