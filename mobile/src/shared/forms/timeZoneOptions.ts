import { rawTimeZones } from "@vvo/tzdb";
import type { Option } from "../ui/PillGroup";

/** The zones of the United States come first. */
export const timeZoneOptions: Option<string>[] = [...rawTimeZones]
  .sort((left, right) => Number(right.countryCode === "US") - Number(left.countryCode === "US"))
  .map(({ name, alternativeName, mainCities }) => ({
    value: name,
    label: alternativeName,
    description: mainCities.join(", ")
  }));
