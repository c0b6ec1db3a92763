import type { en } from "./en";

export const es: typeof en = {
  title: "Horario",
  subtitle: "La semana de cada sitio, con todo su personal",
  shift: "Turno",
  openShift: "Turno vacante",
  addShift: "Agregar turno",
  addShiftFor: "Agregar turno: {{name}}, {{date}}",
  editShift: "Editar turno",
  shiftCount_one: "{{count}} turno",
  shiftCount_other: "{{count}} turnos",
  noShifts: "Sin turnos",
  showPastDays: "Ver días anteriores",
  emptyWeek: "No hay turnos esta semana",
  emptyWeekHint: "Agrega un turno una vez o haz que se repita cada semana.",
  otherWeekHint: "Usa las flechas para ver otra semana.",
  noJobs: "No hay sitios que programar",
  addJobHint: "Cada turno pertenece a un sitio, así que agrega uno primero.",
  noJobsHint: "Un administrador agrega los sitios y te los asigna.",
  nextShifts: "Próximos turnos",
  noNextShifts: "No hay turnos en los próximos 7 días.",
  seeWeek: "Ver el horario",
  horizon: "Los turnos semanales aparecen con {{weekCount}} semanas de anticipación.",
  repeats: "Se repite cada semana",
  repeatsUntil: "Se repite cada semana hasta el {{date}}",
  coveredBy: "Lo cubre {{name}}",
  statuses: {
    scheduled: "Programado",
    open: "Falta asignarlo",
    covered: "Reemplazo",
    cancelled: "Cancelado"
  },
  own: { title: "Mi horario", subtitle: "Tus turnos, semana por semana", dayOff: "Sin turno" },
  openShifts: {
    title: "Turnos vacantes",
    subtitle: "Turnos que falta asignar",
    next: "Próximo: {{time}}",
    started: "Ya empezó",
    empty: "Todos los turnos están asignados",
    emptyHint: "Un turno aparece aquí cuando no tiene empleado."
  },
  form: {
    employee: "Empleado",
    noEmployee: "Nadie aún (vacante)",
    date: "Fecha",
    firstDateHint: "Se repite desde esta fecha. Se omiten los turnos que ya habrían empezado.",
    start: "Inicio",
    end: "Fin",
    nextDay: "Termina al día siguiente",
    repeat: "Repetir cada semana",
    weekdays: "Empieza los días",
    endDate: "Último día",
    endDateHint: "Déjalo vacío para repetir sin fin.",
    scope: "Cambiar",
    scopes: { single: "Solo este turno", following: "Este y los siguientes" },
    followingHint:
      "Los turnos posteriores que se cambiaron, cubrieron o cancelaron uno por uno quedan igual.",
    startedHint: "Este turno ya empezó. Al cambiarlo también cambia quién llegó tarde o faltó.",
    overlap: "Ya trabaja en {{jobName}}: {{time}}.",
    overlapElsewhere: "Ya trabaja en otro sitio: {{time}}."
  },
  cancel: {
    keep: "Conservar",
    single: {
      action: "Cancelar este turno",
      title: "¿Cancelar este turno?",
      message: "Se quita del horario el turno del {{time}}. Las horas ya trabajadas se conservan."
    },
    following: {
      action: "Cancelar este y los siguientes",
      title: "¿Terminar este turno semanal?",
      message:
        "Se quitan del horario el turno del {{time}} y sus repeticiones. Las horas ya trabajadas se conservan."
    }
  },
  reminders: {
    offer: "Recibe un aviso {{minutes}} minutos antes de cada turno y si olvidas marcar la salida.",
    enable: "Activar",
    startTitle: "Tu turno empieza pronto: {{time}}",
    startBody: "Te esperan en {{jobName}}.",
    endTitle: "Tu turno ya terminó: {{time}}",
    endBody: "Aún no has marcado la salida en {{jobName}}. Márcala si ya terminaste."
  },
  errors: {
    shift_overlap: "Coincide con otro turno.",
    shift_cancelled: "Este turno se canceló.",
    shift_not_in_series: "Este turno ya no se repite.",
    series_without_shifts: "Elige un día posterior para que haya al menos un turno.",
    weekday_required: "Elige al menos un día.",
    job_archived: "Este sitio está archivado."
  }
};
