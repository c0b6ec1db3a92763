import { defineTask } from "../tasks/defineTask";
import type { Mail } from "./createSmtpMailer";

/** The payload is stored until it is sent, so it must not contain a token or code. */
export const sendMailTask = defineTask<{ userId: string; mail: Mail }>({
  name: "sendMail",
  getDataSubject: ({ userId }) => userId,
  run: ({ mailer }, { mail }) => mailer.sendMail(mail)
});
