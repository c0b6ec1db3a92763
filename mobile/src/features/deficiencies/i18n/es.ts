import type { en } from "./en";

export const es: typeof en = {
  title: "Deficiencias",
  singular: "Deficiencia",
  count_one: "{{count}} deficiencia",
  count_other: "{{count}} deficiencias",
  emptyHint: "Un punto calificado con 2 o menos en una inspección se convierte en deficiencia.",
  statuses: { open: "Abierta", in_progress: "En curso", resolved: "Resuelta" },
  filters: {
    unresolved: { label: "Por corregir", empty: "No hay nada por corregir" },
    overdue: { label: "Vencidas", empty: "No hay nada vencido" },
    resolved: { label: "Resueltas", empty: "Todavía no se ha resuelto ninguna" }
  },
  repeat: "Repetida",
  score: "Obtuvo {{score}} de 5",
  before: "Antes",
  after: "Después",
  noPhoto: "Sin foto",
  history: "Historial",
  assignedTo: "Asignada a {{name}}",
  events: {
    created: "Detectada por {{name}}",
    assigned: "Reasignada por {{name}}",
    started: "Iniciada por {{name}}",
    resolved: "Resuelta por {{name}}",
    reopened: "Reabierta por {{name}}"
  },
  openInspection: "Ver la inspección",
  start: "Empezar",
  forms: {
    resolved: {
      title: "Resolver",
      submit: "Marcar como resuelta",
      note: "Qué se hizo",
      photos: "Fotos de después"
    },
    open: { title: "Reabrir", submit: "Reabrir deficiencia", note: "Qué sigue mal", photos: "Fotos" }
  },
  assigned: { title: "Deficiencias por corregir", showAll: "Ver todas", empty: "No tienes nada asignado" },
  assignment: {
    title: "Reasignar",
    select: "Elegir para reasignar",
    selectAll: "Elegir todas",
    continue: "Reasignar ({{selectedCount}})",
    assignee: "Responsable",
    assigneeHint: "Recibe un aviso y la encuentra en Hoy.",
    dueDate: "Nueva fecha límite"
  },
  errors: {
    assignee_inactive: "Esta persona ya no trabaja aquí.",
    too_many_deficiency_photos: "Una deficiencia admite hasta 10 fotos, entre las de antes y las de después."
  }
};
