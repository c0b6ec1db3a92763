import { requestRoutes } from "@crewpost/core/requests/routes";
import {
  ticketCustomerAccess,
  ticketPricingAccess,
  ticketStaffAccess,
  ticketWorkAccess
} from "@crewpost/core/tickets/permissions";
import { ticketRoutes } from "@crewpost/core/tickets/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { defineSection } from "../../shared/registry/sections";
import { ticketCreateWrite, ticketEditWrite, ticketReducers, ticketSignWrite } from "./api/ticketWrites";
import JobTicketsCard from "./components/JobTicketsCard";
import TicketPrefetch from "./components/TicketPrefetch";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import NewTicketScreen from "./screens/NewTicketScreen";
import TicketEditorScreen from "./screens/TicketEditorScreen";
import TicketListScreen from "./screens/TicketListScreen";
import TicketScreen from "./screens/TicketScreen";
import TicketSignatureScreen from "./screens/TicketSignatureScreen";
import TicketsTabScreen from "./screens/TicketsTabScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    tickets: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    TicketList: { jobId?: string } | undefined;
    NewTicket: { jobId?: string } | undefined;
    NewBillableTicket: { jobId?: string } | undefined;
    Ticket: { ticketId: string };
    TicketEditor: { ticketId: string };
    TicketSignature: { ticketId: string };
  }
}

const { listTickets, getTicket, editTicket, signTicket } = ticketRoutes;

export const ticketsFeature: AppFeature = {
  translations: { tickets: { en, es } },
  tabs: [
    {
      key: "Tickets",
      component: TicketsTabScreen,
      access: [...ticketStaffAccess, ...requestRoutes.listRequests.access]
    }
  ],
  screens: [
    {
      name: "TicketList",
      path: "tickets/list",
      access: listTickets.access,
      component: TicketListScreen
    },
    { name: "NewTicket", path: "tickets/new", access: ticketWorkAccess, component: NewTicketScreen },
    {
      name: "NewBillableTicket",
      path: "tickets/new-billable",
      access: ticketPricingAccess,
      component: NewTicketScreen
    },
    { name: "Ticket", path: "tickets/:ticketId", access: getTicket.access, component: TicketScreen },
    {
      name: "TicketEditor",
      path: "tickets/:ticketId/edit",
      access: editTicket.access,
      component: TicketEditorScreen
    },
    {
      name: "TicketSignature",
      path: "tickets/:ticketId/sign",
      access: signTicket.access,
      component: TicketSignatureScreen
    }
  ],
  sections: [
    defineSection("jobDetail", { order: 50, access: ticketStaffAccess, component: JobTicketsCard }),
    defineMenuLink("siteLinks", {
      order: 10,
      access: ticketCustomerAccess,
      screen: "TicketList",
      icon: "assignment",
      titleKey: "common.tabs.Tickets",
      subtitleKey: "tickets.customerLinkHint"
    })
  ],
  queuedWrites: [ticketCreateWrite, ticketEditWrite, ticketSignWrite],
  queueReducers: ticketReducers,
  backgroundTasks: [{ access: listTickets.access, component: TicketPrefetch }]
};
