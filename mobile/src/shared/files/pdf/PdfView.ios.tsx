import { type ReactNode, useEffect, useMemo } from "react";
import { WebView } from "react-native-webview";
import { writeTemporaryFile } from "../temporaryFiles";
import type { PdfViewProps } from "./pdfViewProps";

export default function PdfView({ content, onError }: PdfViewProps): ReactNode {
  const file = useMemo(() => writeTemporaryFile("document.pdf", content), [content]);
  useEffect(
    () => () => {
      if (file.exists) file.parentDirectory.delete();
    },
    [file]
  );
  // A link to any other origin opens in the phone's browser.
  return (
    <WebView
      source={{ uri: file.uri }}
      originWhitelist={["file://*"]}
      allowingReadAccessToURL={file.uri}
      onError={onError}
    />
  );
}
