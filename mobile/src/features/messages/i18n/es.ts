import type { en } from "./en";

export const es: typeof en = {
  title: "Mensajes",
  subtitle: "Escribe a sitios, roles o personas",
  message: "Mensaje",
  inbox: {
    title: "Buzón",
    unreadCount_one: "{{count}} mensaje sin leer",
    unreadCount_other: "{{count}} mensajes sin leer",
    unread: "Sin leer",
    open: "Abrir el buzón",
    empty: "Aún no hay mensajes",
    emptyHint: "Aquí aparecerán los mensajes de {{organisation}}.",
    markedRead: "Mensaje marcado como leído"
  },
  sent: {
    title: "Mensaje enviado",
    empty: "Aún no has enviado mensajes",
    emptyHint: "Escribe a un sitio, a un rol o a ciertas personas, y mira quién lo leyó.",
    readCount: "Leído por {{readCount}} de {{recipientCount}}",
    recipients: "Destinatarios",
    filters: { unread: "Sin leer", read: "Leído" },
    emptyByFilter: { unread: "Todos lo leyeron", read: "Nadie lo ha leído aún" }
  },
  compose: {
    title: "Nuevo mensaje",
    to: "Enviar a",
    jobs: "Sitios",
    allJobs: "Todos tus sitios",
    roles: "Roles",
    crewRoles: "Empleados y supervisores",
    rolesHint: "Los clientes solo lo reciben si eliges su rol o sus nombres.",
    people: "Personas",
    peopleHint: "Lo reciben además de los sitios y roles de arriba.",
    chooseRecipients: "Elige sitios, roles o personas.",
    recipientCount_one: "Le llegará a {{count}} persona",
    recipientCount_other: "Les llegará a {{count}} personas",
    customerCount_one: "{{count}} es cliente",
    customerCount_other: "{{count}} son clientes",
    send: "Enviar",
    sent_one: "Enviado a {{count}} persona",
    sent_other: "Enviado a {{count}} personas"
  },
  errors: { no_recipients: "Nadie recibiría este mensaje. Elige sitios, roles o personas." }
};
