import { Linking } from "react-native";
import { showErrorToast } from "../ui/toasts";

/** Hands a web, `tel:`, `mailto:` or map URL to the app that opens it. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(showErrorToast);
}
