import { payRoutes } from "@crewpost/core/pay/routes";
import { type ReactNode, useState } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import SearchField from "../../../shared/ui/SearchField";
import PayUploadRow from "../components/PayUploadRow";

export default function PayUploadListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState("");
  const query = usePagedList(payRoutes.listPayUploads, { query: { search } }, { keepsPreviousData: true });
  return (
    <ListScreen
      isWide
      title={t("pay.title")}
      subtitle={t("pay.uploads.subtitle")}
      query={query}
      items={query.data?.items}
      renderItem={(upload) => <PayUploadRow upload={upload} />}
      emptyState={
        <EmptyState
          icon={search ? "search-off" : "payments"}
          title={t(search ? "common.noMatches" : "pay.uploads.empty")}
          message={t(search ? "common.noMatchesHint" : "pay.uploads.emptyHint")}
        />
      }
      footer={
        <Button
          icon="upload-file"
          label={t("pay.upload.title")}
          onPress={() => navigation.navigate("PayUpload")}
        />
      }
    >
      <SearchField onSearch={setSearch} placeholder={t("pay.searchPlaceholder")} />
    </ListScreen>
  );
}
