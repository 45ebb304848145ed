import { useMemo } from 'react';

import { bookName } from '../../text/books';
import { appI18n } from '../../text/i18n';
import type { Voice } from '../../text/voice';
import { useNameAmongBooks } from '../session/device';
import { useNameOf } from './players';
import { useSettings } from './settings';

export function useVoice(): Voice {
  const nameOf = useNameOf();
  const { currency } = useSettings();
  const name = useNameAmongBooks();
  return useMemo(() => {
    const i18n = appI18n;
    return {
      i18n,
      nameOf,
      currency,
      bookName: name === undefined ? null : bookName(i18n, { name }),
    };
  }, [nameOf, currency, name]);
}
