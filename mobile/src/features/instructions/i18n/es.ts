import type { en } from "./en";

export const es: typeof en = {
  title: "Instrucciones del sitio",
  changed: "Las instrucciones cambiaron",
  readPrompt: "Léelas y confirma",
  sectionChanged: "Cambió",
  version: "Versión {{version}}",
  acknowledge: "Ya las leí",
  acknowledged: "Confirmaste esta versión",
  acknowledgement: "Instrucciones confirmadas",
  empty: "Este sitio no tiene instrucciones",
  emptyHint:
    "Aparecerán aquí cuando un administrador las publique. Mientras tanto, pregunta a tu supervisor.",
  write: "Escribir las instrucciones",
  writeHint: "Qué hacer aquí, con fotos y hojas de seguridad",
  readers: {
    title: "Quién las leyó",
    pendingCount_one: "{{count}} de {{total}} no ha confirmado",
    pendingCount_other: "{{count}} de {{total}} no han confirmado",
    nonePending: "Todos confirmaron",
    pending: "Sin confirmar",
    acknowledged: "Confirmaron",
    neverRead: "No ha leído ninguna versión",
    lastRead: "Leyó la versión {{version}} el {{time}}",
    empty: "Aún nadie trabaja aquí",
    emptyHint: "Aquí aparecen las personas asignadas a este sitio o con un turno en él en menos de dos días."
  },
  history: {
    title: "Historial de versiones",
    show: "Mostrar la versión {{version}}",
    hide: "Ocultar la versión {{version}}",
    noSections: "Esta versión quitó todas las secciones."
  },
  editor: {
    title: "Editar instrucciones",
    section: "Sección {{position}}",
    sectionTitle: "Título",
    titleExample: "Por ejemplo, Al cerrar",
    sectionBody: "Texto",
    photos: "Fotos",
    pdfs: "Archivos PDF",
    pdfHint: "Hojas de seguridad o planos, de hasta 20 MB cada uno.",
    addPdf: "Adjuntar PDF",
    removePdf: "Quitar {{name}}",
    addSection: "Agregar sección",
    moveUp: "Subir",
    moveDown: "Bajar",
    removeSection: "Quitar sección",
    removeQuestion: "¿Quitar esta sección?",
    removeMessage: "Su texto, fotos y PDF quedarán fuera de la próxima versión.",
    changeNote: "Qué cambió",
    changeNoteHint: "El personal lo ve después de marcar la entrada y debe confirmar la nueva versión.",
    draft: "Borrador sin publicar",
    outdated: "{{name}} publicó una versión más reciente. La tuya la reemplazará.",
    discardMessage: "El editor vuelve a la versión publicada.",
    publish: "Publicar",
    published: "Instrucciones publicadas"
  },
  errors: { instructions_outdated: "No se publicó: otra persona acaba de cambiar estas instrucciones." }
};
