import { useMemo } from 'react';

import { appI18n } from '../../text/i18n';
import type { Voice } from '../../text/voice';
import { useNameAmongBooks } from '../session/device';
import { useNameOf } from './players';
import { useSettings } from './settings';

export function useVoice(): Voice {
  const nameOf = useNameOf();
  const { currency } = useSettings();
  const bookName = useNameAmongBooks();
  return useMemo(
    () => ({ i18n: appI18n, nameOf, currency, bookName }),
    [nameOf, currency, bookName],
  );
}
