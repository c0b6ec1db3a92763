import type { Language } from "../values/fields";
import type { TemplateFields } from "./schemas";

export type StarterKind = "janitorial" | "security";

interface StarterText {
  name: string;
  itemsByArea: Record<string, string[]>;
}

const starterTexts: Record<StarterKind, Record<Language, StarterText>> = {
  janitorial: {
    en: {
      name: "Janitorial inspection",
      itemsByArea: {
        "Entrance and lobby": [
          "Glass doors are free of smudges",
          "Mats are vacuumed and lie flat",
          "Floors are clean, including corners",
          "Reception desk and seating are dusted"
        ],
        Restrooms: [
          "Toilets and urinals are clean and disinfected",
          "Sinks, counters and mirrors are spotless",
          "Soap and paper dispensers are stocked",
          "Floors and partitions are clean",
          "There is no odor"
        ],
        Offices: [
          "Trash and recycling are emptied, with new liners",
          "Carpets are vacuumed and free of spots",
          "Desks, sills and vents are dusted",
          "Door handles and switches are disinfected"
        ],
        "Break room": [
          "Tables, counters and sink are sanitized",
          "Microwave and refrigerator are wiped",
          "The floor is mopped and not sticky"
        ],
        "Stairs and elevators": [
          "Steps, landings and handrails are clean",
          "Elevator doors, tracks and buttons are clean"
        ],
        "Janitor closet": [
          "Chemicals are labeled, with safety data sheets at hand",
          "Equipment is clean, working and put away"
        ]
      }
    },
    es: {
      name: "Inspección de limpieza",
      itemsByArea: {
        "Entrada y vestíbulo": [
          "Las puertas de vidrio no tienen marcas",
          "Los tapetes están aspirados y planos",
          "Los pisos están limpios, incluidas las esquinas",
          "La recepción y los asientos no tienen polvo"
        ],
        Baños: [
          "Inodoros y urinarios están limpios y desinfectados",
          "Lavabos, mostradores y espejos están impecables",
          "Los dispensadores tienen jabón y papel",
          "Pisos y divisiones están limpios",
          "No hay malos olores"
        ],
        Oficinas: [
          "Basura y reciclaje están vacíos, con bolsas nuevas",
          "Las alfombras están aspiradas y sin manchas",
          "Escritorios, repisas y rejillas no tienen polvo",
          "Manijas e interruptores están desinfectados"
        ],
        Comedor: [
          "Mesas, mostradores y fregadero están desinfectados",
          "El microondas y el refrigerador están limpios",
          "El piso está trapeado y no está pegajoso"
        ],
        "Escaleras y elevadores": [
          "Escalones, descansos y pasamanos están limpios",
          "Puertas, rieles y botones del elevador están limpios"
        ],
        "Cuarto de limpieza": [
          "Los químicos tienen etiqueta y hoja de seguridad a la mano",
          "El equipo está limpio, funciona y está guardado"
        ]
      }
    }
  },
  security: {
    en: {
      name: "Security post inspection",
      itemsByArea: {
        Officer: [
          "Is at the post and alert",
          "Uniform is complete and neat",
          "Carries a valid guard license and ID",
          "Can explain the post orders and emergency steps"
        ],
        Post: [
          "Post orders and emergency contacts are current",
          "Activity log and incident reports are complete",
          "Radio, phone and flashlight work",
          "All keys and badges are accounted for"
        ],
        "Access control": [
          "Visitors are signed in and wear badges",
          "Deliveries and vehicles are logged",
          "Doors and gates are locked as ordered"
        ],
        Patrol: [
          "Rounds are on time and cover every checkpoint",
          "Fence and lighting faults have been reported",
          "Cameras and alarms are monitored"
        ],
        "Life safety": ["Exits and fire lanes are clear", "Extinguishers and first aid kit are in place"]
      }
    },
    es: {
      name: "Inspección del puesto de seguridad",
      itemsByArea: {
        Guardia: [
          "Está en su puesto y alerta",
          "El uniforme está completo y en buen estado",
          "Lleva licencia de guardia e identificación vigentes",
          "Sabe explicar las consignas y los pasos de emergencia"
        ],
        Puesto: [
          "Las consignas y los contactos de emergencia están al día",
          "La bitácora y los reportes de incidentes están completos",
          "El radio, el teléfono y la linterna funcionan",
          "No falta ninguna llave ni gafete"
        ],
        "Control de acceso": [
          "Los visitantes están registrados y llevan gafete",
          "Las entregas y los vehículos están registrados",
          "Puertas y portones están cerrados según las consignas"
        ],
        Rondas: [
          "Las rondas son puntuales y cubren todos los puntos",
          "Se reportaron las fallas de cercas e iluminación",
          "Se vigilan las cámaras y las alarmas"
        ],
        Emergencias: [
          "Salidas y carriles de bomberos están despejados",
          "Los extintores y el botiquín están en su lugar"
        ]
      }
    }
  }
};

export function buildStarterTemplate(
  kind: StarterKind,
  language: Language,
  generateId: () => string
): TemplateFields {
  const { name, itemsByArea } = starterTexts[kind][language];
  const items = Object.entries(itemsByArea).flatMap(([area, texts]) =>
    texts.map((text) => ({ id: generateId(), area, text }))
  );
  return { name, items };
}
