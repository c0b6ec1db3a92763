import { requestRoutes } from "@crewpost/core/requests/routes";
import type { RequestKind, TargetRequestStatus } from "@crewpost/core/requests/schemas";
import { addDays } from "@crewpost/core/time/dates";
import { addMilliseconds, hourMs } from "@crewpost/core/time/durations";
import { getLocalDate } from "@crewpost/core/time/zones";
import { createWorkInputBuilder } from "../api/createWorkInputBuilder";
import type { PhotoScene } from "../files/drawPhoto";
import { uploadPhoto } from "../files/uploadFiles";
import { type DemoSiteKey, demoTimeZone } from "./demoDirectory";
import type { Demo } from "./seedOrganisation";

interface DemoRequest {
  site: DemoSiteKey;
  author: "customer" | "employee" | "guard";
  ageHours: number;
  neededInDays: number;
  kind: RequestKind;
  description: string;
  scene?: PhotoScene;
  changes?: [status: TargetRequestStatus, ageHours: number, reason?: string][];
}

const demoRequests: DemoRequest[] = [
  {
    site: "plaza",
    author: "customer",
    ageHours: 200,
    neededInDays: -3,
    kind: "other",
    description: "Could the crew wash the outside of the atrium windows?",
    changes: [["declined", 196, "This needs a rope-access crew, which we do not have. I can recommend one."]]
  },
  {
    site: "tower",
    author: "customer",
    ageHours: 140,
    neededInDays: -1,
    kind: "extra_work",
    description: "Coffee stains on the carpet in suite 1400. A new tenant is touring soon.",
    changes: [
      ["acknowledged", 139],
      ["scheduled", 118],
      ["completed", 40]
    ]
  },
  {
    site: "tower",
    author: "customer",
    ageHours: 70,
    neededInDays: 6,
    kind: "coverage",
    description: "One extra porter from 4 to 10 PM for the tenant reception in the lobby.",
    changes: [
      ["acknowledged", 68],
      ["scheduled", 26]
    ]
  },
  {
    site: "warehouse",
    author: "guard",
    ageHours: 28,
    neededInDays: 4,
    kind: "supplies",
    description: "The spare radio battery no longer holds a charge.",
    changes: [["acknowledged", 22]]
  },
  {
    site: "clinic",
    author: "employee",
    ageHours: 18,
    neededInDays: 3,
    kind: "supplies",
    description: "Down to one case of hand towels and two bottles of disinfectant.",
    scene: "supplyShelf"
  },
  {
    site: "plaza",
    author: "customer",
    ageHours: 2,
    neededInDays: 2,
    kind: "extra_work",
    description: "Mud stains at the Canal Street entrance. Please machine-scrub the vestibule.",
    scene: "stainedFloor"
  }
];

export async function seedRequests(demo: Demo): Promise<void> {
  const { server, now, jobs, supervisor } = demo;
  const { buildRequest, buildStatusChange } = createWorkInputBuilder(server);
  const setClockBack = (hours: number): void =>
    server.clock.setInstant(addMilliseconds(now, -hours * hourMs));
  for (const { site, author, ageHours, neededInDays, scene, changes = [], ...fields } of demoRequests) {
    setClockBack(ageHours);
    const { id } = await demo[author].call(
      requestRoutes.createRequest,
      buildRequest(jobs[site].id, {
        ...fields,
        neededBy: addDays(getLocalDate(now, demoTimeZone), neededInDays),
        photos: scene && [await uploadPhoto(demo[author], scene)]
      })
    );
    for (const [status, changeAgeHours, reason] of changes) {
      setClockBack(changeAgeHours);
      await supervisor.call(requestRoutes.changeRequestStatus, buildStatusChange(id, status, reason));
    }
  }
}
