import { msg } from '@lingui/core/macro';

import { totalOf } from '../../domain/ledger/position';
import type { StatementLine, WelfareLine } from '../../domain/ledger/statement';
import { formatMoney, formatNet } from '../../domain/money/format';
import { magnitude, negate } from '../../domain/money/paise';
import type { FundFigures, ItemisedStatement, PlayerFigures } from '../../domain/statement/figures';
import { dateText, monthDayText } from '../dates';
import { factLine } from '../lists';
import { formatBalance } from '../money';
import { monthYearText } from '../months';
import { standing } from '../reports/ledger';
import { message, type Line } from '../reports/message';
import type { Voice } from '../voice';
import { entrySentence, fromGames, fundCause, runsOf, tooManyEntries } from './entries';
import {
  asOfText,
  labelled,
  periodTitle,
  wordDues,
  wordFund,
  wordPlayer,
  workingOf,
} from './figures';

const playerStanding = ({ playerId, closing }: PlayerFigures, voice: Voice) =>
  standing(voice.nameOf(playerId), negate(closing), voice);

const playerWorking = (player: PlayerFigures, voice: Voice) =>
  workingOf(wordPlayer(player, voice)).map(labelled);

function entriesByDay(lines: readonly StatementLine[] | null, voice: Voice): Line[][] {
  const { i18n, currency } = voice;
  if (!lines) return [[tooManyEntries(i18n)]];
  return runsOf(lines, ({ day }) => day).map(({ key, items }) => [
    `*${dateText(key, i18n)}*`,
    ...items.map((line) => `• ${entrySentence(line, voice)}`),
    i18n._(msg`Balance: ${{ balance: formatBalance(items.at(-1)!.balance, currency, i18n) }}`),
  ]);
}

function fundStanding({ closing, cash }: FundFigures, { i18n, currency }: Voice): Line[] {
  const fund = formatMoney(magnitude(closing), currency);
  const amount = formatMoney(magnitude(cash), currency);
  return [
    i18n._(closing < 0 ? msg`Overspent by *${fund}*` : msg`In the fund: *${fund}*`),
    i18n._(cash < 0 ? msg`The cash box is short by ${amount}` : msg`Cash in hand: ${amount}`),
  ];
}

/** A month's games are one line, and every other entry has its own. */
const fundByMonth = (lines: readonly WelfareLine[], { i18n, currency }: Voice): Line[][] =>
  runsOf(lines, ({ day }) => monthYearText(day, i18n)).map(({ key, items }) => {
    const games = items.filter(({ kind }) => kind === 'collection');
    const others = items.filter(({ kind }) => kind !== 'collection');
    return [
      `*${key}*`,
      games.length > 0 &&
        `• ${fromGames(games.length, i18n)}: ${formatNet(totalOf(games), currency)}`,
      ...others.map((line) => {
        const [day, why] = [monthDayText(line.day, i18n), fundCause(line, i18n)];
        return `• ${day}, ${why}: ${formatNet(line.amount, currency)}`;
      }),
    ];
  });

/** A statement as a message, in which the closing figures come first. */
export function statementText(statement: ItemisedStatement, voice: Voice): string {
  const { subject, players, fund } = statement;
  const { i18n } = voice;
  const period = periodTitle(statement.days, i18n);
  const heading = [
    i18n._(
      subject.of === 'fund' ? msg`*Welfare fund*, ${period}` : msg`*Rummy statement*, ${period}`,
    ),
    statement.asOf < statement.days.to && asOfText(statement, i18n),
  ];
  if (!fund) {
    return message(
      [...heading, ...players.map((player) => playerStanding(player, voice))],
      ...players.map((player) => playerWorking(player, voice)),
      ...entriesByDay(statement.lines, voice),
    );
  }
  const fundUnder = (title: Line[]) => [
    [...title, ...fundStanding(fund, voice)],
    workingOf(wordFund(fund, voice)).map(labelled),
    ...fundByMonth(statement.fundLines, voice),
  ];
  if (subject.of === 'fund') return message(...fundUnder(heading));
  return message(
    [...heading, ...wordDues(statement, voice).map(labelled)],
    ...players.map((player) => [
      playerStanding(player, voice),
      factLine(...playerWorking(player, voice)),
    ]),
    ...fundUnder([i18n._(msg`*Welfare fund*`)]),
  );
}
