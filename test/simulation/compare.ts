import assert from 'node:assert/strict';

import { readBlockers } from '../../src/db/queries/against';
import { readGameLog } from '../../src/db/queries/games';
import { readHistory } from '../../src/db/queries/history';
import { readDatedAccounts } from '../../src/db/queries/ledger';
import { readFund } from '../../src/db/queries/welfare';
import { findRecord } from '../../src/db/read';
import { audit } from '../../src/domain/audit/audit';
import { eventsOf } from '../../src/domain/game/log';
import { replay } from '../../src/domain/game/replay';
import { dealerOf } from '../../src/domain/game/table';
import { cashInHand } from '../../src/domain/ledger/account';
import { rangeOf } from '../../src/domain/periods';
import { tableOf } from './model/game';
import { dayOf } from './model/ledger';

/** As JSON, since Jest's sandbox gives objects from SQLite prototypes of their own. */
function same(what, inApp, inModel) {
  const [got, wanted] = [inApp, inModel].map((value) => JSON.stringify(value));
  assert(got === wanted, `${what}\n  app:   ${got}\n  model: ${wanted}`);
}

const sorted = (record) => Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1));
const byId = (records, view) => sorted(Object.fromEntries(records.map((r) => [r.id, view(r)])));

export async function compareMoney(db, model) {
  const [accounts, fund] = [await readDatedAccounts(db, null), await readFund(db)];
  same(
    'balances and games played',
    accounts.map(({ playerId, balance, settledGames }) => [playerId, balance, settledGames]),
    accounts.map(({ playerId: id }) => [id, model.balance(id), model.gamesSettled(id)]),
  );
  same(
    'open since',
    accounts.map(({ openSince }) => (openSince === null ? null : dayOf(openSince))),
    accounts.map(({ playerId }) => model.openSince(playerId)),
  );
  same(
    'the fund and the cash box',
    [fund, cashInHand(fund, accounts)],
    [model.fund(), model.cash()],
  );
  assert(fund >= 0, 'the fund is negative');
}

export async function compareBlockers(db, model, gameId) {
  const { payments, adjustments } = await readBlockers(db, gameId);
  const ids = [...payments, ...adjustments].map(({ id }) => id);
  same(`what is against game ${gameId}`, ids.sort(), model.blockersOf(gameId).sort());
}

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
  const player = ({ name, archived }) => [name, archived];
  same('players', byId(book.players, player), byId([...model.players.values()], player));
  const group = ({ name, playerIds, rules }) => [
    [name, playerIds],
    sorted(rules).map(([type, remembered]) => [type, sorted(remembered)]),
  ];
  same('groups', byId(book.groups, group), byId([...model.groups.values()], group));
  const settings = { ...book.settings[0], ...book.settings[0]?.penalties };
  for (const [name, value] of Object.entries(model.settings)) same(name, settings[name], value);

  same('games', book.games.map(({ id }) => id).sort(), [...model.games.keys()].sort());
  for (const game of book.games) {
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

/** History for the day of `time` lists the games begun on that date in this time zone. */
export async function compareDay(db, model, time, timeZone) {
  const dateOf = new Intl.DateTimeFormat('en', { timeZone }).format;
  const day = rangeOf({ preset: 'custom', days: [time, time] }, time);
  const listed = await readHistory(
    db,
    { playerIds: null, type: null, ...day },
    model.games.size + 1,
  );
  const finished = model.gamesIn('settled', 'abandoned');
  same(
    `the games of ${dateOf(time)} in ${timeZone}`,
    listed.map(({ game }) => game.id).sort(),
    finished
      .flatMap(({ id, startedAt }) => (dateOf(startedAt) === dateOf(time) ? [id] : []))
      .sort(),
  );
}
