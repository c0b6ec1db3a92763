import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal
} from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from "react";
import { BackHandler, Keyboard, KeyboardAvoidingView, Platform, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslate } from "../i18n/translation";
import IconButton from "./IconButton";
import Text from "./Text";

function renderBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function renderBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View style={style}>
      <View className="w-full max-w-content flex-1 self-center rounded-t-header bg-card" />
    </View>
  );
}

interface SheetProps extends PropsWithChildren {
  title: string;
  isTall?: boolean;
  onClose(): void;
}

/** A bottom sheet that is open while it is mounted. Scrolling content uses @gorhom/bottom-sheet's scrollables. */
export default function Sheet({ title, isTall, onClose, children }: SheetProps): ReactNode {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const heightPercent = isTall ? 90 : 55;
  const sheetTop = insets.top + (useSafeAreaFrame().height - insets.top) * (1 - heightPercent / 100);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      snapPoints={[`${heightPercent}%`]}
      enableDynamicSizing={false}
      topInset={insets.top}
      onDismiss={onClose}
      backdropComponent={renderBackdrop}
      backgroundComponent={renderBackground}
      handleComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={sheetTop - insets.bottom}
        style={{ flex: 1 }}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-content flex-1 gap-3 self-center px-4 pt-4"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <View className="flex-row items-center gap-3">
            <Text variant="subheading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" tone="neutral" label={t("common.close")} onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </BottomSheetModal>
  );
}
