import type { Dice } from '../../src/domain/sample/dice';
import { itemsAt, type View } from './view';

export interface Scene {
  /** Always the latest. */
  view: View;
  dice: Dice;
}

/**
 * Yields wishes, separated by spaces: a pattern for `itemsAt`, with `=text` for what to type and `?`
 * if it may be absent; an address; or a gesture after a `!`. It is dropped when one cannot be met.
 */
type Errand = (scene: Scene) => Generator<string>;

const MOST_BACKS = 8;
const MOST_ROUNDS = 8;

const shows = ({ view }: Scene, pattern: string) =>
  itemsAt(view, pattern).some(({ isInReach }) => isInReach);

const inTurn = (...parts: (Errand | string)[]): Errand =>
  function* (scene) {
    for (const part of parts) yield* typeof part === 'string' ? [part] : part(scene);
  };

/** Goes back to a screen, or if it is not on the way, to Home and on from there. */
const on = (route: string, ...fromHome: (Errand | string)[]): Errand =>
  function* (scene) {
    for (
      let backs = 0;
      scene.view.overlay || ![route, 'Home'].includes(scene.view.route);
      backs++
    ) {
      const { overlay } = scene.view;
      if (backs === MOST_BACKS) yield '/';
      else if (overlay) yield 'cancel|close-sheet';
      else yield shows(scene, 'back') && scene.dice.chance(70) ? 'back' : '!back';
      // It asks whether to drop what was typed.
      if (scene.view.overlay > overlay) yield 'confirm?';
    }
    if (scene.view.route === route && route !== 'Home') return;
    if (scene.dice.chance(40)) yield 'leave-sample?';
    yield* inTurn(...fromHome)(scene);
  };

const opened = (route: string) => on(route, `open-${route.toLowerCase()}`);
const home = on('Home');
const welfare = opened('Welfare');
const settings = opened('Settings');

function* startGame(scene: Scene) {
  yield* on('NewGame', 'new-game')(scene);
  yield 'type-.*';
  for (let seats = scene.dice.between(3, 5); seats > 0; seats--) yield 'player-name';
  yield 'buy-in|point-value welfare-mode-.* welfare-value? start-game';
}

const scoreboard = on('Scoreboard', function* (scene) {
  yield* shows(scene, 'resume-game') ? ['resume-game'] : startGame(scene);
  if (shows(scene, 'settlement-menu')) yield 'settlement-menu reopen-game';
});

function* fillPad({ view, dice }: Scene) {
  const seats = itemsAt(view, 'score-\\d+').map(({ testID }) => testID.split('-')[1]);
  const winner = dice.pick(seats);
  for (const seat of seats.filter((other) => other !== winner)) {
    const quick = ['drop', 'middle', 'full', 'full', 'score'].map((kind) => `${kind}-${seat}`);
    yield dice.pick([...quick, `score-${seat}= key-[2-7] key-\\d`]);
  }
  yield `win-${winner} save-round`;
}

const round = inTurn('add-round', fillPad);

const playedGame = inTurn(scoreboard, function* (scene) {
  if (itemsAt(scene.view, 'cell-.*').length === 0) yield* round(scene);
});

function* playToTheEnd(scene: Scene) {
  yield* scoreboard(scene);
  for (let left = scene.dice.between(2, MOST_ROUNDS); left > 0; left--) {
    if (shows(scene, 'add-round')) yield* round(scene);
    if (scene.dice.chance(15)) yield 'reentry? reentry-\\d+? confirm? close-sheet?';
  }
  if (shows(scene, 'end-game')) yield 'end-game confirm';
}

function* endedGame(scene: Scene) {
  if (!shows(scene, 'confirm-settlement')) yield* playedGame(scene);
  if (!shows(scene, 'confirm-settlement')) yield 'end-game confirm';
}

const undo = inTurn(playedGame, 'undo confirm');
const correct = inTurn(playedGame, 'cell-.* confirm?', fillPad, 'keep-later|roll-back? confirm?');
const reenter = inTurn(playedGame, 'reentry reentry-\\d+ confirm');
const reopen = inTurn(endedGame, 'settlement-menu reopen-game');

/** The last round is the one that gets argued over. */
function* thinkAgain(scene: Scene) {
  yield* inTurn(playToTheEnd, scene.dice.pick([undo, undo, correct, reopen]), round)(scene);
}

const settle = inTurn(
  endedGame,
  'split-(winner|equal|drops)? winner-\\d+? paid-[01]? confirm-settlement',
);

/** On Home, with a settled game and something still to be paid. */
const indebted = inTurn(home, function* (scene) {
  const owed = itemsAt(scene.view, 'to-collect')[0]?.texts.join();
  if (!shows(scene, 'recent-game') || !/[1-9]/.test(owed)) yield* inTurn(settle, home)(scene);
});
const account = on('PlayerDetail', indebted, 'open-ledger account');
const pastGame = on('GameDetail', indebted, 'recent-game');
const pay = inTurn(account, 'pay-player amount=1 save-payment');
const deposit = inTurn(welfare, 'deposit amount reason confirm');
const writeOff = inTurn(deposit, account, 'write-off amount=1 reason confirm');
const newGroup = inTurn(
  opened('Groups'),
  'new-group group-name new-player-name new-player-name save-group',
);
const archive = inTurn(opened('Players'), 'new-player-name player-row edit-player archive-player');

/**
 * What a scorekeeper sets out to do, and how often. Chance alone would seldom finish a game. One that
 * is named after a screen or an action is favoured until that has been reached.
 */
export const ERRANDS: Record<string, [weight: number, errand: Errand]> = {
  startGame: [2, startGame],
  addRound: [6, inTurn(scoreboard, round)],
  playAndSettle: [5, inTurn(playToTheEnd, settle)],
  thinkAgain: [5, thinkAgain],
  undo: [3, undo],
  correctRound: [2, correct],
  reenter: [2, reenter],
  addSeatEvent: [1, inTurn(playedGame, 'menu join player-name')],
  leave: [1, inTurn(playedGame, 'menu leave @radio confirm')],
  arrangeTable: [1, inTurn(scoreboard, 'menu seats seat-\\d+ confirm')],
  correctStake: [1, inTurn(scoreboard, 'menu stake buy-in|point-value save-stake')],
  discardGame: [1, inTurn(scoreboard, 'menu discard-game confirm')],
  reopenGame: [1, reopen],
  settleGame: [6, settle],
  startRematch: [1, inTurn(settle, 'rematch')],
  Night: [1, inTurn(pastGame, 'open-night share-night settle-night')],
  sharePicture: [1, inTurn(pastGame, 'share-picture buy? paywall-done? share-picture? confirm')],
  deleteGame: [1, inTurn(pastGame, 'delete-game remove-blocker? confirm confirm?')],

  recordPayment: [4, pay],
  payInFull: [2, inTurn(account, 'pay-player save-payment')],
  SettleUp: [
    4,
    inTurn(
      indebted,
      'open-ledger share-dues settle-up mark-paid-\\d+ share-transfers upi-\\d+ confirm',
    ),
  ],
  removePayment: [1, inTurn(pay, 'entry-payment remove-entry confirm')],
  writeOff: [1, writeOff],
  recordOpeningBalances: [1, inTurn('/ledger/opening opening-amount-\\d+ save-balances')],
  removeAdjustment: [1, inTurn(writeOff, 'entry-adjustment remove-entry confirm')],
  moveFund: [1, deposit],
  withdraw: [1, inTurn(welfare, 'withdraw amount reason confirm')],
  removeWelfareEntry: [1, inTurn(deposit, 'welfare-deposit remove-entry confirm')],
  shareCsv: [1, inTurn(deposit, 'share-statement export-csv')],
  ledgerCsv: [1, inTurn(account, 'share-statement export-csv')],

  savePlayer: [1, inTurn(account, 'edit-player edit-player-(name|upi) save-player?')],
  archivePlayer: [1, archive],
  restorePlayer: [1, inTurn(archive, 'edit-player restore-player')],
  saveGroup: [1, newGroup],
  deleteGroup: [1, inTurn(newGroup, 'group-row delete-group confirm')],

  playedGames: [1, inTurn(indebted, 'open-history share-games export-games history-game')],
  Stats: [1, opened('Stats')],
  Paywall: [1, inTurn(settings, 'premium-status buy')],
  setTheme: [1, inTurn(settings, 'theme-.*')],
  setCurrency: [1, inTurn(settings, 'edit-currency currency save-setting')],
  setCashBoxUpiId: [1, inTurn(settings, 'edit-cash-box-upi cash-box-upi save-setting')],
  setDefaultPenalties: [1, inTurn(settings, 'penalties-.* default-middle.* save-penalties')],
  importBackup: [1, inTurn(settings, 'backup-export confirm? backup-import confirm')],
  keepDailyCopy: [0, inTurn('!wait')],
  packCopy: [0, inTurn(settings, 'safety-copies export-safety-copy')],
  openCopy: [0.5, inTurn(settings, 'safety-copies restore-safety-copy confirm')],
  deleteAllData: [0, inTurn(settings, 'delete-all confirm', home, 'open-sample')],
};
