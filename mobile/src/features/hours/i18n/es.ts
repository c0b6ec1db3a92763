import type { en } from "./en";

export const es: typeof en = {
  own: {
    title: "Mis horas",
    weekTotal: "{{duration}} esta semana",
    paid: "Tiempo pagado",
    includesOvertime: "Incluye {{duration}} de horas extra",
    noOvertime: "Sin horas extra. Empiezan después de 40 horas.",
    correctHint: "¿Algo está mal? Toca un registro para pedir una corrección.",
    queuedPunches_one: "1 marcación sigue en este teléfono y aún no se cuenta aquí.",
    queuedPunches_other: "{{count}} marcaciones siguen en este teléfono y aún no se cuentan aquí.",
    empty: "Sin horas esta semana",
    emptyHint: "Tus registros aparecen aquí cuando marcas entrada.",
    addMissed: "Agregar horas faltantes"
  },
  statuses: {
    open: "En curso",
    ready: "Por aprobar",
    approved: "Aprobado",
    reviewed: "No trabajado"
  },
  edited: "Editado",
  otherJob: "Otro sitio",
  weekShare: "{{duration}} en total; el resto cuenta en otra semana",
  gaps: {
    break: {
      paid: "Incluye {{duration}} de descanso pagado",
      unpaid: "Luego {{duration}} de descanso sin pago"
    },
    travel: {
      paid: "Incluye {{duration}} de traslado pagado",
      unpaid: "Luego {{duration}} de traslado sin pago"
    }
  },
  exceptions: {
    missing_out: "Falta la salida",
    no_punch: "Turno sin marcación",
    correction: "Corrección solicitada",
    conflict: "Marcación en conflicto",
    accepted_after_edit: "Contada tras una edición",
    no_return: "Sin regreso de descanso o traslado",
    travel_to_same_job: "Traslado al mismo sitio",
    travel_over_voided_entry: "Traslado sobre un registro anulado",
    unpaid_gap: "Tiempo sin pago entre sitios",
    immediate_return: "Salida y entrada seguidas",
    approval_lapsed: "Aprobación sin efecto"
  },
  exceptionHints: {
    missing_out: "La salida no llegó a tiempo. Confirma a qué hora terminó el trabajo.",
    no_punch: "No se recibió ninguna marcación. El teléfono puede estar sin señal o sin batería.",
    correction: "Responde la corrección antes de aprobar.",
    conflict: "Esta marcación no encaja con las demás, o es de un sitio no asignado, así que no cuenta.",
    accepted_after_edit: "Una marcación en conflicto ahora encaja por una edición, y ya cuenta.",
    no_return: "No hubo entrada en las 2 horas siguientes. El tiempo después de este registro no se paga.",
    travel_to_same_job: "El traslado terminó donde empezó, así que no se paga.",
    travel_over_voided_entry: "El traslado después de este registro cubre el tiempo de un registro anulado.",
    unpaid_gap:
      "El siguiente registro es en otro sitio en menos de una hora. Si fue un traslado, edita cómo terminó este.",
    immediate_return: "Hubo una entrada en menos de 2 minutos. Una de las marcaciones puede ser un error.",
    approval_lapsed: "El tiempo pagado cambió después de aprobar este registro."
  },
  correction: {
    title: "Pedir una corrección",
    ofEntry: "Corrección de horas",
    ofMissedEntry: "Horas faltantes",
    reason: "¿Qué pasó?",
    reasonHint: "Tus horas cambian cuando tu supervisor acepta.",
    submit: "Enviar solicitud",
    saved: "Solicitud guardada",
    statuses: { pending: "En espera", accepted: "Aceptada", declined: "Rechazada" },
    toAnswer: "Correcciones de horas por responder",
    moreToAnswer: "Aparecerán más a medida que respondas estas.",
    accept: "Aceptar",
    acceptHint: "Las marcaciones cambian a las horas solicitadas.",
    acceptReason: "Cambiado según lo solicitado",
    answerFrom: "Respuesta de {{name}}",
    decline: "Rechazar"
  },
  form: {
    addTitle: "Agregar un registro",
    editTitle: "Editar registro",
    employee: "Empleado",
    job: "Sitio",
    date: "Fecha",
    outDate: "Fecha de salida",
    preview: "{{duration}}, termina el {{date}}",
    outReason: "Terminó con",
    addBreak: "Agregar un descanso",
    breakStart: "Inicio del descanso",
    breakEnd: "Fin del descanso",
    breakHint: "Un descanso de hasta 20 minutos se paga.",
    reason: "Motivo",
    reasonHint: "El empleado verá tu nombre y este motivo."
  },
  history: {
    title: "Historial",
    ownTitle: "Cambios en tus horas",
    entry: "Registro del {{time}}",
    original: "Antes: {{details}}",
    actions: {
      added: "Agregada",
      edited: "Editada",
      voided: "Anulada",
      used: "Usada",
      dismissed: "Descartada",
      accepted_after_edit: "Ya cuenta",
      approved: "Aprobado",
      reopened: "Reabierto"
    }
  },
  timekeeping: {
    title: "Control de horas",
    subtitle: "Revisa y aprueba horas",
    show: "Mostrar",
    views: { exception: "Excepciones", ready: "En orden", all: "Todo" },
    day: "Día",
    allDays: "Todos los días",
    allJobs: "Todos los sitios",
    exception: "Excepción",
    allExceptions: "Todas las excepciones",
    searchPlaceholder: "Nombre o número",
    overtime: "Horas extra",
    progress: "Aprobado: {{approved}} de {{total}}",
    weekTotal: "Semana: {{duration}}",
    approveWeek_one: "Aprobar semana: 1 en orden",
    approveWeek_other: "Aprobar semana: {{count}} en orden",
    approved_one: "1 registro aprobado",
    approved_other: "{{count}} registros aprobados",
    previousWeek: "Semana pasada: {{count}} por revisar",
    noMatchesHint: "Prueba con otro día, sitio o nombre.",
    empty: { exception: "Sin excepciones", ready: "Nada por aprobar", all: "Sin horas esta semana" },
    emptyHints: {
      exception: "Nada de esta semana necesita tu revisión.",
      ready: "Aquí esperan los registros terminados que no tienen excepciones.",
      all: "Los registros aparecen aquí cuando alguien marca entrada en tus sitios."
    }
  },
  review: {
    empty: "Nada en este día",
    emptyHint: "Agrega un registro si esta persona trabajó.",
    otherJobHint: "De los sitios que no son tuyos solo se ven las horas.",
    openEntryHint: "Este registro se podrá aprobar cuando tenga salida.",
    ownTime: "Otro supervisor o un administrador revisa tus propias horas.",
    approve: "Aprobar",
    void: "Anular",
    voidHint: "El registro deja de pagarse. Queda en el historial.",
    reopen: "Reabrir",
    reopenHint: "El registro se podrá editar y habrá que aprobarlo de nuevo.",
    useCorrectedTime: "Usar la hora corregida",
    use: "Usar esta marcación",
    replaces: "Al usarla se anula:",
    notUsable: "No puede reemplazar otra marcación. Edita o agrega el registro y luego descártala.",
    dismiss: "Descartar",
    addWorkedTime: "Agregar el tiempo trabajado",
    notWorked: "Marcar como no trabajado",
    notWorkedHint: "El turno queda sin pago y deja de ser una excepción.",
    addOut: "Agregar la salida",
    scheduled: "Turno: {{times}}",
    showPunches: "Ver marcaciones",
    showMap: "Ver mapa"
  },
  evidence: {
    manual: "Ingresada por un supervisor.",
    typed: "Escrita después por el empleado.",
    distance: "Distancia",
    accuracy: "Precisión",
    phoneTime: "En el teléfono",
    received: "Recibida",
    correctedTime: "Hora corregida"
  },
  errors: {
    out_before_in: "Elige una hora posterior a la entrada.",
    entry_too_long: "Un registro puede durar 48 horas como máximo.",
    entry_unchanged: "Aún no cambiaste nada. Indica la hora correcta.",
    break_outside_entry: "El descanso debe quedar entre la entrada y la salida.",
    punch_order: "Estas horas se cruzan con otro registro, o a un registro anterior le falta la salida.",
    entry_locked: "Este registro está aprobado. Reábrelo primero.",
    entry_open: "Agrega la salida antes de aprobar.",
    entry_changed: "Esto acaba de cambiar. Revísalo de nuevo.",
    entry_voided: "Ese registro fue anulado. Agrega uno nuevo y rechaza esta solicitud.",
    conflict_not_usable: "Esta marcación no puede reemplazar a otra. Edita el registro.",
    correction_pending: "Responde la corrección antes de aprobar.",
    correction_answered: "Esta solicitud ya fue respondida.",
    own_time: "Solo un administrador puede editar o aprobar sus propias horas."
  }
};
