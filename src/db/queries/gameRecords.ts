import type { GameRecords } from '../../domain/correction/gameRecords';
import type { Db } from '../database';
import { findRecord, findWhere } from '../read';
import { readBookedBy, readPosted } from './booked';

/** A settled game and all that it has in the book. */
export async function readGameRecords(db: Db, gameId: string): Promise<GameRecords | undefined> {
  const [game, [settlement], results, corrections, payments] = await Promise.all([
    findRecord(db, 'games', gameId),
    findWhere(db, 'settlements', { gameId }),
    findWhere(db, 'results', { gameId }),
    readBookedBy(db, 'correction', 'gameId', gameId),
    readBookedBy(db, 'payment', 'gameId', gameId),
  ]);
  if (!game || !settlement) return undefined;
  corrections.sort((a, b) => a.record.order - b.record.order);
  return {
    game,
    settlement,
    results,
    corrections,
    payments,
    posted: (await readPosted(db, [settlement]))(settlement.id),
  };
}
