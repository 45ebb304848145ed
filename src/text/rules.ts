import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';

import { hasHouseRule, variantOf } from '../domain/game/variants';
import {
  formatMoney,
  formatPercent,
  formatPointValue,
  toDecimalText,
} from '../domain/money/format';
import { paise } from '../domain/money/paise';
import type { Game } from '../domain/records/game';
import type { Penalties, Rules } from '../domain/records/rules';
import { appI18n } from './i18n';
import { factLine } from './lists';

type Terms = Pick<Game, 'type' | 'rules'>;

const PENALTY_NAMES: Record<keyof Penalties, MessageDescriptor> = {
  dropPenalty: msg`Drop`,
  middleDropPenalty: msg`Middle drop`,
  maxCount: msg`Full count`,
};

export const penaltyName = (penalty: keyof Penalties): string => appI18n._(PENALTY_NAMES[penalty]);

/** "Out at 101", in a game that puts players out. */
export function limitText({ type, rules: { limit } }: Terms, i18n = appI18n): string | undefined {
  return variantOf(type).eliminates ? i18n._(msg`Out at ${limit}`) : undefined;
}

/** "3 deals", in a game of so many. */
export function dealsText({ type, rules }: Terms, i18n = appI18n): string | undefined {
  const count = variantOf(type).dealsToPlay(rules);
  if (count === null) return undefined;
  return i18n._(msg({ message: plural(count, { one: '# deal', other: '# deals' }) }));
}

/** "Deal 2 of 3", in a game of so many. `deal` counts from 1. */
export function dealText({ type, rules }: Terms, deal: number, i18n = appI18n): string | undefined {
  const deals = variantOf(type).dealsToPlay(rules);
  return deals === null ? undefined : i18n._(msg`Deal ${deal} of ${deals}`);
}

/** "190 chips" or "45 points". */
export function totalText({ type }: Pick<Game, 'type'>, total: number, i18n = appI18n): string {
  const texts = {
    points: msg({ message: plural(total, { one: `${total} point`, other: `${total} points` }) }),
    chips: msg({ message: plural(total, { one: `${total} chip`, other: `${total} chips` }) }),
  };
  return i18n._(texts[variantOf(type).totalsAre]);
}

/** "₹100 buy-in" or "₹1 a point". */
export function stakeText({ type, rules }: Terms, currency: string): string {
  const buyIn = formatMoney(rules.buyIn, currency);
  const pointValue = formatPointValue(rules.pointValue, currency);
  return { buyIn: t`${buyIn} buy-in`, pointValue: t`${pointValue} a point` }[variantOf(type).stake];
}

export function welfareRuleText({ welfareMode, welfareValue }: Rules, currency: string): string {
  if (welfareMode === 'none') return t`no welfare`;
  const share =
    welfareMode === 'percent'
      ? formatPercent(welfareValue)
      : formatMoney(paise(welfareValue), currency);
  return t`${share} welfare`;
}

function reentryText(rules: Rules): string {
  if (!rules.reentryAllowed) return t`no re-entry`;
  const count = rules.maxReentries;
  const texts = {
    highest: {
      anyTime: plural(count, { one: '# re-entry', other: '# re-entries' }),
      beforeNextRound: plural(count, {
        one: '# re-entry, before the next round',
        other: '# re-entries, before the next round',
      }),
    },
    highestPlusOne: {
      anyTime: plural(count, {
        one: '# re-entry at highest + 1',
        other: '# re-entries at highest + 1',
      }),
      beforeNextRound: plural(count, {
        one: '# re-entry at highest + 1, before the next round',
        other: '# re-entries at highest + 1, before the next round',
      }),
    },
  };
  return texts[rules.reentryScore][rules.reentryWindow];
}

export const penaltiesText = ({ dropPenalty, middleDropPenalty, maxCount }: Penalties): string =>
  t`Drop ${dropPenalty}, middle ${middleDropPenalty}, full ${maxCount}`;

/** The penalties on one line, and any other house rules on a second, `method` among them. */
export function describeRules({ type, rules }: Terms, method?: string | false): string {
  const others = factLine(
    limitText({ type, rules }),
    dealsText({ type, rules }),
    method,
    hasHouseRule(type, 'reentryAllowed') && reentryText(rules),
    rules.roundTo > 0 && t`rounded to ${{ unit: toDecimalText(rules.roundTo, 2) }}`,
    rules.largeTable && t`large table`,
  );
  return others ? `${penaltiesText(rules)}\n${others}` : penaltiesText(rules);
}
