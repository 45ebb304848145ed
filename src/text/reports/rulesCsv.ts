// How the games file spells a game's terms, for both its writer and its reader.
import type { Rules } from '../../domain/records/rules';
import { CSV_SETTLEMENT_METHODS } from './cellsForCsv';

/** A number is held with so many decimals. Anything else is written in these words. */
type Spelling<Value> = [Value] extends [number]
  ? number
  : Record<`${Value & (string | boolean)}`, string>;

export const CSV_ALREADY_PAID = 'Already paid';
export const CSV_YES = 'Yes';
const YES_OR_NO = { true: CSV_YES, false: 'No' };

const COLUMNS: { [Rule in keyof Rules]: [heading: string, Spelling<Rules[Rule]>] } = {
  buyIn: ['Buy-in', 2],
  pointValue: ['Point value', 4],
  pointsMethod: ['Points method', CSV_SETTLEMENT_METHODS],
  welfareMode: ['Welfare mode', { none: 'None', percent: 'Percent', fixed: 'Fixed' }],
  welfareValue: ['Welfare value', 2],
  roundTo: ['Round to', 2],
  dropPenalty: ['Drop', 0],
  middleDropPenalty: ['Middle drop', 0],
  maxCount: ['Maximum count', 0],
  limit: ['Limit', 0],
  deals: ['Deals', 0],
  reentryAllowed: ['Re-entry allowed', YES_OR_NO],
  maxReentries: ['Re-entries each', 0],
  reentryScore: ['Re-enter at', { highest: 'Highest', highestPlusOne: 'Highest + 1' }],
  reentryWindow: [
    'Re-enter when',
    { anyTime: 'Any time', beforeNextRound: 'Before the next round' },
  ],
  largeTable: ['Large table', YES_OR_NO],
};

const RULES = Object.entries(COLUMNS) as [keyof Rules, [string, number | Record<string, string>]][];

export const RULES_HEADER = RULES.map(([, [heading]]) => heading);

export const ruleCells = (rules: Rules): Record<string, string | number> =>
  Object.fromEntries(
    RULES.map(([rule, [heading, spelling]]) => [
      heading,
      typeof spelling === 'number'
        ? Number(rules[rule]) / 10 ** spelling
        : spelling[String(rules[rule])]!,
    ]),
  );

/** The value for which a file has this word. */
export const valueCalled = <Value extends string>(word: string, words: Record<Value, string>) =>
  (Object.keys(words) as Value[]).find((value) => words[value] === word);

/** The rules as written under `RULES_HEADER`, and as yet unchecked. */
export const rulesFrom = (textUnder: (heading: string) => string) =>
  Object.fromEntries(
    RULES.map(([rule, [heading, spelling]]) => {
      const text = textUnder(heading);
      if (typeof spelling === 'number')
        return [rule, Math.round(Number(text.replace(',', '.')) * 10 ** spelling)];
      return [rule, spelling === YES_OR_NO ? text === CSV_YES : valueCalled(text, spelling)];
    }),
  ) as Rules;
