import { fromByteArray } from "base64-js";
import { lazy, type ReactNode, Suspense, useMemo } from "react";
import { useTranslate } from "../../i18n/translation";
import Spinner from "../../ui/Spinner";
import type { PdfViewProps } from "./pdfViewProps";

const PdfPages = lazy(() => import("./PdfPages"));

/** Android's WebView and mobile browsers cannot show a PDF in a page, so pdf.js draws it. */
export default function PdfView({ content, onError }: PdfViewProps): ReactNode {
  const t = useTranslate();
  // The props of a DOM component are sent to its WebView as JSON.
  const base64 = useMemo(() => fromByteArray(content), [content]);
  return (
    <Suspense fallback={<Spinner />}>
      <PdfPages
        base64={base64}
        labels={{
          document: t("files.pdf.document"),
          zoomIn: t("files.pdf.zoomIn"),
          zoomOut: t("files.pdf.zoomOut")
        }}
        onError={async () => onError()}
        dom={{ useExpoDOMWebView: false }}
      />
    </Suspense>
  );
}
