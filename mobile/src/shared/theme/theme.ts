import { useWindowDimensions } from "react-native";
import colors from "./colors.json";

export { colors };
export type ColorName = keyof typeof colors;

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

/** Each foreground has a contrast of at least 4.5:1 on its background. */
export const tones: Record<Tone, { foreground: ColorName; backgroundClass: string }> = {
  neutral: { foreground: "muted", backgroundClass: "bg-page" },
  accent: { foreground: "accent-strong", backgroundClass: "bg-accent-soft" },
  success: { foreground: "success", backgroundClass: "bg-success-soft" },
  warning: { foreground: "warning", backgroundClass: "bg-warning-soft" },
  danger: { foreground: "danger", backgroundClass: "bg-danger-soft" }
};

export const cardShadow = { boxShadow: "0 4px 14px rgba(15, 23, 42, 0.05)" };

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= 900;
}
