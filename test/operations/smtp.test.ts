import { startMailInbox } from "@crewpost/dev/fakes/startMailInbox";
import { createSmtpMailer } from "@crewpost/server/shared/mail/createSmtpMailer";
import { expect, onTestFinished, test } from "vitest";

/** Reaches 127.0.0.1, but `isLoopbackUrl` treats it as a remote host. */
const remoteHost = "[::ffff:127.0.0.1]";

/** The inbox has smtp-server's self-signed certificate, and refuses a login that skips an offered STARTTLS. */
async function sendMail(scheme, host, serverOptions) {
  const inbox = await startMailInbox({
    disabledCommands: [],
    onAuth: ({ username }, _session, done) => done(null, { user: username }),
    ...serverOptions
  });
  const url = `${scheme}://user:password@${host}:${new URL(inbox.smtpUrl).port}`;
  const mailer = createSmtpMailer(url, "no-reply@example.com");
  onTestFinished(inbox.close);
  await mailer.sendMail({ to: "ana@example.com", subject: "Code", text: "12345678" }).finally(mailer.close);
  return inbox.mails;
}

test("a relay on loopback that needs STARTTLS for its login gets the mail", async () => {
  expect(await sendMail("smtp", "127.0.0.1", {})).toMatchObject([{ to: "ana@example.com" }]);
});

test.each([
  ["smtp", remoteHost, { disabledCommands: ["STARTTLS"] }, /STARTTLS/],
  ["smtp", remoteHost, {}, /certificate/],
  ["smtps", "127.0.0.1", { secure: true }, /certificate/]
])("%s to %s with %j is refused with %s", async (scheme, host, serverOptions, expectedError) => {
  await expect(sendMail(scheme, host, serverOptions)).rejects.toThrow(expectedError);
});
