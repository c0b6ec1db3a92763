import type { FieldProps } from "./FieldFrame";

export interface DateTimeFieldProps extends FieldProps<string> {
  /** The value is `YYYY-MM-DD` or `HH:mm`, without a zone. It is "" after an optional field is cleared. */
  mode: "date" | "time";
}
