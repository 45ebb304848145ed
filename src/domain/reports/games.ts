import { format } from 'date-fns/format';

import { csvDate, dateText } from '../dates';
import type { GameLog } from '../game/log';
import { replay } from '../game/replay';
import { formatMoney, formatNet, toDecimalText } from '../money/format';
import { paise, sumPaise, type Paise } from '../money/paise';
import type { Game, Settlement } from '../records/game';
import { GAME_TYPE_NAMES, listOf, plural } from '../words';
import type { Rows, Voice } from './sharedFile';

export interface PlayedGame {
  game: Game;
  settlement?: Settlement;
}

export { csvDate, dateText };

/** A number whose shortest form is the exact amount, so that a spreadsheet can sum it. */
export const rupees = (amount: Paise): number => Number(toDecimalText(amount, 2));

export function standingsText(log: GameLog, { nameOf }: Voice): string {
  const lines = [...replay(log).table.seats]
    .sort((a, b) => Number(b.status === 'in') - Number(a.status === 'in') || a.total - b.total)
    .map(
      ({ playerId, total, status }) =>
        `${nameOf(playerId)}: ${total}${status === 'in' ? '' : ` (${status})`}`,
    );
  return [
    `*${GAME_TYPE_NAMES[log.game.type]}* after ${plural(log.rounds.length, 'round')}`,
    ...lines,
  ].join('\n');
}

const settlementsOf = (games: readonly PlayedGame[]) =>
  games.flatMap(({ settlement }) => settlement ?? []);

/** Each player's net over these games, the highest first, and the welfare collected. */
export function totalsOver(games: readonly PlayedGame[]) {
  const nets = new Map<string, Paise>();
  for (const { playerId, net } of settlementsOf(games).flatMap(({ lines }) => lines)) {
    nets.set(playerId, paise((nets.get(playerId) ?? 0) + net));
  }
  return {
    nets: [...nets].map(([playerId, net]) => ({ playerId, net })).sort((a, b) => b.net - a.net),
    welfare: sumPaise(settlementsOf(games).map(({ welfareAmount }) => welfareAmount)),
  };
}

function totalsLines(games: readonly PlayedGame[], { nameOf, currency }: Voice): string[] {
  const { nets, welfare } = totalsOver(games);
  return [
    ...nets.map(({ playerId, net }) => `${nameOf(playerId)}: ${formatNet(net, currency)}`),
    ...(welfare > 0 ? [`Welfare: ${formatMoney(welfare, currency)}`] : []),
  ];
}

function headline({ game, settlement }: PlayedGame, { nameOf, currency }: Voice): string {
  if (!settlement) return game.state === 'abandoned' ? 'Discarded' : 'Not settled yet';
  const pot = settlement.pot > 0 ? `, pot ${formatMoney(settlement.pot, currency)}` : '';
  return `${listOf(game.winnerIds.map(nameOf))} won${pot}`;
}

export const resultText = (played: PlayedGame, voice: Voice): string =>
  [
    `*${GAME_TYPE_NAMES[played.game.type]}*, ${dateText(played.game.startedAt)}`,
    headline(played, voice),
    '',
    ...totalsLines([played], voice),
  ].join('\n');

/** A night or a date range: the nets first, then each game. */
export const gamesText = (title: string, games: readonly PlayedGame[], voice: Voice): string =>
  [
    `*${title}*, ${plural(games.length, 'game')}`,
    ...totalsLines(games, voice),
    '',
    ...games.map(
      (played) =>
        `• ${format(played.game.startedAt, 'd MMM')}, ${GAME_TYPE_NAMES[played.game.type]}: ${headline(played, voice)}`,
    ),
  ].join('\n');

const HEADER = [
  'Date',
  'Time',
  'Game',
  'Type',
  'State',
  'Row',
  'Round',
  'Player',
  'Score',
  'Kind',
  'Invested',
  'Payout',
  'Net',
];

function gameRows({ settlement, ...log }: GameLog & PlayedGame, { nameOf }: Voice): Rows {
  const { game, rounds, seatEvents } = log;
  const rows: Rows = [
    ...rounds.flatMap(({ index, scores, kinds }) =>
      Object.entries(scores).map(([id, score]) => [
        'round',
        index + 1,
        nameOf(id),
        score,
        kinds[id] ?? null,
        null,
        null,
        null,
      ]),
    ),
    ...seatEvents.map((e) => [
      e.kind,
      e.roundIndex,
      nameOf(e.playerId),
      null,
      `at ${e.newScore}`,
      null,
      null,
      null,
    ]),
    ...(settlement?.lines ?? []).map((l) => [
      'settlement',
      null,
      nameOf(l.playerId),
      null,
      settlement?.method ?? null,
      ...[l.invested, l.payout, l.net].map(rupees),
    ]),
  ];
  if (settlement?.welfareAmount) {
    const welfare = rupees(settlement.welfareAmount);
    rows.push(['welfare', null, null, null, null, 0, welfare, welfare]);
  }
  const shared = [
    csvDate(game.startedAt),
    format(game.startedAt, 'HH:mm'),
    game.id,
    GAME_TYPE_NAMES[game.type],
    game.state,
  ];
  return rows.map((row) => [...shared, ...row]);
}

export const gamesRows = (games: readonly (GameLog & PlayedGame)[], voice: Voice): Rows => [
  HEADER,
  ...games.flatMap((game) => gameRows(game, voice)),
];
