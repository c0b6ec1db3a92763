import { useIsFocused, useNavigation } from "@react-navigation/native";
import { type PropsWithChildren, type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, Platform, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslate } from "../i18n/translation";
import Slot from "../registry/Slot";
import { MembershipContext } from "../session/useMembership";
import { cardShadow, useIsWideLayout } from "../theme/theme";
import IconButton from "../ui/IconButton";
import Logo from "../ui/Logo";
import Text, { maxFixedTextScale } from "../ui/Text";
import { IsTabContext } from "./IsTabContext";

export interface ScreenFrameProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, under the thumb: the screen's main action. */
  footer?: ReactNode;
  /** Lets an office screen use a wide window. */
  isWide?: boolean;
}

export function getColumnClass(isWide: boolean | undefined): string {
  return `w-full self-center px-4 ${isWide ? "max-w-wide" : "max-w-content"}`;
}

/** The header, banners and footer around a screen's scrolling content. Use `Screen` or `ListScreen`. */
export default function ScreenFrame({
  title,
  subtitle,
  actions,
  footer,
  isWide,
  children
}: ScreenFrameProps): ReactNode {
  const t = useTranslate();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(IsTabContext);
  const isAboveTabBar = !useIsWideLayout() && isTab;
  const { width, fontScale } = useWindowDimensions();
  // A customer's tabs have two header buttons, which on a small phone leave the title no room beside the logo.
  const showsLogo = useContext(MembershipContext)?.role !== "customer" || width >= 360;
  const isTitleLong = title.length * 14 * fontScale > width - (actions || isTab ? 210 : 120);
  // On web a covered screen would otherwise stay in the keyboard's tab order.
  const isHidden = !useIsFocused() && Platform.OS === "web";
  const columnClass = getColumnClass(isWide);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1, display: isHidden ? "none" : "flex" }}
    >
      <View
        className="flex-1 bg-page"
        style={{
          paddingTop: insets.top + 8,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right
        }}
      >
        <View className={`gap-2 pb-1 ${columnClass}`}>
          <View className="flex-row items-center gap-2 rounded-header bg-card p-3" style={cardShadow}>
            {!isTab && navigation.canGoBack() ? (
              <IconButton
                icon="arrow-back"
                tone="neutral"
                label={t("common.back")}
                onPress={navigation.goBack}
              />
            ) : (
              showsLogo && <Logo size={44} />
            )}
            <View className="flex-1 pl-1">
              <Text role="heading" variant={isTitleLong ? "subheading" : "title"} numberOfLines={2}>
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={maxFixedTextScale}>
                  {subtitle}
                </Text>
              )}
            </View>
            {actions}
            {isTab && <Slot name="tabHeader" />}
          </View>
          <Slot name="banner" />
        </View>
        {children}
        {!!footer && (
          <View className="border-t border-border/60">
            <View className={`gap-2 pb-3 pt-2 ${columnClass}`}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
