import { getPctGrade, type Grade } from "@crewpost/core/inspections/scoring";
import { tones } from "../../../../shared/theme/theme";

type ToneStyle = typeof tones.neutral;

export const gradeTones: Record<Grade, ToneStyle> = {
  good: tones.success,
  fair: tones.warning,
  poor: tones.danger
};

export function getPctTone(pct: number | null): ToneStyle {
  return pct === null ? tones.neutral : gradeTones[getPctGrade(pct)];
}
