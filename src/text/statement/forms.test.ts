import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { monthOfEverything, ODD_NAMES } from '../../../test/treasurer';
import { readItemised } from '../../db/queries/periodStatement';
import { writeExcelFile } from '../../domain/sheets/excel';
import { themes } from '../../ui/theme';
import { appI18n } from '../i18n';
import { csvLines } from '../reports/csv';
import { statementRows } from '../reports/statementCsv';
import { statementText } from './chat';
import { statementPage } from './page';
import { statementSheets } from './workbook';

const voice = { i18n: appI18n, nameOf: (id) => ODD_NAMES[id], currency: '₹' };
const LETTERHEAD = { source: '</title><script>Club', colors: themes.light.colors };
const MAY = { days: { from: '2026-05-01', to: '2026-05-31' }, today: '2026-06-01' };

let db;
beforeAll(async () => ({ db } = await monthOfEverything()));

const inMay = (subject = { of: 'book' }, more = {}) =>
  readItemised(db, { ...MAY, subject, ...more }, { listsEveryone: true });

test('the book’s statement as text', async () => {
  expect(statementText(await inMay(), voice)).toBe(`*Rummy statement*, May 2026
To collect: ₹187.50
To pay out: ₹187.50

<b> *owes ₹60*
Other adjustments: −₹60

=SUM(A1) *owes ₹127.50*
Opening: owes ₹40 · Games: −₹100 · Paid: ₹12.50

Rao, "Anna" *gets ₹42.50*
Opening: owes ₹20 · Games: +₹80 · Corrections: −₹5 · Received: ₹12.50

రమేష్ *gets ₹145*
Opening: gets ₹50 · Corrections: +₹5 · Expenses: +₹90

*Welfare fund*
In the fund: *₹385*
Cash in hand: ₹385

Opening: ₹10
Collected: +₹20
Deposited: +₹500
Spent: −₹105
Written off: −₹40

*May 2026*
• From 2 games: +₹20
• 1 May, Why: +₹500
• 31 May, Write-off (Why): −₹40
• 31 May, Expense (Cards): −₹90
• 31 May, <i>Tea & snacks: −₹15`);
});

test('a player’s statement adds up day by day, and says how far an unfinished period has got', async () => {
  const statement = await inMay(
    { of: 'player', playerId: 'B' },
    { days: { from: '2026-05-01', to: '2026-06-30' } },
  );
  expect(statementText(statement, voice)).toBe(`*Rummy statement*, 1 May 2026 to 30 Jun 2026
As of 1 Jun 2026
Rao, "Anna" *gets ₹42.50*

Opening: owes ₹20
Games: +₹80
Corrections: −₹5
Received: ₹12.50

*1 May 2026*
• Points: won ₹100
• Points: lost ₹20
Balance: gets ₹60

*31 May 2026*
• Points corrected: ₹5 against you
• Got ₹12.50 from =SUM(A1) in cash
Balance: gets ₹42.50`);
});

test('the fund’s statement says when it is overspent or the box is short', async () => {
  const statement = await inMay({ of: 'fund' });
  const fund = { ...statement.fund, closing: -10_00, cash: -5_00 };
  expect(statementText({ ...statement, fund }, voice)).toMatch(
    /^\*Welfare fund\*, May 2026\nOverspent by \*₹10\*\nThe cash box is short by ₹5\n\nOpening/,
  );
});

test('the CSV is one table of numbers, in which no name can start a formula', async () => {
  expect(csvLines(statementRows(await inMay(), voice.nameOf)).split('\r\n')).toEqual([
    'From,To,Account,Player,Opening (+ gets),Games,Corrections,Expenses,Paid,Received,Other adjustments,Collected,Deposited,Spent,Written off,Closing (+ gets),Cash in hand',
    '2026-05-01,2026-05-31,Player,<b>,0,0,0,0,0,0,-60,,,,,-60,',
    `2026-05-01,2026-05-31,Player,"'=SUM(A1)",-40,-100,0,0,12.5,0,0,,,,,-127.5,`,
    '2026-05-01,2026-05-31,Player,"Rao, ""Anna""",-20,80,-5,0,0,-12.5,0,,,,,42.5,',
    '2026-05-01,2026-05-31,Player,రమేష్,50,0,5,90,0,0,0,,,,,145,',
    '2026-05-01,2026-05-31,Fund,,10,,,,,,,20,500,-105,-40,385,385',
    '',
  ]);
});

test('on the page, nothing that was typed becomes markup', async () => {
  const page = statementPage(await inMay(), LETTERHEAD, voice);
  const own = statementPage(await inMay({ of: 'player', playerId: 'D' }), LETTERHEAD, voice);
  expect(page + own).not.toMatch(/<(b|i|script)>/);
  const read = page.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  for (const typed of [...Object.values(ODD_NAMES), LETTERHEAD.source, '<i>Tea & snacks'])
    expect(read).toContain(`>${typed}<`);
});

test('the workbook has real dates and numbers, and names as text', async () => {
  const file = await writeExcelFile(
    statementSheets(await inMay(), LETTERHEAD, voice),
  ).toArrayBuffer();
  const [figures, entries, fund] = await readExcelFile(file);
  expect([figures, entries, fund].map(({ sheet }) => sheet)).toEqual([
    'Statement',
    'Entries',
    'Fund entries',
  ]);
  expect(figures.data.slice(-5)).toEqual([
    ['<b>', 0, 0, 0, 0, 0, 0, -60, -60],
    ['=SUM(A1)', -40, -100, 0, 0, 12.5, 0, 0, -127.5],
    ['Rao, "Anna"', -20, 80, -5, 0, 0, -12.5, 0, 42.5],
    ['రమేష్', 50, 0, 5, 90, 0, 0, 0, 145],
    ['All together', -10, -20, 0, 90, 12.5, -12.5, -60, 0],
  ]);
  const lastOfMay = new Date(Date.UTC(2026, 4, 31));
  expect(entries.data).toContainEqual([
    lastOfMay,
    '=SUM(A1)',
    'Paid Rao, "Anna" · Cash',
    12.5,
    -127.5,
  ]);
  expect(fund.data.at(-1)).toEqual([lastOfMay, '<i>Tea & snacks', -15, 385]);
  const parts = Object.values(unzipSync(new Uint8Array(file))).map((part) => strFromU8(part));
  expect(parts.join()).not.toContain('<f>');
});

test('entries that are too many to list are owned up to in every form', async () => {
  const statement = { ...(await inMay({ of: 'player', playerId: 'A' })), lines: null };
  for (const form of [
    statementText(statement, voice),
    statementPage(statement, LETTERHEAD, voice),
    JSON.stringify(statementSheets(statement, LETTERHEAD, voice)),
  ])
    expect(form).toContain('Their CSV has them all.');
});
