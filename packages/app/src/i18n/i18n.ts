import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import type { Preferences } from "../stores/preferences";
import english from "./en";
import { type Language, languageOf } from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english;
  }
}

export type Namespace = keyof typeof english;
export const NAMESPACES = Object.keys(english) as Namespace[];

const loaders: Record<Language, () => Promise<{ default: Record<Namespace, object> }>> = {
  en: async () => ({ default: english }),
  sv: () => import("./sv"),
  nb: () => import("./nb"),
  da: () => import("./da"),
  fi: () => import("./fi"),
};

/** For code outside React. Components call `useTranslation(namespace)`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  ns: NAMESPACES,
  defaultNS: "common",
  resources: { en: english },
  initAsync: false,
  // React escapes what it draws. Users' text is never read as a key or a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** Loads the chosen language, or else the first of the device's that the app has. */
export async function applyLanguage(choice: Preferences["language"]): Promise<void> {
  const language =
    choice === "system"
      ? (getLocales()
          .map((locale) => languageOf(locale.languageTag))
          .find(Boolean) ?? "en")
      : choice;
  if (language === i18n.language) return;
  const { default: texts } = await loaders[language]();
  for (const namespace of NAMESPACES) i18n.addResourceBundle(language, namespace, texts[namespace]);
  await i18n.changeLanguage(language);
}
