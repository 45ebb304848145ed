import { Tally } from '../simulation/tally';
import { fuzzSheets } from './sheets';

test('a spoilt sheet of any layout is refused, or imports as previewed and can be undone', async () => {
  const tally = new Tally();
  await fuzzSheets(1, 120, tally);
  expect(Object.keys(tally.events)).toEqual(
    expect.arrayContaining([
      ...['nightRows', 'playerRows', 'playerAndNight', 'splitwise', 'games'],
      ...['noTable', 'notUtf8', 'workbookDamaged'],
    ]),
  );
});
