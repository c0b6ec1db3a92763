import type { en } from "./en";

export const es: typeof en = {
  offline: "Sin señal.",
  unreachable: "Sin conexión.",
  waiting_one: "{{count}}\u00a0guardado sin enviar.",
  waiting_other: "{{count}}\u00a0guardados sin enviar.",
  refused_one: "{{count}} registro no fue aceptado.",
  refused_other: "{{count}} registros no fueron aceptados.",
  review: "Revisar",
  title: "Sin enviar",
  explanation:
    "Están guardados en este teléfono. Se envían, con su hora original, cuando Crewpost está abierto y tiene conexión.",
  empty: "Todo está enviado",
  emptyHint: "Lo que registres sin conexión espera aquí hasta que se envíe.",
  sendNow: "Enviar ahora",
  notAccepted: "No aceptado",
  membershipEnded:
    "No se puede enviar porque ya no tienes acceso a esa organización. Muéstraselo a tu empleador.",
  dropPhoto: {
    action: "Enviar sin esta foto",
    title: "¿Enviar sin esta foto?",
    message: "Todo lo demás se conserva. Un registro firmado sigue firmado e indica que falta una foto.",
    confirm: "Quitar la foto y enviar"
  },
  discard: {
    action: "Descartar",
    title: "¿Descartar este registro?",
    message: "Nunca se envió y no se podrá recuperar."
  }
};
