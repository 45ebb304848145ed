import type { Language } from '../text/languages';

/** The splash screen covers a phone until the settings are read, so it needs no early guess. */
export const lastLanguageChoice = (): string | null => null;

/** A phone has no page to mark. */
export function markPage(_language: Language, _choice: string | null): void {}
