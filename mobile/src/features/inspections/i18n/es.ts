import type { en } from "./en";

export const es: typeof en = {
  singular: "Inspección",
  job: "Sitio",
  history: "Inspecciones anteriores",
  empty: "Todavía no hay inspecciones",
  emptyHint: "Inicia una para calificar el sitio área por área. Funciona sin señal.",
  notApplicable: "N/A",
  areaScores: "Puntaje por área",
  notes: "Notas",
  stages: {
    unsigned: "Sin firmar",
    awaitingSignOff: "Espera al cliente",
    signed: "Firmada",
    signedOff: "Con conformidad"
  },
  start: {
    title: "Iniciar inspección",
    subtitle: "Elige sitio y plantilla",
    chooseJob: "Elige el sitio que vas a inspeccionar",
    noTemplates: "Este sitio no tiene plantillas",
    noTemplatesHint: "Pide al administrador del contratista que agregue una.",
    resume: "Continuar borrador"
  },
  runner: {
    score: "Calificación",
    scale: "5 es la mejor calificación. Todo se guarda en este teléfono.",
    addDetails: "Agregar foto o comentario",
    createsDeficiency: "Esto crea una deficiencia.",
    photo: "Foto",
    photoLimit: "Esta inspección ya tiene sus 10 fotos. Los puntos con 2 o menos aún pueden llevar una.",
    comment: "Comentario",
    progress: "{{scoredCount}} de {{itemCount}} calificados",
    runningScore: "Puntaje {{pct}}",
    areas: "Áreas",
    previous: "Anterior",
    next: "Siguiente",
    review: "Revisar"
  },
  summary: {
    title: "Resumen",
    unscored_one: "Falta {{count}} punto por calificar",
    unscored_other: "Faltan {{count}} puntos por calificar",
    keepScoring: "Seguir calificando",
    markNotApplicable: "Marcar como N/A",
    deficiencyHint: "Cada una pasa al supervisor del sitio y vence en dos días.",
    notesHint: "Las notas, los comentarios y las fotos aparecen en el informe del cliente.",
    submit: "Enviar y firmar",
    confirmQuestion: "¿Enviar esta inspección?",
    confirmMessage: "Después no se podrán cambiar las calificaciones.",
    confirm: "Enviar"
  },
  discard: {
    action: "Descartar",
    question: "¿Descartar esta inspección?",
    message: "Sus calificaciones, comentarios y fotos se borrarán de este teléfono."
  },
  signatures: {
    signature: {
      title: "Firma del inspector",
      action: "Firmar",
      statement: "Inspeccioné este sitio y lo califiqué con {{pct}}, con {{deficiencies}}."
    },
    signOff: {
      title: "Conformidad del cliente",
      action: "Firmar",
      statement: "Revisé esta inspección: {{pct}}, con {{deficiencies}}."
    },
    collect: "Firma del cliente",
    notNeeded: "Esta inspección no necesita tu firma"
  },
  report: { open: "Informe", switchTo: { en: "Ver en inglés", es: "Ver en español" } },
  errors: {
    no_scored_item: "Califica al menos un punto.",
    too_many_inspection_photos: "Los puntos con 3 o más, o N/A, admiten 10 fotos en total. Quita algunas.",
    not_the_inspector: "Solo quien inspeccionó puede firmar esta inspección.",
    inspection_already_signed: "Esta inspección ya estaba firmada.",
    inspection_by_customer: "La inspección de un cliente no necesita conformidad.",
    inspection_not_signed: "Primero debe firmar quien inspeccionó.",
    inspection_already_signed_off: "El cliente ya había firmado esta inspección."
  }
};
