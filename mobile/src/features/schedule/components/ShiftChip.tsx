import type { ShiftSummary } from "@crewpost/core/schedule/schemas";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { formatTime } from "../../../shared/i18n/format";
import { tones } from "../../../shared/theme/theme";
import Text from "../../../shared/ui/Text";
import { useOpenShiftDetail } from "../api/useOpenShiftDetail";
import { formatShiftTime } from "../i18n/describeShift";

interface ShiftChipProps {
  shift: ShiftSummary;
  /** The title of the chip's row, which screen readers announce with it. */
  name: string;
}

export default function ShiftChip({ shift, name }: ShiftChipProps): ReactNode {
  const openDetail = useOpenShiftDetail(shift.id);
  const { foreground, backgroundClass } = tones[shift.status === "open" ? "warning" : "accent"];
  const className = `min-h-control items-center justify-center rounded-tile ${backgroundClass}`;
  const times = [shift.start, shift.end].map((instant) => (
    <Text key={instant} variant="badge" color={foreground}>
      {formatTime(instant, shift.timezone)}
    </Text>
  ));
  if (!openDetail) return <View className={className}>{times}</View>;
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${formatShiftTime(shift)}`}
      onPress={openDetail}
      className={`${className} active:opacity-70`}
    >
      {times}
    </Pressable>
  );
}
