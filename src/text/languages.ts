/** Each with its name in its own script. A catalog is fetched only when something is worded in it. */
export const LANGUAGES = {
  en: { name: 'English', load: () => import('./catalogs/en') },
  hi: { name: 'हिन्दी', load: () => import('./catalogs/hi') },
  te: { name: 'తెలుగు', load: () => import('./catalogs/te') },
  ta: { name: 'தமிழ்', load: () => import('./catalogs/ta') },
};

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

/** Undefined for a language that this release does not have. */
export const languageOf = (code: string | null | undefined): Language | undefined =>
  LANGUAGE_CODES.find((language) => language === code);

/** The first of a device's languages that the app has. */
export const preferredOf = (codes: (string | null)[]): Language =>
  codes.map(languageOf).find(Boolean) ?? 'en';
