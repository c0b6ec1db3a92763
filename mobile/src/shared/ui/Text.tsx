import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { type ColorName, colors } from "../theme/theme";

const variantClasses = {
  display: "font-heavy text-[40px] leading-[48px]",
  title: "font-heavy text-[24px] leading-[29px]",
  figure: "font-heavy text-[22px] leading-[27px]",
  subheading: "font-heavy text-[19px] leading-[24px]",
  heading: "font-heavy text-[16px] leading-[22px]",
  button: "font-heavy text-[15px] leading-[20px]",
  strong: "font-strong text-[15px] leading-[21px]",
  body: "font-regular text-[15px] leading-[22px]",
  label: "font-strong text-[14px] leading-[19px]",
  caption: "font-regular text-[13px] leading-[18px]",
  badge: "font-strong text-[12px] leading-[16px]",
  tab: "font-strong text-[11px] leading-[14px]"
};

/** The system's text size goes up to 3.6 times, at which the header and footer would leave no room for content. */
export const maxTextScale = 2;
/** For buttons, banners and the header, which do not scroll away. */
export const maxFixedTextScale = 1.3;
const maxScalesByVariant: Partial<Record<keyof typeof variantClasses, number>> = {
  display: 1.3,
  title: 1.3,
  figure: 1.3,
  subheading: 1.5,
  heading: 1.7
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantClasses;
  /** Defaults to "muted" for captions and "main" otherwise. */
  color?: ColorName;
}

export default function Text({
  variant = "body",
  color = variant === "caption" ? "muted" : "main",
  className = "",
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      className={`${variantClasses[variant]} ${className}`}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={maxScalesByVariant[variant] ?? maxTextScale}
      {...props}
    />
  );
}
