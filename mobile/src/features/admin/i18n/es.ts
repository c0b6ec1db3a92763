import type { en } from "./en";

export const es: typeof en = {
  setup: {
    title: "Configura tu organización",
    subtitle: "Tres pasos para que tu equipo pueda marcar.",
    customer: "Agrega un cliente",
    customerHint: "La empresa para la que trabajas",
    job: "Agrega un sitio",
    jobHint: "Un lugar de trabajo, con su dirección y geocerca",
    person: "Invita a un empleado",
    personHint: "Recibirá un correo con un enlace"
  }
};
