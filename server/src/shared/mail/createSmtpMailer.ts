import { isLoopbackUrl } from "@crewpost/core/api/urls";
import nodemailer from "nodemailer";

/** Mail is plain text, so users' text in it cannot become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
  close(): void;
}

const smtpTimeoutMs = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // A relay on loopback may lack STARTTLS, or offer it with a certificate that cannot be verified.
  const isLocalRelay = isLoopbackUrl(smtpUrl) && smtpUrl.startsWith("smtp:");
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    // The worker retries, with backoff.
    maxRequeues: 0,
    requireTLS: !isLocalRelay,
    tls: { rejectUnauthorized: !isLocalRelay },
    connectionTimeout: smtpTimeoutMs,
    greetingTimeout: smtpTimeoutMs,
    socketTimeout: smtpTimeoutMs
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
    close: () => transport.close()
  };
}
