import * as v from 'valibot';

import { dayOf, gameDayOf } from '../days';
import { TimeSchema } from '../records/fields';
import type { Fields, RawPart } from '../records/parts';

// These records are unchecked. Whatever is wrong in them stays wrong, for the checks to name.

const dayFrom = (time: unknown, rule: typeof gameDayOf = dayOf) =>
  v.is(TimeSchema, time) ? rule(time) : null;

const by = (field: string, records: Fields[]) => new Map(records.map((one) => [one[field], one]));

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const extended = (value: unknown, fields: Fields) =>
  isFields(value) ? { ...value, ...fields } : value;

/** Format 1 had neither Deals nor rounding. */
const upgradedRules = (rules: unknown) => extended(rules, { deals: 0, roundTo: 0 });

const upgradedRulesByType = (byType: unknown) =>
  isFields(byType)
    ? Object.fromEntries(Object.entries(byType).map(([type, one]) => [type, upgradedRules(one)]))
    : byType;

/** Gives everything its day in this time zone. No amount changes. */
export function toFormat2(part: RawPart): RawPart {
  const played = by('gameId', part.rounds);
  const games = part.games
    .filter(({ id, state }) => state !== 'abandoned' || played.has(id))
    .map((game) => ({
      ...game,
      kind: 'scored',
      rules: upgradedRules(game.rules),
      seq: game.startedAt,
      day: dayFrom(game.startedAt, gameDayOf),
      name: null,
      backdated: false,
      alreadyPaid: false,
      voided: false,
      correctsId: null,
      reseated: [],
      chosenDealer: null,
    }));
  const gameOf = by('id', games);
  const settlementOf = by('gameId', part.settlements);
  // A game's entries were numbered in a row, so any of their numbers can be the place of them all.
  const entryOf = by(
    'gameId',
    part.ledgerEntries.filter(({ gameId }) => gameId),
  );
  const openings = by(
    'id',
    part.adjustments.filter(({ kind }) => kind === 'opening'),
  );
  const dated = ({ date, ...record }: Fields): Fields => ({
    ...record,
    day: gameOf.get(record.gameId)?.day ?? dayFrom(date),
  });

  return {
    ...part,
    players: part.players.map((player) => ({ ...player, payTo: null, mergedIntoId: null })),
    groups: part.groups.map((group) => ({ ...group, rules: upgradedRulesByType(group.rules) })),
    games,
    settlements: part.settlements.map(({ lines, ...settlement }) => ({
      ...settlement,
      welfareRounding: 0,
      lines: Array.isArray(lines) ? lines.map((line) => extended(line, { rounding: 0 })) : lines,
    })),
    results: part.results.map(({ playedAt, ...result }) => ({
      ...result,
      day: gameOf.get(result.gameId)?.day ?? dayFrom(playedAt, gameDayOf),
      gameSeq: playedAt,
    })),
    ledgerEntries: part.ledgerEntries.map((entry) => ({
      ...dated(entry),
      seq: (entryOf.get(entry.gameId) ?? entry).seq,
      gameDay: null,
      isOpening: openings.has(entry.sourceId),
    })),
    payments: part.payments.map((payment) => ({ ...dated(payment), advance: 0 })),
    adjustments: part.adjustments.map((adjustment) => ({ ...dated(adjustment), reversesId: null })),
    fundMovements: part.welfareEntries
      .filter(({ kind }) => kind === 'deposit' || kind === 'withdrawal')
      .map(({ id, kind, amount, reason, date }) => ({
        id,
        kind,
        amount: typeof amount === 'number' ? Math.abs(amount) : amount,
        reason,
        day: dayFrom(date),
      })),
    welfareEntries: part.welfareEntries.map(({ adjustmentId, ...entry }) => ({
      ...dated(entry),
      sourceId: settlementOf.get(entry.gameId)?.id ?? adjustmentId ?? entry.id,
    })),
  };
}
