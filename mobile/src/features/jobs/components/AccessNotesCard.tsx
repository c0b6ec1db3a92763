import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";
import { AppState, View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import type { SlotProps } from "../../../shared/registry/sections";
import Card from "../../../shared/ui/Card";
import Icon from "../../../shared/ui/Icon";
import ListRow from "../../../shared/ui/ListRow";
import Text from "../../../shared/ui/Text";

/** Door and alarm codes. They are hidden until tapped, and again once the user leaves the screen or the app. */
export default function AccessNotesCard({ job }: SlotProps["jobDetail"]): ReactNode {
  const t = useTranslate();
  const [isRevealed, setIsRevealed] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener("change", () => setIsRevealed(false));
      return () => {
        subscription.remove();
        setIsRevealed(false);
      };
    }, [])
  );
  if (!job.accessNotes) return null;
  return (
    <Card>
      <ListRow
        isPlain
        icon="key"
        tone="warning"
        title={t("jobs.accessNotes.title")}
        subtitle={t(isRevealed ? "jobs.accessNotes.hide" : "jobs.accessNotes.show")}
        accessory={<Icon name={isRevealed ? "visibility-off" : "visibility"} />}
        onPress={() => setIsRevealed(!isRevealed)}
      />
      {isRevealed && (
        <View className="rounded-control bg-warning-soft p-3">
          <Text variant="strong">{job.accessNotes}</Text>
        </View>
      )}
    </Card>
  );
}
