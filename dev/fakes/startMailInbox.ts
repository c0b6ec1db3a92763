import { once } from "node:events";
import type { AddressInfo } from "node:net";
import type { Mail } from "@crewpost/server/shared/mail/createSmtpMailer";
import { simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

export interface ReceivedMail extends Mail {
  /** `text`, escaped and with its links made clickable. */
  html: string;
}

export interface MailInbox {
  smtpUrl: string;
  mails: ReceivedMail[];
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps what it receives in memory. */
export async function startMailInbox(options: SMTPServerOptions = {}): Promise<MailInbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = "", text = "", textAsHtml = "" }) => {
        for (const { address } of session.envelope.rcptTo)
          mails.push({ to: address, subject, text, html: textAsHtml });
        done();
      }, done);
    }
  });
  smtpServer.on("error", (error) => console.warn(`SMTP inbox connection failed: ${error.message}`));
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((resolve) => smtpServer.close(resolve))
  };
}
