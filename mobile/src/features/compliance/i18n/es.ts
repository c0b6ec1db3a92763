import type { en } from "./en";

export const es: typeof en = {
  title: "Cumplimiento",
  subtitle: "Licencias y certificaciones",
  searchPlaceholder: "Nombre o número",
  noCredentials: "Sin credenciales registradas",
  statuses: { expired: "Vencida", expiring: "Vence pronto" },
  validThrough: "Vigente hasta el {{date}}",
  expiredOn: "Estuvo vigente hasta el {{date}}",
  credentials: "Credenciales",
  credentialsHint: "Se marcan en Cumplimiento 30 días antes de vencer.",
  add: "Agregar credencial",
  addFor: "Agregar credencial para {{name}}",
  edit: "Editar credencial",
  name: "Licencia o certificación",
  namePlaceholder: "Licencia de guardia",
  expiresOn: "Fecha de vencimiento",
  expiresOnHint: "El último día en que es válida. Cuando se renueve, cambia esta fecha.",
  remove: "Quitar credencial",
  removeTitle: "¿Quitar esta credencial?",
  removeMessage: "Ya no se dará seguimiento a {{credential}} de {{name}}.",
  removed: "Se quitó la credencial",
  errors: { too_many_credentials: "Una persona puede tener hasta 50 credenciales. Quita una primero." }
};
