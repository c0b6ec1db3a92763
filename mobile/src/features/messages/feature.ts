import { allowCustomers, allowStaff } from "@crewpost/core/api/access";
import { messageRoutes } from "@crewpost/core/messages/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import { messageReadReducer, messageReadWrite } from "./api/messageReadWrite";
import InboxButton from "./components/InboxButton";
import InboxLink from "./components/InboxLink";
import InboxPrefetch from "./components/InboxPrefetch";
import UnreadMessagesCard from "./components/UnreadMessagesCard";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import InboxMessageScreen from "./screens/InboxMessageScreen";
import InboxScreen from "./screens/InboxScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    messages: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    Inbox: undefined;
    InboxMessage: { messageId: string };
    SentMessageList: undefined;
    SentMessage: { sentMessageId: string };
    ComposeMessage: undefined;
  }
}

const inboxAccess = messageRoutes.listInbox.access;
const senderAccess = messageRoutes.sendMessage.access;

export const messagesFeature: AppFeature = {
  translations: { messages: { en, es } },
  screens: [
    { name: "Inbox", path: "inbox", access: inboxAccess, component: InboxScreen },
    { name: "InboxMessage", path: "inbox/:messageId", access: inboxAccess, component: InboxMessageScreen },
    {
      name: "SentMessageList",
      path: "messages",
      access: senderAccess,
      component: createLazyComponent(() => import("./screens/SentMessageListScreen"))
    },
    {
      name: "SentMessage",
      path: "messages/sent/:sentMessageId",
      access: senderAccess,
      component: createLazyComponent(() => import("./screens/SentMessageScreen"))
    },
    {
      name: "ComposeMessage",
      path: "messages/new",
      access: senderAccess,
      component: createLazyComponent(() => import("./screens/ComposeMessageScreen"))
    }
  ],
  sections: [
    defineSection("today", { order: 20, access: allowStaff(), component: UnreadMessagesCard }),
    defineSection("me", { order: 30, access: allowStaff(), component: InboxLink }),
    defineSection("tabHeader", { order: 50, access: allowCustomers(), component: InboxButton }),
    defineMenuLink("people", {
      order: 60,
      access: senderAccess,
      screen: "SentMessageList",
      icon: "forum",
      titleKey: "messages.title",
      subtitleKey: "messages.subtitle"
    })
  ],
  queuedWrites: [messageReadWrite],
  queueReducers: [messageReadReducer],
  backgroundTasks: [{ access: inboxAccess, component: InboxPrefetch }]
};
