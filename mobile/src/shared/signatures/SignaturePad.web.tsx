import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import CanvasPad from "signature_pad";
import { useTranslate } from "../i18n/translation";
import { colors } from "../theme/theme";
import type { SignaturePadProps } from "./signaturePadProps";

export default function SignaturePad({ onChange }: SignaturePadProps): ReactNode {
  const t = useTranslate();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportChange = useEffectEvent(onChange);

  useEffect(() => {
    const canvas = canvasRef.current as HTMLCanvasElement;
    const pad = new CanvasPad(canvas, { penColor: colors.main, minWidth: 1.2 });
    pad.addEventListener("endStroke", () => reportChange(pad.toDataURL()));
    const observer = new ResizeObserver(() => {
      canvas.width = canvas.offsetWidth * devicePixelRatio;
      canvas.height = canvas.offsetHeight * devicePixelRatio;
      canvas.getContext("2d")?.scale(devicePixelRatio, devicePixelRatio);
      pad.redraw();
    });
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, []);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={t("files.signature.pad")}
      style={{ position: "absolute", width: "100%", height: "100%" }}
    />
  );
}
