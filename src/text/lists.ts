import { msg } from '@lingui/core/macro';

import { appI18n } from './i18n';

/** "Asha", "Asha and Ravi", "Asha, Ravi and Meena". */
export function listOf(items: readonly string[], i18n = appI18n): string {
  const last = items.at(-1) ?? '';
  const others = items.slice(0, -1).join(', ');
  return items.length < 2 ? last : i18n._(msg`${others} and ${last}`);
}

/** Whole phrases on one line, leaving out those that do not apply. */
export const factLine = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

/** The same for a narrow place: it wraps only between phrases. */
export const unbrokenFacts: typeof factLine = (...facts) =>
  factLine(...facts.map((fact) => fact && fact.replace(/ /g, '\u00a0')));
