// What the demo's inspections found. Item indexes refer to the starter templates.
import type { StarterKind } from "@crewpost/core/inspectionTemplates/starterTemplates";
import type { PhotoScene } from "../files/drawPhoto";
import type { DemoSiteKey } from "./demoDirectory";

export interface DemoFinding {
  itemIndex: number;
  score: number;
  comment: string;
  resolutionNote: string;
  photos?: { before: PhotoScene; after: PhotoScene };
  /** "assigned" is open and given to a test login. Defaults to resolved. */
  outcome?: "open" | "assigned";
}

export interface DemoInspection {
  site: DemoSiteKey;
  /** Defaults to janitorial. */
  starter?: StarterKind;
  daysAgo: number;
  /** From 0 to 10: the higher, the more items score 5. */
  standard: number;
  findings?: DemoFinding[];
  notes?: string;
  isByCustomer?: boolean;
  awaitsSignOff?: boolean;
}

const lobbyFloor: DemoFinding = {
  itemIndex: 2,
  score: 2,
  comment: "Dried coffee spill by the east windows.",
  resolutionNote: "Scrubbed and buffed the whole bay.",
  photos: { before: "stainedFloor", after: "cleanFloor" }
};
const dispensers: DemoFinding = {
  itemIndex: 6,
  score: 2,
  comment: "Two soap dispensers are empty on the 4th floor.",
  resolutionNote: "Refilled both and left a spare case in the closet."
};
const trash: DemoFinding = {
  itemIndex: 9,
  score: 1,
  comment: "The bin by the copy room was missed.",
  resolutionNote: "Emptied, and added to the nightly route.",
  photos: { before: "fullBin", after: "emptyBin" }
};
const breakRoomFloor: DemoFinding = {
  ...lobbyFloor,
  itemIndex: 15,
  comment: "Sticky patch in front of the vending machine.",
  resolutionNote: "Mopped with degreaser."
};
const gate: DemoFinding = {
  itemIndex: 10,
  score: 1,
  comment: "Dock door 6 was propped open.",
  resolutionNote: "Locked it and reminded the day shift."
};

/** Oldest first. */
export const demoInspections: DemoInspection[] = [
  { site: "tower", daysAgo: 57, standard: 0, findings: [lobbyFloor, dispensers, trash, breakRoomFloor] },
  { site: "tower", daysAgo: 50, standard: 2, findings: [dispensers, breakRoomFloor] },
  { site: "warehouse", starter: "security", daysAgo: 47, standard: 6, findings: [gate] },
  { site: "tower", daysAgo: 43, standard: 4, findings: [dispensers] },
  { site: "plaza", daysAgo: 37, standard: 6 },
  { site: "tower", daysAgo: 36, standard: 3, findings: [dispensers] },
  { site: "tower", daysAgo: 29, standard: 5, isByCustomer: true, notes: "The restrooms are much better." },
  { site: "clinic", daysAgo: 27, standard: 9 },
  { site: "plaza", daysAgo: 23, standard: 4, findings: [breakRoomFloor] },
  { site: "tower", daysAgo: 22, standard: 7 },
  { site: "warehouse", starter: "security", daysAgo: 16, standard: 8 },
  { site: "tower", daysAgo: 15, standard: 8 },
  { site: "plaza", daysAgo: 9, standard: 2, findings: [dispensers, { ...breakRoomFloor, outcome: "open" }] },
  { site: "tower", daysAgo: 8, standard: 8, findings: [trash] },
  {
    site: "tower",
    daysAgo: 1,
    standard: 10,
    findings: [lobbyFloor, { ...trash, outcome: "assigned" }],
    notes:
      "A strong night overall. Winter salt is building up at the Adams Street doors, so we added a second mat.",
    awaitsSignOff: true
  }
];
