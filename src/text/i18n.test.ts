import { msg } from '@lingui/core/macro';

import { fullDateText } from './dates';
import { i18nIn } from './i18n';
import { LANGUAGE_CODES, preferredOf } from './languages';
import { monthYearText } from './months';

test('the first language that the app has is taken, or else English', () => {
  expect(preferredOf(['kn', null, 'te', 'hi'])).toBe('te');
  expect(preferredOf(['fr', 'constructor'])).toBe('en');
});

test('each language has its own plurals', async () => {
  const formOfNone = async (language) =>
    (await i18nIn(language))._('{count, plural, one {one} other {other}}', { count: 0 });
  expect([await formOfNone('hi'), await formOfNone('ta')]).toEqual(['one', 'other']);
});

describe.each(LANGUAGE_CODES)('in %s', (language) => {
  test('numbers have Western digits in Indian groups', async () => {
    expect((await i18nIn(language)).number(1234567)).toBe('12,34,567');
  });

  test('every month and day has a name of its own, in the language’s script', async () => {
    const i18n = await i18nIn(language);
    const { script } = new Intl.Locale(language).maximize();
    const upTo = (last) => Array.from({ length: last }, (_, at) => String(at + 1).padStart(2, '0'));
    for (const dates of [
      upTo(12).map((month) => monthYearText(`2024-${month}-01`, i18n)),
      upTo(7).map((day) => fullDateText(`2024-03-${day}`, i18n)),
    ]) {
      const names = dates.map((date) => date.replace(/[^\p{L}\p{M}]/gu, ''));
      expect(new Set(names).size).toBe(dates.length);
      expect(names.join('')).toMatch(new RegExp(`^\\p{Script=${script}}+$`, 'u'));
    }
  });

  test('a workbook’s sheets have names that Excel takes', async () => {
    const i18n = await i18nIn(language);
    const names = [msg`Statement`, msg`Entries`, msg`Fund entries`].map((name) => i18n._(name));
    expect(new Set(names).size).toBe(names.length);
    for (const name of names) expect(name).toMatch(/^[^[\]:*?/\\]{1,31}$/);
  });
});
