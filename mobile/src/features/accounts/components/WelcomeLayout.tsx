import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslate } from "../../../shared/i18n/translation";
import Logo from "../../../shared/ui/Logo";
import Text from "../../../shared/ui/Text";
import LanguagePicker from "./LanguagePicker";

/** The logo and name centred above the content of the screens that precede the tabs. */
export default function WelcomeLayout({ children }: PropsWithChildren): ReactNode {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center justify-center"
      >
        <View
          className="w-full max-w-form gap-3.5 px-4"
          style={{ paddingTop: insets.top + 24, paddingBottom: insets.bottom + 24 }}
        >
          <View className="items-center gap-1.5 pb-2">
            <Logo size={72} />
            <Text role="heading" variant="title">
              Crewpost
            </Text>
            <Text variant="caption" className="text-center">
              {t("accounts.tagline")}
            </Text>
          </View>
          {children}
          <View className="items-center pt-2">
            <LanguagePicker />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
