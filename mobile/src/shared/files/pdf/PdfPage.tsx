import {
  type PDFPageProxy,
  RenderingCancelledException,
  type RenderTask
} from "pdfjs-dist/legacy/build/pdf.mjs";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";

/** About 21 MB for a Letter page. */
const maxCanvasSidePixels = 2600;
/** Small print is legible on a low-density screen only when it is supersampled. */
const minPixelRatio = 2;

interface PdfPageProps {
  page: PDFPageProxy;
  zoom: number;
  onError(): void;
}

async function readPageText(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  return items.map((item) => ("str" in item ? item.str : "")).join(" ");
}

/** Holds a bitmap only while it is near the viewport, so a long document fits in a cheap phone's memory. */
export default function PdfPage({ page, zoom, onError }: PdfPageProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [text, setText] = useState("");
  const reportError = useEffectEvent(onError);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const canvas = canvasRef.current as HTMLCanvasElement;
    let renderTask: RenderTask | undefined;

    function releaseBitmap(): void {
      renderTask?.cancel();
      canvas.width = canvas.height = 0;
    }

    function drawPage(): void {
      const scale = Math.min(
        (canvas.clientWidth * Math.max(devicePixelRatio, minPixelRatio)) / width,
        maxCanvasSidePixels / Math.max(width, height)
      );
      canvas.width = width * scale;
      canvas.height = height * scale;
      renderTask = page.render({ canvas, viewport: page.getViewport({ scale }) });
      renderTask.promise.then(
        // The page is readable without its text, which only screen readers use.
        () => readPageText(page).then(setText, () => undefined),
        (error) => error instanceof RenderingCancelledException || reportError()
      );
    }

    const observer = new IntersectionObserver(
      (entries) => {
        releaseBitmap();
        if (entries.at(-1)?.isIntersecting) drawPage();
        else page.cleanup();
      },
      { root: canvas.parentElement, rootMargin: "50%" }
    );
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      releaseBitmap();
    };
  }, [page, width, height, zoom]);

  return (
    <canvas
      ref={canvasRef}
      style={{
        display: "block",
        width: `${zoom * 100}%`,
        aspectRatio: width / height,
        marginBottom: 8,
        background: "white"
      }}
    >
      {text}
    </canvas>
  );
}
