import type { ReactNode } from "react";
import ThumbnailPrefetch from "../../../shared/files/ThumbnailPrefetch";
import { useAssignedDeficiencies } from "../api/useAssignedDeficiencies";

const maxThumbnailCount = 20;

/** Keeps the member's own deficiencies cached, with the before photos of those that are due first. */
export default function DeficiencyPrefetch(): ReactNode {
  const photoIds = useAssignedDeficiencies().data?.items.flatMap(({ beforePhotoId }) => beforePhotoId ?? []);
  return photoIds
    ?.slice(0, maxThumbnailCount)
    .map((fileId) => <ThumbnailPrefetch key={fileId} fileId={fileId} />);
}
