import type { en } from "./en";

export const es: typeof en = {
  title: "Asistencia",
  subtitle: "Quién trabaja y quién falta",
  todayTitle: "Asistencia de hoy",
  missingCount_one: "Falta {{count}}",
  missingCount_other: "Faltan {{count}}",
  presentCount: "{{count}} trabajando",
  showAll: "Ver los {{count}}",
  seeAllMissing: "Ver a todos los que faltan",
  empty: "Nadie está trabajando ahora",
  emptyHint: "Los turnos y las marcaciones aparecen aquí desde 12 horas antes hasta 12 horas después.",
  unscheduled: "Sin turno",
  clockedInAt: "Entrada\u00a0{{time}}",
  clockedOutAt: "Salida\u00a0{{time}}",
  arrivedLate: "Llegó tarde",
  call: "Llamar a {{name}}, {{phone}}",
  statuses: {
    absent: "Sin marcación recibida",
    uncovered: "Sin cubrir",
    late: "Con retraso",
    missing_out: "Sin salida recibida",
    open: "Falta asignarlo",
    clocked_in: "Trabajando",
    on_break: "En descanso",
    scheduled: "Programado",
    clocked_out: "Ya salió"
  }
};
