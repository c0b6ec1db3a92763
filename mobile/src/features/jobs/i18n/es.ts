import type { en } from "./en";

export const es: typeof en = {
  admin: {
    subtitle: "Lugares, geocercas y presupuestos",
    empty: "Todavía no hay sitios",
    emptyHint: "Agrega el primer lugar donde trabaja tu equipo."
  },
  editor: {
    add: "Agregar sitio",
    edit: "Editar sitio",
    site: "Sitio",
    name: "Nombre del sitio",
    customer: "Cliente",
    jobNumber: "Número de sitio",
    address: "Dirección",
    location: "Ubicación y geocerca",
    lat: "Latitud",
    lng: "Longitud",
    geofence: "Radio de la geocerca (metros)",
    geofenceHint: "Una marcación fuera de este círculo se guarda y se señala.",
    timeZone: "Zona horaria",
    timeZoneAutomatic: "Según las coordenadas"
  },
  errors: { job_number_taken: "Otro sitio ya tiene este número." }
};
