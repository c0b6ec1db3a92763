import { replacementRoutes } from "@crewpost/core/replacements/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useNow } from "../../../shared/device/useNow";
import OfferCard from "./OfferCard";

export default function ReceivedOffers(): ReactNode {
  const now = useNow();
  const { data, refetch } = useApiQuery(replacementRoutes.listReceivedOffers, { query: {} });
  return data?.items
    .filter(({ start }) => start > now)
    .map((offer) => <OfferCard key={offer.id} offer={offer} onAnswered={refetch} />);
}
