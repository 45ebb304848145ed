import fc from 'fast-check';

import { NEW_MARK } from '../backup/reminder';
import { copiesAmong, isHalfWritten, nameOf } from './copy';
import { copiesToKeep, isDailyCopyDue } from './policy';

const DAY = 86_400_000;
const START = new Date(2025, 0, 1, 12).getTime();
const LIMIT = 1000;

/** The copy that is made after those of `list`. */
function next(list, facts) {
  const serial = (list[0]?.serial ?? 0) + 1;
  const copy = {
    ...{ serial, createdAt: START, reason: 'daily', hasOwnWork: true, passesAudit: true },
    ...{ changes: serial, contents: { players: 4, games: serial, payments: 2 }, size: 10 },
    bookId: 'club-1',
    ...facts,
  };
  return { ...copy, name: nameOf(copy) };
}

const adding = (list, facts, limit = LIMIT) => copiesToKeep([next(list, facts), ...list], limit);
const sizeOf = (list) => list.reduce((sum, { size }) => sum + size, 0);

// Dates come in any order, as from a clock that is sometimes wrong.
const createdAt = fc.integer({ min: START, max: START + 500 * DAY });
const size = fc.integer({ min: 1, max: LIMIT / 5 });
const anyCopy = fc.record({
  ...{ createdAt, size, hasOwnWork: fc.boolean(), passesAudit: fc.boolean() },
  reason: fc.constantFrom('import', 'restore', 'upgrade', 'daily'),
});
const history = fc.array(anyCopy, { maxLength: 60, size: 'max' });

test('whatever is stored, the copies stay under the limit and the latest of each kind is kept', () => {
  const kinds = [
    () => true,
    (copy) => copy.passesAudit,
    (copy) => copy.hasOwnWork,
    (copy) => copy.hasOwnWork && copy.passesAudit,
    (copy) => copy.hasOwnWork && ['import', 'restore'].includes(copy.reason),
  ];
  fc.assert(
    fc.property(history, (copies) => {
      let [ever, kept] = [[], []];
      for (const facts of copies) {
        [ever, kept] = [[next(ever, facts), ...ever], adding(kept, facts)];
        expect(sizeOf(kept)).toBeLessThanOrEqual(LIMIT);
        const latest = (list) => kinds.map((kind) => list.find(kind)?.name);
        expect(latest(kept)).toEqual(latest(ever));
      }
      expect(copiesToKeep(kept, LIMIT)).toEqual(kept);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('no run of imports, however long or large, pushes out the last copy of work done here', () => {
  const wrongFile = fc.record({ createdAt, size: fc.integer({ min: 1, max: 3 * LIMIT }) });
  fc.assert(
    fc.property(history, fc.array(wrongFile, { maxLength: 40, size: 'max' }), (copies, run) => {
      const before = [...copies, { reason: 'import' }].reduce((list, c) => adding(list, c), []);
      const after = (limit) =>
        run.reduce(
          (list, file) => adding(list, { ...file, reason: 'import', hasOwnWork: false }, limit),
          before,
        );
      expect(after(LIMIT)).toContain(before[0]);
      // While there is room, they displace no copy of that work at all.
      const own = (list) => list.filter((copy) => copy.hasOwnWork);
      expect(own(after(Infinity))).toEqual(own(before));
    }),
    { seed: 2, numRuns: 100 },
  );
});

test('the real book also outlasts wrong files that were played on, or that followed its import', () => {
  for (const hasOwnWork of [true, false]) {
    let list = adding([], { reason: 'import', hasOwnWork });
    const [real] = list;
    for (let run = 0; run < 30; run += 1) list = adding(list, { reason: 'import', hasOwnWork });
    expect(list).toContain(real);
  }
});

test('a year of daily copies thins to a week of days, a month of weeks and six months', () => {
  let list = [];
  for (let day = 0; day < 365; day += 1) list = adding(list, { createdAt: START + day * DAY });
  expect(list.map((copy) => new Date(copy.createdAt).toDateString().slice(4, 10))).toEqual([
    ...['Dec 31', 'Dec 30', 'Dec 29', 'Dec 28', 'Dec 27', 'Dec 26', 'Dec 25', 'Dec 20', 'Dec 13'],
    ...['Nov 30', 'Oct 31', 'Sep 30', 'Aug 31', 'Jul 31'],
  ]);
  // A clock that leaps ten years costs one day, one week and one month.
  expect(adding(list, { createdAt: START + 3650 * DAY })).toHaveLength(list.length + 1 - 3);
});

test('a busy book thins only its own copies, and shares the room with the others', () => {
  let list = [];
  for (let day = 0; day < 400; day += 1) {
    const bookId = day < 4 ? 'trip' : 'club';
    list = adding(list, { bookId, createdAt: START + day * DAY, size: Math.floor(LIMIT / 6) });
  }
  expect(list.map(({ serial }) => serial)).toEqual([400, 399, 398, 4, 3, 2]);
});

test('an upgrade that is tried again leaves one copy', () => {
  const attempt = {
    reason: 'upgrade',
    changes: 0,
    contents: { players: 4, games: 9, payments: 2 },
  };
  expect(adding(adding([], attempt), attempt)).toMatchObject([{ serial: 2 }]);
});

test('a name gives its copy back, unless the file is cut short', () => {
  fc.assert(
    fc.property(anyCopy, fc.nat(), (facts, cut) => {
      const copy = next([], facts);
      const short = { name: copy.name, size: cut % copy.size };
      expect(copiesAmong([{ name: copy.name, size: copy.size }, short])).toEqual([copy]);
      expect([isHalfWritten(copy), isHalfWritten(short)]).toEqual([false, true]);
    }),
    { seed: 3, numRuns: 100 },
  );
});

test('a daily copy is due once a day, and only for work that no copy holds', () => {
  const list = adding([], { changes: 5 });
  const mark = (changes, hasOwnWork = true) => ({ ...NEW_MARK, changes, hasOwnWork });
  expect(isDailyCopyDue(list, 'family', mark(5), START)).toBe(true);
  expect(isDailyCopyDue([], 'club-1', mark(1), START)).toBe(true);
  expect(isDailyCopyDue(list, 'club-1', mark(6), START + DAY)).toBe(true);
  expect(isDailyCopyDue(list, 'club-1', mark(6), START - 900 * DAY)).toBe(true);
  expect(isDailyCopyDue(list, 'club-1', mark(6), START + DAY / 4)).toBe(false);
  expect(isDailyCopyDue(list, 'club-1', mark(5), START + DAY)).toBe(false);
  expect(isDailyCopyDue(list, 'club-1', mark(6, false), START + DAY)).toBe(false);
});
