import type { en } from "./en";

export const es: typeof en = {
  weeks: {
    previous: "Semana anterior",
    next: "Semana siguiente",
    current: "Esta semana",
    returnToCurrent: "Ir a esta semana"
  }
};
