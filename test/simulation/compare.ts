import assert from 'node:assert/strict';

import { readBlockers } from '../../src/db/queries/against';
import { readGameLog } from '../../src/db/queries/games';
import { readHistory } from '../../src/db/queries/history';
import { readDatedAccounts } from '../../src/db/queries/ledger';
import { readStatement, readWelfareLines } from '../../src/db/queries/statement';
import { readFund } from '../../src/db/queries/welfare';
import { findRecord } from '../../src/db/read';
import { audit } from '../../src/domain/audit/audit';
import { eventsOf } from '../../src/domain/game/log';
import { replay } from '../../src/domain/game/replay';
import { dealerOf } from '../../src/domain/game/table';
import { cashInHand } from '../../src/domain/ledger/account';
import { rangeOf } from '../../src/domain/periods';
import { dayAt } from './model/days';
import { tableOf } from './model/game';
import { openSince } from './model/open';

/** As JSON, since Jest's sandbox gives objects from SQLite prototypes of their own. */
function same(what, inApp, inModel) {
  const [got, wanted] = [inApp, inModel].map((value) => JSON.stringify(value));
  assert(got === wanted, `${what}\n  app:   ${got}\n  model: ${wanted}`);
}

const sorted = (record) => Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1));
const byId = (records, view) => sorted(Object.fromEntries(records.map((r) => [r.id, view(r)])));

export async function compareMoney(db, model) {
  const [accounts, fund] = [await readDatedAccounts(db, null), await readFund(db)];
  const [books, since] = [model.standing(), openSince(model)];
  same(
    'balances, and since when they are open',
    accounts.map((account) => [account.playerId, account.balance, account.openSince]),
    accounts.map(({ playerId: id }) => [id, books.balance(id), since.get(id)]),
  );
  const counted = model.allGames().filter(({ state, voided }) => state === 'settled' && !voided);
  same(
    'games played',
    accounts.map(({ settledGames }) => settledGames),
    accounts.map(({ playerId }) => counted.filter(({ order }) => order.includes(playerId)).length),
  );
  same('the fund and the cash box', [fund, cashInHand(fund, accounts)], [books.fund, books.cash]);
}

/** A preview must have said just what the action then did. */
export function comparePreview({ balances, fund, archivedIds }, before, model) {
  const after = model.standing();
  const moved = [...model.players.keys()].filter((id) => before.balance(id) !== after.balance(id));
  same(
    'the preview',
    [balances.map((one) => [one.playerId, one.before, one.after]).sort(), fund, archivedIds.sort()],
    [
      moved.sort().map((id) => [id, before.balance(id), after.balance(id)]),
      { before: before.fund, after: after.fund },
      moved.filter((id) => !model.canPlay(id) && after.balance(id) !== 0),
    ],
  );
}

/** Each day on which a running total moved, with what it closed on. */
function closings(entries) {
  const byDay = {};
  for (const { day, amount } of entries) byDay[day] = (byDay[day] ?? 0) + amount;
  let sum = 0;
  return sorted(byDay).flatMap(([day, amount]) => (amount ? [[day, (sum += amount)]] : []));
}

export async function compareStatements(db, model) {
  const inModel = (amountOf) =>
    closings([...model.facts.values()].map((fact) => ({ day: fact.day, amount: amountOf(fact) })));
  same(
    "the fund's statement",
    closings(await readWelfareLines(db)),
    inModel(({ fund }) => fund),
  );
  for (const id of model.players.keys()) {
    const lines = await readStatement(db, id, Number.MAX_SAFE_INTEGER);
    same(
      `the statement of ${id}`,
      closings(lines).map(([day]) => [day, lines.find((line) => line.day === day).balance]),
      inModel(({ owes }) => owes[id] ?? 0),
    );
  }
}

const idsOf = (records) => records.map(({ id }) => id).sort();

export async function compareBlockers(db, gameId, payments) {
  same(`what is against game ${gameId}`, idsOf(await readBlockers(db, gameId)), idsOf(payments));
}

const labelOf = ({ type, day, name, voided, order, playerIds = order }) => [
  type,
  day,
  name,
  voided,
  playerIds,
];

function moveOf({ round, seatEvent }) {
  if (seatEvent) return [seatEvent.id, seatEvent.kind, seatEvent.playerId];
  const markOf = (id, kind) => (kind === 'win' || kind === 'count' ? round.scores[id] : kind);
  return [round.id, sorted(round.kinds).map(([id, kind]) => [id, markOf(id, kind)])];
}

function viewInApp(log, draft) {
  const { state, reopened, rules, startedAt } = log.game;
  const { table } = replay(log);
  return [
    [state, reopened, startedAt, dealerOf(log.game, table), sorted(rules)],
    labelOf(log.game),
    table.seats.map(({ playerId, status, total, reentries }) => [
      playerId,
      status,
      total,
      reentries,
    ]),
    eventsOf(log).map(moveOf),
    draft && [draft.roundId, sorted(draft.entries)],
  ];
}

function viewInModel(game) {
  const { state, reopened, rules, startedAt, order, moves, draft } = game;
  const table = tableOf(game);
  const seatOf = (id) => table.seats.get(id);
  return [
    [state, reopened, startedAt, table.nextDealer(), sorted(rules)],
    labelOf(game),
    order.map((id) => [id, seatOf(id).status, seatOf(id).total, seatOf(id).reentries]),
    moves.map(({ id, marks, kind, playerId }) =>
      marks ? [id, sorted(marks)] : [id, kind, playerId],
    ),
    draft && [draft.roundId, sorted(draft.entries)],
  ];
}

/** The game as a screen would be given it, which may be from memory. */
export async function compareGame(db, model, id) {
  const [log, game] = [await readGameLog(db, id), model.games.get(id)];
  const inApp = log && viewInApp(log, await findRecord(db, 'drafts', id));
  same(`game ${id}`, inApp, game && viewInModel(game));
}

/** All that the file holds. */
export function compareBook(book, model) {
  same('audit', audit(book), null);
  const player = ({ name, archived, mergedIntoId }) => [name, archived, mergedIntoId];
  same('players', byId(book.players, player), byId([...model.players.values()], player));
  const byType = (kept = {}) => sorted(kept).map(([type, rules]) => [type, sorted(rules)]);
  const group = ({ name, playerIds, rules }) => [name, playerIds, byType(rules)];
  same('groups', byId(book.groups, group), byId([...model.groups.values()], group));
  const [settings] = book.settings;
  const { defaults, ...chosen } = model.settings;
  same('defaults', byType(settings?.defaults), byType(defaults));
  for (const [name, value] of Object.entries(chosen)) same(name, settings[name], value);

  const payment = ({ fromId, toId, amount, advance, gameId }) => [
    fromId,
    toId,
    amount,
    advance,
    gameId,
  ];
  same('payments', byId(book.payments, payment), byId(model.ofKind('payment'), payment));

  same('games', byId(book.games, labelOf), byId(model.allGames(), labelOf));
  for (const game of book.games.filter(({ kind }) => kind === 'scored')) {
    const own = (records, place) =>
      records.filter(({ gameId }) => gameId === game.id).sort((a, b) => a[place] - b[place]);
    const log = {
      game,
      rounds: own(book.rounds, 'index'),
      seatEvents: own(book.seatEvents, 'order'),
    };
    const draft = book.drafts.find(({ id }) => id === game.id);
    same(`stored game ${game.id}`, viewInApp(log, draft), viewInModel(model.games.get(game.id)));
  }
}

/** History lists a day's games in any time zone. Today takes in the days after it. */
export async function compareDay(db, model, day, time) {
  const range = rangeOf({ preset: 'custom', days: [day, day] }, time);
  const games = model.allGames();
  const listed = await readHistory(db, { type: null, ...range }, games.length + 1);
  const isListed = (game) =>
    ['settled', 'abandoned'].includes(game.state) &&
    (day === dayAt(time) ? game.day >= day : game.day === day);
  same(`the games of ${day}`, idsOf(listed.map(({ game }) => game)), idsOf(games.filter(isListed)));
}
