import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { formatDate, formatLocalTime } from "../i18n/format";
import { getLanguage, useTranslate } from "../i18n/translation";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import type { DateTimeFieldProps } from "./dateTimeFieldProps";
import FieldFrame from "./FieldFrame";
import PickerButton from "./PickerButton";

export default function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldText
}: DateTimeFieldProps): ReactNode {
  const t = useTranslate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, error, isOptional } = fieldText;
  const isDate = mode === "date";
  // The system pickers exchange instants, which are written and read here in the phone's own zone.
  const pickerDate = (value ? dayjs(isDate ? `${value}T12:00` : `2000-01-01T${value}`) : dayjs()).toDate();
  const handleValueChange = (_event: unknown, date: Date): void =>
    onChange(dayjs(date).format(isDate ? "YYYY-MM-DD" : "HH:mm"));

  function openPicker(): void {
    if (Platform.OS === "android")
      return DateTimePickerAndroid.open({ mode, value: pickerDate, onValueChange: handleValueChange });
    if (!value) handleValueChange(null, pickerDate);
    setIsSheetOpen(true);
  }

  return (
    <FieldFrame {...fieldText}>
      <PickerButton
        label={label}
        valueText={value && (isDate ? formatDate(value, "year") : formatLocalTime(value))}
        icon={isDate ? "event" : "schedule"}
        hasError={!!error}
        onPress={openPicker}
      />
      {isOptional && !!value && (
        <Button
          variant="plain"
          size="small"
          className="self-start"
          label={t("common.remove")}
          onPress={() => onChange("")}
        />
      )}
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            locale={getLanguage()}
            value={pickerDate}
            onValueChange={handleValueChange}
            style={{ alignSelf: "center" }}
          />
          <Button label={t("common.done")} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </FieldFrame>
  );
}
