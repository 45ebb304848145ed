import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { strFromU8, unzipSync } from 'fflate';
import { Share } from 'react-native';

import { takeShared, told } from '../../../../test/phoneFiles';
import { tap, tapAll, tapId } from '../../../../test/gestures';
import { cachePremium } from '../../../../test/premium';
import { renderApp } from '../../../../test/renderApp';
import { File, filesOnDisk, Paths } from '../../../../test/setup/expo-file-system';
import { monthOfEverything } from '../../../../test/treasurer';
import { DateField } from '../../shared/DateField';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const MAY = '/statement?from=2026-05-01&to=2026-05-31';

async function open(path, prepare = async (_db) => {}) {
  const { db } = await monthOfEverything();
  await prepare(db);
  return renderApp(path, db);
}

const expectText = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

test('a treasurer steps through months, picks other periods, and opens a player', async () => {
  await open(MAY);
  await expectText('working-cash', '₹385');
  await tapAll('column column-paid');
  expect(screen.getAllByTestId('statement-player')[1]).toHaveTextContent(
    '=SUM(A1)₹12.50owes ₹127.50',
  );
  await tapId('period-before');
  await expectText('statement-period', 'April 2026');
  await expectText('closing-toCollect', '₹60');
  await tapAll('choose-period term-financialYear');
  await expectText('statement-period', 'April 2026 to March 2027');
  await expectText('working-cash', '₹452');

  await tapAll('choose-period term-dates');
  const choose = (place, day) =>
    fireEvent(screen.UNSAFE_getAllByType(DateField)[place], 'change', day);
  choose(0, '2026-05-31');
  choose(1, '2026-05-30');
  await expectText('error', 'The last day is before the first.');
  expect(screen.getByTestId('confirm')).toBeDisabled();
  choose(1, '2026-05-31');
  await tapId('confirm');
  await expectText('statement-period', '31 May 2026');

  await tap(screen.getByText('=SUM(A1)'));
  await expectText('working-opening', 'owes ₹140');
  await expectText('working-closing', 'owes ₹127.50');
  expect(screen.queryByTestId('entry-settlement')).toBeNull();
  await tapAll('entry-payment remove-entry confirm');
  await expectText('working-closing', 'owes ₹140');
});

test.each([
  ['/ledger', 'open-statement', 'closing-toCollect', '₹127.50'],
  ['/welfare', 'open-statement', 'closing-fund', '₹392'],
  ['/players/A', 'open-statement', 'closing-balance', 'gets ₹145'],
  [MAY, 'statement-of statement-of-fund', 'working-spent', '−₹105'],
])('%s leads by %s to its statement', async (path, taps, testID, figure) => {
  await open(path);
  await tapAll(taps);
  await expectText(testID, figure);
});

test('text and CSV are free, and the others lead to the Paywall', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { routeName } = await open(`${MAY}&of=B`);
  await tapAll('send-statement send-text');
  await waitFor(() =>
    expect(share.mock.lastCall[0].message).toContain('Rao, "Anna" *gets ₹42.50*'),
  );
  await tapAll('send-statement send-csv');
  expect((await takeShared()).name).toBe('rummy-statement-Rao-Anna-2026-05-01-to-2026-05-31.csv');
  await tapAll('send-statement send-entries');
  const rows = strFromU8((await takeShared()).bytes)
    .trim()
    .split('\r\n');
  expect(rows).toHaveLength(5);
  expect(rows[1]).toContain('2026-05-01,"Rao, ""Anna""",Game,Points,,-100,-80,');

  for (const form of ['pdf', 'excel']) {
    await tapAll(`send-statement send-${form}`);
    expect(routeName()).toBe('Paywall');
    await tapId('back');
  }
  expect(printToFileAsync).not.toHaveBeenCalled();
});

test('premium shares an A4 PDF and a workbook, and a failed print says so', async () => {
  await open(MAY, cachePremium);
  printToFileAsync.mockRejectedValueOnce(new Error('No WebView'));
  await tapAll('send-statement send-pdf');
  await told('That could not be shared. Try again.');

  printToFileAsync.mockImplementationOnce(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri };
  });
  await tapAll('send-statement send-pdf');
  const pdf = await takeShared();
  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
  expect(pdf).toMatchObject({
    name: 'rummy-statement-book-2026-05-01-to-2026-05-31.pdf',
    mimeType: 'application/pdf',
  });
  expect(strFromU8(pdf.bytes)).toContain('రమేష్');
  expect(filesOnDisk().join()).not.toContain('printed.pdf');

  await tapAll('send-statement send-excel');
  const { name, bytes } = await takeShared();
  expect(name).toMatch(/\.xlsx$/);
  expect(strFromU8(unzipSync(new Uint8Array(bytes))['xl/sharedStrings.xml'])).toContain('=SUM(A1)');
});
