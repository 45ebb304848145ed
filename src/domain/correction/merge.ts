import { netByPlayer } from '../ledger/position';
import { sumPaise } from '../money/paise';
import type { Book } from '../records/collections';
import type { Alteration } from '../records/correction';
import type { AnyGame } from '../records/game';
import type { LedgerEntry } from '../records/ledger';
import type { Player } from '../records/people';
import {
  hasTwoParties,
  renameBy,
  renameEach,
  renameInDraft,
  renameInGame,
  renameInRound,
  renameParties,
  type Rename,
} from './rename';

export interface Merge {
  keepId: string;
  mergedId: string;
}

function mergedPlayers(players: Player[], { keepId, mergedId }: Merge): Player[] {
  const { upiId = null, payTo = null } = players.find(({ id }) => id === mergedId) ?? {};
  return players.map((player) => {
    if (player.id === keepId)
      return { ...player, upiId: player.upiId ?? upiId, payTo: player.payTo ?? payTo };
    const goes = player.id === mergedId || player.mergedIntoId === mergedId;
    return goes ? { ...player, archived: true, mergedIntoId: keepId } : player;
  });
}

function mergedGame(game: AnyGame, rename: Rename): AnyGame {
  const merged = renameInGame(game, rename);
  if (new Set(merged.playerIds).size < game.playerIds.length)
    throw new Error(`Both players sat in game ${game.id}`);
  const reseated = game.reseated.map((move) => renameParties(move, rename)).filter(hasTwoParties);
  return { ...merged, reseated };
}

function mergedAlteration(alteration: Alteration, rename: Rename): Alteration[] {
  if (alteration.what === 'seat') return [renameParties(alteration, rename)].filter(hasTwoParties);
  return alteration.what === 'score' ? renameEach([alteration], rename) : [alteration];
}

/** Adds up what one record posted to the two. What passed between them comes to nothing, and goes. */
function mergedEntries(entries: LedgerEntry[]): LedgerEntry[] {
  const merged = new Map<string, LedgerEntry>();
  for (const entry of entries) {
    const isOutlay = entry.kind === 'expense' && entry.amount < 0;
    const key = `${entry.sourceId} ${entry.playerId} ${isOutlay}`;
    const other = merged.get(key);
    merged.set(key, other ? { ...other, amount: sumPaise([other.amount, entry.amount]) } : entry);
  }
  return [...merged.values()].filter(({ kind, amount }) => amount !== 0 || kind === 'settlement');
}

/** One part of a book, with all that one player had moved to another who never sat beside them. */
export function mergedPart(part: Book, merge: Merge): Book {
  const rename = renameBy([{ fromId: merge.mergedId, toId: merge.keepId }]);
  const party = (playerId: string | null) => playerId && rename(playerId);
  return {
    settings: part.settings,
    players: mergedPlayers(part.players, merge),
    groups: part.groups.map((group) => ({
      ...group,
      playerIds: [...new Set(group.playerIds.map(rename))],
    })),
    games: part.games.map((game) => mergedGame(game, rename)),
    rounds: part.rounds.map((round) =>
      merge.mergedId in round.scores ? renameInRound(round, rename) : round,
    ),
    seatEvents: renameEach(part.seatEvents, rename),
    drafts: part.drafts.map((draft) => renameInDraft(draft, rename)),
    settlements: part.settlements.map((one) => ({ ...one, lines: renameEach(one.lines, rename) })),
    results: renameEach(part.results, rename),
    corrections: part.corrections.map((one) => ({
      ...one,
      alterations: one.alterations.flatMap((alteration) => mergedAlteration(alteration, rename)),
      differences: netByPlayer(renameEach(one.differences, rename)).filter(
        ({ amount }) => amount !== 0,
      ),
    })),
    ledgerEntries: mergedEntries(renameEach(part.ledgerEntries, rename)),
    payments: part.payments.map((payment) => renameParties(payment, rename)).filter(hasTwoParties),
    adjustments: renameEach(part.adjustments, rename)
      .map((one) => ({ ...one, bearerId: party(one.bearerId) }))
      .filter(({ playerId, bearerId }) => playerId !== bearerId),
    expenses: part.expenses.map((one) => ({
      ...one,
      payerId: party(one.payerId),
      shares: netByPlayer(renameEach(one.shares, rename)),
    })),
    fundMovements: part.fundMovements,
    welfareEntries: part.welfareEntries,
  };
}
