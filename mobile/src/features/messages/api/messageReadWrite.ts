import { messageRoutes } from "@crewpost/core/messages/routes";
import type { WriteDefinition } from "../../../shared/offline/queuedWrite";
import { defineQueueReducer } from "../../../shared/offline/queueReducers";

export const messageReadWrite: WriteDefinition<typeof messageRoutes.markMessageRead, { senderName: string }> =
  {
    route: messageRoutes.markMessageRead,
    lane: "records",
    getOrderKey: ({ params }) => params.id,
    describeWrite: ({ metadata }, t) => ({
      title: t("messages.inbox.markedRead"),
      lines: [metadata.senderName]
    })
  };

export const messageReadReducer = defineQueueReducer(messageReadWrite, messageRoutes.listInbox, {
  applyWrite: (page, { params, body }) => ({
    ...page,
    items: page.items.map((message) =>
      message.id === params.id ? { ...message, readAt: message.readAt ?? body.deviceTime } : message
    )
  })
});
