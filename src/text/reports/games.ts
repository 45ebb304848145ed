import { msg, plural } from '@lingui/core/macro';

import type { Day } from '../../domain/days';
import type { GameLog } from '../../domain/game/log';
import { isUnfinished } from '../../domain/game/revise';
import { isFriendly } from '../../domain/game/rules';
import { standingsOf } from '../../domain/game/standings';
import { dropsLeft, type Seat } from '../../domain/game/table';
import { variantOf } from '../../domain/game/variants';
import { formatMoney, formatNet } from '../../domain/money/format';
import type { Paise } from '../../domain/money/paise';
import type { AnyGame, Game, ResultGame, Settlement } from '../../domain/records/game';
import { hasChoiceOfMethod, prizeOf } from '../../domain/settlement/outcome';
import { byRankIn } from '../../domain/settlement/ranking';
import { differenceIn } from '../../domain/settlement/resultGame';
import { movesMoney, totalsOf, type PlayedGame, type Summary } from '../../domain/stats/totals';
import { gamesText, roundsText, winsText } from '../counts';
import { fullDateText, startText } from '../dates';
import { gameTitle, typeBesideName } from '../gameTypes';
import { headlineOf } from '../headline';
import { appI18n } from '../i18n';
import { factLine } from '../lists';
import { dealsText, limitText, totalText } from '../rules';
import {
  differenceText,
  marginText,
  roundedToText,
  roundingText,
  settlementMethodName,
  welfareRoundingText,
} from '../settlement';
import type { Voice } from '../voice';
import { message, type Line } from './message';

/** Names stay outside a chat's stars, which a star of their own could end. */
const bold = (text: string) => `*${text}*`;

const playerLine = (name: string, figure: string | number, note?: Line) =>
  note ? `${name}: ${figure} (${note})` : `${name}: ${figure}`;

function welfareFact(amount: Paise, { i18n, currency }: Voice): Line {
  const welfare = formatMoney(amount, currency);
  return amount > 0 && i18n._(msg`welfare ${welfare}`);
}

const hasStake = (game: Game) => !isFriendly(game) && game.state !== 'abandoned';

function seatFact(game: Game, { status, total }: Seat, { i18n }: Voice): Line {
  if (status === 'out') return i18n._(msg({ message: 'out', context: 'of the game' }));
  if (status === 'left') return i18n._(msg({ message: 'left', context: 'the game' }));
  if (!variantOf(game.type).eliminates || game.state !== 'active') return undefined;
  const count = dropsLeft(game.rules, total);
  return i18n._(
    count === 0
      ? msg`must play`
      : msg({
          message: plural(count, { one: `${count} drop left`, other: `${count} drops left` }),
        }),
  );
}

function standingLines(log: GameLog, voice: Voice, settlement?: Settlement): string[] {
  const { game } = log;
  const { i18n, nameOf, currency } = voice;
  const isInChips = variantOf(game.type).totalsAre === 'chips';
  return standingsOf(log)
    .sort(byRankIn(log, settlement))
    .map(({ net, margin, ...seat }) => {
      const note = factLine(
        net !== undefined && hasStake(game) && formatNet(net, currency),
        margin !== undefined && marginText(margin, i18n),
        seatFact(game, seat, voice),
      );
      const total = isInChips ? totalText(game, seat.total, i18n) : seat.total;
      return playerLine(nameOf(seat.playerId), total, note);
    });
}

export function standingsText(log: GameLog, voice: Voice): string {
  const { game } = log;
  const { i18n, currency } = voice;
  const count = log.rounds.length;
  const played =
    count === 0
      ? msg`no rounds yet`
      : msg({
          message: plural(count, { one: `after ${count} round`, other: `after ${count} rounds` }),
        });
  const prize = hasStake(game) && prizeOf(log);
  const pot = prize && formatMoney(prize.pot, currency);
  return message(
    [
      factLine(bold(gameTitle(game, i18n)), typeBesideName(game, i18n), i18n._(played)),
      factLine(limitText(game, i18n), dealsText(game, i18n), pot && i18n._(msg`pot ${pot}`)),
    ],
    standingLines(log, voice),
  );
}

/** A game that is over, with its play unless it is a result. */
export type PastGame = GameLog | { game: ResultGame; rounds?: undefined };

/** What is said under a game's nets. */
export function settlementFacts(game: AnyGame, settlement: Settlement, voice: Voice): Line[] {
  const { i18n, currency } = voice;
  const { welfareAmount, welfareRounding, method } = settlement;
  const pot = formatMoney(settlement.pot, currency);
  const isScored = game.kind === 'scored';
  return [
    factLine(i18n._(msg`Pot ${pot}`), welfareFact(welfareAmount, voice)),
    isScored &&
      method !== 'winner' &&
      hasChoiceOfMethod(game) &&
      settlementMethodName(method, i18n),
    isScored &&
      factLine(
        roundedToText(game.rules, currency, i18n),
        welfareRoundingText(welfareRounding, currency, i18n),
      ),
    game.alreadyPaid && i18n._(msg`Already paid`),
    differenceText(differenceIn(settlement), voice),
  ];
}

/** The nets, or the scores of a game in which no money moved. */
export function resultText(
  past: PastGame,
  settlement: Settlement | undefined,
  voice: Voice,
): string {
  const { game, rounds } = past;
  const { i18n, nameOf, currency } = voice;
  const heading = [
    factLine(bold(gameTitle(game, i18n)), typeBesideName(game, i18n), fullDateText(game.day, i18n)),
    factLine(headlineOf(game, nameOf, i18n), rounds && roundsText(rounds.length, i18n)),
  ];
  if (game.voided) return message(heading, [i18n._(msg`It counts in no balance.`)]);
  if (!settlement?.pot) {
    return message(heading, past.rounds ? standingLines(past, voice, settlement) : []);
  }

  return message(
    heading,
    totalsOf(game, settlement).tallies.map(({ playerId, net }) => {
      const { rounding } = settlement.lines[game.playerIds.indexOf(playerId)]!;
      return playerLine(
        nameOf(playerId),
        formatNet(net, currency),
        roundingText(rounding, currency, i18n),
      );
    }),
    settlementFacts(game, settlement, voice),
  );
}

/** What totals over these games leave out, if anything. */
export function leftOutText(games: readonly PlayedGame[], i18n = appI18n): string | undefined {
  const count = games.filter(({ game }) => isUnfinished(game)).length;
  if (count === 0) return undefined;
  return i18n._(
    msg({
      message: plural(count, {
        one: `The totals leave out ${count} game not yet settled.`,
        other: `The totals leave out ${count} games not yet settled.`,
      }),
    }),
  );
}

function totalsParagraphs(
  title: string,
  { games, tallies, welfare }: Summary,
  voice: Voice,
): Line[][] {
  const { i18n, nameOf, currency } = voice;
  const isForMoney = movesMoney(tallies);
  const summary = factLine(gamesText(games.length, i18n), welfareFact(welfare, voice));
  return [
    [title, summary, leftOutText(games, i18n)],
    tallies.map(({ playerId, net, wins }) =>
      isForMoney
        ? playerLine(nameOf(playerId), formatNet(net, currency), wins > 0 && winsText(wins, i18n))
        : playerLine(nameOf(playerId), winsText(wins, i18n)),
    ),
  ];
}

function gameLine({ game, settlement }: PlayedGame, { i18n, nameOf, currency }: Voice): string {
  const about = [startText(game, i18n), gameTitle(game, i18n)].filter(Boolean).join(', ');
  const headline = headlineOf(game, nameOf, i18n);
  if (!settlement?.pot) return `• ${about}: ${headline}`;
  const pot = formatMoney(settlement.pot, currency);
  return i18n._(msg`• ${about}: ${headline}, pot ${pot}`);
}

export function nightText(day: Day, summary: Summary, voice: Voice): string {
  const { i18n } = voice;
  const title = factLine(bold(i18n._(msg`Card night`)), fullDateText(day, i18n));
  return message(...totalsParagraphs(title, summary, voice), [
    bold(i18n._(msg`Games`)),
    ...summary.games.map((played) => gameLine(played, voice)),
  ]);
}

/** The totals, then the games under their days. */
export function rangeText(range: string, summary: Summary, voice: Voice): string {
  const { i18n } = voice;
  const days = new Map<string, string[]>();
  for (const played of summary.games) {
    const day = bold(fullDateText(played.game.day, i18n));
    days.set(day, [...(days.get(day) ?? [day]), gameLine(played, voice)]);
  }
  const title = factLine(bold(i18n._(msg`Rummy`)), range);
  return message(...totalsParagraphs(title, summary, voice), ...days.values());
}
