import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { addResults } from '../../src/actions/sheets/add';
import { openSheets, readNextSheet } from '../../src/actions/sheets/read';
import { readPlayers } from '../../src/db/queries/people';
import { readSheetImports } from '../../src/db/queries/sheetImports';
import { quietly } from '../../src/domain/backup/format';
import { matchPeople } from '../../src/domain/sheets/matching';

export const TODAY = '2027-01-09';

export const sheetFile = (name) =>
  new Uint8Array(readFileSync(join(__dirname, '../fixtures/sheets', name)));

/** What the app makes of a file or of pasted cells: a reading, or `{ refusal }`. */
export async function read(source, choices = {}, today = TODAY) {
  const grids = await openSheets(source);
  if (!grids.ok) return { refusal: grids.refusal };
  const next = await readNextSheet(grids.value, 0, { choices, today, progress: quietly });
  return next.read.ok ? { ...next.read.value, sheet: next.sheet } : { refusal: next.read.refusal };
}

/** In rupees, by name. */
export const totalsOf = ({ people }) =>
  Object.fromEntries(people.map(({ name, net }) => [name, net / 100]));

export const doubtsIn = ({ guesses }) =>
  guesses.filter(({ inDoubt }) => inDoubt).map(({ name }) => name);

/** Imports a reading as the screen would, by default as still to be paid. */
export async function importReading(context, reading, { said = {}, ...terms } = {}) {
  const id = context.newId();
  const players = await readPlayers(context.db);
  const earlier = (await readSheetImports(context.db)).flatMap(({ people }) => people);
  const names = reading.people.map(({ name }) => name);
  const matches = matchPeople(names, { players, earlier }, new Map(Object.entries(said)), id);
  const importing = { id, reading, matches, alreadyPaid: false, restToWelfare: false, ...terms };
  return { ...importing, ...(await addResults(context, importing, quietly)) };
}
