import type { en } from "./en";

export const es: typeof en = {
  title: "Necesita tu firma",
  subtitle: "Revisa el trabajo y luego firma."
};
