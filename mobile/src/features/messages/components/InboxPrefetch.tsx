import { useInbox } from "../api/useInbox";

export default function InboxPrefetch(): null {
  useInbox();
  return null;
}
