import { msg } from '@lingui/core/macro';

import { dateOf } from '../../domain/days';
import { outstanding } from '../../domain/ledger/account';
import { formatMoney, formatNet } from '../../domain/money/format';
import { magnitude, negate, type Paise } from '../../domain/money/paise';
import type { DayRange } from '../../domain/periods';
import {
  closingAccounts,
  FUND_FIGURES,
  PLAYER_FIGURES,
  type FundFigure,
  type FundFigures,
  type PlayerFigure,
  type Statement,
} from '../../domain/statement/figures';
import { termOf } from '../../domain/statement/period';
import { dateText } from '../dates';
import { appI18n } from '../i18n';
import { formatBalance } from '../money';
import { monthYearText } from '../months';
import { daysText } from '../periods';
import type { Voice } from '../voice';

export type Wording = Pick<Voice, 'i18n' | 'currency'>;

const LABELS = {
  opening: msg({ message: 'Opening', context: 'balance at the start of a statement' }),
  games: msg`Games`,
  corrections: msg`Corrections`,
  expenses: msg`Expenses`,
  paid: msg({ message: 'Paid', context: 'sum that a player handed over' }),
  received: msg({ message: 'Received', context: 'sum that a player was handed' }),
  adjustments: msg`Other adjustments`,
  closing: msg({ message: 'Closing', context: 'balance at the end of a statement' }),
  collected: msg`Collected`,
  deposited: msg`Deposited`,
  spent: msg`Spent`,
  writtenOff: msg`Written off`,
  cash: msg`Cash in hand`,
  fund: msg`In the fund`,
  toCollect: msg`To collect`,
  toPayOut: msg`To pay out`,
  balance: msg`Balance`,
};

/** A figure as every form of a statement takes it: a number, and that number in words. */
export interface Figure {
  key: keyof typeof LABELS;
  label: string;
  amount: Paise;
  text: string;
}

export const figureName = (key: Figure['key'], i18n = appI18n): string => i18n._(LABELS[key]);

export const labelled = ({ label, text }: Figure): string => `${label}: ${text}`;

type Format = (amount: Paise, wording: Wording) => string;

export const asSum: Format = (amount, { currency }) => formatMoney(amount, currency);
export const asChange: Format = (amount, { currency }) => formatNet(amount, currency);
export const asStanding: Format = (amount, { currency, i18n }) =>
  formatBalance(negate(amount), currency, i18n);
/** Its label says which way it went. */
const asPayment: Format = (amount, wording) => asSum(magnitude(amount), wording);

const PLAYER_FORMATS: Partial<Record<PlayerFigure, Format>> = {
  opening: asStanding,
  paid: asPayment,
  received: asPayment,
  closing: asStanding,
};
const FUND_FORMATS: Partial<Record<FundFigure, Format>> = { opening: asSum, closing: asSum };

const figure = (
  key: Figure['key'],
  amount: Paise,
  wording: Wording,
  format = asChange,
): Figure => ({
  key,
  label: figureName(key, wording.i18n),
  amount,
  text: format(amount, wording),
});

export const wordPlayerFigure = (
  key: PlayerFigure,
  player: Record<PlayerFigure, Paise>,
  wording: Wording,
): Figure => figure(key, player[key], wording, PLAYER_FORMATS[key]);

export const wordPlayer = (player: Record<PlayerFigure, Paise>, wording: Wording): Figure[] =>
  PLAYER_FIGURES.map((key) => wordPlayerFigure(key, player, wording));

export const wordFund = (fund: FundFigures, wording: Wording): Figure[] =>
  FUND_FIGURES.map((key) => figure(key, fund[key], wording, FUND_FORMATS[key]));

const wordCash = ({ cash }: FundFigures, wording: Wording): Figure =>
  figure('cash', cash, wording, asSum);

export const wordFundAndCash = (fund: FundFigures, wording: Wording): Figure[] => [
  ...wordFund(fund, wording),
  wordCash(fund, wording),
];

export function wordDues({ players }: Statement, wording: Wording): Figure[] {
  const dues = outstanding(closingAccounts(players));
  return (['toCollect', 'toPayOut'] as const).map((key) => figure(key, dues[key], wording, asSum));
}

/** Where things stood at the close. */
export function headlines(statement: Statement, wording: Wording): Figure[] {
  const { subject, players, fund } = statement;
  if (!fund) return players.map(({ closing }) => figure('balance', closing, wording, asStanding));
  return [
    ...(subject.of === 'book' ? wordDues(statement, wording) : []),
    figure('fund', fund.closing, wording, asSum),
    wordCash(fund, wording),
  ];
}

/** The figures that explain a closing: none, if nothing moved. */
export function workingOf(figures: readonly Figure[]): Figure[] {
  const working = figures.filter(({ key, amount }) => key !== 'closing' && amount !== 0);
  return working.some(({ key }) => key !== 'opening') ? working : [];
}

/** "March 2024", "2024", "April 2024 to March 2025", or its days. */
export function periodTitle(days: DayRange, i18n = appI18n): string {
  const [first, last] = [monthYearText(days.from, i18n), monthYearText(days.to, i18n)];
  switch (termOf(days)) {
    case 'month':
      return first;
    case 'year':
      return String(dateOf(days.from).getFullYear());
    case 'financialYear':
      return i18n._(msg`${first} to ${last}`);
    case undefined:
      return daysText(days.from, days.to, i18n);
  }
}

export const asOfText = ({ asOf }: Statement, i18n = appI18n): string =>
  i18n._(msg`As of ${{ date: dateText(asOf, i18n) }}`);
