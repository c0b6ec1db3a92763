import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import Badge from "../../../shared/ui/Badge";
import Text from "../../../shared/ui/Text";
import { useUnacknowledgedRequests } from "../../requests/api/useUnacknowledgedRequests";

const workViews = ["Tickets", "Requests"] as const;
export type WorkView = (typeof workViews)[number];

interface WorkViewSwitchProps {
  value: WorkView;
  onChange(value: WorkView): void;
}

export default function WorkViewSwitch({ value, onChange }: WorkViewSwitchProps): ReactNode {
  const t = useTranslate();
  const requestCount = useUnacknowledgedRequests().length;
  return (
    <View
      role="radiogroup"
      aria-label={t("tickets.view")}
      className="flex-row rounded-control border border-hairline bg-card p-1"
    >
      {workViews.map((view) => (
        <Pressable
          key={view}
          role="radio"
          aria-checked={view === value}
          onPress={() => onChange(view)}
          className={`min-h-target flex-1 flex-row items-center justify-center gap-1.5 rounded-tile active:opacity-70 ${view === value ? "bg-accent" : ""}`}
        >
          <Text variant="label" color={view === value ? "card" : "muted"} className="shrink">
            {t(`common.tabs.${view}`)}
          </Text>
          {view === "Requests" && requestCount > 0 && (
            <Badge tone="warning" label={requestCount > 99 ? "99+" : String(requestCount)} />
          )}
        </Pressable>
      ))}
    </View>
  );
}
