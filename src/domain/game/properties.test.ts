import fc from 'fast-check';

import { sitDown, valueOf } from '../../../test/play';
import { GAME_TYPES, ROUNDING_UNITS } from '../records/rules';
import { outcomeOf, prizeOf } from '../settlement/outcome';
import { resultsOf } from '../settlement/results';
import { changeRules, correctRound } from './correction';
import { reopenGame, startersOf } from './lifecycle';
import { eventsOf, idOf } from './log';
import { addRound, addSeatEvent, undo } from './play';
import { replay, roundStep } from './replay';
import { stampedSeatEvents } from './revise';
import { entriesOf } from './round';
import { idsIn, seatsHeld } from './table';
import { variantOf } from './variants';

const PLAYERS = 'ABCDEFGHIJKL';

const welfare = fc.oneof(
  fc.constant({ welfareMode: 'none', welfareValue: 0 }),
  fc.record({ welfareMode: fc.constant('percent'), welfareValue: fc.nat(20_00) }),
  fc.record({ welfareMode: fc.constant('fixed'), welfareValue: fc.nat(500_00) }),
);
const houseRules = fc.record({
  buyIn: fc.oneof(fc.nat(1000_00), fc.nat(1_00_00_000_00)),
  pointValue: fc.oneof(fc.nat(5_0000), fc.nat(10_000_0000)),
  limit: fc.integer({ min: 51, max: 251 }),
  reentryAllowed: fc.boolean(),
  maxReentries: fc.integer({ min: 1, max: 3 }),
  reentryScore: fc.constantFrom('highest', 'highestPlusOne'),
  reentryWindow: fc.constantFrom('anyTime', 'beforeNextRound'),
  pointsMethod: fc.constantFrom('perRound', 'lowestTotal', 'pairwise'),
  deals: fc.integer({ min: 1, max: 20 }),
  roundTo: fc.constantFrom(0, ...ROUNDING_UNITS),
  largeTable: fc.boolean(),
});
const newRules = fc
  .tuple(houseRules, fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 3, maxLength: 3 }))
  .map(([rules, [drop, middle, full]]) => ({
    ...rules,
    dropPenalty: drop,
    middleDropPenalty: drop + middle,
    maxCount: drop + middle + full,
  }));
const entry = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({ kind: fc.constant('count'), score: fc.integer({ min: 1, max: 80 }) }),
  },
  { weight: 3, arbitrary: fc.record({ kind: fc.constantFrom('drop', 'middle', 'full') }) },
);
const move = fc.record({
  kind: fc.constantFrom(
    'round',
    'round',
    'round',
    'reentry',
    'reentry',
    'join',
    'leave',
    'undo',
    'keepLater',
    'rollBack',
  ),
  newRules: fc.option(newRules, { freq: 2 }),
  takesOffers: fc.boolean(),
  pick: fc.nat(1000),
  sitsOut: fc.boolean(),
  losers: fc.array(entry, { minLength: 10, maxLength: 10 }),
});

const capped = (one, { maxCount }) => (one.score > maxCount ? { ...one, score: maxCount } : one);

function fill({ game: { type, rules } }, table, { pick, losers, sitsOut }) {
  const playerIds = idsIn(table);
  const entries = Object.fromEntries(
    playerIds.map((id, seat) => [id, capped(losers[seat], rules)]),
  );
  if (
    sitsOut &&
    type === 'points' &&
    rules.pointsMethod !== 'lowestTotal' &&
    playerIds.length > 2
  ) {
    entries[playerIds[(pick + 1) % playerIds.length]] = { kind: 'sitOut' };
  }
  return { ...entries, [playerIds[pick % playerIds.length]]: { kind: 'win' } };
}

/** Takes an edit through its conflicts, as the screens do. */
function resolve(edit, step) {
  const remedy = { reentries: [] };
  for (;;) {
    const result = edit(remedy);
    const { code, offers, roundIndex, table } = result.refusal ?? {};
    if (code === 'roundNeedsScores') {
      remedy.resolution.answers[roundIndex] = fill(result.refusal, table, step);
    } else if (code !== 'correctionConflict') {
      return result;
    } else if (step.takesOffers && offers.length > 0) {
      remedy.reentries.push({ ...offers[0], eventId: `${step.id}-${remedy.reentries.length}` });
    } else {
      remedy.resolution = { mode: step.kind, answers: {} };
    }
  }
}

const withRules = (log, rules, remedy) =>
  changeRules(log, { type: log.game.type, rules: { ...log.game.rules, ...rules }, ...remedy }, 1);

function correct(log, step) {
  if (step.newRules) return resolve((remedy) => withRules(log, step.newRules, remedy), step);
  const roundIndex = step.pick % log.rounds.length;
  const entries = fill(log, roundStep(log, roundIndex).before, step);
  const open = valueOf(reopenGame(log, 1));
  const edit = (remedy) => correctRound(open, { roundIndex, entries, ...remedy }, 1);
  return { ok: true, value: valueOf(resolve(edit, step)) };
}

function attempt(log, step, id) {
  const { kind, pick } = step;
  const { table } = replay(log);
  if (kind === 'round' || log.rounds.length === 0) {
    return addRound(log, { roundId: id, entries: fill(log, table, step) }, 1);
  }
  if (kind === 'undo') return undo(log, { eventId: idOf(eventsOf(log).at(-1)) }, 1);
  if (kind === 'keepLater' || kind === 'rollBack') return correct(log, { ...step, id });
  const out = table.seats.filter((seat) => seat.status === 'out').map((seat) => seat.playerId);
  const candidates = kind === 'reentry' && out.length > 0 ? out : PLAYERS;
  return addSeatEvent(
    log,
    { eventId: id, kind, playerId: candidates[pick % candidates.length] },
    1,
  );
}

/** Every state that a game passes through under random moves, the refused ones left out. */
const histories = fc
  .tuple(
    fc.constantFrom(...GAME_TYPES),
    fc.nat(100),
    houseRules,
    welfare,
    fc.array(move, { minLength: 1, maxLength: 30, size: 'max' }),
  )
  .map(([type, size, rules, welfareRules, moves]) => {
    const players = PLAYERS.slice(0, 2 + (size % (rules.largeTable ? 9 : 5)));
    const logs = [sitDown(type, players, { ...rules, ...welfareRules })];
    moves.forEach((step, place) => {
      const result = attempt(logs.at(-1), step, `event${place}`);
      if (result.ok) logs.push(result.value);
    });
    return logs;
  });

const forAllGames = (check) =>
  fc.assert(
    fc.property(histories, (logs) => logs.forEach(check)),
    { seed: 101, numRuns: 250 },
  );

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

test('every legal game replays, from storage too, to a table that the rules allow', () => {
  forAllGames((log) => {
    const { type, rules } = log.game;
    const { table } = replay(log);
    const stored = JSON.parse(JSON.stringify(log));
    expect(replay(stored).table).toEqual(table);
    expect(stampedSeatEvents(stored)).toEqual(log.seatEvents);
    expect(seatsHeld(table).length).toBeLessThanOrEqual(rules.largeTable ? 10 : 6);
    const misplaced = table.seats.filter(
      ({ status, total, reentries }) =>
        status === 'waiting' ||
        reentries > rules.maxReentries ||
        (status !== 'left' &&
          (status === 'out') !== (variantOf(type).eliminates && total >= rules.limit)),
    );
    expect(misplaced).toEqual([]);
  });
});

test('undo gives back the table as it was before the latest event', () => {
  forAllGames((log) => {
    const last = replay(log).steps.at(-1);
    if (!last) return;
    const undone = valueOf(undo(log, { eventId: idOf(last) }, 1));
    const seats = last.before.seats.filter((seat) => seat.status !== 'waiting');
    expect(replay(undone).table).toEqual({ ...last.before, seats });
  });
});

/** Every way in which every game could be settled. */
const forAllSettlements = (check) =>
  forAllGames((log) => {
    if (log.rounds.length === 0) return;
    const prize = prizeOf(log);
    const playerIds = prize?.contenders.map(({ playerId }) => playerId) ?? [];
    for (const method of prize?.splits ?? ['winner']) {
      const amounts = prize && { [playerIds[0]]: 1, [playerIds[1]]: prize.amount - 1 };
      const split = { method, winnerId: playerIds.at(-1), amounts };
      check(valueOf(outcomeOf(log, split)), log, split);
    }
  });

test('every settlement adds up to the paisa, however the prize is split', () => {
  forAllSettlements((outcome, log, split) => {
    const { rules } = log.game;
    const { pot, welfareAmount, welfareRounding, lines } = outcome;
    const welfare = welfareAmount - welfareRounding;
    const due = {
      none: 0,
      percent: (pot * rules.welfareValue) / 100_00,
      fixed: Math.min(pot, rules.welfareValue),
    }[rules.welfareMode];

    expect({
      invested: sum(lines.map((line) => line.invested)),
      paid: sum(lines.map((line) => line.payout)) + welfare,
      unexplained: sum(lines.map((line) => line.net)) + welfareAmount,
      wholePaise: lines.every((line) => Number.isInteger(line.payout) && line.payout >= 0),
      onlyOddPaiseAdded: welfare >= due && welfare <= (due > 0 ? due + lines.length + 1 : 0),
      hasWinner: resultsOf(log, split, outcome).some((result) => result.won),
    }).toEqual({
      invested: pot,
      paid: pot,
      unexplained: 0,
      wholePaise: true,
      onlyOddPaiseAdded: true,
      hasWinner: true,
    });
  });
});

test('roundings sum to zero, move each figure to a neighbouring unit, and change no rank', () => {
  let moved = 0;
  forAllSettlements((outcome, log, split) => {
    const { roundTo } = log.game.rules;
    if (roundTo === 0) return;
    const unrounded = valueOf(withRules(log, { roundTo: 0 }));
    const exact = valueOf(outcomeOf(unrounded, split));
    const figuresOf = ({ welfareAmount, lines }) => [welfareAmount, ...lines.map(({ net }) => net)];
    const ranksOf = (results) => results.map(({ rank, won }) => [rank, won]);
    const roundings = [outcome.welfareRounding, ...outcome.lines.map(({ rounding }) => rounding)];
    moved += Number(roundings.some(Boolean));

    expect({
      sum: sum(roundings),
      isNear: roundings.every((rounding) => Math.abs(rounding) < roundTo),
      isWhole: figuresOf(outcome).every((figure) => figure % roundTo === 0),
      before: figuresOf(outcome).map((figure, place) => figure - roundings[place]),
      ranks: ranksOf(resultsOf(log, split, outcome)),
    }).toEqual({
      sum: 0,
      isNear: true,
      isWhole: true,
      before: figuresOf(exact),
      ranks: ranksOf(resultsOf(unrounded, split, exact)),
    });
  });
  expect(moved).toBeGreaterThan(200);
});

test('in Deals no chip is made or lost, and nobody runs out', () => {
  let deals = 0;
  forAllGames((log) => {
    const { type, rules, playerIds } = log.game;
    if (type !== 'deals') return;
    const chips = replay(log).table.seats.map(({ total }) => total);
    deals += log.rounds.length;
    expect(sum(chips)).toBe(playerIds.length * rules.maxCount * rules.deals);
    expect(Math.min(...chips)).toBeGreaterThanOrEqual(0);
  });
  expect(deals).toBeGreaterThan(200);
});

/** Checks the last state of each game against other rules. Gives how many checks applied. */
function forAllNewRules(check) {
  let applied = 0;
  const property = fc.property(histories, newRules, (logs, rules) => {
    applied += Number(check(logs.at(-1), rules));
  });
  fc.assert(property, { seed: 201, numRuns: 150 });
  return applied;
}

test('a game whose rules change is the game that those rules would have given', () => {
  const applied = forAllNewRules((log, rules) => {
    const changed = withRules(log, rules, { resolution: { mode: 'rollBack' } });
    if (!changed.ok) return false;
    let fresh = sitDown(log.game.type, startersOf(log), changed.value.game.rules);
    for (const { before, round, seatEvent } of replay(log).steps) {
      if ((round?.index ?? seatEvent.roundIndex) >= changed.value.rounds.length) break;
      const typed = Object.entries(round ? entriesOf(log.game, before, round) : {});
      const entries = Object.fromEntries(typed.map(([id, one]) => [id, capped(one, rules)]));
      fresh = valueOf(
        round
          ? addRound(fresh, { roundId: round.id, entries }, 1)
          : addSeatEvent(fresh, { ...seatEvent, eventId: seatEvent.id }, 1),
      );
    }
    const scoresOf = ({ rounds }) => rounds.map(({ scores, kinds }) => ({ scores, kinds }));
    const entrants = ({ seatEvents }) => seatEvents.map((e) => [e.id, e.newScore, e.amount]);
    expect(scoresOf(changed.value)).toEqual(scoresOf(fresh));
    expect(entrants(changed.value).slice(0, fresh.seatEvents.length)).toEqual(entrants(fresh));
    return true;
  });
  expect(applied).toBeGreaterThan(50);
});

test('a re-entry that is offered stands, on the score that was offered', () => {
  const applied = forAllNewRules((log) => {
    const rules = {
      limit: Math.ceil(log.game.rules.limit / 2),
      dropPenalty: 1,
      reentryAllowed: true,
    };
    const offer = withRules(log, rules).refusal?.offers?.[0];
    if (!offer) return false;
    const reentries = [{ ...offer, eventId: 'offered' }];
    const step = { kind: 'keepLater', pick: 0, losers: Array(10).fill({ kind: 'drop' }) };
    const after = valueOf(
      resolve((remedy) => withRules(log, rules, { ...remedy, reentries }), step),
    );
    expect(after.seatEvents.find(({ id }) => id === 'offered').newScore).toBe(offer.score);
    expect(after.rounds[offer.roundIndex].scores).toHaveProperty(offer.playerId);
    return true;
  });
  expect(applied).toBeGreaterThan(8);
});
