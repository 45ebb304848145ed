import { msg } from '@lingui/core/macro';

import type { Day } from '../../domain/days';
import { totalOf } from '../../domain/ledger/position';
import type { FundLine, StatementLine } from '../../domain/ledger/statement';
import { negate, sumPaise, type Paise } from '../../domain/money/paise';
import {
  PLAYER_FIGURES,
  type ItemisedStatement,
  type PlayerFigure,
  type PlayerFigures,
  type Statement,
} from '../../domain/statement/figures';
import { lineRemarks, lineText, paymentMethodName } from '../ledger';
import { factLine } from '../lists';
import type { Voice } from '../voice';
import { fromGames, fundCause, runsOf } from './entries';
import { asChange, asStanding, asSum, wordFundAndCash, wordPlayer, type Figure } from './figures';

// What the PDF and the workbook both hold. A page prints an amount's words, and a workbook its number.

export type Cell = string | { day: Day } | Pick<Figure, 'amount' | 'text'>;

export interface Table {
  title: string;
  headings: string[];
  /** At least one. */
  rows: Cell[][];
  total?: Cell[];
}

/** What a statement says of itself, and the colours of the app's light theme. */
export interface Letterhead {
  /** The book's name, or that it is the sample. */
  source?: string | null;
  colors: Record<
    'text' | 'muted' | 'rule' | 'background' | 'felt' | 'onFelt' | 'brass' | 'loss',
    string
  >;
}

export const isAmount = (cell?: Cell) => typeof cell === 'object' && 'amount' in cell;

export function titleOf({ subject }: Statement, { i18n, nameOf }: Voice): string {
  if (subject.of === 'player')
    return i18n._(msg`Statement for ${{ name: nameOf(subject.playerId) }}`);
  return i18n._(subject.of === 'fund' ? msg`Welfare fund statement` : msg`Rummy statement`);
}

function playersTable(players: readonly PlayerFigures[], voice: Voice): Table {
  const { i18n, nameOf } = voice;
  const sums = PLAYER_FIGURES.map((key) => [key, sumPaise(players.map((player) => player[key]))]);
  const total = wordPlayer(Object.fromEntries(sums) as Record<PlayerFigure, Paise>, voice);
  return {
    title: i18n._(msg`Players`),
    headings: [i18n._(msg`Player`), ...total.map(({ label }) => label)],
    rows: players.map((player) => [nameOf(player.playerId), ...wordPlayer(player, voice)]),
    total: [i18n._(msg`All together`), ...total],
  };
}

const tableOfOne = (title: string, figures: Figure[]): Table => ({
  title,
  headings: figures.map(({ label }) => label),
  rows: [figures],
});

export function figureTables({ players, fund }: Statement, voice: Voice): Table[] {
  const { i18n } = voice;
  if (!fund)
    return players.map((player) => tableOfOne(i18n._(msg`Summary`), wordPlayer(player, voice)));
  return [
    tableOfOne(i18n._(msg`Welfare fund`), wordFundAndCash(fund, voice)),
    ...(players.length > 0 ? [playersTable(players, voice)] : []),
  ];
}

function entriesTable(lines: readonly StatementLine[], namesPlayers: boolean, voice: Voice): Table {
  const { i18n, nameOf, currency } = voice;
  const who = (name: string) => (namesPlayers ? [name] : []);
  return {
    title: i18n._(msg`Entries`),
    headings: [
      i18n._(msg`Date`),
      ...who(i18n._(msg`Player`)),
      ...[msg`Details`, msg`Amount`, msg`Balance`].map((heading) => i18n._(heading)),
    ],
    rows: lines.map((line) => {
      const [amount, balance] = [negate(line.amount), negate(line.balance)];
      return [
        { day: line.day },
        ...who(nameOf(line.playerId)),
        factLine(
          lineText(line, nameOf, i18n),
          line.method && paymentMethodName(line.method, i18n),
          lineRemarks(line, currency, i18n),
        ),
        { amount, text: asChange(amount, voice) },
        { amount: balance, text: asStanding(balance, voice) },
      ];
    }),
  };
}

/** Each run is a row: one entry, or several games. */
function fundEntriesTable(runs: readonly FundLine[][], voice: Voice): Table {
  const { i18n } = voice;
  return {
    title: i18n._(msg`Fund entries`),
    headings: [msg`Date`, msg`Details`, msg`Amount`, msg`In the fund`].map((heading) =>
      i18n._(heading),
    ),
    rows: runs.map((run) => {
      const [last, amount] = [run.at(-1)!, totalOf(run)];
      return [
        { day: last.day },
        run.length > 1 ? fromGames(run.length, i18n) : fundCause(last, i18n),
        { amount, text: asChange(amount, voice) },
        { amount: last.balance, text: asSum(last.balance, voice) },
      ];
    }),
  };
}

/** With `joinsGames`, what the fund took from a month's games in a row is one line. */
export function entryTables(
  { subject, lines, fundLines }: ItemisedStatement,
  voice: Voice,
  { joinsGames }: { joinsGames: boolean },
): Table[] {
  const runs = runsOf(fundLines, ({ id, kind, day }) =>
    joinsGames && kind === 'collection' ? day.slice(0, 7) : id,
  );
  return [
    entriesTable(lines ?? [], subject.of === 'book', voice),
    fundEntriesTable(
      runs.map(({ items }) => items),
      voice,
    ),
  ].filter(({ rows }) => rows.length > 0);
}
