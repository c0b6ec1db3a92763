import type { RouteInput, UntypedRouteInput } from "@crewpost/core/api/route";
import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useReducer } from "react";
import { Platform, View } from "react-native";
import type { DownloadedFile } from "../api/createApiClient";
import { useAction } from "../api/useApiWrite";
import { useTranslate } from "../i18n/translation";
import QueryView from "../layout/QueryView";
import ScreenFrame, { getColumnClass, type ScreenFrameProps } from "../layout/ScreenFrame";
import { useServices } from "../services";
import { useMembership } from "../session/useMembership";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import ErrorBoundary from "../ui/ErrorBoundary";
import { getPinnedKey } from "./fileStore";
import PdfView from "./pdf/PdfView";
import { shareFile } from "./shareFile";
import type { FileRoute } from "./useShareDownload";

interface PdfScreenProps<R extends FileRoute> extends Pick<
  ScreenFrameProps,
  "title" | "subtitle" | "actions"
> {
  /** The name under which the PDF is shared. */
  fileName: string;
  route: R;
  input: RouteInput<R>;
}

/** Shows the PDF that a route returns, or the pinned file with the same id. A download is not kept after the screen closes. */
export default function PdfScreen<R extends FileRoute>({
  fileName,
  route,
  input,
  ...frameProps
}: PdfScreenProps<R>): ReactNode {
  const t = useTranslate();
  const { apiClient, fileStores } = useServices();
  const { orgId } = useMembership();
  const [isUnreadable, markUnreadable] = useReducer(() => true, false);
  const { data, error, refetch } = useQuery<DownloadedFile>({
    queryKey: ["pdf", orgId, route.path, input],
    gcTime: 0,
    structuralSharing: false,
    // A refetch on reconnect or on foreground would send the reader back to the first page.
    enabled: ({ state }) => state.data === undefined,
    async queryFn({ signal }) {
      const id = (input as UntypedRouteInput).params?.id ?? "";
      const pinnedFile = await fileStores.pinned.readFile(getPinnedKey(orgId, id));
      return pinnedFile ?? apiClient.request<FileRoute>(route, input, { signal });
    }
  });
  const share = useAction(shareFile);
  const isWeb = Platform.OS === "web";

  return (
    <ScreenFrame
      {...frameProps}
      footer={
        data && (
          <Button
            icon={isWeb ? "file-download" : "share"}
            label={t(isWeb ? "files.download" : "files.share")}
            isLoading={share.isRunning}
            onPress={() => share.run(data, fileName)}
          />
        )
      }
    >
      <View className={`flex-1 pt-2 ${getColumnClass(false)}`}>
        <QueryView query={{ data, error, refetch, dataUpdatedAt: 0 }}>
          {({ content }) =>
            isUnreadable ? (
              <EmptyState
                icon="picture-as-pdf"
                tone="warning"
                title={t("files.pdf.unreadable")}
                message={t("files.pdf.unreadableHint")}
              />
            ) : (
              <View className="flex-1 overflow-hidden rounded-tile border border-hairline bg-hairline">
                <ErrorBoundary>
                  <PdfView content={content} onError={markUnreadable} />
                </ErrorBoundary>
              </View>
            )
          }
        </QueryView>
      </View>
    </ScreenFrame>
  );
}
