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
  ...[({ job }) => ({ jobIds: [job.id] }), ({ customer }) => ({ membershipIds: [customer.id] })].flatMap(
    (getTarget) => [
      defineAccessCase(messageRoutes.countMessageRecipients, (fixture) => ({
        actor: fixture.supervisor,
        body: getTarget(fixture)
      })),
      defineAccessCase(messageRoutes.sendMessage, (fixture) => ({
        actor: fixture.supervisor,
        body: buildMessage(getTarget(fixture))
      }))
    ]
  ),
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
