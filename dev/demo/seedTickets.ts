import { ticketRoutes } from "@crewpost/core/tickets/routes";
import type { TicketStatus } from "@crewpost/core/tickets/schemas";
import { addMilliseconds, hourMs } from "@crewpost/core/time/durations";
import { createWorkInputBuilder } from "../api/createWorkInputBuilder";
import type { PhotoScene } from "../files/drawPhoto";
import { uploadPhoto } from "../files/uploadFiles";
import type { DemoSiteKey } from "./demoDirectory";
import type { Demo } from "./seedOrganisation";

interface DemoTicket {
  site: DemoSiteKey;
  author: "employee" | "guard" | "supervisor";
  ageHours: number;
  status: TicketStatus;
  title: string;
  tasks?: string[];
  notes?: string;
  scenes?: PhotoScene[];
  lines?: [desc: string, qty: string, rate: string][];
}

const demoTickets: DemoTicket[] = [
  {
    site: "tower",
    author: "employee",
    ageHours: 310,
    status: "signed",
    title: "Water clean-up, 9th floor pantry",
    tasks: ["Extract standing water", "Set up air movers", "Disinfect the floor"],
    notes: "The ice maker line had split. The building engineer closed the valve.",
    scenes: ["cleanFloor"],
    lines: [
      ["Emergency labor, hours", "3", "58"],
      ["Air mover, days", "2", "35"]
    ]
  },
  {
    site: "plaza",
    author: "supervisor",
    ageHours: 220,
    status: "cancelled",
    title: "Pressure-wash the river terrace",
    notes: "Postponed at the customer's request."
  },
  {
    site: "tower",
    author: "employee",
    ageHours: 44,
    status: "completed",
    title: "Carpet extraction, suite 1400",
    tasks: ["Move the chairs", "Pre-treat the coffee stains", "Extract and groom"],
    notes: "Both stains by the conference table came out. Dry by morning.",
    scenes: ["stainedFloor", "cleanFloor"],
    lines: [
      ["Hot water extraction, sq ft", "1850", "0.185"],
      ["Spot treatment", "2", "12.50"]
    ]
  },
  {
    site: "warehouse",
    author: "guard",
    ageHours: 30,
    status: "open",
    title: "Secure the fence at dock 14",
    tasks: ["Photograph the gap", "Tie the panel shut", "Add dock 14 to the hourly round"]
  },
  {
    site: "tower",
    author: "supervisor",
    ageHours: 20,
    status: "open",
    title: "Strip and wax the lobby",
    tasks: ["Put out wet floor signs", "Strip the old finish", "Apply four coats", "Put the mats back"],
    notes: "Keep a dry path to the elevators at all times."
  },
  {
    site: "clinic",
    author: "employee",
    ageHours: 5,
    status: "draft",
    title: "Haul away waiting room chairs",
    lines: [
      ["Labor, hours", "1.5", "37.50"],
      ["Disposal fee", "1", "45"]
    ]
  }
];

export async function seedTickets(demo: Demo): Promise<void> {
  const { server, now, jobs, customer } = demo;
  const { buildTicket, buildEdit, buildSignature } = createWorkInputBuilder(server);
  for (const {
    site,
    author,
    ageHours,
    status,
    tasks = [],
    scenes = [],
    lines = [],
    ...text
  } of demoTickets) {
    const actor = demo[author];
    server.clock.setInstant(addMilliseconds(now, -ageHours * hourMs));
    const createdTicket = await actor.call(
      ticketRoutes.createTicket,
      buildTicket(jobs[site].id, {
        ...text,
        tasks: tasks.map((task) => ({ text: task, done: false })),
        photos: await Promise.all(scenes.map((scene) => uploadPhoto(actor, scene))),
        billable: lines.length > 0,
        lines: lines.map(([desc, qty, rate]) => ({ desc, qty, rate }))
      })
    );
    if (status === "draft") continue;

    server.clock.setInstant(addMilliseconds(now, (3 - ageHours) * hourMs));
    const doneTasks = createdTicket.tasks.slice(0, status === "open" ? 1 : undefined);
    const ticket = await actor.call(
      ticketRoutes.editTicket,
      buildEdit(createdTicket.id, {
        tasks: { changed: doneTasks.map(({ id }) => ({ id, done: true })) },
        action: status === "open" ? "start" : status === "cancelled" ? "cancel" : "complete"
      })
    );
    if (status === "signed")
      await actor.call(ticketRoutes.signTicket, await buildSignature(actor, ticket, customer.name));
  }
}
