import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { FieldProps } from "../forms/FieldFrame";
import { useTranslate } from "../i18n/translation";
import Button from "../ui/Button";
import Text from "../ui/Text";
import SignaturePad from "./SignaturePad";

/** The value is a PNG data URL, or empty while nothing is drawn. */
type SignatureFieldProps = Pick<FieldProps<string>, "value" | "onChange" | "error">;

export default function SignatureField({ value, onChange, error }: SignatureFieldProps): ReactNode {
  const t = useTranslate();
  const [clearCount, setClearCount] = useState(0);

  function clearPad(): void {
    setClearCount(clearCount + 1);
    onChange("");
  }

  return (
    <View
      className={`max-h-80 min-h-[150px] flex-1 overflow-hidden rounded-card border bg-card ${error ? "border-danger" : "border-border"}`}
    >
      <View className="flex-1">
        <SignaturePad key={clearCount} onChange={onChange} />
      </View>
      <View className="flex-row items-center border-t border-hairline pl-4 pr-1">
        <Text
          role={error ? "alert" : undefined}
          variant="caption"
          color={error ? "danger" : "muted"}
          className="flex-1"
        >
          {error ?? t("files.signature.hint")}
        </Text>
        <Button
          variant="plain"
          size="small"
          label={t("files.signature.clear")}
          isDisabled={!value}
          onPress={clearPad}
        />
      </View>
    </View>
  );
}
