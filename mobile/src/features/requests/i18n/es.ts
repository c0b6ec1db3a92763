import type { en } from "./en";

export const es: typeof en = {
  request: "Solicitud",
  status: "Estado de la solicitud",
  statuses: {
    submitted: "Enviada",
    acknowledged: "Recibida",
    scheduled: "Programada",
    completed: "Completada",
    declined: "Rechazada"
  },
  kinds: { extra_work: "Trabajo extra", coverage: "Cobertura", supplies: "Suministros", other: "Otro" },
  empty: "Todavía no hay solicitudes",
  emptyHint: "Pide trabajo extra, cobertura o suministros, y sigue aquí la respuesta.",
  emptyFiltered: "No hay solicitudes con este estado",
  emptyFilteredHint: "Quita el filtro para ver las demás.",
  openRequests: "Solicitudes abiertas",
  unacknowledged: "Solicitudes por atender",
  showAll: "Ver todas las solicitudes",
  new: "Nueva solicitud",
  kind: "Tipo",
  description: "Descripción",
  descriptionPlaceholder: "¿Qué necesitas y dónde?",
  neededBy: "Fecha límite",
  neededByDate: "Para el {{date}}",
  overdueSince: "Venció el {{date}}",
  photos: "Fotos",
  submit: "Enviar solicitud",
  fromCustomer: "Del cliente",
  internal: "Solo personal",
  history: "Historial",
  actions: {
    acknowledged: "Marcar recibida",
    scheduled: "Marcar programada",
    completed: "Marcar completada",
    declined: "Rechazar"
  },
  decline: { title: "Rechazar solicitud", reason: "Motivo", reasonHint: "Lo leerá quien hizo la solicitud." },
  errors: {
    needed_by_in_past: "Elige hoy o una fecha posterior.",
    request_status_not_forward: "Otra persona ya avanzó esta solicitud."
  }
};
