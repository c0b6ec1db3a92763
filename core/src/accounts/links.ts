export type LinkPurpose = "sign-in" | "invitation" | "email-change";

export interface MailLink {
  purpose: LinkPurpose;
  token: string;
}

/** The token is in the fragment, which browsers do not send to servers or proxies. */
export function buildMailLink(publicUrl: string, { purpose, token }: MailLink): string {
  return `${publicUrl}/app/link/${purpose}#token=${token}`;
}

export function parseMailLink(url: string): MailLink | null {
  const [, purpose, token] =
    /app\/link\/(sign-in|invitation|email-change)[^#]*#token=([\w-]+)/.exec(url) ?? [];
  return token ? { purpose: purpose as LinkPurpose, token } : null;
}
