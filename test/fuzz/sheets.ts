import assert from 'node:assert/strict';

import { undoImport } from '../../src/actions/sheets/undo';
import { readBook } from '../../src/db/bulk';
import { readBalances } from '../../src/db/queries/booked';
import { audit } from '../../src/domain/audit/audit';
import { dice } from '../../src/domain/sample/dice';
import { planImport } from '../../src/domain/sheets/plan';
import { parse } from '../../src/text/reports/csv';
import { openTestDatabase } from '../database';
import { importReading, read, sheetFile, TODAY } from '../sheets/reading';
import { LAYOUTS, randomSeason, savedAsText, savedAsWorkbook, spelt } from '../sheets/seasons';
import { mangleBytes } from './mangle';

const ODD_CELLS = [
  ...['', ' ', '-', 0, 1, -1, 0.005, 1e7, -1e7, 1e308, 46_298, '1,0', '1.000', '#N/A', '=A1', '"'],
  ...[
    'Total',
    'Date',
    'Name',
    'Net',
    'Out',
    'Kitty',
    'Payment',
    'USD',
    'Round',
    'Join',
    'Settlement',
  ],
  ...['__proto__', 'constructor', "'); --", '\u200d', '\ud83d', 'Asha', 'ASHA', 'x'.repeat(5000)],
  ...['29 Feb', '31/12', '1/1/70', '0001-01-01', '9999-12-31', '1'.repeat(400)],
];
const ROLES = [
  'date',
  'name',
  'game',
  'title',
  'net',
  'buyIn',
  'cashOut',
  'total',
  'category',
  'ignore',
];

function spoil(roll, rows) {
  const [at, row] = roll.pick([...rows.entries()]);
  const column = roll.between(0, row.length);
  roll.pick([
    () => (row[column] = roll.pick(ODD_CELLS)),
    () => (row[column] = roll.pick(ODD_CELLS)),
    () => (row[column] = roll.pick(rows)[column] ?? ''),
    () => (row[column] = roll.pick(rows)[column] ?? ''),
    () => row.splice(column, 1),
    () => rows.splice(at, 0, [...roll.pick(rows)]),
    () => (rows[at] = []),
    () => rows.forEach((each) => each.splice(column, 1)),
    () => rows.forEach((each) => each.push(each[column] ?? '')),
  ])();
}

async function spoiltSheet(roll) {
  const rows = roll.chance(35)
    ? parse(new TextDecoder().decode(sheetFile(roll.pick(['games.csv', 'splitwise.csv'])))).data
    : spelt(roll, randomSeason(roll, roll.between(1, 8)), roll.pick(Object.keys(LAYOUTS))).rows;
  for (let faults = roll.between(1, 5); faults > 0; faults -= 1) spoil(roll, rows);
  const file = roll.chance(15) ? await savedAsWorkbook({ Sheet1: rows }) : savedAsText(roll, rows);
  return roll.chance(20) ? mangleBytes(roll, file) : file;
}

function anyChoices(roll, { guesses = [], columns = [] }) {
  const answers = guesses
    .filter(() => roll.chance(25))
    .map(({ name, options }) => [name, options[roll.between(0, options.length)]]);
  const roles = columns.filter(() => roll.chance(5)).map(({ key }) => [key, roll.pick(ROLES)]);
  return { ...Object.fromEntries(answers), roles: Object.fromEntries(roles) };
}

async function tryOne(roll, context, tally) {
  const { db } = context;
  const file = await spoiltSheet(roll);
  const reading = await read(file, anyChoices(roll, await read(file)));
  tally.note(reading.refusal?.code ?? reading.layout ?? 'noLayout');
  if (reading.refusal) return;

  const keys = roll.some(reading.people, 2).map(({ name }) => name.toLowerCase());
  const said = keys[1] && roll.chance(20) ? { [keys[0]]: { sameAs: keys[1] } } : {};
  const terms = { alreadyPaid: roll.chance(40), restToWelfare: roll.chance(50) };
  const { id, ok, matches } = await importReading(context, reading, { ...terms, said });
  assert(ok, 'it was refused after its preview');
  assert.equal(audit(await readBook(db)), null);
  const plan = planImport(
    reading.items,
    { ...terms, playerIds: matches.map((one) => one.id) },
    new Map(),
  );
  const { balances, fund } = await readBalances(db);
  assert.equal(fund, plan.welfare, 'the fund is not as previewed');
  for (const match of matches)
    assert.equal(
      balances.get(match.id) ?? 0,
      plan.owed.get(match.id) ?? 0,
      'a balance is not as previewed',
    );
  await undoImport(context, { importId: id });
  assert.equal(Object.values(await readBook(db)).flat().length, 0, 'Undo left something');
}

/** A spoilt sheet is refused, or imports as previewed into a sound book, from which Undo takes it all. */
export async function fuzzSheets(seed, count, tally) {
  const roll = dice(seed);
  const context = { db: await openTestDatabase(), now: () => Date.parse(TODAY), newId: roll.id };
  for (let done = 1; done <= count; done += 1) {
    await tryOne(roll, context, tally).catch((cause) => {
      throw new Error(`${cause.stack}\nReplay: npm run soak -- --seed ${seed} --sheets ${done}`);
    });
  }
  await context.db.close();
  return count;
}
