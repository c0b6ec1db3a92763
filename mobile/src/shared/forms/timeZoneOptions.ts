import type { Language } from "@crewpost/core/values/fields";
import { rawTimeZones } from "@vvo/tzdb";
import type { Option } from "../ui/PillGroup";

/** The zone database has English names only. In Spanish, any other zone is named by its largest city. */
const spanishNames: Record<string, string> = {
  "Alaska Time": "Hora de Alaska",
  "Atlantic Time": "Hora del Atlántico",
  "Central Time": "Hora del Centro",
  "Eastern Time": "Hora del Este",
  "Hawaii-Aleutian Time": "Hora de Hawái-Aleutianas",
  "Mountain Time": "Hora de la Montaña",
  "Pacific Time": "Hora del Pacífico"
};

/** The zones of the United States come first. */
export function listTimeZoneOptions(language: Language): Option<string>[] {
  return [...rawTimeZones]
    .sort((left, right) => Number(right.countryCode === "US") - Number(left.countryCode === "US"))
    .map(({ name, alternativeName, mainCities }) => ({
      value: name,
      label:
        language === "es" ? (spanishNames[alternativeName] ?? `Hora de ${mainCities[0]}`) : alternativeName,
      description: mainCities.join(", ")
    }));
}
