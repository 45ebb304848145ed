import { Tally } from '../simulation/tally';
import { fuzzBackups } from './backups';

test('a spoilt backup gives a usable book or a refusal, from every stage of the reader', async () => {
  const tally = new Tally();
  for (const seed of [1, 2]) await fuzzBackups(seed, 250, tally);
  expect(Object.keys(tally.events)).toEqual(
    expect.arrayContaining(['zipDamaged', 'jsonDamaged', 'badRecord', 'failsAudit', 'accepted']),
  );
});
