import type { en } from "./en";

export const es: typeof en = {
  title: "Importar",
  menuHint: "Sitios, personas y horarios desde una hoja de cálculo",
  kind: "Qué importar",
  kinds: {
    jobs: {
      name: "Sitios",
      hint: "Una fila por sitio. Un número de sitio que ya existe actualiza ese sitio. Los clientes se buscan por nombre o se agregan."
    },
    people: {
      name: "Personas",
      hint: "Una fila por persona, con el rol empleado, supervisor, cliente o administrador. Un correo que ya existe actualiza a esa persona. Nadie recibe una invitación hasta que tú lo decidas."
    },
    schedules: {
      name: "Horarios",
      hint: "Una fila por turno semanal, en la hora local del sitio, a partir de hoy. Si la persona ya tiene un turno semanal en ese sitio alguno de esos días, la fila lo cambia."
    },
    balances: {
      name: "Saldos",
      hint: "Una fila con las horas libres pagadas y por enfermedad de cada persona. Una fila sin fecha recibe la de hoy."
    }
  },
  guideTitle: "Prepara tu archivo",
  downloadTemplate: "Descargar plantilla",
  column: "Columna",
  example: "Ejemplo",
  optional: "Opcional",
  limits:
    "Excel (.xlsx) o CSV, de hasta 10 MB y 20,000 filas. Las columnas pueden ir en cualquier orden. Una celda vacía nunca borra lo que hay en Crewpost.",
  chooseFile: "Elegir archivo",
  chooseFileAgain: "Volver a elegir archivo",
  discardFile: "Cerrar este archivo",
  previewHint: "Vista previa. Aún no se ha importado nada.",
  outcomes: { created: "Nuevos", changed: "Con cambios" },
  unchangedRows_one: "{{count}} fila ya está al día.",
  unchangedRows_other: "{{count}} filas ya están al día.",
  newCustomers_one: "Cliente nuevo: {{list}}",
  newCustomers_other: "{{count}} clientes nuevos: {{list}}",
  ignoredColumns: "Columnas que no se importan: {{list}}",
  skippedRows: "Filas omitidas por ser totales o encabezados: {{list}}",
  rowsTitle: "Revisa las filas",
  row: "Fila {{rowNumber}}",
  newRow: "Nuevo",
  changedColumns: "Cambia {{list}}",
  staysArchived: "Sigue archivado",
  staysDeactivated: "Sigue desactivada",
  jobNumbers: "Sitios: {{list}}",
  amounts: {
    budgetAmount: "Presupuesto\u00a0{{amount}}",
    actualCost: "Costo\u00a0{{amount}}",
    billedAmount: "Facturado\u00a0{{amount}}"
  },
  errorCount_one: "{{count}} error por corregir",
  errorCount_other: "{{count}} errores por corregir",
  errorHint: "Corrige el archivo, guárdalo y elígelo de nuevo.",
  errorsOmitted: "Solo se muestran los primeros {{limit}}.",
  confirm_one: "Importar {{count}} fila",
  confirm_other: "Importar {{count}} filas",
  finished: "Importación terminada",
  next: "Siguiente: {{kind}}",
  invitations: {
    title_one: "Falta invitar a {{count}} persona",
    title_other: "Falta invitar a {{count}} personas",
    hint: "Nadie recibe avisos de turnos antes de su invitación.",
    send: "Enviar invitaciones",
    question_one: "¿Invitar a {{count}} persona?",
    question_other: "¿Invitar a {{count}} personas?",
    message: "Cada persona recibe un correo con un enlace que sirve durante 7 días.",
    confirm: "Enviar",
    sent_one: "{{count}} invitación va en camino.",
    sent_other: "{{count}} invitaciones van en camino."
  },
  rowErrors: {
    missing_column: "Falta esta columna. Agrégala o revisa cómo está escrito su encabezado.",
    repeated_column: "Dos columnas tienen este encabezado. Renombra o elimina una.",
    unclosed_quote: "En esta fila hay comillas mal puestas o sin cerrar.",
    extra_values:
      "Esta fila tiene más valores que encabezados. Pon entre comillas el valor que contenga el separador.",
    incomplete_row: "Esta fila tiene un solo valor. Complétala, o elimínala si es una nota.",
    required: "Esta celda necesita un valor.",
    invalid_value: "Revisa este valor.",
    formula_error: "Esta celda muestra un error o una fórmula sin resultado. Reemplázala por un valor.",
    unexpected_date:
      "La hoja convirtió esto en una fecha o una hora. Dale formato de Texto a la columna y escríbelo de nuevo.",
    invalid_character: "Este texto tiene caracteres ocultos o dañados. Escríbelo de nuevo.",
    too_long: "Usa como máximo {{detail}} caracteres.",
    too_small: "Escribe {{detail}} o más.",
    too_big: "Escribe {{detail}} o menos.",
    invalid_number: "Escribe solo un número.",
    ambiguous_number: "Podrían ser miles o decimales. Escríbelo como 1500 o 1.5.",
    whole_number_required: "Escribe un número entero, sin punto de miles.",
    too_many_decimals: "Tiene demasiados decimales. Si el punto separa miles, quítalo.",
    reformatted_code:
      "La hoja convirtió este código en una cantidad. Dale formato de Texto a la columna y escríbelo de nuevo.",
    invalid_email: "Escribe un solo correo, como nombre@example.com.",
    invalid_phone: "Escribe un solo teléfono completo, con su código de área.",
    phone_extension: "Escribe el número sin extensión.",
    invalid_time_zone:
      "Escribe una zona como America/Chicago, o déjala vacía para usar la posición del sitio.",
    invalid_role: "Escribe empleado, supervisor, cliente o administrador.",
    invalid_days: "Escribe los días como lun-vie o mar, jue, sáb.",
    invalid_time: "Escribe una hora como 10:30 PM o 22:30.",
    ambiguous_time: "Podría ser de mañana o de tarde. Agrega AM o PM al inicio y al fin.",
    invalid_date: "Escribe una fecha como 2027-01-31.",
    ambiguous_date:
      "No se sabe cuál es el día y cuál el mes. Escríbela como 2027-01-31, o sube el libro .xlsx.",
    repeated_key: "La fila {{detail}} también lo tiene. Deja una de las dos filas.",
    similar_code:
      "En Crewpost este número es {{detail}}. Escríbelo igual. El formato de Texto conserva los ceros iniciales.",
    unknown_job: "Ningún sitio tiene este número. Revísalo o importa primero el sitio.",
    archived_job: "Este sitio está archivado.",
    unknown_employee: "Ningún empleado tiene este número. Revísalo o importa primero a la persona.",
    inactive_employee: "La cuenta de {{detail}} está desactivada.",
    employee_number_taken: "{{detail}} tiene este número, con otro correo.",
    ambiguous_customer: "Varios clientes tienen este nombre. Renombra uno en Clientes.",
    customer_required: "Una persona con el rol de cliente necesita aquí el nombre de su empresa.",
    customer_for_staff: "Solo el rol de cliente lleva empresa. Cambia el rol o vacía esta celda.",
    job_of_other_customer: "Este sitio es de otro cliente.",
    last_admin: "La organización necesita al menos un administrador.",
    shift_overlap: "Esta persona tiene otro turno a esa hora, en el horario o en este archivo."
  },
  errors: {
    not_utf8: 'No se puede leer este archivo. Guárdalo como "CSV UTF-8" o como libro .xlsx sin contraseña.',
    unreadable_workbook: "No es un libro de Excel completo. Ábrelo y guárdalo de nuevo como .xlsx.",
    import_file_too_large: "Este archivo pesa más de 10 MB. Divídelo en archivos más pequeños.",
    too_many_rows: "Este archivo tiene más de 20,000 filas. Divídelo en archivos más pequeños.",
    spreadsheet_too_large:
      "Este archivo tiene demasiados datos. Copia a uno nuevo solo las filas y columnas que necesitas.",
    no_rows: "Este archivo no tiene filas que importar.",
    header_not_found:
      "Ninguna fila tiene los encabezados de la lista de abajo. Agrégalos encima de los datos.",
    several_sheets:
      "Varias hojas tienen estas columnas. Oculta o elimina todas menos la que quieres importar.",
    import_refused: "No se importó nada, porque algo cambió después de la vista previa."
  }
};
