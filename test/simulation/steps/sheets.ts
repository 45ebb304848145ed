// Importing a sheet of results, and undoing that.

import { readSheetImports } from '../../../src/db/queries/sheetImports';
import { read } from '../../sheets/reading';
import { dayAt } from '../model/days';
import { owing, total } from '../model/ledger';
import { anyPlayers } from './people';

async function importSheet(world) {
  const { roll, act, model, time } = world;
  const order = anyPlayers(world, roll.between(2, 5));
  const nights = [-20, -9].map((daysAgo) => {
    const nets = order.slice(1).map(() => roll.between(1, 900_00));
    return { day: dayAt(time, daysAgo), nets: [...nets, -total(nets)] };
  });
  const lines = nights.map(({ day, nets }) => [day, ...nets.map((net) => net / 100)]);
  const sheet = [['Date', ...order.map((_, seat) => `P${seat}`)], ...lines].join('\n');
  const reading = await read(sheet, { running: false }, dayAt(time));
  const [id, alreadyPaid] = [roll.id(), roll.chance(30)];
  const matches = order.map((playerId) => ({ id: playerId, isNew: false }));
  if (!(await act('addResults', { id, reading, matches, alreadyPaid }, true))) return;

  for (const [at, { day, nets }] of nights.entries()) {
    const gameId = reading.items[at].id;
    const result = { id: gameId, type: null, name: null, order, day };
    const owes = alreadyPaid ? {} : owing(order.map((playerId, seat) => [playerId, -nets[seat]]));
    model.results.set(gameId, { ...result, state: 'settled', voided: false });
    model.add(gameId, { kind: 'game', gameId, owes, day });
  }
  model.imports.set(
    id,
    reading.items.map((item) => item.id),
  );
}

async function undoImport({ roll, act, model, context, changePast }) {
  // A merge or a restore builds the book anew, and ends the offer.
  const [importId] = roll.some(await readSheetImports(context.db), 1).map(({ id }) => id);
  if (!importId || !(await act('undoImport', { importId }, true))) return;
  const gameIds = model.imports.get(importId);
  const posted = model.where(({ gameId }) => gameIds.includes(gameId));
  await changePast(posted, () => posted.forEach(({ id }) => model.remove(id)));
  for (const gameId of gameIds) model.results.delete(gameId);
}

export const SHEET_STEPS = [
  [importSheet, 1],
  [undoImport, 1],
];
