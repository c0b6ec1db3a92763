import type { ReactNode } from "react";
import { View } from "react-native";
import { type TextKey, useTranslate } from "../../../shared/i18n/translation";
import type { ColorName } from "../../../shared/theme/theme";
import Card from "../../../shared/ui/Card";
import Icon, { type IconName } from "../../../shared/ui/Icon";
import Text from "../../../shared/ui/Text";

type Term = [icon: IconName, textKey: TextKey];

const erasedTerms: Term[] = [
  ["location-off", "deletion.erased.location"],
  ["inbox", "deletion.erased.inbox"],
  ["contact-phone", "deletion.erased.contact"],
  ["no-accounts", "deletion.erased.account"]
];

const keptTerms: Term[] = [
  ["schedule", "deletion.kept.time"],
  ["draw", "deletion.kept.signatures"],
  ["assignment", "deletion.kept.work"]
];

/** What a completed deletion erases, and what it keeps. */
export default function DeletionTerms(): ReactNode {
  const t = useTranslate();
  const renderTerms = (terms: Term[], color: ColorName): ReactNode =>
    terms.map(([icon, textKey]) => (
      <View key={textKey} className="flex-row gap-3">
        <Icon name={icon} color={color} />
        <Text className="flex-1">{t(textKey)}</Text>
      </View>
    ));
  return (
    <>
      <Card title={t("deletion.erased.title")}>{renderTerms(erasedTerms, "danger")}</Card>
      <Card title={t("deletion.kept.title")} subtitle={t("deletion.kept.reason")}>
        {renderTerms(keptTerms, "accent")}
      </Card>
    </>
  );
}
