import { killRepeatedly } from '../test/soak/kills';
import { WRITES } from '../test/soak/writes';
import { expect, test } from './support/test';

// The book that is expected is worked out here, and its days must be the browser's.
test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

test('every kind of write outlasts a kill at the moment that it is acknowledged', async ({
  device,
}) => {
  const kinds = Object.keys(WRITES);
  const tally = await killRepeatedly(device, { seed: 1, kills: kinds.length });
  expect(kinds.filter((kind) => tally[kind]?.acknowledged === 1)).toEqual(kinds);
});
