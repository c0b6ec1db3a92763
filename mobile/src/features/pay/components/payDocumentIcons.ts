import type { PayDocumentKind } from "@crewpost/core/pay/schemas";
import type { IconName } from "../../../shared/ui/Icon";

export const payDocumentIcons: Record<PayDocumentKind, IconName> = {
  paystub: "payments",
  w2: "account-balance"
};
