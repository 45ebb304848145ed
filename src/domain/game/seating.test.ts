import { play, seatsOf, sitDown, tryMove, valueOf, withTotals } from '../../../test/play';
import { changeRules } from './correction';
import { rematchSetup } from './lifecycle';
import { eventsOf, idOf } from './log';
import { undo } from './play';

const undoLast = (log) => valueOf(undo(log, { eventId: idOf(eventsOf(log).at(-1)) }, 2));
const refusalOf = (log, move) => tryMove(log, move).refusal?.code;
const aIsOut = (rules = {}) =>
  withTotals('pool101', { A: 110, B: 60, C: 40 }, { buyIn: 100_00, ...rules });

describe('re-entry', () => {
  test.each([
    ['pool101', 'highest', 80, 80],
    ['pool101', 'highest', 81, undefined],
    ['pool101', 'highestPlusOne', 71, 72],
    ['pool101', 'highestPlusOne', 79, 80],
    ['pool101', 'highestPlusOne', 80, undefined],
    ['pool201', 'highestPlusOne', 174, 175],
    ['pool201', 'highestPlusOne', 175, undefined],
  ])('%s at %s, with the highest on %i, is at %s', (type, reentryScore, highest, score) => {
    const log = withTotals(type, { A: 210, B: highest, C: 9 }, { reentryScore });
    const { value, refusal } = tryMove(log, 'reentry A');
    expect(value?.seatEvents[0].newScore).toBe(score);
    expect(refusal?.code).toBe(score ? undefined : 'entryScoreTooHigh');
  });

  test('all who enter between the same two rounds get the same score', () => {
    const rules = { reentryScore: 'highestPlusOne' };
    const log = withTotals('pool101', { A: 110, B: 120, C: 79, D: 9 }, rules);
    expect(seatsOf(play(log, 'reentry A', 'reentry B', 'join E'))).toBe(
      'A 80 in, B 80 in, C 79 in, D 9 in, E 80 in',
    );
  });

  test('a refusal says which condition failed', () => {
    expect(refusalOf(aIsOut({ reentryAllowed: false }), 'reentry A')).toBe('reentryOff');
    expect(refusalOf(aIsOut(), 'reentry B')).toBe('notEliminated');
    expect(refusalOf(play(aIsOut(), 'leave A'), 'reentry A')).toBe('hasLeft');
    const outAgain = play(aIsOut(), 'reentry A', { A: 50, B: 0, C: 2 });
    expect(refusalOf(outAgain, 'reentry A')).toBe('reentriesUsed');
  });

  test('the house rule closes it once the next round is played', () => {
    const strict = aIsOut({ reentryWindow: 'beforeNextRound' });
    expect(refusalOf(strict, 'reentry A')).toBeUndefined();
    expect(refusalOf(play(strict, { B: 0, C: 2 }), 'reentry A')).toBe('reentryWindowClosed');
    expect(refusalOf(play(aIsOut(), { B: 0, C: 2 }), 'reentry A')).toBeUndefined();
  });

  test('it costs the buy-in, and follows a corrected one', () => {
    const log = play(aIsOut(), 'reentry A');
    expect(log.seatEvents[0]).toMatchObject({ newScore: 60, amount: 100_00 });
    const corrected = valueOf(
      changeRules(log, { type: log.game.type, rules: { ...log.game.rules, buyIn: 50_00 } }, 2),
    );
    expect(corrected.seatEvents[0].amount).toBe(50_00);
  });
});

describe('coming and going', () => {
  test('a late joiner needs a free seat and the score condition', () => {
    const full = withTotals('pool101', { A: 110, B: 60, C: 4, D: 5, E: 6, F: 7 });
    expect(refusalOf(full, 'join G')).toBe('tableFull');
    expect(play(full, 'leave A', 'join G').seatEvents[1].newScore).toBe(60);
    expect(refusalOf(withTotals('pool101', { A: 81, B: 5 }), 'join C')).toBe('entryScoreTooHigh');
    expect(refusalOf(full, 'join B')).toBe('alreadySeated');
  });

  test('a pool leaver cannot come back, but a Points player carries on', () => {
    expect(refusalOf(play(aIsOut(), 'leave A'), 'join A')).toBe('hasLeft');
    const points = play(sitDown('points', 'ABC'), { A: 9, B: 0, C: 3 }, 'leave A', { B: 0, C: 3 });
    expect(seatsOf(play(points, 'join A', 'join D'))).toBe('A 9 in, B 0 in, C 6 in, D 0 in');
  });

  test('seats are fixed when the lowest total takes all', () => {
    const log = play(sitDown('points', 'ABC', { pointsMethod: 'lowestTotal' }), {
      A: 0,
      B: 2,
      C: 3,
    });
    expect([refusalOf(log, 'join D'), refusalOf(log, 'leave A')]).toEqual([
      'seatsFixed',
      'seatsFixed',
    ]);
  });

  test('before the first round it leaves no trace', () => {
    const log = play(sitDown('pool101', 'ABC'), 'leave A', 'join D');
    expect(log.game).toMatchObject({ playerIds: ['B', 'C', 'D'], firstDealerId: 'B' });
    expect(log.seatEvents).toEqual([]);
  });

  test('undo takes back a leave, a join, a re-entry and a round in turn', () => {
    let log = play(aIsOut(), 'reentry A', 'join D', 'leave C');
    const seen = [1, 2, 3, 4].map(() => seatsOf((log = undoLast(log))));
    expect(seen).toEqual([
      'A 60 in, B 60 in, C 40 in, D 60 in',
      'A 60 in, B 60 in, C 40 in',
      'A 110 out, B 60 in, C 40 in',
      'A 1 in, B 60 in, C 0 in',
    ]);
  });

  test('undoing the leave that ended a pool makes it active again', () => {
    const ended = play(aIsOut(), 'leave B');
    expect([ended, undoLast(ended)].map((log) => log.game.state)).toEqual(['ended', 'active']);
  });

  test('a rematch seats those who did not leave, and moves the deal on', () => {
    const log = play(withTotals('pool101', { A: 9, B: 8, C: 7, D: 110 }), 'leave C');
    expect(rematchSetup(log, 'next')).toMatchObject({
      playerIds: ['A', 'B', 'D'],
      firstDealerId: 'D',
    });
  });
});
