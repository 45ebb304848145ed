import { expect, type Page } from '@playwright/test';

import { dice } from '../../src/domain/sample/dice';
import { sampleBook } from '../../src/domain/sample/sampleBook';
import { playSampleGame } from '../../src/domain/sample/sampleGame';
import { at } from './game';
import { plantBook } from './pool';

const BOOK = sampleBook(Date.now());
const [settled, inPlay] = [BOOK.games[0], BOOK.games.at(-1)];
const ended = playSampleGame({ ...inPlay, id: 'ended' }, 2, inPlay.startedAt - 600_000, dice(1));
BOOK.games.push(ended.game);
BOOK.rounds.push(...ended.rounds);
BOOK.seatEvents.push(...ended.seatEvents);

/** Every screen with something on it, and a handle that shows once its data has. */
export const TOUR = Object.entries({
  '/': 'recent-game',
  '/new': 'start-game',
  [`/game/${inPlay.id}`]: 'cell-4-0',
  [`/game/${inPlay.id}/round`]: 'save-round',
  [`/game/${inPlay.id}/round/4`]: 'save-round',
  '/game/ended/settlement': 'confirm-settlement',
  [`/game/${settled.id}/settlement`]: 'net-0',
  [`/night/${settled.id}`]: 'night-net',
  '/players': 'player-row',
  [`/players/${settled.playerIds[0]}`]: 'player-balance',
  '/groups': 'group-row',
  '/ledger': 'account',
  '/ledger/payment': 'save-payment',
  '/ledger/settle-up': 'transfer-0',
  '/ledger/opening': 'save-balances',
  '/welfare': 'deposit',
  '/history': 'history-game',
  [`/history/${settled.id}`]: 'net-0',
  '/stats': 'standing',
  '/premium': 'plan-year',
  '/settings': 'backup-export',
}).map(([address, testID]) => ({ address, testID }));

export const plantTour = (page: Page) => plantBook(page, BOOK);

export async function visit(page: Page, { address, testID }: (typeof TOUR)[number]) {
  await page.goto(address);
  await expect(at(page, testID).first()).toBeVisible();
}
