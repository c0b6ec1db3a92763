import type { en } from "./en";

export const es: typeof en = {
  title: "Eliminación de datos",
  request: "Solicitar eliminación de datos",
  introduction:
    "Un administrador de {{organisation}} completa tu solicitud. Entonces termina tu acceso, y no se puede deshacer. Guarda antes los documentos de pago o las facturas que necesites.",
  erased: {
    title: "Qué se borra",
    location: "Las coordenadas GPS registradas con tu trabajo",
    inbox: "Tu buzón",
    contact: "Tu correo y tu teléfono en las listas de personas y de contactos de esta organización",
    account: "Tus datos de acceso y de contacto, salvo que sigas usando Crewpost con otra organización"
  },
  kept: {
    title: "Qué se conserva",
    reason: "Los empleadores deben conservar estos registros.",
    time: "Los registros de horas y de pago, con tu nombre y número de empleado",
    signatures: "Los documentos firmados",
    work: "Otros registros de trabajo, como órdenes, solicitudes, inspecciones, respuestas a encuestas, credenciales y mensajes que enviaste"
  },
  confirmTitle: "¿Solicitar la eliminación de tus datos?",
  confirmMessage: "Puedes retirar la solicitud hasta que un administrador la complete.",
  confirm: "Enviar solicitud",
  pending: "Pediste la eliminación el {{date}}. Falta que la complete un administrador.",
  withdraw: "Retirar solicitud",
  withdrawn: "Solicitud retirada",
  admin: {
    title: "Solicitudes de eliminación",
    subtitle: "Borra los datos de quien lo pida",
    waiting_one: "{{count}} solicitud de eliminación pendiente",
    waiting_other: "{{count}} solicitudes de eliminación pendientes",
    filter: "Estado",
    statuses: { pending: "Pendientes", done: "Completadas" },
    empty: { pending: "No hay solicitudes pendientes", done: "No hay solicitudes completadas" },
    emptyHint: "Cada persona pide la eliminación desde su propia cuenta en la aplicación.",
    requestedOn: "Solicitada el {{date}}",
    completedOn: "Completada el {{date}}",
    complete: "Completar eliminación",
    confirmTitle: "¿Borrar los datos de {{name}}?",
    confirmMessage:
      "Su acceso termina y no se puede restaurar. Se borran sus coordenadas GPS, su buzón, su correo y su teléfono, y también sus datos de acceso, salvo que use Crewpost con otra organización.\n\nSe conservan su nombre, su número de empleado, los registros de horas y de pago, los documentos firmados y otros registros de trabajo.",
    confirm: "Borrar datos",
    completed: "Se borraron los datos de {{name}}"
  },
  errors: {
    deletion_already_requested: "Ya pediste la eliminación.",
    membership_erased: "Los datos de esta persona se borraron. Invítala como una persona nueva."
  }
};
