import type { ReactNode } from "react";
import { SvgXml } from "react-native-svg";
import { logoSvg } from "../theme/logo";

interface LogoProps {
  size: number;
}

export default function Logo({ size }: LogoProps): ReactNode {
  return <SvgXml xml={logoSvg} width={size} height={size} aria-hidden />;
}
