import { type ReactNode, useRef } from "react";
import { Keyboard } from "react-native";
import SignatureCanvas, { type SignatureViewRef } from "react-native-signature-canvas";
import { colors } from "../theme/theme";
import type { SignaturePadProps } from "./signaturePadProps";

const webStyle = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

export default function SignaturePad({ onChange }: SignaturePadProps): ReactNode {
  const canvasRef = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvasRef}
      webStyle={webStyle}
      penColor={colors.main}
      minWidth={1.2}
      // A touch in a WebView leaves the keyboard open, over most of the pad.
      onBegin={() => Keyboard.dismiss()}
      onEnd={() => canvasRef.current?.readSignature()}
      onOK={onChange}
    />
  );
}
