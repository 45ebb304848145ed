import { expect, type Page } from '@playwright/test';

import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/records/settings';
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
  [`/game/${inPlay.id}/standings`]: 'place',
  [`/game/${inPlay.id}/round`]: 'save-round',
  [`/game/${inPlay.id}/round/4`]: 'save-round',
  [`/game/${inPlay.id}/name`]: 'save-label',
  '/game/ended': 'reopen-game',
  '/game/ended/settlement': 'confirm-settlement',
  [`/game/${settled.id}/settlement`]: 'net-0',
  [`/night/${settled.id}`]: 'night-net',
  '/players': 'player-row',
  [`/players/${settled.playerIds[0]}`]: 'player-balance',
  '/groups': 'group-row',
  '/ledger': 'account',
  '/ledger/payment': 'save-payment',
  '/ledger/expense': 'save-expense',
  '/ledger/settle-up': 'transfer-0',
  '/ledger/opening': 'save-balances',
  '/welfare': 'deposit',
  '/statement': 'statement-player',
  [`/statement?of=${settled.playerIds[0]}`]: 'working-closing',
  '/history': 'history-game',
  [`/history/${settled.id}`]: 'net-0',
  '/result': 'save-result',
  '/stats': 'standing',
  '/import': 'import-file',
  '/premium': 'plan-year',
  '/settings': 'backup-export',
  '/help': 'help-score',
  '/books': 'book',
}).map(([address, testID]) => ({ address, testID }));

/** With no year, a night that does not add up, and no English. */
const CELLS = `,${BOOK.players.slice(0, 3).map(({ name }) => name)}\n17/10,300,-100,-200\n24/10,-150,,140`;

export const plantTour = (page: Page) => plantBook(page, BOOK);

export async function visit(page: Page, { address, testID }: (typeof TOUR)[number]) {
  await page.goto(address);
  await expect(at(page, testID).first()).toBeVisible();
}

/** What the scorekeeper typed into the tour's book. */
export const TYPED = [
  'Goa',
  ...[...BOOK.players, ...BOOK.groups].map(({ name }) => name),
  ...[...BOOK.welfareEntries, ...BOOK.expenses].flatMap(({ reason }) => reason || []),
];

const [game, player] = [`/game/${inPlay.id}`, `/players/${settled.playerIds[0]}`];

/**
 * Walks into the sheets, dialogs, menus, refusals and shared messages. Each is an address and then
 * handles to tap in turn, or to fill with what follows a `=`. The last is only waited for. Some write,
 * so their order matters.
 */
const DETOURS = {
  play: [
    '/new same-as-last welfare-mode-fixed house-rules type-points name-and-day game-name',
    '/new same-as-last seats done-seating type-deals deals-6 make-default',
    `${game} standings share-standings back choose-dealer dealer-1`,
    `${game} reentry close-sheet undo cancel end-game cancel cell-0-0 cancel`,
    `${game} menu join close-sheet menu leave close-sheet menu seats close-sheet`,
    `${game} menu stake house-rules close-sheet menu discard-game cancel`,
    `${game} menu stake house-rules type-pool51 save-stake roll-back confirm`,
    `${game}/round save-round score-1 key-9 key-9 save-round error back end-game draft-notice`,
    `${game}/round/4 full-3 effects`,
    `${game}/round/99 empty-state`,
    '/game/ended/settlement split-manual settlement-menu close-sheet',
    '/game/ended/settlement split-equal paid-all paid-methods close-sheet confirm-settlement share-result rematch',
  ],
  money: [
    `${player} share-statement edit-player close-sheet write-off confirm error`,
    '/ledger share-dues menu close-sheet entry-payment remove-entry cancel',
    '/ledger entry-payment edit-entry save-payment',
    '/ledger find-entries kind-correction entry-correction edit-entry close-sheet period-custom search',
    '/ledger find-entries kind-expense entry-expense edit-entry payer-box save-expense cancel',
    '/ledger/expense borne-fund borne-shares save-expense error',
    '/ledger/payment direction-out direction-direct save-payment error',
    '/ledger/settle-up share-transfers mark-paid-0 undo-0 paid-by-0 method-upi upi-0 close-sheet settle-present empty-state',
    '/ledger/opening save-balances error',
    '/welfare share-statement by-month close-sheet deposit close-sheet withdraw close-sheet',
    '/statement column column-adjustments period-before choose-period term-dates term-financialYear send-statement send-text statement-of statement-of-fund working-spent',
    '/welfare welfare-withdrawal remove-entry cancel edit-entry save-entry',
  ],
  'history, settings and premium': [
    `/night/${settled.id} share-night night-net`,
    '/history period-custom share-games history-game view-rounds',
    `/history/${settled.id} view-rounds void-game cancel delete-game delete-with-payments confirm`,
    `/history/${settled.id} correct-game menu reseat reseat-0 close-sheet save-correction cancel drop-correction confirm net-0`,
    '/result result-type close-sheet result-group result-side-0 save-result error',
    `${player} edit-player merge-player merge-with error`,
    '/groups new-group save-group close-sheet group-row delete-group cancel',
    '/stats sort close-sheet group close-sheet standing close-sheet',
    '/settings edit-currency close-sheet edit-cash-box-upi close-sheet defaults-pool101 close-sheet defaults-points close-sheet',
    `/import import-paste confirm error import-cells=${CELLS} confirm import-unpaid show-notes close-sheet import-person-0 close-sheet import-guesses import-column-1 close-sheet import-destination import-to-new close-sheet confirm confirm undo-import cancel`,
    '/settings shared-language close-sheet shared-language',
    '/settings delete-all cancel safety-copies close-sheet',
    '/help help-types help-answer',
    '/premium legal-0 close-sheet legal-1 close-sheet buy premium-until',
    '/stats share-picture close-sheet standing rival',
  ],
  books: [
    '/books new-book confirm error',
    '/books new-book book-name=Goa currency=$ confirm other-book-game add-round',
    `${game} menu move-game other-currency`,
    '/books book-menu rename-book close-sheet book-menu delete-book book-contents',
    '/settings edit-currency currency=$ save-setting edit-cash-box-pay-to save-setting',
    '/ledger/settle-up share-transfers pay-to-0 remind-transfer transfer-0',
    '/books book-menu put-away put-away-book switch-book',
  ],
};

const IN_A_NEW_BOOK = [
  '/ open-sample recent-game back open-settings empty-state',
  '/new start-game error',
  ...[
    ...['/players', '/groups', '/ledger', '/ledger/payment', '/ledger/settle-up', '/welfare'],
    ...['/statement', '/history', '/stats', '/game/x'],
  ].map((address) => `${address} empty-state`),
];

const detoured = Object.values(DETOURS).flatMap((walks) => walks.map((walk) => walk.split(' ')[0]));
const OTHER_SCREENS = TOUR.filter(({ address }) => !detoured.includes(address)).map(
  ({ address, testID }) => `${address} ${testID}`,
);

/** Together they go everywhere, and each can run by itself. */
export const LEGS = Object.entries({
  'a new book': IN_A_NEW_BOOK,
  ...DETOURS,
  'the other screens': OTHER_SCREENS,
}).map(([name, walks]) => ({ name, walks }));

/** Starts from a new book, and calls `look` at each step. */
export async function walkLeg(
  page: Page,
  walks: string[],
  look: (place: string) => Promise<void>,
  settings: Partial<Settings>,
) {
  if (walks !== IN_A_NEW_BOOK)
    await plantBook(page, {
      ...BOOK,
      settings: [{ ...DEFAULT_SETTINGS, ...BOOK.settings[0], ...settings }],
    });
  for (const [address, ...handles] of walks.map((steps) => steps.split(' '))) {
    await page.goto(address);
    for (const [step, [handle, text]] of handles.map((one) => one.split('=')).entries()) {
      const place = [address, ...handles.slice(0, step)].join(' ');
      const next = at(page, handle).first();
      await expect(next, `${handle} after ${place}`).toBeVisible();
      await look(place);
      if (text) await next.fill(text);
      else if (step < handles.length - 1) await next.click();
    }
  }
}
