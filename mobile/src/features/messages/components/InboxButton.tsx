import type { ReactNode } from "react";
import { View } from "react-native";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import IconButton from "../../../shared/ui/IconButton";
import Text from "../../../shared/ui/Text";
import { useUnreadMessages } from "../api/useInbox";

export default function InboxButton(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = useUnreadMessages().length;
  return (
    <View>
      <IconButton
        icon="mail-outline"
        tone={count > 0 ? "accent" : "neutral"}
        label={joinDetails(
          t("messages.inbox.title"),
          count > 0 && t("messages.inbox.unreadCount", { count })
        )}
        onPress={() => navigation.navigate("Inbox")}
      />
      {count > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 min-w-5 items-center rounded-full bg-danger px-1 py-0.5"
        >
          <Text variant="badge" color="card">
            {count > 9 ? "9+" : count}
          </Text>
        </View>
      )}
    </View>
  );
}
