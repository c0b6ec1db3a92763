import { Platform } from "react-native";
import { waitForDelay } from "../utils/waitForDelay";

/** A `Modal` that is unmounted reports no `onDismiss`, so its dismissal is given a fixed time. */
const dismissalDelayMs = 300;

/** Await it between closing a `Modal` and opening another or a system picker: iOS presents nothing during a dismissal. */
export async function waitForModalDismissal(): Promise<void> {
  if (Platform.OS === "ios") await waitForDelay(dismissalDelayMs);
}
