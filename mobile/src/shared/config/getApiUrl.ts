import { isLoopbackUrl } from "@crewpost/core/api/urls";

export function getApiUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (url && (url.startsWith("https://") || isLoopbackUrl(url))) return url.replace(/\/$/, "");
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL at build time; received "${url}"`);
}
