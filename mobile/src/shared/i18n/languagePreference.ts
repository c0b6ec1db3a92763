import { type Language, languages } from "@crewpost/core/values/fields";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { i18n } from "./translation";

const storageKey = "crewpost.language";

function isLanguage(code: string | null): code is Language {
  return languages.some((language) => language === code);
}

export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? "en"
  );
}

export async function restoreLanguage(): Promise<void> {
  const language = await AsyncStorage.getItem(storageKey);
  if (isLanguage(language)) await i18n.changeLanguage(language);
}

export async function setLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(storageKey, language);
}
