// Rules and scores for steps to try. A few of each are not allowed.

import { isDeals, maySitOut } from '../model/game';

export const TYPES = [
  'pool101',
  'pool101',
  'pool201',
  'pool51',
  'points',
  'points',
  'deals',
  'deals',
  'single',
];
export const A_CRORE = 1_00_00_000_00;

const usualLimit = (type) => (type.startsWith('pool') ? Number(type.slice(4)) : 0);

export function anyPenalties(roll) {
  if (roll.chance(60)) return { dropPenalty: 20, middleDropPenalty: 40, maxCount: 80 };
  return {
    dropPenalty: roll.between(1, 30),
    middleDropPenalty: roll.between(25, 55),
    maxCount: roll.between(50, 120),
  };
}

export function anyStake(roll) {
  const welfareMode = roll.pick(['none', 'percent', 'fixed']);
  const most = welfareMode === 'fixed' ? roll.pick([500, 100_000]) : 20_00;
  const anyUpTo = (usual, largest) =>
    roll.chance(10) ? roll.pick([0, 0, 1, largest]) : roll.between(0, usual);
  return {
    buyIn: anyUpTo(500_00, A_CRORE),
    pointValue: anyUpTo(5_0000, 10_000_0000),
    welfareMode,
    welfareValue: roll.chance(15) ? roll.pick([0, most, most + 1]) : roll.between(0, most),
  };
}

export const anyRules = (roll, type) => ({
  ...anyPenalties(roll),
  ...anyStake(roll),
  limit: roll.chance(85) ? usualLimit(type) : roll.between(15, 300),
  reentryAllowed: roll.chance(85),
  maxReentries: roll.chance(5) ? 0 : roll.between(1, 3),
  reentryScore: roll.pick(['highest', 'highestPlusOne']),
  reentryWindow: roll.pick(['anyTime', 'beforeNextRound']),
  pointsMethod: roll.pick(['perRound', 'perRound', 'lowestTotal', 'pairwise', 'pairwise']),
  deals: roll.chance(85) ? roll.pick([2, 3, 6]) : roll.pick([0, 1, 20]),
  roundTo: roll.pick([0, 0, 0, 1_00, 5_00, 10_00]),
  largeTable: roll.chance(20),
});

/** A round that the table allows, if it takes one at all. Scores often land on a boundary. */
export function soundMarks(roll, table) {
  const { limit, dropPenalty, maxCount } = table.game.rules;
  const stillIn = table.stillIn();
  const count = maySitOut(table.game) && roll.chance(30) ? roll.between(2, 10) : stillIn.length;
  const [winner, ...losers] = roll.some(stillIn, count);

  function markOf(id) {
    // Like scores make ties on chips.
    if (isDeals(table.game) && roll.chance(60)) return 'drop';
    const toEdge = limit - table.totalOf(id) - roll.pick([0, 1, dropPenalty, dropPenalty + 1]);
    if (toEdge > 0 && toEdge <= maxCount && roll.chance(15)) return toEdge;
    if (roll.chance(35)) return roll.pick(['drop', 'drop', 'middle', 'full']);
    return roll.between(1, roll.pick([3, 25, maxCount]));
  }
  return Object.fromEntries([[winner, 0], ...losers.map((id) => [id, markOf(id)])]);
}

/** Now and then with no winner, two winners, too high a score or a player left out. */
export function anyMarks(roll, table) {
  const marks = soundMarks(roll, table);
  if (roll.chance(92)) return marks;
  const id = roll.pick(Object.keys(marks));
  marks[id] = roll.pick([0, 5, table.game.rules.maxCount + 1, undefined]);
  if (marks[id] === undefined) delete marks[id];
  return marks;
}

/** As the form would hold them. A player with no mark sits out, or is blank where nobody may. */
export function entriesOf(roll, table, marks) {
  const entries = table.stillIn().flatMap((id) => {
    const mark = marks[id];
    if (mark === undefined) return maySitOut(table.game) ? [[id, { kind: 'sitOut' }]] : [];
    if (mark === 0 && roll.chance(70)) return [[id, { kind: 'win' }]];
    return [[id, typeof mark === 'number' ? { kind: 'count', score: mark } : { kind: mark }]];
  });
  return Object.fromEntries(entries);
}
