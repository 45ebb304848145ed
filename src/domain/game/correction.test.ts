import { entries, play, seatsOf, sitDown, tryMove, valueOf } from '../../../test/play';
import { consequencesOf } from './consequences';
import { changeRules, correctRound } from './correction';
import { endGame, reopenGame } from './lifecycle';

const reopened = (log) => valueOf(reopenGame(log, 2));
const correct = (log, roundIndex, scores, resolution = undefined) =>
  correctRound(reopened(log), { roundIndex, entries: entries(scores), resolution }, 3);
const keep = (answers = {}) => ({ mode: 'keepLater', answers });

const opening = { A: 70, B: 30, C: 0 };
const withReentry = play(sitDown('pool101', 'ABC'), opening, { A: 40, B: 0, C: 10 }, 'reentry A', {
  A: 5,
  B: 6,
  C: 0,
});

test('the last round can be edited at once, and an earlier one after reopening', () => {
  const edit = (roundIndex) =>
    correctRound(withReentry, { roundIndex, entries: entries({ A: 70, B: 31, C: 0 }) }, 3);
  expect(valueOf(edit(2)).rounds.map((round) => round.edited)).toEqual([false, false, true]);
  expect(edit(0).refusal.code).toBe('notReopened');
});

test('saving the same scores marks nothing', () => {
  expect(valueOf(correct(withReentry, 0, opening)).rounds[0].edited).toBe(false);
});

test('an edit recomputes a later re-entry, and says so', () => {
  const after = valueOf(correct(withReentry, 0, { ...opening, B: 50 }));
  expect(seatsOf(after)).toBe('A 55 in, B 56 in, C 10 in');
  expect(consequencesOf(withReentry, after)).toMatchObject({
    scores: [{ roundIndex: 0, playerId: 'B', from: 30, to: 50 }],
    entries: [{ from: { newScore: 30 }, to: { newScore: 50 } }],
    droppedRounds: 0,
    endsGame: false,
  });
});

test('a re-entry that is no longer needed is named, then dropped or rolled back', () => {
  const scores = { ...opening, A: 7 };
  expect(correct(withReentry, 0, scores).refusal.conflict).toMatchObject({
    roundIndex: 2,
    cause: { code: 'notEliminated', playerId: 'A' },
  });
  const kept = valueOf(correct(withReentry, 0, scores, keep()));
  expect([seatsOf(kept), kept.seatEvents]).toEqual(['A 52 in, B 36 in, C 10 in', []]);
  const rolledBack = valueOf(correct(withReentry, 0, scores, { mode: 'rollBack' }));
  expect(consequencesOf(withReentry, rolledBack)).toMatchObject({
    droppedRounds: 2,
    droppedSeatEvents: [{ kind: 'reentry' }],
  });
});

test('a player who is now in is asked for the scores that they lack', () => {
  const log = play(sitDown('pool51', 'ABC'), { A: 60, B: 3, C: 0 }, { B: 0, C: 4 });
  const scores = { A: 6, B: 3, C: 0 };
  expect(correct(log, 0, scores, keep()).refusal).toMatchObject({
    code: 'roundNeedsScores',
    roundIndex: 1,
    cause: { code: 'scoresMissing', playerIds: ['A'] },
  });
  const after = valueOf(correct(log, 0, scores, keep({ 1: entries({ A: 9, B: 0, C: 4 }) })));
  expect(seatsOf(after)).toBe('A 15 in, B 3 in, C 4 in');
  expect(after.rounds[1].edited).toBe(true);
});

test('a player who is now out loses later scores, and a round that they won needs a winner', () => {
  const log = play(
    sitDown('pool51', 'ABC'),
    { A: 6, B: 3, C: 0 },
    { A: 2, B: 0, C: 4 },
    { A: 0, B: 5, C: 6 },
  );
  const scores = { A: 60, B: 3, C: 0 };
  expect(correct(log, 0, scores).refusal.conflict.cause.code).toBe('scoredWhileOut');
  expect(correct(log, 0, scores, keep()).refusal).toMatchObject({
    roundIndex: 2,
    cause: { code: 'noWinner' },
  });
  const after = valueOf(correct(log, 0, scores, keep({ 2: entries({ B: 0, C: 6 }) })));
  expect(seatsOf(after)).toBe('A 60 out, B 3 in, C 10 in');
});

test('a join that no longer stands takes the seat and its scores with it', () => {
  const log = play(sitDown('pool51', 'AB'), { A: 6, B: 0 }, 'join C', { A: 2, B: 0, C: 4 });
  expect(seatsOf(valueOf(correct(log, 0, { A: 45, B: 0 }, keep())))).toBe('A 47 in, B 0 in');
});

test('an edit that leaves one player in ends the game there', () => {
  const log = play(sitDown('pool51', 'AB'), { A: 6, B: 0 }, { A: 2, B: 0 });
  const after = valueOf(correct(log, 0, { A: 60, B: 0 }, keep()));
  expect(consequencesOf(log, after)).toMatchObject({ droppedRounds: 1, endsGame: true });
});

test('a reopened game stays open until a change ends it by the normal rule', () => {
  const over = play(sitDown('pool51', 'AB'), { A: 60, B: 0 });
  expect(reopened(over).game.state).toBe('active');
  expect(tryMove(reopened(over), { B: 0 }).refusal.code).toBe('tooFewIn');
  expect(valueOf(correct(over, 0, { A: 6, B: 0 })).game.state).toBe('active');
  expect(valueOf(correct(over, 0, { A: 61, B: 0 })).game.state).toBe('ended');
  const single = reopened(play(sitDown('single', 'AB'), { A: 6, B: 0 }));
  expect(tryMove(single, { A: 6, B: 0 }).refusal.code).toBe('singleHasRound');
});

test('ending a game with no rounds discards it', () => {
  expect(valueOf(endGame(sitDown('points', 'AB'), 2)).game.state).toBe('abandoned');
});

describe('a re-entry for a player whom an edit puts out', () => {
  const rounds = [
    { A: 60, B: 30, C: 0 },
    { A: 4, B: 0, C: 10 },
    { A: 5, B: 6, C: 0 },
  ];
  const edit = (rules, remedy = {}, scores = { A: 44, B: 0, C: 10 }) =>
    correctRound(
      reopened(play(sitDown('pool101', 'ABC', { buyIn: 100_00, ...rules }), ...rounds)),
      { roundIndex: 1, entries: entries(scores), ...remedy },
      3,
    );

  test('is offered, and keeps their later scores for a buy-in', () => {
    const { offers } = edit({}).refusal;
    expect(offers).toEqual([{ playerId: 'A', roundIndex: 2, score: 30 }]);
    const after = valueOf(edit({}, { reentries: [{ ...offers[0], eventId: 'again' }] }));
    expect(seatsOf(after)).toBe('A 35 in, B 36 in, C 10 in');
    expect(after.seatEvents).toMatchObject([{ id: 'again', newScore: 30, amount: 100_00 }]);
  });

  test('is not offered where re-entry is off or closed', () => {
    expect(edit({ reentryAllowed: false }).refusal.offers).toEqual([]);
    expect(edit({}, {}, { A: 44, B: 51, C: 0 }).refusal.offers).toEqual([]);
  });

  test('is offered past another conflict, as when two scores were swapped', () => {
    const log = reopened(
      play(sitDown('pool101', 'ABC'), { A: 70, B: 70, C: 0 }, { A: 40, B: 5, C: 0 }, 'reentry A', {
        A: 2,
        B: 3,
        C: 0,
      }),
    );
    const swap = { roundIndex: 1, entries: entries({ A: 5, B: 40, C: 0 }) };
    const { conflict, offers } = correctRound(log, swap, 3).refusal;
    expect(conflict.cause).toEqual({ code: 'notEliminated', playerId: 'A' });
    const reentries = [{ ...offers[0], eventId: 'again' }];
    const after = valueOf(correctRound(log, { ...swap, reentries, resolution: keep() }, 3));
    expect(seatsOf(after)).toBe('A 77 in, B 78 in, C 0 in');
    expect(after.seatEvents).toMatchObject([{ playerId: 'B' }]);
  });
});

describe('changing the rules', () => {
  const change = (log, rules, more = {}) =>
    changeRules(log, { type: log.game.type, rules: { ...log.game.rules, ...rules }, ...more }, 3);

  test('gives penalties their new values, caps counts, and leaves a counted 20 alone', () => {
    const scores = { A: 0, B: 'drop', C: 'middle', D: 'full', E: 20, F: 75 };
    const log = play(sitDown('points', 'ABCDEF', { pointValue: 10_000 }), scores);
    const after = valueOf(change(log, { dropPenalty: 25, middleDropPenalty: 50, maxCount: 60 }));
    expect(after.rounds[0].scores).toEqual({ A: 0, B: 25, C: 50, D: 60, E: 20, F: 60 });
    expect(after.rounds[0].kinds).toEqual(log.rounds[0].kinds);
    expect(consequencesOf(log, after).stakes).toMatchObject({
      from: { pot: 235_00 },
      to: { pot: 215_00 },
    });
  });

  test('a lower limit names the conflict, and rolls back to just before it', () => {
    const log = play(sitDown('pool201', 'ABC'), opening, { A: 40, B: 0, C: 9 }, opening);
    const lower = (more) => change(log, { limit: 101 }, { type: 'pool101', ...more });
    expect(lower({}).refusal).toMatchObject({ rollBackTo: 2, offers: [{ playerId: 'A' }] });
    const after = valueOf(lower({ resolution: { mode: 'rollBack' } }));
    expect([after.game.type, seatsOf(after)]).toEqual(['pool101', 'A 110 out, B 30 in, C 9 in']);
  });

  test('moves the end of a game only where the normal rule does', () => {
    const over = play(sitDown('pool51', 'AB'), { A: 60, B: 0 });
    const resumed = valueOf(change(over, { limit: 101 }));
    const stateAfter = (log, rules) => valueOf(change(log, rules)).game.state;
    expect(resumed.game.state).toBe('active');
    expect(stateAfter(resumed, { limit: 51 })).toBe('ended');
    expect(stateAfter(valueOf(endGame(resumed, 4)), { limit: 201 })).toBe('ended');
    expect(stateAfter(reopened(over), { buyIn: 5 })).toBe('active');
  });

  test('refuses lowest total after a missed round, a small table for seven, and another game', () => {
    const points = play(sitDown('points', 'ABC'), { A: 0, B: 5, C: 'sitOut' }, 'join D');
    expect(change(points, { pointsMethod: 'lowestTotal' }).refusal).toEqual({
      code: 'roundsMissed',
      playerIds: ['C', 'D'],
    });
    const large = sitDown('points', 'ABCDEFG', { largeTable: true });
    expect(change(large, { largeTable: false }).refusal).toEqual({ code: 'playerCount', max: 6 });
    expect(change(points, { limit: 101 }, { type: 'pool101' }).refusal.code).toBe('typeFixed');
    expect(change(points, { maxCount: 30 }).refusal.code).toBe('maxCountBelowMiddle');
  });
});
