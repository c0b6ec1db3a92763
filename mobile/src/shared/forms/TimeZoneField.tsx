import { rawTimeZones } from "@vvo/tzdb";
import type { ReactNode } from "react";
import type { FieldProps } from "./FieldFrame";
import SelectField from "./SelectField";

const zoneOptions = rawTimeZones
  .map(({ name, alternativeName, mainCities, countryCode }) => ({
    value: name,
    label: alternativeName,
    description: mainCities.join(", "),
    isDomestic: countryCode === "US"
  }))
  .sort((left, right) => Number(right.isDomestic) - Number(left.isDomestic));

interface TimeZoneFieldProps extends FieldProps<string> {
  placeholder?: string;
}

export default function TimeZoneField(props: TimeZoneFieldProps): ReactNode {
  const { value } = props;
  const isUnlisted = !!value && !zoneOptions.some((option) => option.value === value);
  return (
    <SelectField
      {...props}
      options={isUnlisted ? [{ value, label: value.replaceAll("_", " ") }, ...zoneOptions] : zoneOptions}
    />
  );
}
