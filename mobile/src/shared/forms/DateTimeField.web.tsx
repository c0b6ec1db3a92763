import type { ReactNode } from "react";
import type { DateTimeFieldProps } from "./dateTimeFieldProps";
import FieldFrame, { getControlClass } from "./FieldFrame";

export default function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldText
}: DateTimeFieldProps): ReactNode {
  return (
    <FieldFrame {...fieldText}>
      <input
        type={mode}
        aria-label={fieldText.label}
        value={value ?? ""}
        onChange={(event) => onChange(event.target.value)}
        className={`${getControlClass(!!fieldText.error)} w-full min-w-0 font-regular text-[16px] text-main outline-accent`}
      />
    </FieldFrame>
  );
}
