import type { Language } from "@crewpost/core/values/fields";

const en = {
  title: "Inspection report",
  overall: "Overall",
  customer: "Customer",
  inspector: "Inspected by",
  date: "Date",
  template: "Template",
  version: "version",
  areas: "Scores by area",
  notes: "Inspector's notes",
  deficiencies: "Deficiencies",
  noDeficiencies: "No item scored 2 or lower.",
  statuses: { open: "Open", in_progress: "In progress", resolved: "Resolved" },
  repeat: "Also failed the previous inspection",
  due: "due",
  assignee: "assigned to",
  before: "Before",
  after: "After",
  items: "All items",
  scale: "Items are scored from 0 to 5. A score of 2 or lower is a deficiency. N/A items are not counted.",
  notApplicable: "N/A",
  signatures: "Signatures",
  inspectorSignature: "Inspector",
  signOff: "Customer sign-off",
  unsigned: "Not signed yet",
  collectedBy: "Collected by",
  generated: "Generated"
};
export type ReportTexts = typeof en;

export const reportTexts: Record<Language, ReportTexts> = {
  en,
  es: {
    title: "Informe de inspección",
    overall: "General",
    customer: "Cliente",
    inspector: "Inspeccionó",
    date: "Fecha",
    template: "Plantilla",
    version: "versión",
    areas: "Puntaje por área",
    notes: "Notas de la inspección",
    deficiencies: "Deficiencias",
    noDeficiencies: "Ningún punto obtuvo 2 o menos.",
    statuses: { open: "Abierta", in_progress: "En curso", resolved: "Resuelta" },
    repeat: "También falló en la inspección anterior",
    due: "vence el",
    assignee: "asignada a",
    before: "Antes",
    after: "Después",
    items: "Todos los puntos",
    scale: "Cada punto se califica de 0 a 5. Con 2 o menos es una deficiencia. Los puntos N/A no cuentan.",
    notApplicable: "N/A",
    signatures: "Firmas",
    inspectorSignature: "Inspector",
    signOff: "Firma del cliente",
    unsigned: "Sin firmar",
    collectedBy: "Recogida por",
    generated: "Generado el"
  }
};
