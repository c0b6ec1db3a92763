import escapeHtml from "escape-html";
import type { FastifyInstance } from "fastify";
import type { MailInbox } from "./startMailInbox";

export const inboxPagePath = "/dev/mail";

export function serveInboxPage(app: FastifyInstance, { mails }: MailInbox): void {
  app.get(inboxPagePath, (_request, reply) => {
    const articles = mails
      .toReversed()
      .map(
        ({ to, subject, html }) =>
          `<article><h2>${escapeHtml(subject)}</h2><small>To ${escapeHtml(to)}</small>${html}</article>`
      );
    return reply.type("text/html; charset=utf-8").send(`<!doctype html>
      <meta name="viewport" content="width=device-width"><meta http-equiv="refresh" content="5"><title>Crewpost mail</title>
      <style>
        body { font-family: system-ui; max-width: 44rem; margin: auto; padding: 1rem; background: whitesmoke }
        article { background: white; border-radius: 1rem; padding: 0.25rem 1rem; margin: 1rem 0; overflow-wrap: anywhere }
      </style>
      <h1>Development inbox</h1>${articles.join("") || "<p>No mail yet.</p>"}`);
  });
}
