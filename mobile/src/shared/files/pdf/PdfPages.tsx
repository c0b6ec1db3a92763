"use dom";

// With the worker module loaded first, pdf.js runs it on this thread and needs no worker URL.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
import type { DOMProps } from "expo/dom";
import { getDocument, type PDFDocumentProxy, type PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";
import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState
} from "react";
import colors from "../../theme/colors.json";
import { decodeBase64 } from "../decodeBase64";
import PdfPage from "./PdfPage";

const maxZoom = 3;
const zoomStep = 0.5;

const zoomButtonStyle: CSSProperties = {
  width: 44,
  height: 44,
  border: 0,
  borderRadius: 14,
  font: "24px sans-serif",
  color: colors["accent-strong"],
  background: colors["accent-soft"]
};

interface PdfPagesProps {
  base64: string;
  labels: Record<"document" | "zoomIn" | "zoomOut", string>;
  onError(): Promise<void>;
  dom?: DOMProps;
}

function loadPages(pdf: PDFDocumentProxy): Promise<PDFPageProxy[]> {
  return Promise.all(Array.from({ length: pdf.numPages }, (_value, index) => pdf.getPage(index + 1)));
}

export default function PdfPages({ base64, labels, onError }: PdfPagesProps): ReactNode {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const [zoom, setZoom] = useState(1);
  const scrollerRef = useRef<HTMLDivElement>(null);
  const unzoomedScrollTopRef = useRef(0);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    // The content security policy allows neither eval nor WebAssembly.
    const loadingTask = getDocument({ data: decodeBase64(base64), isEvalSupported: false, useWasm: false });
    loadingTask.promise.then(loadPages).then(setPages, () => {
      if (!loadingTask.destroyed) void reportError();
    });
    return () => void loadingTask.destroy();
  }, [base64]);

  // Keeps the same line at the top when the zoom changes.
  useLayoutEffect(() => {
    scrollerRef.current?.scrollTo({ top: unzoomedScrollTopRef.current * zoom });
  }, [zoom]);

  function changeZoom(nextZoom: number): void {
    unzoomedScrollTopRef.current = (scrollerRef.current?.scrollTop ?? 0) / zoom;
    setZoom(nextZoom);
  }

  function renderZoomButton(label: string, symbol: string, nextZoom: number): ReactNode {
    const isDisabled = nextZoom < 1 || nextZoom > maxZoom;
    return (
      <button
        aria-label={label}
        disabled={isDisabled}
        onClick={() => changeZoom(nextZoom)}
        style={{ ...zoomButtonStyle, opacity: isDisabled ? 0.4 : 1 }}
      >
        {symbol}
      </button>
    );
  }

  return (
    <>
      <div
        ref={scrollerRef}
        role="region"
        aria-label={labels.document}
        tabIndex={0}
        style={{ position: "absolute", inset: 0, overflow: "auto" }}
      >
        {pages.map((page) => (
          <PdfPage key={page.pageNumber} page={page} zoom={zoom} onError={onError} />
        ))}
      </div>
      <div style={{ position: "absolute", right: 12, bottom: 12, display: "flex", gap: 8 }}>
        {renderZoomButton(labels.zoomOut, "−", zoom - zoomStep)}
        {renderZoomButton(labels.zoomIn, "+", zoom + zoomStep)}
      </div>
    </>
  );
}
