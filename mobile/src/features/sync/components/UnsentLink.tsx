import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useOwnWrites } from "../../../shared/offline/useQueue";
import { useAppNavigation } from "../../../shared/registry/navigation";
import ListRow from "../../../shared/ui/ListRow";

export default function UnsentLink(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const writeCount = useOwnWrites().length;
  if (writeCount === 0) return null;
  return (
    <ListRow
      icon="cloud-upload"
      tone="warning"
      title={t("sync.title")}
      subtitle={t("sync.waiting", { count: writeCount })}
      onPress={() => navigation.navigate("Unsent")}
    />
  );
}
