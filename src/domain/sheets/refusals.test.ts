import { execFileSync } from 'node:child_process';

import { read, sheetFile } from '../../../test/sheets/reading';
import { withSheetData } from '../../../test/sheets/workbooks';
import { unzipSync, zipSync } from 'fflate';

const SHEET = 'Date,José,Ravi\n2026-10-03,10,-10';

test.each([
  ['Windows text', Buffer.from(SHEET, 'latin1'), { code: 'notUtf8' }],
  ['Unicode Text', Buffer.from(`\ufeff${SHEET}`, 'utf16le'), { code: 'notUtf8' }],
  ['UTF-16 without its mark', Buffer.from('Date,A,B', 'utf16le'), { code: 'notUtf8' }],
  ['an .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), { code: 'oldExcel' }],
  ['an .ods', zipSync({ 'content.xml': new Uint8Array(1) }), { code: 'notWorkbook' }],
  ['half a workbook', sheetFile('splitwise.xlsx').slice(0, 3000), { code: 'workbookDamaged' }],
  ['blank cells', ' ,,\n,,', { code: 'empty' }],
  ['figures without headings', '2026-10-03,10,-10\n2026-10-04,5,-5', { code: 'noTable' }],
  [
    'an open quote',
    `${SHEET}\n2026-10-04,"5,-5\n2026-10-05,1,-1`,
    { code: 'quoteUnclosed', row: 2 },
  ],
])('%s is refused with its cause', async (_, file, refusal) => {
  expect(await read(file)).toEqual({ refusal });
});

test('a workbook with one digit changed on its way is refused', async () => {
  const file = Buffer.from(zipSync(unzipSync(sheetFile('night-rows.xlsx')), { level: 0 }));
  expect((await read(file)).items).toHaveLength(3);
  file.write('<v>800', file.indexOf('<v>300'));
  expect(await read(file)).toEqual({ refusal: { code: 'workbookDamaged' } });
});

test('an error in a workbook is not taken for a blank, and formatting far below is no row', async () => {
  const text = (at, words) => `<c r="${at}" t="inlineStr"><is><t>${words}</t></is></c>`;
  const { notes } = await read(
    withSheetData(
      `<row r="1">${text('A1', 'Date')}${text('B1', 'A')}${text('C1', 'B')}${text('D1', 'C')}</row>` +
        '<row r="2"><c r="A2"><v>46298</v></c><c r="B2"><v>5</v></c><c r="C2"><v>-5</v></c></row>' +
        '<row r="3"><c r="A3"><v>46299</v></c><c r="B3" t="e"><v>#REF!</v></c></row>' +
        '<row r="1048576" ht="12"><c r="XFD1048576" s="0"/></row>',
    ),
  );
  expect(notes).toMatchObject([
    { cause: 'amountUnreadable', place: { row: 2, column: 1 }, text: '#REF!' },
  ]);
});

test('files past a limit are refused, and those at it are read, within 256 MB and two minutes', () => {
  const command = ['--max-old-space-size=256', '--import', 'tsx', 'test/sheets/limits.ts'];
  const output = execFileSync(process.execPath, command, { timeout: 120_000, encoding: 'utf8' });
  expect(JSON.parse(output)).toEqual({
    'a byte too many': 'bytes',
    'a workbook that inflates to 40 MB': 'bytes',
    'one that hides its size': 'workbookDamaged',
    'one cell at XFD1048576': 'rows',
    'one cell at XFD200': 'cells',
    'a row too many': 'rows',
    'twenty million line ends': 'rows',
    'twenty million commas': 'cells',
    'a cell too many': 'cells',
    'one wide row over many short ones': 'cells',
    '501 people': 'people',
    '500 people': 500,
    '100,000 rows': 3,
  });
}, 150_000);
