import { doubtsIn, read, sheetFile, totalsOf } from '../../../test/sheets/reading';
import {
  LAYOUTS,
  randomSeason,
  savedAsText,
  savedAsWorkbook,
  spelt,
} from '../../../test/sheets/seasons';
import { dice } from '../sample/dice';

const TOTALS = { Asha: 150, Ravi: 1070.5, Meena: -100.5, లక్ష్మి: -1120 };
const DAYS = ['2026-10-03', '2026-10-17', '2026-11-07'];

const KINDS = [
  ['night-rows.csv', 'nightRows', TOTALS, []],
  ['player-rows.csv', 'playerRows', TOTALS, ['year']],
  ['player-and-night.csv', 'playerAndNight', TOTALS, []],
  ['running-totals.tsv', 'nightRows', TOTALS, ['running']],
  ['splitwise.csv', 'splitwise', { Asha: -50, Ravi: 370.5, Meena: 499.5, లక్ష్మి: -820 }, []],
];
const SAVED_BY_LIBREOFFICE = [
  ...KINDS.map(([name, ...rest]) => [name.replace(/...$/, 'xlsx'), ...rest]),
  // Opened as US English, which made 10 March of 3/10 and left 17/10 as text.
  ['night-rows-american.xlsx', 'nightRows', TOTALS, ['swapped']],
];

test.each([...KINDS, ...SAVED_BY_LIBREOFFICE])(
  '%s gives its figures',
  async (name, layout, totals, doubts) => {
    const reading = await read(sheetFile(name));
    expect([reading.layout, totalsOf(reading), doubtsIn(reading)]).toEqual([
      layout,
      totals,
      doubts,
    ]);
    const games = reading.items.filter(({ kind }) => kind === 'result');
    expect(games.map(({ day }) => day)).toEqual(DAYS);
    expect(games.map(({ nets }) => nets.length)).toEqual([3, 4, 3]);
    expect(reading.notes.filter(({ cause }) => cause !== 'summary')).toEqual([]);
    const stale = reading.people.filter(({ stated }) => stated !== undefined);
    expect(stale).toEqual(
      layout === 'playerRows' ? [{ name: 'Ravi', net: 1070_50, stated: 1150_50 }] : [],
    );
  },
);

test('a night has the same id in every layout, and in every release', async () => {
  for (const [name] of KINDS)
    expect((await read(sheetFile(name))).items[0].id).toBe('01qlhat0bxc69g-0');
});

test.each(Object.keys(LAYOUTS))('random seasons written as %s are read back', async (layout) => {
  for (let seed = 1; seed <= 36; seed += 1) {
    const roll = dice(seed * 7919);
    const season = randomSeason(roll, roll.between(layout === 'runningTotals' ? 6 : 1, 40));
    const { rows, truth } = spelt(roll, season, layout);
    const file = seed % 6 ? savedAsText(roll, rows) : await savedAsWorkbook({ Sheet1: rows });
    // Only what is asked gets an answer, so a silent wrong guess fails.
    const asked = doubtsIn({ guesses: [], ...(await read(file)) });
    const {
      people,
      items = [],
      notes = [],
    } = await read(file, Object.fromEntries(asked.map((name) => [name, truth[name]])));

    const nights = items.map(({ day, nets }) => ({
      day,
      nets: Object.fromEntries(nets.map(({ person, net }) => [people[person].name, net])),
    }));
    const faults = [
      ...notes.filter(({ cause }) => cause !== 'summary'),
      ...(people ?? []).filter((one) => 'stated' in one),
    ];
    expect({ [seed]: [faults, nights] }).toEqual({ [seed]: [[], season.nights] });
  }
});
