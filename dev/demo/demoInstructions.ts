import type { PdfContent } from "../files/drawPdf";
import type { PhotoScene } from "../files/drawPhoto";
import type { DemoSiteKey } from "./demoDirectory";

export interface DemoSection {
  title: string;
  body: string;
  scenes?: PhotoScene[];
  pdfs?: PdfContent[];
}

const chemicals: DemoSection = {
  title: "Chemicals and safety",
  body: "Wear gloves and goggles when you dilute. Never mix products. Label every spray bottle.",
  scenes: ["supplyShelf"],
  pdfs: [
    {
      title: "Neutral floor cleaner",
      subtitle: "Sample safety data sheet for a fictional product",
      rows: [
        ["Use", "Daily mopping of sealed hard floors"],
        ["Dilution", "2 oz to 1 gallon of cold water"],
        ["Hazards", "The concentrate irritates the eyes"],
        ["Protection", "Gloves and splash goggles"],
        ["If in eyes", "Rinse with water for 15 minutes"],
        ["Spills", "Put out a wet floor sign, absorb, then rinse"],
        ["Storage", "Closed and upright, away from bleach"]
      ]
    }
  ]
};

const emergencies: DemoSection = {
  title: "Emergencies",
  body: "For fire, injury or a threat, call 911 first and your supervisor second.\nFor a leak, close the nearest valve and call your supervisor."
};

export const demoInstructions: Partial<Record<DemoSiteKey, DemoSection[]>> = {
  tower: [
    {
      title: "When you arrive",
      body: "Come in through the loading dock and sign the log at the security desk. Carts and keys are in room B12.",
      scenes: ["door", "alarmPanel"]
    },
    {
      title: "Every night",
      body: "1. Empty trash and recycling on floors 2 to 14.\n2. Clean and restock the restrooms.\n3. Vacuum the corridors and conference rooms.\n4. Mop the lobby last, after 10 PM.",
      scenes: ["cleanFloor"]
    },
    chemicals,
    emergencies
  ],
  plaza: [
    {
      title: "Every night",
      body: "Start at the food court, then do the restrooms and the river entrance. Flatten cardboard before it goes into the compactor.",
      scenes: ["emptyBin"]
    },
    chemicals,
    emergencies
  ],
  clinic: [
    {
      title: "Exam rooms",
      body: "Work from clean to dirty and from high to low. Leave the disinfectant wet for 10 minutes. Never handle red bags or sharps containers."
    },
    {
      title: "Closing up",
      body: "Check that the pharmacy door is locked, turn off the lights and set the alarm.",
      scenes: ["alarmPanel"]
    },
    emergencies
  ],
  warehouse: [
    {
      title: "Gate duty",
      body: "Record the driver, trailer number and seal of every truck. Nobody enters without a badge or an appointment."
    },
    {
      title: "Patrols",
      body: "Walk the fence and dock doors 1 to 24 every two hours, at varied times. Check that each fire exit is shut and clear.",
      scenes: ["door"]
    },
    emergencies
  ]
};

export const towerRevision = {
  changeNote: "The freight elevator is out of service.",
  section: {
    title: "Freight elevator",
    body: "It is out of service until further notice. Use passenger car 4, and hang the wall pads before you load a cart."
  }
};
