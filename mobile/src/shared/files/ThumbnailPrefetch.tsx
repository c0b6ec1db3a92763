import { useImageUri } from "./useImageUri";

interface ThumbnailPrefetchProps {
  fileId: string;
}

/** Downloads a thumbnail to the recent files, so that it can be shown offline. */
export default function ThumbnailPrefetch({ fileId }: ThumbnailPrefetchProps): null {
  useImageUri(fileId, "thumbnail");
  return null;
}
