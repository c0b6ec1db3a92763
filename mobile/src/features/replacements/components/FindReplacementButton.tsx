import type { Shift } from "@crewpost/core/schedule/schemas";
import type { ReactNode } from "react";
import { useNow } from "../../../shared/device/useNow";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";

interface FindReplacementButtonProps {
  shift: Shift;
}

export default function FindReplacementButton({ shift }: FindReplacementButtonProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const now = useNow();
  if (shift.end <= now || shift.status === "cancelled") return null;
  return (
    <Button
      variant="soft"
      size="small"
      icon="person-search"
      label={t("replacements.title")}
      onPress={() => navigation.navigate("FindReplacement", { shiftId: shift.id })}
    />
  );
}
