import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { Standing } from '../domain/game/standings';
import { formatMoney, formatNet } from '../domain/money/format';
import { magnitude, paise, type Paise } from '../domain/money/paise';
import type { Game, Settlement } from '../domain/records/game';
import type { Rules } from '../domain/records/rules';
import { appI18n } from './i18n';
import { totalText } from './rules';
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

/** What a friendly game shows in place of a net: the points won or lost, or else the total. */
export const friendlyFigure = (game: Game, { total, margin }: Standing, i18n = appI18n): string =>
  margin === undefined ? totalText(game, total, i18n) : marginText(margin, i18n);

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

/** "Rounding +₹1.75", where there is any. */
export function roundingText(rounding: Paise, currency: string, i18n = appI18n): string | false {
  const amount = formatNet(rounding, currency);
  return rounding !== 0 && i18n._(msg`Rounding ${amount}`);
}

/** "Welfare’s rounding +₹2", where there is any. */
export function welfareRoundingText(
  rounding: Paise,
  currency: string,
  i18n = appI18n,
): string | false {
  const amount = formatNet(rounding, currency);
  return rounding !== 0 && i18n._(msg`Welfare’s rounding ${amount}`);
}

/** "Rounded to ₹5", in a game with that rule. */
export function roundedToText(
  { roundTo }: Rules,
  currency: string,
  i18n = appI18n,
): string | false {
  const unit = formatMoney(paise(roundTo), currency);
  return roundTo > 0 && i18n._(msg`Rounded to ${unit}`);
}
