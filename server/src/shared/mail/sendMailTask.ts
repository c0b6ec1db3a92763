import { defineTask } from "../tasks/defineTask";
import type { Mail } from "./createSmtpMailer";

/** The payload is stored until it is sent, so it must not contain a token or code. */
export const sendMailTask = defineTask<Mail>({
  name: "sendMail",
  run: ({ mailer }, mail) => mailer.sendMail(mail)
});
