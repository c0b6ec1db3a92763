import type { en } from "./en";

export const es: typeof en = {
  title: "Buscar reemplazo",
  weeklyHours: "{{hours}} esa semana",
  empty: "Nadie está libre",
  emptyHint:
    "Todo el personal de tus sitios tiene turno a esa hora. Un administrador puede asignar a más personas.",
  notNeeded: "No hace falta un reemplazo",
  notNeededHint: "Este turno ya terminó o se canceló.",
  credentials: { valid: "En regla", expiring: "En regla, vence pronto", expired: "Credencial vencida" },
  offerStates: { pending: "Oferta enviada", declined: "La rechazó" },
  offer: {
    instructions:
      "Elige a quién ofrecerlo. Se asigna a quien acepte primero. La oferta vence al empezar el turno.",
    send_one: "Ofrecer a {{count}} persona",
    send_other: "Ofrecer a {{count}} personas",
    sent: "Oferta enviada"
  },
  relief: {
    instructions: "Este turno ya empezó. Llama a alguien y dale el resto desde la hora que acuerden.",
    start: "Hora acordada",
    save: "Dar el turno",
    saved: "Turno cubierto"
  },
  received: {
    title: "¿Puedes cubrir un turno?",
    subtitle: "Es de quien acepte primero.",
    accept: "Aceptar",
    decline: "Rechazar",
    dismiss: "Descartar",
    accepted: "El turno es tuyo. Ya está en tu horario."
  },
  errors: {
    shift_already_covered: "El turno ya está cubierto.",
    offer_expired: "Esta oferta ya venció.",
    shift_started: "Este turno ya empezó y no se puede ofrecer.",
    shift_not_started: "Este turno aún no empieza. Envía una oferta.",
    relief_outside_shift: "Elige una hora dentro del turno."
  }
};
