import { replacementRoutes } from "@crewpost/core/replacements/routes";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { createReliefShift } from "./createReliefShift";
import { listCandidates } from "./listCandidates";
import { listReceivedOffers } from "./offerQueries";
import { acceptOffer, closeOffers, createOffer, dismissOffer } from "./offerWrites";

export const replacementsFeature: ServerFeature = {
  routes: [
    bindRoute(replacementRoutes.listCandidates, listCandidates),
    bindRoute(replacementRoutes.createReliefShift, (context) =>
      createReliefShift(context, context.params.id, context.body)
    ),
    bindRoute(replacementRoutes.createOffer, (context) => createOffer(context, context.body)),
    bindRoute(replacementRoutes.listReceivedOffers, (context) => listReceivedOffers(context, context.query)),
    bindRoute(replacementRoutes.acceptOffer, (context) => acceptOffer(context, context.params.id)),
    bindRoute(replacementRoutes.dismissOffer, async (context) => {
      await dismissOffer(context, context.params.id);
      return {};
    })
  ],
  listeners: { shiftsChanged: (context, { changes }) => closeOffers(context, changes) }
};
