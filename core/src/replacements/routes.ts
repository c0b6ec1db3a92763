import { allowStaff } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, emptyResponseSchema, type Topic } from "../api/route";
import { credentialTopic } from "../compliance/routes";
import { membershipTopic } from "../memberships/routes";
import { ownShiftTopic, shiftTopic } from "../schedule/routes";
import { shiftSchema } from "../schedule/schemas";
import { createTextSchema } from "../values/fields";
import {
  receivedOfferSchema,
  reliefShiftInputSchema,
  replacementCandidateSchema,
  replacementOfferInputSchema,
  replacementOfferSchema
} from "./schemas";

const managerAccess = allowStaff("replacements");

export const offerTopic: Topic = { name: "replacementOffers", access: managerAccess };

export const replacementRoutes = {
  listCandidates: defineRoute({
    method: "GET",
    path: "/shifts/:id/candidates",
    summary: "Ranks the staff who are free for a shift: compliant first, then by fewest weekly hours",
    access: managerAccess,
    query: pageQuerySchema.extend({ search: createTextSchema(200, 0).optional() }),
    response: createPageSchema(replacementCandidateSchema),
    topics: [shiftTopic, offerTopic, membershipTopic, credentialTopic]
  }),
  createReliefShift: defineRoute({
    method: "POST",
    path: "/shifts/:id/relief",
    summary: "Gives the rest of a started shift to another employee as a new shift",
    access: managerAccess,
    body: reliefShiftInputSchema,
    status: 201,
    idempotent: true,
    response: shiftSchema,
    topics: [shiftTopic, ownShiftTopic]
  }),
  createOffer: defineRoute({
    method: "POST",
    path: "/replacement-offers",
    summary: "Offers a shift to employees until it starts",
    access: managerAccess,
    body: replacementOfferInputSchema,
    status: 201,
    idempotent: true,
    response: replacementOfferSchema,
    topics: [offerTopic]
  }),
  listReceivedOffers: defineRoute({
    method: "GET",
    path: "/replacement-offers",
    summary: "Lists the open and filled offers that the caller has received for shifts that have not started",
    access: allowStaff(),
    query: pageQuerySchema,
    response: createPageSchema(receivedOfferSchema),
    topics: [offerTopic]
  }),
  acceptOffer: defineRoute({
    method: "POST",
    path: "/replacement-offers/:id/accept",
    summary: "Assigns the shift to the caller if they are the first to accept",
    access: allowStaff(),
    response: receivedOfferSchema,
    topics: [offerTopic, shiftTopic, ownShiftTopic]
  }),
  dismissOffer: defineRoute({
    method: "POST",
    path: "/replacement-offers/:id/dismiss",
    summary: "Removes an offer from the caller's list, which declines it if it is open",
    access: allowStaff(),
    response: emptyResponseSchema,
    topics: [offerTopic]
  })
};
