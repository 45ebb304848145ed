import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import { formatMoney } from '../domain/money/format';
import { magnitude, type Paise } from '../domain/money/paise';
import type { Settlement } from '../domain/records/game';
import { appI18n } from './i18n';
import type { Voice } from './voice';

const METHOD_NAMES: Record<Settlement['method'], MessageDescriptor> = {
  winner: msg`One winner`,
  equal: msg`Split equally`,
  drops: msg`Split by drops`,
  manual: msg`Split as agreed`,
  perRound: msg`Each round’s winner collects`,
  lowestTotal: msg`Lowest total takes all`,
  pairwise: msg`Everyone pays the difference`,
  result: msg`Result only`,
};

export const settlementMethodName = (method: Settlement['method'], i18n = appI18n): string =>
  i18n._(METHOD_NAMES[method]);

/** The points that a player won or lost in a friendly game. */
export function marginText(margin: number, i18n = appI18n): string {
  if (margin === 0) return i18n._(msg({ message: 'even', context: 'neither up nor down' }));
  const count = Math.abs(margin);
  return i18n._(
    margin > 0
      ? msg({ message: plural(count, { one: `${count} point up`, other: `${count} points up` }) })
      : msg({
          message: plural(count, { one: `${count} point down`, other: `${count} points down` }),
        }),
  );
}

/** What a result leaves unexplained, if anything. */
export function differenceText(difference: Paise, { i18n, currency }: Voice): string | undefined {
  if (difference === 0) return undefined;
  const amount = formatMoney(magnitude(difference), currency);
  return i18n._(
    difference > 0
      ? msg`It does not add up: ${amount} more was lost than won.`
      : msg`It does not add up: ${amount} more was won than lost.`,
  );
}
