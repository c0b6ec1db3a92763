import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { getLanguage } from "../i18n/translation";
import type { FieldProps } from "./FieldFrame";
import SelectField from "./SelectField";

interface TimeZoneFieldProps extends FieldProps<string> {
  placeholder?: string;
}

export default function TimeZoneField(props: TimeZoneFieldProps): ReactNode {
  const language = getLanguage();
  // The list is large, so the web build loads it on demand.
  const { data: options = [] } = useQuery({
    queryKey: ["timeZoneOptions", language],
    queryFn: async () => (await import("./timeZoneOptions")).listTimeZoneOptions(language),
    staleTime: Infinity
  });
  const { value } = props;
  const isUnlisted = !!value && !options.some((option) => option.value === value);
  return (
    <SelectField
      {...props}
      options={isUnlisted ? [{ value, label: value.replaceAll("_", " ") }, ...options] : options}
    />
  );
}
