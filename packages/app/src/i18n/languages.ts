/** Each language under its own name. */
export const LANGUAGE_NAMES = {
  en: "English",
  sv: "Svenska",
  nb: "Norsk bokmål",
  da: "Dansk",
  fi: "Suomi",
};

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The language that serves a BCP 47 tag. Every kind of Norwegian gets Bokmål. */
export function languageOf(tag: string): Language | undefined {
  const code = tag.split("-")[0]?.toLowerCase();
  return code === "no" || code === "nn" ? "nb" : LANGUAGES.find((language) => language === code);
}
