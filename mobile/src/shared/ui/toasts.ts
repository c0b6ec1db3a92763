import { toast } from "sonner-native";
import { describeError } from "../api/errors";

// A toast's text is its id, so that a repeated message replaces itself.

export function showSuccessToast(text: string): void {
  toast.success(text, { id: text, duration: 2500 });
}

export function showErrorToast(error: unknown): void {
  const text = describeError(error);
  toast.error(text, { id: text, duration: 7000 });
}

export function showNotificationToast(title: string, description: string, onPress?: () => void): void {
  toast.info(title, { id: title, description, onPress, duration: 7000 });
}
