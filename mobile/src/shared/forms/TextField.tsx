import { type ReactNode, type Ref, useState } from "react";
import { Platform, TextInput, type TextInputProps, View } from "react-native";
import { useTranslate } from "../i18n/translation";
import { colors } from "../theme/theme";
import IconButton from "../ui/IconButton";
import { maxTextScale } from "../ui/Text";
import FieldFrame, { type FieldProps, getControlClass } from "./FieldFrame";

const literalInput = { autoCapitalize: "none", autoCorrect: false } as const;

const inputPropsByKind = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  // iOS does not scroll a self-scrolling input above the keyboard.
  multiline: { multiline: true, scrollEnabled: false, textAlignVertical: "top" },
  identifier: literalInput,
  email: { ...literalInput, inputMode: "email", autoComplete: "email" },
  phone: { inputMode: "tel", autoComplete: "tel" },
  integer: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
  // The decimal keypads of iOS and its browsers have no minus sign.
  signedDecimal: {
    keyboardType: Platform.select({
      ios: "numbers-and-punctuation",
      android: "numeric",
      default: "default"
    } as const)
  },
  oneTimeCode: { inputMode: "numeric", autoComplete: "one-time-code" },
  currentPassword: { ...literalInput, autoComplete: "current-password" },
  newPassword: { ...literalInput, autoComplete: "new-password" }
} satisfies Record<string, TextInputProps>;

interface TextFieldProps
  extends FieldProps<string>, Pick<TextInputProps, "placeholder" | "autoFocus" | "onSubmitEditing"> {
  /** Selects the keyboard and autofill. */
  kind?: keyof typeof inputPropsByKind;
  /** Gives a multiline field room for long text. */
  isTall?: boolean;
  inputRef?: Ref<TextInput>;
}

export default function TextField({
  label,
  hint,
  error,
  isOptional,
  value,
  onChange,
  kind = "text",
  isTall,
  inputRef,
  ...inputProps
}: TextFieldProps): ReactNode {
  const t = useTranslate();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === "currentPassword" || kind === "newPassword";
  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <View className="justify-center">
        <TextInput
          {...inputPropsByKind[kind]}
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          value={String(value ?? "")}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={maxTextScale}
          style={kind === "multiline" && { minHeight: isTall ? 208 : 112 }}
          className={`${getControlClass(!!error, isFocused)} py-3 font-regular text-[16px] text-main web:outline-accent ${kind === "multiline" ? "web:[field-sizing:content]" : ""} ${isPassword ? "pr-14" : ""}`}
        />
        {isPassword && (
          <View className="absolute right-1">
            <IconButton
              tone="neutral"
              icon={isRevealed ? "visibility-off" : "visibility"}
              label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
