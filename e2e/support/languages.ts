import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { formatter } from '@lingui/format-po';
import type { Page } from '@playwright/test';

import { ROOT } from '../../scripts/tools';
import { LANGUAGE_CODES, LANGUAGES, type Language } from '../../src/text/languages';

export const TRANSLATED = LANGUAGE_CODES.filter((language) => language !== 'en');

function entriesOf(locale: Language) {
  const filename = join(ROOT, 'src/text/catalogs', `${locale}.po`);
  const options = { filename, locale, sourceLocale: 'en' };
  return Object.values(formatter().parse(readFileSync(filename, 'utf8'), options));
}

const ENTRIES = Object.fromEntries(TRANSLATED.map((language) => [language, entriesOf(language)]));

/** The translation of a message that has no plural. */
export const worded = (language: Language, english: string, values = {}): string =>
  ENTRIES[language]
    .find(({ message }) => message === english)
    .translation.replace(/{(\w+)}/g, (_, name) => values[name]);

/** Tells whether a text has letters of another script that neither the catalog nor a user wrote. */
export function foreignTo(language: Language, typed: (string | RegExp)[]) {
  const { script } = new Intl.Locale(language).maximize();
  const letter = `(?:(?!\\p{Script=${script}})\\p{L})`;
  const phrase = new RegExp(`${letter}+(?: ${letter}+)*`, 'gu');
  const syntax = /{\w+(, \w+,|})|(=\d+|\w+)\s*{(?!\w+[,}])|\b(one|other)\b/g;
  const borrowed = new Set(
    ENTRIES[language].flatMap(({ translation }) => translation.replace(syntax, '|').match(phrase)),
  );
  const kept = [...Object.values(LANGUAGES).map(({ name }) => name), ...typed];
  return (text: string) =>
    !typed.some((name) => name[0] === text) &&
    (kept.reduce((rest, part) => rest.replaceAll(part, '|'), text).match(phrase) ?? []).some(
      (words) => !borrowed.has(words),
    );
}

/** As if the device's language were changed under the open app. */
export async function setDeviceLanguage(page: Page, language: Language) {
  await page.evaluate(async (tag) => {
    if (document.documentElement.lang === tag) return;
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    dispatchEvent(new Event('languagechange'));
    while (document.documentElement.lang !== tag) await new Promise((done) => setTimeout(done));
    await new Promise((done) => setTimeout(done));
  }, `${language}-IN`);
}

/** All that can be read or heard on the page, in the screens beneath as well. */
export const textsOn = (page: Page, except: string) =>
  page.evaluate((other) => {
    const skipped = `script, style, noscript, [hidden], :is(${other}), :is(${other}) *`;
    const spoken = 'aria-label aria-description aria-valuetext placeholder alt title'.split(' ');
    const texts = [...document.body.querySelectorAll(`:not(${skipped})`)].flatMap((element) => [
      ...[...element.childNodes].map((node) => node instanceof Text && node.data),
      ...spoken.map((name) => element.getAttribute(name)),
    ]);
    return [...new Set([document.title, ...texts].filter(Boolean))];
  }, except);

/** Gathers the messages that the app hands to the share sheet. */
export async function catchShared(page: Page): Promise<string[]> {
  const shared = [];
  await page.exposeFunction('share', ({ text }) => void shared.push(text));
  await page.addInitScript(() => (navigator.share = window.share));
  return shared;
}
