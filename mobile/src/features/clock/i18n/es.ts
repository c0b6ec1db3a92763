import type { en } from "./en";

export const es: typeof en = {
  actions: {
    clockIn: "Marcar entrada",
    clockOut: "Marcar salida",
    takeBreak: "Descansar",
    travel: "Ir a otro sitio",
    resume: "Volver al trabajo"
  },
  states: {
    clocked_out: "Fuera de turno",
    working: "Entrada marcada",
    break: "En descanso",
    travel: "En traslado"
  },
  since: "Desde {{time}}",
  clockedOutAt: "Marcaste salida: {{time}}",
  stoppedAt: "Tu tiempo se detuvo: {{time}}",
  sent: "Enviada",
  changeJob: "Cambiar sitio",
  chooseJob: "Elige el sitio",
  noJobs: "No tienes un sitio donde marcar",
  noJobsHint: "Los sitios aparecen aquí cuando te asignan uno o te dan un turno.",
  nextShift: {
    title: "Próximo turno",
    current: "Turno en curso",
    startsIn: "En {{duration}}",
    none: "No tienes turnos próximos",
    noneHint: "Aun así puedes marcar en cualquiera de tus sitios."
  },
  shift: {
    title: "Tu turno",
    unscheduled: "Sin turno programado",
    punches: "Marcaciones",
    worked: "{{duration}} de trabajo",
    emptyHint: "Marca tu entrada desde Hoy."
  },
  punches: { in: "Entrada", end_of_shift: "Salida", break: "Descanso", travel: "Salida a otro sitio" },
  presence: {
    now: "Dónde estás ahora",
    checking: "Buscando ubicación…",
    on_site: "En el sitio",
    off_site: "Fuera del sitio, a {{distance}}",
    unverified: "Ubicación sin verificar",
    distance: "A {{distance}} del marcador.",
    stillCounts: "Puedes marcar de todos modos. Tu supervisor lo revisará."
  },
  locationReasons: {
    permission_denied: "Crewpost no tiene permiso de ubicación.",
    location_off: "La ubicación del teléfono está apagada.",
    timeout: "El teléfono no encontró la posición a tiempo.",
    no_location: "No se registró la posición.",
    low_accuracy: "La posición solo tiene una precisión de {{accuracy}}.",
    mock_location: "El teléfono informó una posición simulada."
  },
  permission: {
    title: "Permite la ubicación para mostrar que estás en el sitio",
    explanation:
      "Crewpost registra dónde estás al marcar entrada o salida. Nunca te rastrea en segundo plano.",
    allow: "Permitir ubicación",
    openSettings: "Abrir Ajustes",
    browserHint: "Permite la ubicación para esta página en los ajustes del navegador."
  },
  flags: {
    outside_geofence: "Fuera de la geocerca",
    no_location: "Sin ubicación",
    low_accuracy: "Poca precisión",
    mock_location: "Ubicación simulada",
    clock_skew: "Hora del teléfono incorrecta",
    late: "Tarde",
    self_reported: "Hora escrita a mano"
  },
  clockSkew:
    "El reloj de este teléfono tiene un error de {{duration}}. Crewpost corrige tus marcaciones, pero activa la hora automática.",
  clockBehind:
    "La hora de este teléfono es anterior a tu última marcación. Revisa su fecha y hora antes de marcar.",
  forgotten: {
    question: "¿A qué hora saliste?",
    message: "Tienes la entrada marcada en {{job}} desde el {{time}}.",
    enterTime: "Indicar mi hora de salida",
    stillWorking: "Sigo trabajando",
    leftEarlier: "Salí antes",
    date: "Fecha",
    time: "Hora",
    hint: "Tu supervisor verá que escribiste esta hora.",
    submit: "Guardar salida"
  },
  errors: {
    already_clocked_in: "Ya marcaste entrada.",
    not_clocked_in: "No tenías entrada marcada. Tu supervisor puede ver esta marcación.",
    job_out_of_scope: "No tienes asignado ese sitio. Tu supervisor revisará esta marcación.",
    before_clock_in: "Elige una hora posterior a tu entrada.",
    in_the_future: "Elige una hora que ya haya pasado."
  }
};
