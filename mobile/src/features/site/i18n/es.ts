import type { en } from "./en";

export const es: typeof en = {
  empty: "Todavía no hay sitios",
  emptyHint: "Tus sitios aparecerán aquí cuando {{contractor}} los configure."
};
