import { randomUUID } from "node:crypto";
import { messageRoutes } from "@crewpost/core/messages/routes";
import type { MessageTarget } from "@crewpost/core/messages/schemas";
import { addMilliseconds, hourMs, minuteMs } from "@crewpost/core/time/durations";
import type { Actor } from "../api/setUpOrganisation";
import type { Demo } from "./seedOrganisation";

interface DemoMessage {
  sender: Actor;
  ageHours: number;
  target: Partial<MessageTarget>;
  body: string;
  readers: Actor[];
}

export async function seedMessages({
  server,
  now,
  jobs,
  admin,
  supervisor,
  customer,
  crew
}: Demo): Promise<void> {
  const messages: DemoMessage[] = [
    {
      sender: admin,
      ageHours: 196,
      target: { roles: ["employee", "supervisor"] },
      body: "Please check your phone number and home address under Me, Contact details, so that your tax forms reach you.",
      readers: [supervisor, ...crew]
    },
    {
      sender: admin,
      ageHours: 121,
      target: { roles: ["customer"] },
      body: "You can now request extra work and sign off tickets here in Crewpost. Teresa Kowalski remains your contact for anything urgent.",
      readers: [customer]
    },
    {
      sender: supervisor,
      ageHours: 27,
      target: { jobIds: [jobs.tower.id], roles: ["customer", "admin"] },
      body: "The lobby mats at Adams Street Tower are worn through. We will swap them this week at no charge.",
      readers: []
    },
    {
      sender: supervisor,
      ageHours: 3,
      target: { jobIds: [jobs.tower.id] },
      body: "The freight elevator at Adams Street Tower is out of service tonight. Use passenger car 4 with the pads up, and take trash out through the Quincy St dock.",
      readers: crew.filter(({ name }) => name === "Keisha Turner" || name === "Agnieszka Wójcik")
    }
  ];

  for (const { sender, ageHours, target, body, readers } of messages) {
    server.clock.setInstant(addMilliseconds(now, -ageHours * hourMs));
    const { id, sentAt } = await sender.call(messageRoutes.sendMessage, {
      body: { id: randomUUID(), target, body }
    });
    server.clock.setInstant(now);
    for (const [index, reader] of readers.entries()) {
      const deviceTime = addMilliseconds(sentAt, (index + 1) * 23 * minuteMs);
      await reader.call(messageRoutes.markMessageRead, { params: { id }, body: { deviceTime } });
    }
  }
}
