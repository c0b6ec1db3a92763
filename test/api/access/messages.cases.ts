import { randomUUID } from "node:crypto";
import { messageRoutes } from "@crewpost/core/messages/routes";
import { defineAccessCase } from "./accessCase";

const buildMessage = (target) => ({ id: randomUUID(), body: "Use the dock door.", target });

async function sendJobMessage({ supervisor, job }) {
  const { id } = await supervisor.call(messageRoutes.sendMessage, {
    body: buildMessage({ jobIds: [job.id] })
  });
  return { id };
}

export default [
  ...[messageRoutes.countMessageRecipients, messageRoutes.sendMessage].flatMap((route) => [
    defineAccessCase(route, ({ supervisor, job }) => ({
      actor: supervisor,
      body: buildMessage({ jobIds: [job.id] })
    })),
    defineAccessCase(route, ({ supervisor, customer }) => ({
      actor: supervisor,
      body: buildMessage({ membershipIds: [customer.id] })
    }))
  ]),
  ...[messageRoutes.getSentMessage, messageRoutes.listMessageRecipients].map((route) =>
    defineAccessCase(route, async (fixture) => ({
      actor: fixture.supervisor,
      params: await sendJobMessage(fixture)
    }))
  ),
  defineAccessCase(messageRoutes.getInboxMessage, async (fixture) => ({
    actor: fixture.employee,
    params: await sendJobMessage(fixture)
  })),
  defineAccessCase(messageRoutes.markMessageRead, async (fixture) => ({
    actor: fixture.employee,
    params: await sendJobMessage(fixture),
    body: { deviceTime: "2027-01-12T18:00:00Z" }
  }))
];
