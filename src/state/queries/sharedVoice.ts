import { useEffect } from 'react';

import { bookName } from '../../text/books';
import { i18nIn } from '../../text/i18n';
import { languageOf } from '../../text/languages';
import type { Voice } from '../../text/voice';
import { useBooks, useOpenBookId } from '../session/device';
import { useSettings } from './settings';
import { useVoice } from './voice';

/** Gives the voice of what leaves the app, which speaks the book's language. */
export function useSharedVoice(): () => Promise<Voice> {
  const voice = useVoice();
  const language = languageOf(useSettings().language);
  const bookId = useOpenBookId();
  const book = useBooks().find(({ id }) => id === bookId);
  useEffect(() => {
    // Fetched ahead, since a browser shares only just after a tap. A failure is met again then.
    if (language) i18nIn(language).catch(() => undefined);
  }, [language]);
  return async () => {
    if (!language) return voice;
    const i18n = await i18nIn(language);
    return { ...voice, i18n, bookName: voice.bookName && book && bookName(i18n, book) };
  };
}
