import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useTranslate } from "../i18n/translation";
import { colors } from "../theme/theme";

export default function Spinner(): ReactNode {
  const t = useTranslate();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size="large"
      color={colors.accent}
      className="py-10"
    />
  );
}
