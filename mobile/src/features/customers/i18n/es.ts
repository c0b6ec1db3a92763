import type { en } from "./en";

export const es: typeof en = {
  title: "Clientes",
  subtitle: "Los dueños de tus sitios",
  add: "Agregar cliente",
  edit: "Editar cliente",
  name: "Nombre de la empresa",
  jobCount_one: "{{count}} sitio",
  jobCount_other: "{{count}} sitios",
  empty: "Todavía no hay clientes",
  emptyHint: "Primero agrega un cliente. Cada sitio pertenece a uno."
};
