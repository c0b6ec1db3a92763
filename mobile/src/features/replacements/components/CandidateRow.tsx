import type { ReplacementCandidate } from "@crewpost/core/replacements/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatHours, formatPhone, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { cardShadow, type Tone, useIsWideLayout } from "../../../shared/theme/theme";
import Badge from "../../../shared/ui/Badge";
import { cardClass } from "../../../shared/ui/Card";
import OptionRow from "../../../shared/ui/OptionRow";
import CallButton from "../../attendance/components/CallButton";

const credentialTones: Record<ReplacementCandidate["credentialStatus"], Tone> = {
  valid: "success",
  expiring: "warning",
  expired: "danger"
};

interface CandidateRowProps {
  candidate: ReplacementCandidate;
  role: "checkbox" | "radio";
  isChecked: boolean;
  onPress(): void;
}

export default function CandidateRow({ candidate, ...optionProps }: CandidateRowProps): ReactNode {
  const t = useTranslate();
  const isWide = useIsWideLayout();
  const { name, role, phone, weeklySeconds, credentialStatus, offerState } = candidate;
  const description = joinDetails(
    t("replacements.weeklyHours", { hours: formatHours(weeklySeconds) }),
    role !== "employee" && t(`common.roles.${role}`),
    isWide && phone && formatPhone(phone)
  );
  return (
    <View className={`flex-row items-center gap-2 px-4 pb-3 pt-1 ${cardClass}`} style={cardShadow}>
      <View className="flex-1">
        <OptionRow {...optionProps} label={name} description={description} />
        <View className="flex-row flex-wrap gap-1.5 pl-9">
          <Badge
            tone={credentialTones[credentialStatus]}
            label={t(`replacements.credentials.${credentialStatus}`)}
          />
          {offerState && (
            <Badge
              tone={offerState === "pending" ? "accent" : "neutral"}
              label={t(`replacements.offerStates.${offerState}`)}
            />
          )}
        </View>
      </View>
      <CallButton name={name} phone={phone} />
    </View>
  );
}
