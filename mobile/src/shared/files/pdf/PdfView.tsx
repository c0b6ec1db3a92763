import { fromByteArray } from "base64-js";
import { type ReactNode, useMemo } from "react";
import { useTranslate } from "../../i18n/translation";
import { createLazyComponent } from "../../ui/createLazyComponent";
import type { PdfViewProps } from "./pdfViewProps";

const PdfPages = createLazyComponent(() => import("./PdfPages"));

/** Android's WebView and mobile browsers cannot show a PDF in a page, so pdf.js draws it. */
export default function PdfView({ content, onError }: PdfViewProps): ReactNode {
  const t = useTranslate();
  // Every render of a DOM component sends its props, and so the whole document, to its WebView as JSON.
  return useMemo(
    () => (
      <PdfPages
        base64={fromByteArray(content)}
        labels={{
          document: t("files.pdf.document"),
          zoomIn: t("files.pdf.zoomIn"),
          zoomOut: t("files.pdf.zoomOut")
        }}
        onError={async () => onError()}
        dom={{ useExpoDOMWebView: false }}
      />
    ),
    [content, onError, t]
  );
}
