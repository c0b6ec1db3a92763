import type { en } from "./en";

export const es: typeof en = {
  singular: "Inspección",
  history: "Inspecciones anteriores",
  empty: "Todavía no hay inspecciones",
  emptyHint: "Inicia una para calificar el sitio área por área. Funciona sin señal.",
  notApplicable: "N/A",
  areaScores: "Puntaje por área",
  notes: "Notas",
  stages: {
    unsigned: "Sin firmar",
    awaitingSignOff: "Falta la firma del cliente",
    awaitingSignOff_customer: "Falta tu firma",
    signed: "Firmada",
    signedOff: "Firmada por el cliente"
  },
  start: {
    title: "Iniciar inspección",
    subtitle: "Elige sitio y plantilla",
    chooseJob: "Elige el sitio que vas a inspeccionar",
    noTemplates: "Este sitio no tiene plantillas",
    noTemplatesHint: "Pide a la oficina de {{contractor}} que agregue una.",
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
      title: "Firma del cliente",
      action: "Firmar",
      statement: "Revisé esta inspección: {{pct}}, con {{deficiencies}}."
    },
    notNeeded: "Esta inspección no necesita tu firma"
  },
  report: {
    open: "Informe",
    queued: "El informe estará listo cuando esto se envíe.",
    switchTo: { en: "Ver en inglés", es: "Ver en español" }
  },
  errors: {
    no_scored_item: "Califica al menos un punto.",
    too_many_inspection_photos: "Los puntos con 3 o más, o N/A, admiten 10 fotos en total. Quita algunas.",
    not_the_inspector: "Solo quien inspeccionó puede firmar esta inspección.",
    inspection_already_signed: "Esta inspección ya estaba firmada.",
    inspection_by_customer: "La inspección de un cliente no necesita otra firma.",
    inspection_not_signed: "Primero debe firmar quien inspeccionó.",
    inspection_already_signed_off: "El cliente ya había firmado esta inspección."
  }
};
