import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";
import { colors } from "../theme/theme";
import Icon from "./Icon";

/** Places toasts below the header, so that Back stays reachable. */
const headerClearance = 88;

const toastOptions = {
  style: { backgroundColor: colors.main, borderRadius: 18 },
  toastContainerStyle: { width: "100%", maxWidth: 480, alignSelf: "center" },
  titleStyle: { fontFamily: "Inter_600SemiBold", fontWeight: "normal", color: colors.card },
  descriptionStyle: { fontFamily: "Inter_400Regular", color: colors.hairline }
} as const;

const icons = {
  success: <Icon name="check-circle" color="success-soft" size={20} />,
  error: <Icon name="error" color="danger-soft" size={20} />,
  info: <Icon name="notifications" color="accent-soft" size={20} />
};

export default function ToastHost(): ReactNode {
  return (
    <Toaster
      theme="light"
      offset={useSafeAreaInsets().top + headerClearance}
      visibleToasts={2}
      icons={icons}
      toastOptions={toastOptions}
    />
  );
}
