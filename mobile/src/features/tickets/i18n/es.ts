import type { en } from "./en";

export const es: typeof en = {
  ticket: "Orden",
  numbered: "Orden #{{number}}",
  numberPending: "Número pendiente",
  view: "Mostrar",
  filter: "Estado de la orden",
  statuses: {
    draft: "Borrador",
    open: "Abierta",
    completed: "Completada",
    signed: "Firmada",
    cancelled: "Cancelada"
  },
  empty: "Todavía no hay órdenes",
  emptyHint: "Crea una orden para registrar trabajo extra, con fotos y la firma del cliente.",
  customerEmptyHint: "El trabajo completado aparece aquí para que lo revises y lo firmes.",
  customerLinkHint: "Trabajo completado y firmado",
  emptyFiltered: "No hay órdenes con este estado",
  emptyFilteredHint: "Quita el filtro para ver las demás.",
  openTickets: "Órdenes abiertas",
  showAll: "Ver todas las órdenes",
  new: "Nueva orden",
  newBillable: "Nueva orden facturable",
  edit: "Editar orden",
  job: "Sitio",
  title: "Título",
  titlePlaceholder: "¿Cuál es el trabajo?",
  startedBy: "Creada por {{name}} · {{time}}",
  completedAt: "Completada el {{time}}",
  tasks: "Tareas",
  task: "Tarea {{number}}",
  addTask: "Agregar tarea",
  removeTask: "Quitar la tarea {{number}}",
  taskProgress: "{{done}} de {{total}} hechas",
  notes: "Notas",
  notesHint: "El cliente las lee antes de firmar.",
  photos: "Fotos",
  charges: "Cargos",
  billable: "Facturable",
  billableHint: "El cliente paga aparte por este trabajo.",
  notBillable: "No facturable",
  line: "Concepto {{number}}",
  linePlaceholder: "Trabajo o material",
  addLine: "Agregar concepto",
  removeLine: "Quitar el concepto {{number}}",
  qty: "Cantidad",
  rate: "Tarifa",
  total: "Total",
  actions: { start: "Empezar", complete: "Completar", reopen: "Reabrir", cancel: "Cancelar orden" },
  confirmComplete: {
    title: "¿Completar esta orden?",
    keepOpen: "Todavía no",
    message_one: "Falta marcar {{count}} tarea.",
    message_other: "Falta marcar {{count}} tareas."
  },
  confirmPhotoRemoval: { title: "¿Quitar esta foto?", message: "Se quita de la orden para todos." },
  confirmCancel: {
    title: "¿Cancelar esta orden?",
    message: "Conserva su número, y ya no se podrá cambiar ni firmar.",
    keep: "Conservar orden"
  },
  signature: {
    title: "Firma",
    collect: "Pedir firma",
    sign: "Firmar orden",
    awaiting: "Dale el teléfono al cliente para que firme. También puede firmar desde su app.",
    statement: "Confirmo que se realizó “{{title}}”.",
    billableStatement: "Confirmo que se realizó “{{title}}” y acepto el cargo de {{total}}.",
    saved: "Orden firmada",
    readOnly: "Una orden firmada no se puede cambiar."
  },
  unsent: {
    edit: "Cambio de orden",
    signature: "Firma de orden",
    taskDone: "{{text}} (hecha)",
    taskNotDone: "{{text}} (pendiente)",
    removed: "Se quitó: {{text}}",
    addedPhotos_one: "{{count}} foto agregada",
    addedPhotos_other: "{{count}} fotos agregadas",
    removedPhotos_one: "{{count}} foto quitada",
    removedPhotos_other: "{{count}} fotos quitadas"
  },
  errors: {
    ticket_signed: "Esta orden ya está firmada y no se puede cambiar.",
    ticket_cancelled: "Esta orden se canceló y no se puede cambiar.",
    ticket_not_completed: "Hay que completar esta orden antes de firmarla.",
    ticket_limit_exceeded:
      "Con lo que agregaron otros, esta orden tendría más de 10 fotos, 100 tareas o 100 conceptos. Quita algunos y reintenta."
  }
};
