import type { SignatureKind } from "@crewpost/core/inspections/inspectionRules";
import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import type { InspectionSummary } from "@crewpost/core/inspections/schemas";
import { buildSignature } from "@crewpost/core/signatures/signing";
import type { WriteDefinition } from "../../../shared/offline/queuedWrite";
import { defineQueueReducer, type QueueReducer } from "../../../shared/offline/queueReducers";

type SignatureWrite = WriteDefinition<
  typeof inspectionRoutes.signInspection | typeof inspectionRoutes.signOffInspection,
  { member: { id: string; name: string }; jobName: string }
>;

function defineSignatureWrite(kind: SignatureKind, route: SignatureWrite["route"]): SignatureWrite {
  return {
    route,
    lane: "records",
    getOrderKey: ({ params }) => params.id,
    // A refused signature is replaced by signing again, which must not wait behind it.
    continuesAfterRefusal: true,
    describeWrite: ({ body, metadata: { member, jobName } }, t) => ({
      title: t(`inspections.signatures.${kind}.title`),
      lines: [jobName, body.signerName ?? member.name]
    })
  };
}

export const signatureWrites: Record<SignatureKind, SignatureWrite> = {
  signature: defineSignatureWrite("signature", inspectionRoutes.signInspection),
  signOff: defineSignatureWrite("signOff", inspectionRoutes.signOffInspection)
};

function defineSignatureReducers(kind: SignatureKind, change: Partial<InspectionSummary>): QueueReducer[] {
  const definition = signatureWrites[kind];
  return [
    defineQueueReducer(definition, inspectionRoutes.getInspection, {
      applyWrite: (inspection, { params, body, metadata }) =>
        inspection.id === params.id && !inspection[kind]
          ? { ...inspection, ...change, [kind]: buildSignature(body, metadata.member) }
          : inspection
    }),
    defineQueueReducer(definition, inspectionRoutes.listInspections, {
      applyWrite: (page, { params }) => ({
        ...page,
        items: page.items.map((inspection) =>
          inspection.id === params.id ? { ...inspection, ...change } : inspection
        )
      })
    }),
    defineQueueReducer(definition, inspectionRoutes.listAwaitingSignature, {
      applyWrite: (page, { params }) => ({ ...page, items: page.items.filter(({ id }) => id !== params.id) })
    })
  ];
}

export const signatureReducers = [
  ...defineSignatureReducers("signature", { status: "signed" }),
  ...defineSignatureReducers("signOff", { isSignedOff: true })
];
