import type { en } from "./en";

export const es: typeof en = {
  title: "Calidad",
  inspect: "Inspeccionar",
  needsSignature: "Necesita tu firma",
  draft: "Borrador · {{progress}}",
  openCount: "{{number}} por corregir",
  overdueCount: "{{number}} con retraso",
  due: {
    title: "Inspecciones pendientes",
    next: "Próxima inspección",
    showAll: "Ver las {{number}} pendientes",
    empty: "No hay inspecciones pendientes"
  },
  period: "Periodo",
  periods: { month: "30 días", quarter: "90 días", year: "1 año" },
  results: {
    title: "Resultados",
    subtitle: "Evolución del puntaje y áreas más débiles",
    mean: "Puntaje promedio",
    periodMean: "Promedio de {{dayCount}} días",
    latest: "Último: {{pct}}",
    inspectionCount_one: "{{count}} inspección",
    inspectionCount_other: "{{count}} inspecciones",
    chart: "Evolución del puntaje: de {{firstPct}} el {{firstDate}} a {{lastPct}} el {{lastDate}}",
    weakestAreas: "Áreas más débiles"
  },
  ranking: {
    highest: "De mayor a menor",
    lowest: "De menor a mayor",
    empty: "Todavía no hay resultados",
    emptyHint: "Los resultados aparecerán aquí cuando tengas un sitio que inspeccionar."
  }
};
