// No limit can lock a person out: a mailed link is never rate limited, and a new link does not cancel earlier ones.
import type { RateLimit } from "../../shared/http/rateLimits";

/** Only failures count, so a whole crew can sign in from one address. */
export function listPasswordLimits(email: string, ip: string): RateLimit[] {
  return [
    { name: "password-by-email-and-ip", subject: `${email} ${ip}`, maxCount: 10, windowSeconds: 900 },
    { name: "password-by-ip", subject: ip, maxCount: 1000, windowSeconds: 900 },
    { name: "password-by-email", subject: email, maxCount: 200, windowSeconds: 3600 }
  ];
}

/** Only unused links count, and the window equals their lifetime, so whoever is limited has a valid link in their inbox. */
export function listMailLimits(email: string, ip: string): RateLimit[] {
  return [
    { name: "mail-by-ip", subject: ip, maxCount: 1000, windowSeconds: 600 },
    { name: "mail-by-email-and-ip", subject: `${email} ${ip}`, maxCount: 5, windowSeconds: 600 },
    { name: "mail-by-email", subject: email, maxCount: 15, windowSeconds: 600 }
  ];
}

export function listEmailChangeLimits(userId: string): RateLimit[] {
  return [{ name: "email-change-by-user", subject: userId, maxCount: 5, windowSeconds: 3600 }];
}
