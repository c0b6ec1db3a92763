import type { en } from "./en";

export const es: typeof en = {
  title: "Exportar nómina",
  subtitle: "Horas en CSV para Excel",
  period: "Periodo de pago",
  weeks_one: "1 semana, hasta el {{date}}",
  weeks_other: "{{count}} semanas, hasta el {{date}}",
  employees: "Empleados",
  paid: "Horas pagadas",
  exceptions: "Excepciones",
  openEntries: "Sin salida",
  complete: "Todo este periodo está aprobado.",
  incomplete:
    "Las horas sin aprobar se incluyen y se señalan. También se listan las excepciones y los registros sin salida.",
  empty: "No hay horas en este periodo. Elige otra semana.",
  review: "Revisar en Control de horas",
  totals: "Totales por empleado",
  detail: "Detalle por registro",
  partialScope:
    "Esto solo cubre tus sitios. Los totales con horas extra requieren acceso a todos los sitios.",
  errors: {
    whole_organisation_required:
      "Los totales requieren acceso a todos los sitios. Pídeselos a un administrador."
  }
};
