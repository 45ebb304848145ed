import { fullDateText, timeText } from '../dates';
import { headlineOf } from '../headline';
import type { GameLog } from '../../domain/game/log';
import { replay } from '../../domain/game/replay';
import { isUnfinished } from '../../domain/game/revise';
import { dropsLeft, isFriendly } from '../../domain/game/rules';
import type { Seat } from '../../domain/game/table';
import { formatMoney, formatNet, toDecimalText } from '../../domain/money/format';
import { ZERO, type Paise } from '../../domain/money/paise';
import type { Settlement } from '../../domain/records/game';
import { isPool } from '../../domain/records/rules';
import { SETTLEMENT_METHOD_NAMES } from '../settlement';
import { settlePoints } from '../../domain/settlement/points';
import { poolPot } from '../../domain/settlement/pool';
import { byRankIn, friendlyMargins } from '../../domain/settlement/ranking';
import { movesMoney, totalsOver, type PlayedGame } from '../../domain/stats/totals';
import { gameTypeName } from '../gameTypes';
import { plural } from '../../domain/words';
import type { Voice } from '../voice';

/** A number whose shortest form is the exact amount, so that a spreadsheet can sum it. */
export const rupees = (amount: Paise): number => Number(toDecimalText(amount, 2));

type Part = string | false | undefined;

const line = (...parts: Part[]) => parts.filter(Boolean).join(' · ');

/** A chat shows `*these*` in bold. Names stay outside the stars, which one of their own could end. */
const message = (...paragraphs: Part[][]) =>
  paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');

const isGone = (seat: Seat) => Number(seat.status !== 'in');

function poolStandings(log: GameLog, { nameOf }: Voice, settlement?: Settlement): string[] {
  const isOn = log.game.state === 'active';
  function note({ status, total }: Seat) {
    if (status !== 'in') return ` (${status})`;
    const drops = dropsLeft(log.game.rules, total);
    return isOn ? ` (${drops === 0 ? 'must play' : `${plural(drops, 'drop')} left`})` : '';
  }
  return [...replay(log).table.seats]
    .sort((a, b) => isGone(a) - isGone(b) || (b.exit ?? 0) - (a.exit ?? 0) || a.total - b.total)
    .sort(byRankIn(log, settlement))
    .map((seat) => `${nameOf(seat.playerId)}: ${seat.total}${note(seat)}`);
}

const hasStake = ({ game }: GameLog) => !isFriendly(game) && game.state !== 'abandoned';

function pointsStandings(
  log: GameLog,
  { nameOf, currency }: Voice,
  settlement?: Settlement,
): string[] {
  const lines = hasStake(log) ? settlePoints(log).lines : [];
  const margins = settlement ? friendlyMargins(log) : [];
  return replay(log)
    .table.seats.map((seat, place) => ({ ...seat, place, net: lines[place]?.net ?? ZERO }))
    .sort((a, b) => b.net - a.net || a.total - b.total)
    .sort(byRankIn(log, settlement))
    .map(({ playerId, place, total, net, status }) => {
      const gain = hasStake(log) ? formatNet(net, currency) : margins[place];
      const note = line(gain, status !== 'in' && status);
      return `${nameOf(playerId)}: ${total}${note && ` (${note})`}`;
    });
}

const standingLines = (log: GameLog, voice: Voice, settlement?: Settlement) =>
  (isPool(log.game.type) ? poolStandings : pointsStandings)(log, voice, settlement);

export function standingsText(log: GameLog, voice: Voice): string {
  const { game, rounds } = log;
  const played = rounds.length === 0 ? 'no rounds yet' : `after ${plural(rounds.length, 'round')}`;
  const pool = line(
    `Out at ${game.rules.limit}`,
    hasStake(log) && `pot ${formatMoney(poolPot(log), voice.currency)}`,
  );
  return message(
    [line(`*${gameTypeName(game.type)}*`, played), isPool(game.type) && pool],
    standingLines(log, voice),
  );
}

/** The nets, or the scores of a game in which no money moved. */
export function resultText(log: GameLog, settlement: Settlement | undefined, voice: Voice): string {
  const { game, rounds } = log;
  const { nameOf, currency } = voice;
  const heading = [
    line(`*${gameTypeName(game.type)}*`, fullDateText(game.startedAt)),
    line(headlineOf(game, nameOf), plural(rounds.length, 'round')),
  ];
  if (!settlement?.pot) return message(heading, standingLines(log, voice, settlement));

  const { pot, welfareAmount, method } = settlement;
  return message(
    heading,
    totalsOver([{ game, settlement }]).tallies.map(
      ({ playerId, net }) => `${nameOf(playerId)}: ${formatNet(net, currency)}`,
    ),
    [
      line(
        `Pot ${formatMoney(pot, currency)}`,
        welfareAmount > 0 && `welfare ${formatMoney(welfareAmount, currency)}`,
      ),
      method !== 'winner' && game.type !== 'single' && SETTLEMENT_METHOD_NAMES[method],
    ],
  );
}

/** What totals over these games leave out, if anything. */
export function leftOutText(games: readonly PlayedGame[]): string | undefined {
  const count = games.filter(({ game }) => isUnfinished(game)).length;
  return count > 0 ? `The totals leave out ${plural(count, 'game')} not yet settled.` : undefined;
}

function totalsParagraphs(title: string, games: readonly PlayedGame[], voice: Voice): Part[][] {
  const { tallies, welfare } = totalsOver(games);
  const isForMoney = movesMoney(tallies);
  const summary = line(
    plural(games.length, 'game'),
    welfare > 0 && `welfare ${formatMoney(welfare, voice.currency)}`,
  );
  return [
    [title, summary, leftOutText(games)],
    tallies.map(({ playerId, net, wins }) => {
      const won = plural(wins, 'win');
      const figure = isForMoney
        ? `${formatNet(net, voice.currency)}${wins ? ` (${won})` : ''}`
        : won;
      return `${voice.nameOf(playerId)}: ${figure}`;
    }),
  ];
}

function gameLine({ game, settlement }: PlayedGame, { nameOf, currency }: Voice): string {
  const pot = settlement?.pot ? `, pot ${formatMoney(settlement.pot, currency)}` : '';
  return `• ${timeText(game.startedAt)}, ${gameTypeName(game.type)}: ${headlineOf(game, nameOf)}${pot}`;
}

export const nightText = (began: number, games: readonly PlayedGame[], voice: Voice): string =>
  message(...totalsParagraphs(line('*Card night*', fullDateText(began)), games, voice), [
    '*Games*',
    ...games.map((played) => gameLine(played, voice)),
  ]);

/** The totals, then the games under their days. They come in the order of play. */
export function rangeText(range: string, games: readonly PlayedGame[], voice: Voice): string {
  const days = new Map<string, string[]>();
  for (const played of games) {
    const day = `*${fullDateText(played.game.startedAt)}*`;
    days.set(day, [...(days.get(day) ?? [day]), gameLine(played, voice)]);
  }
  return message(...totalsParagraphs(line('*Rummy*', range), games, voice), ...days.values());
}
