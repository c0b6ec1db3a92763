import type { en } from "./en";

export const es: typeof en = {
  title: "Trabajo programado",
  dueToday: "Para hoy",
  dueIn_one: "Para mañana",
  dueIn_other: "En {{count}} días",
  until: "{{recurrence}} hasta el {{date}}",
  showAll: "Ver los {{count}}",
  frequencies: {
    once: "Una vez",
    daily: "Cada día",
    weekly: "Cada semana",
    biweekly: "Cada 2 semanas",
    monthly: "Cada mes",
    quarterly: "Cada 3 meses",
    semiannual: "Cada 6 meses",
    yearly: "Cada año"
  },
  editor: {
    hint: "Trabajo periódico, como pisos o ventanas. El cliente también lo ve.",
    add: "Agregar trabajo programado",
    edit: "Editar trabajo programado",
    next: "Próximo: {{date}}",
    finished: "No quedan fechas",
    work: "Trabajo",
    workPlaceholder: "Encerar el piso del vestíbulo",
    frequency: "Frecuencia",
    date: "Fecha",
    startDate: "Primera fecha",
    endDate: "Última fecha",
    notes: "Notas",
    notesHint: "El cliente puede leer estas notas.",
    removeTitle: "¿Quitar este trabajo?",
    removeMessage: "Ni el equipo ni el cliente volverán a ver “{{title}}”.",
    removed: "Se quitó"
  },
  errors: {
    work_ends_before_start: "Elige la primera fecha o una posterior.",
    scheduled_work_limit: "Un sitio admite hasta 50 trabajos programados. Quita uno que ya terminó."
  }
};
