import { nameKey } from '../input/text';
import { RUPEE_SYMBOLS } from '../money/currency';
import { textOf, type Cell } from './grid';

export const CURRENCY = String.raw`(?:${RUPEE_SYMBOLS}|[$€£¥]|usd|eur|gbp|aed|sgd|cad|aud|nzd|chf|sar|qar|myr|lkr|npr)`;

/** Words that stand for an amount's sign. */
export const [WON, LOST] = ['cr|won|win', 'dr|lost|loss'];

const LONGEST_HEADING = 80;
const UNIT = new RegExp(String.raw`\s*[([](?:(?:in\s)?${CURRENCY}|removed)[)\]]$`, 'i');

/** "Asha (₹)" is Asha, and so is one whom Splitwise has removed from the group. */
export const withoutUnit = (cell?: Cell): string =>
  textOf(cell).slice(0, LONGEST_HEADING).replace(UNIT, '');

/** What people write over a column or beside a row. The first that fits counts. */
const MEANINGS = {
  date: /\b(dates?|dt|played on|timestamp|datum|fecha)\b|^(when|data)$|तारीख|दिनांक|తేదీ|தேதி/,
  name: /^((player|member)s?( names?)?|names?|person|who|participant|नाम|खिलाड़ी|పేరు|பெயர்)$/,
  game: /^(night|game|session|match|week|round|table|deal)( ?(no|number|id|#))?$/,
  title: /^(description|event|occasion|title|game name)$/,
  buyIn: /^(total )?(buy ?ins?|re ?buys?|re ?entry|in|invested|entry( fee)?|put in|lost|loss)$/,
  cashOut: /^(total )?(cash(ed)? ?outs?|buy ?out|out|pay ?out|won|winnings?|prize)$/,
  net: /^((net|profit|gain)\b.*|p ?[&/n]? ?l|result|amount|\+ ?\/|w[io]n ?\/ ?los[st])$/,
  welfare: /^(welfare( fund)?|fund|kitty|house|rake)$/,
  statistic:
    /\b(average|avg|mean|median|rank(ing)?|position|count|nights|games|sessions|played|players|wins|losses|best|worst|highest|lowest|biggest|m(ax|in)imum|std ?dev|streak|check(sum)?|diff(erence)?|tally|cumulative|running|attendance|pot|roi)\b|%|औसत/,
  total:
    /\b((sub)?totals?|sum|overall|ytd|c\/f|carried forward)\b|^((closing|final) )?balance$|कुल|మొత్తం|மொத்தம்/,
  aside:
    /\b(host(ed)?|venue|location|notes?|remarks?|comments?|winners?|losers?)\b|^(#|(s[lr]? ?)?no|id|index|pos|place|(week)?day|month|year|season|time|hours|type|stakes?|rate|paid|settled|status|currency)$/,
};

export type Meaning = keyof typeof MEANINGS;

const ENTRIES = Object.entries(MEANINGS) as [Meaning, RegExp][];

export function meaningOf(cell?: Cell): Meaning | undefined {
  if (typeof cell !== 'string' || cell === '') return undefined;
  const words = nameKey(withoutUnit(cell))
    .replace(/[-−₹$.:_*?\s]+/g, ' ')
    .trim();
  return ENTRIES.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Whether a row or a column with these labels sums up the others, or says something else of them. */
export function summaryIn(labels: readonly (Cell | undefined)[]): 'total' | 'statistic' | null {
  const meanings = labels.map(meaningOf);
  if (meanings.some((one) => one === 'statistic' || one === 'buyIn' || one === 'cashOut'))
    return 'statistic';
  return meanings.some((one) => one === 'total' || one === 'net') ? 'total' : null;
}

const TOTAL_LABEL =
  /^((\S+ ([-\d]+ )?)?(sub ?)?totals?( (for|till|to|so|as) .*)?|closing balance|(balance )?(c\/f|carried forward)):?$/i;

/** Beside a date, only a plain label makes a total: "Total disaster" is a remark on a real night. */
export const isTotalLabel = (cell: Cell): boolean =>
  typeof cell === 'string' && TOTAL_LABEL.test(cell.trim());

/** A fixed word, such as a code, however it was retyped. */
export const wordIn = (cell?: Cell): string =>
  nameKey(withoutUnit(cell)).replace(/[^\p{L}\d+]/gu, '');

export const isName = (cell?: Cell): boolean =>
  typeof cell === 'string' && /[\p{L}\p{So}]/u.test(withoutUnit(cell));
