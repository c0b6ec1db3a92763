import type { MailInbox } from "@crewpost/dev/fakes/startMailInbox";
import { waitUntil } from "./waitUntil";

/** Waits for a mail, removes it from the inbox and returns it with the link, token and code that it holds. */
export async function takeMail({ mails }: MailInbox, recipient: string, subjectPattern: RegExp) {
  const mail = await waitUntil(
    () => mails.find(({ to, subject }) => to === recipient && subjectPattern.test(subject)),
    `mail to ${recipient} matching ${subjectPattern}`
  );
  mails.splice(mails.indexOf(mail), 1);
  const [link, token] = /http\S+#token=(\S+)/.exec(mail.text) ?? [];
  return { ...mail, link, token, code: /^\d{8}$/m.exec(mail.text)?.[0] };
}
