import type { en } from "./en";

export const es: typeof en = {
  title: "Plantillas de inspección",
  subtitle: "Listas de control y cuándo toca cada sitio",
  template: "Plantilla",
  add: "Nueva plantilla",
  edit: "Editar plantilla",
  name: "Nombre de la plantilla",
  allJobs: "Todos los sitios",
  jobsHint: "No elijas ninguno para ofrecerla en todos los sitios y a todos los clientes.",
  itemCount_one: "{{count}} punto",
  itemCount_other: "{{count}} puntos",
  version: "Versión {{version}}",
  versionHint: "Al guardar se crea una versión nueva. Las inspecciones ya empezadas conservan la suya.",
  copyName: "{{name}} (copia)",
  duplicate: "Duplicar",
  moveUp: "Subir",
  moveDown: "Bajar",
  filters: {
    active: {
      label: "En uso",
      empty: "Todavía no hay plantillas",
      emptyHint: "Empieza con la lista de limpieza o la de seguridad, o escribe la tuya."
    },
    archived: {
      label: "Archivadas",
      empty: "No hay plantillas archivadas",
      emptyHint: "Archiva una plantilla para dejar de ofrecerla. Sus inspecciones se conservan."
    }
  },
  starters: {
    title: "Empezar con",
    janitorial: "Lista de limpieza",
    security: "Lista de seguridad",
    blank: "Una plantilla en blanco"
  },
  areas: {
    add: "Agregar área",
    name: "Nombre del área",
    untitled: "Área nueva",
    removeQuestion: "¿Quitar esta área?",
    removeMessage: "También se quitan sus puntos. Las inspecciones pasadas los conservan."
  },
  items: { add: "Agregar punto", label: "Punto {{number}}", actions: "Acciones del punto {{number}}" },
  archive: {
    action: "Archivar",
    restore: "Restaurar",
    question: "¿Archivar esta plantilla?",
    message: "Dejará de ofrecerse y de vencer. Sus inspecciones se conservan y puedes restaurarla.",
    status: "Esta plantilla está archivada. No se ofrece para inspecciones nuevas."
  },
  frequencies: { weekly: "Semanal", monthly: "Mensual", quarterly: "Trimestral" },
  due: { past: "Venció el {{date}}", today: "Vence hoy", future: "Vence el {{date}}" },
  schedule: {
    title: "Calendario de inspecciones",
    subtitle: "Semanal, mensual o trimestral, por sitio",
    add: "Programar inspecciones",
    empty: "No hay inspecciones programadas",
    emptyHint: "Elige los sitios y cada cuánto inspeccionarlos. El personal ve lo pendiente en Sitios.",
    jobsHint: "Esto reemplaza la programación de cada sitio que elijas.",
    frequency: "Frecuencia",
    dueDate: "Próxima fecha",
    dueDateHint: "Después se cuenta desde la última inspección de tu personal.",
    remove: "Quitar del calendario",
    removeQuestion: "¿Quitar del calendario?",
    removeMessage: "{{job}} ya no tendrá inspecciones pendientes."
  },
  errors: {
    too_many_template_items: "Una plantilla admite hasta 500 puntos. Quita algunos o divídela en dos.",
    template_not_for_job: "Esta plantilla no se ofrece en todos los sitios que elegiste."
  }
};
