import type { en } from "./en";

export const es: typeof en = {
  setup: {
    title: "Configura tu organización",
    progress: "{{doneCount}} de {{stepCount}} pasos listos",
    hide: "Ocultar esta lista",
    customer: "Agrega un cliente",
    customerHint: "La empresa para la que trabajas",
    job: "Agrega un sitio",
    jobHint: "Un lugar de trabajo, con su dirección y geocerca",
    person: "Invita a un empleado",
    personHint: "Recibirá un correo con un enlace",
    shift: "Programa una semana",
    shiftHint: "Los turnos pueden repetirse cada semana",
    template: "Crea una plantilla de inspección",
    templateHint: "Empieza con una lista ya hecha",
    imports: {
      jobs: "Importar clientes y sitios",
      people: "Importar personas",
      schedules: "Importar horarios"
    }
  }
};
