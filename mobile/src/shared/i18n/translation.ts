import type { Language } from "@crewpost/core/values/fields";
import { createInstance } from "i18next";
import { useTranslation } from "react-i18next";
import { en } from "./en";
import { es } from "./es";

/** Each feature adds its English catalogue to this interface, which makes its keys valid. */
export interface Catalogues {
  common: typeof en;
}

export type Translations = { [Name in keyof Catalogues]?: Record<Language, Catalogues[Name]> };

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? Key extends `${infer Base}_${"one" | "other"}`
      ? Base
      : Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TextKey = KeyPath<Catalogues>;
type TextValues = Record<string, string | number | null | undefined>;
export type Translate = (key: TextKey, values?: TextValues) => string;

export const i18n = createInstance();

export function initializeTranslations(featureTranslations: Translations, language: Language): void {
  const entries = Object.entries({ common: { en, es }, ...featureTranslations });
  const buildResource = (key: Language): { translation: object } => ({
    translation: Object.fromEntries(entries.map(([name, catalogues]) => [name, catalogues[key]]))
  });
  void i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { en: buildResource("en"), es: buildResource("es") },
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (_languages, _namespace, key) => console.error(`translation key "${key}" is missing`)
  });
}

export function getLanguage(): Language {
  return i18n.language as Language;
}

/** For code outside components. */
export const translateText: Translate = (key, values) => i18n.t(key, values ?? {});

export function useTranslate(): Translate {
  return useTranslation(undefined, { i18n }).t as Translate;
}

/** Looks an API or validation error code up in the `errors` section of every catalogue. */
export function translateErrorCode(code: string, fallbackKey: TextKey): string {
  const catalogueNames = Object.keys(i18n.getResourceBundle("en", "translation"));
  return i18n.t([...catalogueNames.map((name) => `${name}.errors.${code}`), fallbackKey]);
}
