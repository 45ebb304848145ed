import { act, screen } from '@testing-library/react-native';

import { bookkeeper } from '../../../test/bookkeeper';
import { failNextCommit } from '../../../test/database';
import { tapAll, tapId, typeInto } from '../../../test/gestures';
import { renderApp } from '../../../test/renderApp';
import { sheetFile } from '../../../test/sheets/reading';
import { savedAsWorkbook } from '../../../test/sheets/seasons';
import { readBook } from '../../db/bulk';
import { pickFile } from '../../platform/pickFile';
import { writeCopyFile } from '../../platform/safetyCopies';

jest.mock('../../platform/pickFile');
jest.mock('../../platform/safetyCopies', () => ({
  listCopyFiles: async () => [],
  writeCopyFile: jest.fn(),
  removeCopyFile: jest.fn(),
}));

const expectText = async (testID, text) =>
  expect(await screen.findByTestId(testID)).toHaveTextContent(text);

async function pick(file) {
  pickFile.mockResolvedValueOnce(file);
  await tapId('import-file');
}

async function paste(...lines) {
  await tapId('import-paste');
  typeInto('import-cells', lines.join('\n').replaceAll(',', '\t'));
  await tapId('confirm');
  await screen.findByTestId('import-preview');
}

test('the preview shows totals, matches, faults and the balances to come, and Undo takes all back', async () => {
  const keeper = await bookkeeper('AB');
  await keeper.open('B', 5);
  await renderApp('/import', keeper.db);
  await paste('Date,a,Bee,Kiran', '2026-05-01,100,-60,-40', '2026-05-02,-30,,20', 'Total,70,-60,0');
  await expectText('import-name-1', 'Bee');
  await expectText('import-net-0', '+₹70');
  await expectText('import-stated-2', 'The sheet says ₹0');

  await tapAll('import-unpaid import-person-1');
  await tapId(screen.getByRole('radio', { name: /^B/ }).props.testID);
  await expectText('import-match-1', 'Goes in as B');
  await expectText('import-balance-1', 'owes ₹65');
  expect(screen.getAllByTestId('import-note')[0]).toHaveTextContent(
    /Row 3Left out.*₹10 more was lost/,
  );
  await tapAll('rest-to-welfare confirm');
  await expectText('past-import', /^2 games/);
  expect([await keeper.balances(), await keeper.fund()]).toEqual([[-70, 65], 10]);

  await tapId('undo-import');
  await expectText('fund-after', '₹0');
  await tapId('confirm');
  await screen.findByText('The import is undone');
  expect(await keeper.balances()).toEqual([0, 5]);
});

test('a doubt hides no total, and is asked again before anything is written', async () => {
  const { db } = await renderApp('/import');
  await pick(sheetFile('player-rows.csv'));
  await expectText('import-net-0', '+₹1,070.50');
  await tapId('confirm');
  expect(screen.getByText('Which year is 3 Oct in?')).toBeOnTheScreen();
  expect((await readBook(db)).games).toEqual([]);
  await tapAll('import-year-2024 confirm');
  await screen.findByTestId('import-done');
  expect((await readBook(db)).games[0].day).toBe('2024-10-03');
});

test('any guess can be changed, and changed back from one that gives nothing', async () => {
  await renderApp('/import');
  await pick(sheetFile('night-rows.xlsx'));
  await tapAll('import-guesses import-plusIsLoss-true import-column-0 import-column-ignore done');
  await expectText('error', /These columns give no results/);
  await tapAll('import-guesses import-column-0 import-column-date done');
  await expectText('import-net-0', '−₹150');
});

test('a workbook’s sheets are imported in turn, and one that is in has nothing new', async () => {
  await renderApp('/import');
  const night = (day) => [
    ['Date', 'Asha', 'Ravi'],
    [day, 10, -10],
  ];
  await pick(
    await savedAsWorkbook({
      May: night('2026-05-01'),
      June: night('2026-06-01'),
      Notes: [['Chai']],
    }),
  );
  await tapId('confirm');
  await screen.findByTestId('import-done');
  await tapId('import-sheet-1');
  await expectText('import-match-0', 'In your book');
  await tapId('confirm');
  await screen.findByTestId('import-done');
  await tapId('import-sheet-2');
  await expectText('error', /No results were found/);
  await tapId('import-sheet-0');
  await expectText('import-counts', 'Nothing new');
  expect(screen.getByTestId('confirm')).toBeDisabled();
});

test('a sheet can make a new book, in its own currency', async () => {
  const { shelf } = await renderApp('/import');
  await paste('Date,Description,Category,Cost,Currency,A,B', '2026-05-01,Cards,General,5,USD,5,-5');
  await expectText('import-foreign', /Nothing is converted/);
  await tapAll('import-destination import-to-new done');
  await screen.findByTestId('error');
  typeInto('book-name', 'Boston');
  await tapAll('done confirm');
  await expectText('to-collect', '$5');
  expect(
    (await act(() => shelf.books())).map(({ name, summary }) => [name, summary.games]),
  ).toEqual([
    [null, 0],
    ['Boston', 1],
  ]);
});

test('each failure names its cause, changes nothing, and clears once mended', async () => {
  const { db } = await renderApp('/import', (await bookkeeper('AB')).db);
  await pick('tooLarge');
  await expectText('error', /over 20 MB/);
  await pick(new Uint8Array([0xff, 0xfe, 0x41, 0]));
  await expectText('error', /CSV UTF-8/);

  await pick(sheetFile('splitwise.csv'));
  writeCopyFile.mockRejectedValueOnce(new Error('No space'));
  await tapId('confirm');
  await screen.findByText(/A safety copy could not be kept/);
  failNextCommit(db);
  await tapId('confirm');
  await screen.findByText(/out of space/);
  expect((await act(() => readBook(db))).games).toEqual([]);
  await tapId('confirm');
  await expectText('past-import', /^3 games · 1 payment · 1 expense/);
});
