import { ACTIONS } from './actions';
import { simulate } from './simulate';
import { Tally } from './tally';

test('the books match an independent model through every action, split and mishap', async () => {
  const tally = new Tally();
  for (const seed of [1, 2, 3]) await simulate(seed, 2000, tally);

  const neverDone = Object.keys(ACTIONS).filter((name) => !tally.actions[name]?.accepted);
  expect(neverDone).toEqual([]);
  expect(Object.keys(tally.events)).toEqual(
    expect.arrayContaining([
      ...['reentry', 'join', 'leave', 'rollBack', 'keepLater', 'offerTaken'],
      ...['advance', 'reversal', 'seatCorrected', 'dayCorrected', 'broughtBack'],
      ...['deletedWithPayments', 'preview'],
      ...['winner', 'equal', 'drops', 'manual', 'perRound', 'lowestTotal', 'pairwise'],
      ...['deals', 'dealsTied', 'rounded'],
      ...[
        'doubleSubmit',
        'failedCommit',
        'restart',
        'clockChange',
        'zoneChange',
        'backupRoundTrip',
      ],
    ]),
  );
});
