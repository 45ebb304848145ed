import { AppState } from 'react-native';

import { bookIn } from '../../../test/phoneFiles';

import { driverOf } from '../../../test/database';
import { scorekeeper } from '../../../test/scorekeeper';
import { shelfOf } from '../../../test/shelf';
import { listCopies, openCopy } from '../../actions/backup/safetyCopies';
import { readBook } from '../../db/bulk';
import { openAndAttachBook } from '../session/opening';
import { openSample } from '../session/openSample';
import { leaveSample } from '../session/sample';
import { keepDailyCopies, noteActivity } from './dailyCopy';
import { deleteAllData } from './jobs';

const SECOND = 1000;
const DAY = 86_400 * SECOND;
const SCORES = { A: 0, B: 40, C: 60 };

let keeper;
let changeAppState;

beforeAll(() => {
  jest.useFakeTimers({ now: new Date(2025, 0, 1, 12) });
  keepDailyCopies();
  [, changeAppState] = jest.mocked(AppState.addEventListener).mock.calls.at(-1);
});
afterAll(() => jest.useRealTimers());

beforeEach(async () => {
  keeper = await scorekeeper();
  await openAndAttachBook(await shelfOf(keeper.db));
});

async function copiesAfter(ms) {
  await jest.advanceTimersByTimeAsync(ms);
  return listCopies();
}

/** Calls `deed` as the copy reads the rounds, which is part of the way through it. */
function duringCopy(deed) {
  const driver = driverOf(keeper.db);
  const { all } = driver;
  const done = jest.fn(deed);
  driver.all = (sql, params) => {
    if (sql.includes('rounds')) {
      driver.all = all;
      done();
    }
    return all(sql, params);
  };
  return done;
}

test('one copy is made a day, and none on a day when nothing has changed', async () => {
  const [first] = await copiesAfter(6 * SECOND);
  expect(first).toMatchObject({ reason: 'daily', contents: { players: 3, games: 0 } });
  await keeper.settled(SCORES);
  expect(await copiesAfter(DAY)).toEqual([first]);

  changeAppState('active');
  const [second] = await copiesAfter(DAY);
  const copied = openCopy(second).then(bookIn);
  await jest.advanceTimersByTimeAsync(SECOND);
  expect(await copied).toEqual(await readBook(keeper.db));

  changeAppState('active');
  expect(await copiesAfter(DAY)).toEqual([second, first]);
});

test('it waits for as long as taps and saves go on, but not once the app is left', async () => {
  for (const deed of [noteActivity, () => keeper.settled(SCORES), noteActivity]) {
    expect(await copiesAfter(4 * SECOND)).toEqual([]);
    await deed();
  }
  changeAppState('background');
  expect(await copiesAfter(SECOND)).toHaveLength(1);
});

test('a touch stops a copy that has begun, and the next pause makes it', async () => {
  const touch = duringCopy(noteActivity);
  expect(await copiesAfter(9 * SECOND)).toEqual([]);
  expect(touch).toHaveBeenCalled();
  expect(await copiesAfter(2 * SECOND)).toHaveLength(1);
});

test('a copy that had begun does not outlive Delete all data', async () => {
  const deletion = duringCopy(deleteAllData);
  expect(await copiesAfter(60 * SECOND)).toEqual([]);
  expect(await deletion.mock.results[0].value).toMatchObject({ ok: true });
});

test('the sample is never copied', async () => {
  await openSample();
  expect(await copiesAfter(60 * SECOND)).toEqual([]);
  await leaveSample();
  expect(await copiesAfter(6 * SECOND)).toMatchObject([{ contents: { players: 3 } }]);
});
