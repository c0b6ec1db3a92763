import type { en } from "./en";

export const es: typeof en = {
  jobLabel: "Sitio",
  jobLabel_customer: "Sitio",
  allJobs: "Todos los sitios",
  allJobs_customer: "Todos los sitios",
  empty: "Todavía no hay sitios",
  emptyHint: "Tus sitios aparecerán aquí cuando {{contractor}} los configure."
};
