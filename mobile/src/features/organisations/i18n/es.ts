import type { en } from "./en";

export const es: typeof en = {
  title: "Ajustes",
  subtitle: "Zona, semana y retrasos",
  name: "Nombre de la organización",
  timeZone: "Zona horaria",
  timeZoneHint:
    "La semana laboral empieza a medianoche en esta zona. Cada sitio tiene su propia zona para los turnos.",
  workweekStart: "Primer día de la semana laboral",
  workweekStartHint:
    "Las horas extra son las que pasan de 40 en una semana laboral. Un cambio también reagrupa las semanas pasadas.",
  lateThreshold: "Tarde después de (minutos)",
  lateThresholdHint: "Una entrada que pase de este tiempo tras el inicio del turno se marca como tardía."
};
