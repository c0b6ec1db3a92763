import type { en } from "./en";

export const es: typeof en = {
  list: {
    count_one: "{{count}} sitio",
    count_other: "{{count}} sitios",
    search: "Nombre, n.º, cliente o calle",
    unassignedHint: "Necesitas un sitio para esto. Pide a {{contractor}} que te agregue a uno.",
    sort: "Ordenar",
    sortOrders: { name: "Por nombre", nearest: "Más cercanos" }
  },
  detail: { title: "Detalles del sitio", linkHint: "Mapa, notas de acceso y contactos" },
  location: {
    you: "Tú",
    onSite: "En el sitio, a {{distance}} del marcador",
    distance: "A {{distance}}",
    approximateDistance: "A unos {{distance}}",
    showPosition: "Mostrar dónde estoy",
    localTime: "Hora local {{time}}",
    geofence: "Radio {{distance}}",
    coordinates: "Coordenadas",
    openInMaps: "Abrir en Mapas",
    copy: "Copiar dirección",
    copied: "Dirección copiada"
  },
  accessNotes: {
    title: "Notas de acceso",
    show: "Puertas y alarma. Toca para ver.",
    hide: "Toca para ocultar.",
    label: "Puertas, llaves y alarma",
    hint: "Solo las lee el personal que trabaja en este sitio. Los clientes nunca las ven."
  },
  contacts: {
    title: "Contactos",
    hint: "A quién llamar por este sitio.",
    call: "Llamar a {{name}}",
    sendEmail: "Escribir a {{name}}",
    phoneWithExtension: "{{phone}} ext. {{extension}}",
    add: "Agregar contacto",
    heading: "Contacto {{number}}",
    remove: "Quitar el contacto {{number}}",
    name: "Nombre",
    role: "Cargo",
    rolePlaceholder: "Jefe de mantenimiento",
    phone: "Teléfono",
    extension: "Ext.",
    email: "Correo",
    staffOnly: "Ocultar al cliente"
  },
  budget: {
    title: "Presupuesto",
    budgetAmount: "Presupuesto",
    actualCost: "Costo real",
    billedAmount: "Facturado",
    margin: "Margen",
    usage: "Costo frente al presupuesto",
    left: "Quedan {{amount}}",
    over: "{{amount}} de más",
    notSet: "Sin definir"
  },
  pinSuggestion: {
    title: "El marcador podría estar mal ubicado",
    message:
      "En los últimos {{days}} días, {{employeeCount}} personas hicieron {{punchCount}} marcaciones en un mismo punto a {{distance}} del marcador. Todas quedaron como fuera del sitio.",
    askAdmin: "Un administrador puede mover el marcador allí.",
    review: "Revisar el marcador",
    apply: "Mover el marcador allí",
    markerLabel: "Marcaciones"
  },
  admin: {
    subtitle: "Geocercas y presupuestos",
    filter: "Estado",
    filters: { active: "Activos", archived: "Archivados" },
    empty: "Todavía no hay sitios",
    emptyHint: "Agrega el primer lugar donde trabaja tu equipo.",
    noArchived: "No hay sitios archivados",
    noArchivedHint: "Cuando termine un contrato, archiva el sitio desde su editor."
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
    coordinatesPlaceholder: "Latitud, longitud",
    coordinatesHint:
      "En una app de mapas, mantén presionado el edificio y pega aquí sus coordenadas o su enlace.",
    usePosition: "Usar mi ubicación",
    positionAccuracy: "Tu ubicación tiene una precisión de {{accuracy}}. Revisa el marcador en el mapa.",
    pinMoved: "El marcador se moverá {{distance}} al guardar. Las marcaciones pasadas no cambian.",
    geofence: "Radio de la geocerca (metros)",
    geofenceHint: "Una marcación fuera de este círculo se guarda y se señala.",
    timeZone: "Zona horaria",
    timeZoneAutomatic: "Según las coordenadas",
    timeZoneDiffers: "El marcador está en otra zona horaria. Hora allí: {{time}}.",
    useTimeZone: "Usarla",
    afterSaving: "Guarda el sitio y ábrelo de nuevo para agregar instrucciones y trabajo programado."
  },
  archive: {
    action: "Archivar sitio",
    notice: "Este sitio está archivado.",
    explanation:
      "El sitio sale de las listas de todos. Sus marcaciones, órdenes, inspecciones y facturas se conservan, y puedes restaurarlo después.",
    shiftCount_one: "Se cancelará {{count}} turno futuro",
    shiftCount_other: "Se cancelarán {{count}} turnos futuros",
    employeeCount_one: "Afecta a {{count}} persona.",
    employeeCount_other: "Afecta a {{count}} personas.",
    noShifts: "No hay turnos futuros que cancelar.",
    openShift: "Turno sin asignar",
    moreShifts: "Y {{count}} más",
    done: "Sitio archivado",
    restore: "Restaurar",
    restored: "Sitio restaurado. Sus turnos cancelados siguen cancelados."
  },
  errors: {
    job_number_taken: "Otro sitio ya tiene este número.",
    invalid_extension: "Usa dígitos.",
    phone_or_email_required: "Escribe un teléfono o un correo.",
    invalid_coordinates: "Escribe la latitud y luego la longitud, como 41.8796, -87.6318.",
    coordinates_out_of_range: "La latitud va primero, de -90 a 90. La longitud va de -180 a 180.",
    link_without_coordinates:
      "Este enlace no trae coordenadas. Ábrelo, mantén presionado el edificio y copia los dos números."
  }
};
