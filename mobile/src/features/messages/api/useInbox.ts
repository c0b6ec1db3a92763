import { messageRoutes } from "@crewpost/core/messages/routes";
import type { InboxMessage } from "@crewpost/core/messages/schemas";
import { type ApiQuery, useApiQuery, usePagedList } from "../../../shared/api/useApiQuery";

export function useInbox(): ReturnType<typeof usePagedList<typeof messageRoutes.listInbox>> {
  return usePagedList(messageRoutes.listInbox, { query: {} });
}

export function useUnreadMessages(): InboxMessage[] {
  return useInbox().data?.items.filter(({ readAt }) => readAt === null) ?? [];
}

/** Takes the message from the cached inbox, so that it opens offline, and asks the server only if it is not there. */
export function useInboxMessage(id: string): ApiQuery<InboxMessage> {
  const inbox = useInbox();
  const listedMessage = inbox.data?.items.find((message) => message.id === id);
  const query = useApiQuery(messageRoutes.getInboxMessage, listedMessage ? null : { params: { id } });
  return listedMessage ? { ...inbox, data: listedMessage } : query;
}
