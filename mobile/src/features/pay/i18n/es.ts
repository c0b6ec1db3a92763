import type { en } from "./en";

export const es: typeof en = {
  title: "Documentos de pago",
  subtitle: "Sube recibos de pago y formularios W-2",
  ownTitle: "Pago y tiempo libre",
  offline: "Los documentos de pago y los saldos necesitan conexión.",
  privacy: "Solo tú puedes abrirlos",
  emptyHint: "Aparecen aquí cuando tu empleador los sube.",
  searchPlaceholder: "Nombre o número",
  removeFile: "Quitar {{fileName}}",
  kinds: {
    paystub: {
      name: "Recibo de pago",
      listTitle: "Recibos de pago",
      period: "Fin del período de pago",
      empty: "Todavía no hay recibos de pago"
    },
    w2: {
      name: "W-2",
      listTitle: "Formularios de impuestos",
      period: "Año fiscal del W-2",
      empty: "Todavía no hay formularios"
    }
  },
  uploads: {
    subtitle: "Solo su titular puede abrirlos",
    empty: "Todavía no hay documentos de pago",
    emptyHint: "Sube toda una nómina de una vez. Cada persona ve solo lo suyo.",
    removeTitle: "¿Quitar {{fileName}}?",
    removeMessage: "{{description}}. {{employeeName}} dejará de verlo y el archivo se elimina."
  },
  upload: {
    title: "Subir documentos",
    kind: "Tipo",
    files: "Archivos",
    filesHint: "Nombra cada PDF con su número de empleado, como 0412.pdf. Hasta 20 MB cada uno.",
    chooseFiles: "Elegir PDF",
    addFiles: "Agregar más PDF",
    choosePerson: "Elige a la persona",
    unassigned_one: "{{count}} nombre de archivo no es un número de empleado.",
    unassigned_other: "{{count}} nombres de archivo no son números de empleado.",
    submitNone: "Subir",
    submit_one: "Subir {{count}} documento",
    submit_other: "Subir {{count}} documentos",
    progress: "Subiendo",
    progressHint: "Mantén abierta esta pantalla.",
    finished_one: "Se subió {{count}} documento.",
    finished_other: "Se subieron {{count}} documentos."
  },
  balances: {
    title: "Saldos",
    subtitle: "Horas libres y por enfermedad",
    pto: "Tiempo libre",
    sick: "Enfermedad",
    ptoHours: "Horas libres pagadas (PTO)",
    sickHours: "Horas por enfermedad",
    date: "A la fecha",
    asOf: "Saldos al {{date}}",
    ptoSummary: "PTO {{ptoHours}} h",
    sickSummary: "Enfermedad {{sickHours}} h",
    none: "Sin saldos",
    loadFailed: "Los saldos no se cargaron.",
    notPosted: "Tu empleador no ha publicado tus saldos de tiempo libre y por enfermedad.",
    import: "Importar saldos"
  },
  errors: {
    pdf_too_large: "Este archivo pesa más de 20 MB. Guarda un PDF más pequeño.",
    invalid_tax_year: "Escribe el año con cuatro dígitos.",
    pay_files_required: "Elige al menos un PDF.",
    pay_files_unassigned: "Elige a una persona para cada archivo, o quita el archivo.",
    pay_files_remaining: "Los archivos que siguen en la lista no se subieron."
  }
};
