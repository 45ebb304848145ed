import type { Language } from '../text/languages';

// A copy of the setting, so that its catalog arrives while the database opens.
const KEY = 'rummy-ledger-language';

export function lastLanguageChoice(): string | null {
  try {
    return localStorage.getItem(KEY);
  } catch {
    return null;
  }
}

export function markPage(language: Language, choice: string | null): void {
  document.documentElement.lang = `${language}-IN`;
  try {
    if (choice === null) localStorage.removeItem(KEY);
    else localStorage.setItem(KEY, choice);
  } catch {}
}
