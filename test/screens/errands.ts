import type { Dice } from '../../src/domain/sample/dice';
import { controlsAt, itemsAt, type View } from './view';

export interface Scene {
  /** Always the latest. */
  view: View;
  dice: Dice;
}

/**
 * Yields wishes, separated by spaces: a target for `controlsAt`, with `=text` for what to type and `?`
 * if it may be absent; an address; or a gesture after a `!`. It is dropped when one cannot be met.
 * A `^` marks a tap after which the next does not wait for SQLite.
 */
type Errand = (scene: Scene) => Generator<string>;

const MOST_BACKS = 8;
const MOST_ROUNDS = 8;

const shows = ({ view }: Scene, target: string) => controlsAt(view, target).length > 0;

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

/** Does these unless the control that they lead to is in reach already. */
const reaching = (target: string, ...way: (Errand | string)[]): Errand =>
  function* (scene) {
    if (!shows(scene, target)) yield* inTurn(...way)(scene);
  };

const oneOf =
  (...choices: (Errand | string)[]): Errand =>
  (scene) =>
    inTurn(scene.dice.pick(choices))(scene);

const opened = (route: string) => on(route, `open-${route.toLowerCase()}`);
const home = on('Home');
const welfare = opened('Welfare');
const settings = opened('Settings');
const ledger = opened('Ledger');

/** A name with a comma, or one that was archived or merged, is asked about. */
const named = (field: string): Errand =>
  function* (scene) {
    const { overlay } = scene.view;
    yield `${field} one-name?`;
    if (scene.view.overlay > overlay) yield 'confirm';
  };

function* previewSheet(scene: Scene) {
  yield* on('Import', 'leave-sample? open-settings open-import')(scene);
  if (shows(scene, 'import-paste')) yield 'import-paste import-cells confirm';
  yield 'import-paid|import-unpaid';
  if (scene.dice.chance(30)) yield 'import-guesses import-plusIsLoss-.* done';
}

const importSheet = inTurn(previewSheet, 'confirm confirm?');

const seated = named('player-name');

function* startGame(scene: Scene) {
  yield* on('NewGame', 'leave-sample? new-game')(scene);
  yield scene.dice.pick(['type-.*', 'type-.*', 'type-deals deals-[236]', 'type-points points-.*']);
  if (scene.dice.chance(40)) yield 'house-rules round-to-.*';
  for (let seats = scene.dice.between(3, 5); seats > 0; seats--) yield* seated(scene);
  if (scene.dice.chance(20)) yield 'unseated? seats seat-\\d+ dealer-\\d+ done-seating';
  if (scene.dice.chance(50)) yield 'make-default?';
  if (scene.dice.chance(20)) yield 'name-and-day game-name? game-day?';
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
  if (shows(scene, 'drop-correction')) yield* inTurn('drop-correction confirm', playedGame)(scene);
  if (!shows(scene, 'confirm-settlement')) yield 'settle-game|end-game confirm?';
}

const undo = inTurn(playedGame, 'undo confirm');
const REMEDY = 'offer-reentry-\\d+? keep-later|roll-back? confirm?';
const rescore = inTurn('cell-.* confirm?', fillPad, REMEDY);
const restake = 'menu stake buy-in|point-value save-stake';
const changeRules = `menu stake house-rules type-.*|points-.*|rule-.*|round-to-.*|deals-\\d save-stake ${REMEDY}`;
const relabel = 'menu name-and-day game-name game-day save-label';
const correct = inTurn(playedGame, rescore);
const reenter = inTurn(playedGame, 'reentry reentry-\\d+ confirm');
const reopen = inTurn(endedGame, 'settlement-menu|back reopen-game');

/** The last round is the one that gets argued over. */
function* thinkAgain(scene: Scene) {
  yield* inTurn(playToTheEnd, scene.dice.pick([undo, undo, correct, reopen]), round)(scene);
}

const settle = inTurn(
  endedGame,
  'split-(winner|equal|drops)? winner-\\d+? paid-([01]|all)?',
  function* (scene) {
    if (shows(scene, 'paid-methods') && scene.dice.chance(25))
      yield 'paid-methods method-.* confirm';
  },
  'confirm-settlement',
);

/** On Home, with a settled game and something still to be paid. */
const indebted = inTurn(home, function* (scene) {
  const owed = itemsAt(scene.view, 'to-collect')[0]?.texts.join();
  if (!shows(scene, 'recent-game') || !/[1-9]/.test(owed)) yield* inTurn(settle, home)(scene);
});
const account = reaching('pay-player', indebted, 'open-ledger account');
const pastGame = on('GameDetail', indebted, 'recent-game');
const night = reaching('share-night', reaching('open-night', pastGame), 'open-night');
const pay = inTurn(account, 'pay-player amount=1 save-payment');
const deposit = inTurn(welfare, 'deposit amount reason confirm');
const writeOff = inTurn(account, 'write-off amount=1 reason @radio confirm');
const openBalances = '/ledger/opening opening-amount-\\d+ entry-day save-balances';

const fillExpense = inTurn('amount reason payer-.*', function* ({ view }) {
  if (itemsAt(view, 'portion-.*').length === 0) yield 'tick-all|sharer-0';
});
const spend = inTurn(night, 'add-expense', fillExpense, 'save-expense');

const copy = reaching(
  'drop-correction',
  reaching('rematch|view-rounds', pastGame),
  reaching('rematch|view-rounds', settle),
  'correct-game',
);
const reseat = inTurn('menu reseat reseat-\\d+ suggested-player');
const saveCopy = 'save-correction winner-\\d+? follows-0? share-preview confirm';
const voidGame = inTurn(
  reaching('void-game', pastGame),
  reaching('void-game', settle, pastGame),
  'void-game confirm',
);

const result = inTurn(
  opened('History'),
  'add-result result-day result-paid-.*',
  ...Array(4).fill(reaching('result-amount-1', seated)),
  'result-amount-0=40',
  oneOf('result-fill', 'result-amount-1=+25 result-to-welfare'),
  'save-result confirm?',
);

/** Opens an entry in view, or else one that the Ledger finds, or else one that is made for it. */
function entry(kind: string, make: Errand | string, words = ''): Errand {
  const row = `entry-${kind}~${words}`;
  const find = reaching(row, ledger, reaching('kind-all', 'find-entries?'), `kind-${kind}?`);
  return inTurn(find, reaching(row, make), find, row);
}

const payment = entry('payment', pay);
const fundEntry = inTurn(reaching('welfare-deposit', deposit), 'welfare-deposit');
const edit = 'edit-entry amount=0.50 save-(entry|payment|expense) confirm?';

const member = named('new-player-name');
const newGroup = inTurn(opened('Groups'), 'new-group group-name', member, member, 'save-group');

/** In the sheet of a player who is in no game and has no balance. The name sorts first. */
function* newcomer(scene: Scene) {
  const name = `Aa${scene.dice.some([...'bcdfghjklm'], 5).join('')}`;
  yield* opened('Players')(scene);
  yield `new-player-name=${name} player-row~${name} edit-player`;
}

const books = on('Books', 'leave-sample?', function* (scene) {
  yield shows(scene, 'switch-book') ? 'switch-book' : 'open-settings open-books';
});
const newBook = inTurn(books, 'new-book book-name currency players-from-.*? confirm');
const amongBooks = reaching('switch-book', home, reaching('switch-book', newBook));
const inCurrency = (symbol: string, row: string) =>
  inTurn(settings, reaching(row, `edit-currency currency=${symbol} save-setting`));
const withoutUpi = inCurrency('$', 'edit-cash-box-pay-to');

const ANOTHER_BOOK = 'book~^(?![^]*Open)';

/** Leaves for a game in another book while a draft is still on its way to the disk. */
const switchInHaste = inTurn(
  amongBooks,
  reaching('other-book-game', scoreboard, books, ANOTHER_BOOK),
  scoreboard,
  'add-round ^drop-\\d ^full-\\d ^back ^back',
  oneOf('^other-book-game', '^other-book-game', `^switch-book ^${ANOTHER_BOOK}`),
  '!linger',
);

/**
 * What a scorekeeper sets out to do, and how often. Chance alone would seldom finish a game. One that
 * is named after screens or actions is favoured until they have been reached. Each comes after those
 * that make what it needs, which keeps a steered run short.
 */
export const ERRANDS: Record<string, [weight: number, errand: Errand]> = {
  'startGame findOrAddPlayer': [2, startGame],
  'addRound saveDraft': [6, inTurn(scoreboard, round)],
  playAndSettle: [5, inTurn(playToTheEnd, settle)],
  thinkAgain: [4, thinkAgain],
  correctRound: [2, correct],
  reenter: [2, reenter],
  leave: [1, inTurn(playedGame, 'menu leave @radio confirm')],
  changeRules: [1, inTurn(scoreboard, restake)],
  changeHouseRules: [2, inTurn(playedGame, changeRules)],
  relabelGame: [1, inTurn(scoreboard, relabel)],
  endGame: [1, inTurn(playedGame, 'end-game confirm')],
  reopenGame: [1, reopen],
  settleGame: [6, settle],

  'beginCorrection dropUntouchedCopy': [1, inTurn(copy, 'back')],
  reseat: [1, inTurn(copy, reseat, saveCopy)],
  saveCorrection: [
    4,
    inTurn(copy, oneOf(rescore, rescore, restake, changeRules, relabel), saveCopy),
  ],
  dropCorrection: [0.5, inTurn(copy, restake, 'drop-correction confirm')],
  startRematch: [1, inTurn(reaching('rematch', settle), 'rematch')],
  arrangeTable: [1, inTurn(scoreboard, 'menu seats seat-\\d+ confirm')],
  chooseDealer: [1, inTurn(scoreboard, 'choose-dealer dealer-\\d+')],
  Standings: [1, inTurn(playedGame, 'standings share-standings')],
  sitOut: [1, inTurn(scoreboard, 'add-round drop-0 sit-out sit-out-\\d+ save-round')],
  addSeatEvent: [1, inTurn(scoreboard, 'menu join confirm?', seated)],
  undo: [3, undo],
  discardGame: [1, inTurn(scoreboard, 'menu discard-game confirm')],

  sharePicture: [1, inTurn(pastGame, 'share-picture buy? paywall-done? share-picture? confirm')],
  recordExpense: [2, spend],
  editExpense: [1, inTurn(reaching('night-expense', spend), 'night-expense', edit)],
  spendOtherwise: [
    1,
    inTurn(
      ledger,
      'menu add-expense amount=5 reason payer-.*',
      oneOf('borne-fund', 'borne-shares typed-portion-0=2 typed-portion-1=3'),
      'entry-day save-expense',
    ),
  ],
  'Night shareText': [1, inTurn(night, 'share-night settle-night share-transfers')],

  recordPayment: [3, pay],
  payInFull: [2, inTurn(account, 'pay-player entry-day save-payment')],
  payAhead: [2, inTurn(account, 'pay-player amount=5,000 save-payment keep-advance')],
  editPayment: [1, inTurn(payment, edit)],
  removeRecord: [1, inTurn(payment, 'remove-entry confirm')],
  removeAnother: [
    2,
    inTurn(ledger, 'entry-(expense|adjustment) remove-entry share-preview confirm'),
  ],
  writeOff: [2, writeOff],
  editWriteOff: [1, inTurn(entry('adjustment', writeOff, 'written|given.up'), edit)],
  ledgerCsv: [1, inTurn(account, 'share-statement export-csv')],
  'keepPlan payTransfer': [
    4,
    inTurn(
      indebted,
      'open-ledger share-dues settle-up share-transfers mark-paid-\\d+',
      oneOf('upi-\\d+? confirm?', 'paid-by-\\d+ method-.*', 'undo-\\d+'),
    ),
  ],
  recordOpeningBalances: [1, inTurn(openBalances)],
  editOpeningBalance: [1, inTurn(entry('adjustment', openBalances, 'Opening'), edit)],
  findEntries: [1, inTurn(ledger, 'find-entries kind-.* period-.* search')],
  moveFund: [1, deposit],
  withdraw: [1, inTurn(welfare, 'withdraw amount reason confirm')],
  editFundMovement: [1, inTurn(fundEntry, edit)],
  removeDeposit: [1, inTurn(fundEntry, 'remove-entry confirm')],
  shareCsv: [1, inTurn(reaching('by-month', deposit), 'share-statement export-csv')],
  Statement: [
    1,
    inTurn(
      ledger,
      'menu menu-statement',
      oneOf('period-before period-after', 'choose-period term-(year|financialYear)'),
      'send-statement send-text statement-of statement-of-.* send-statement send-(text|csv|entries)',
    ),
  ],

  voidGame: [1, voidGame],
  redateRecord: [1, inTurn(entry('correction', voidGame), 'edit-entry entry-day save-entry')],
  recordResult: [2, result],
  'playedGames gamesCsv': [
    1,
    inTurn(reaching('share-games', indebted, 'open-history'), 'share-games export-games'),
  ],
  findGames: [1, inTurn(opened('History'), 'search with-player? period-.* share-games')],
  correctResult: [
    1,
    inTurn(
      reaching('history-game~Result', result),
      'history-game~Result correct-game result-name result-paid-.* save-correction confirm',
    ),
  ],
  deleteGame: [1, inTurn(pastGame, 'delete-game delete-with-payments? confirm')],

  savePlayer: [1, inTurn(newcomer, 'edit-player-(name|upi) save-player?')],
  'archivePlayer restorePlayer': [1, inTurn(newcomer, 'archive-player edit-player restore-player')],
  archiveAnyone: [1, inTurn(opened('Players'), 'player-row edit-player archive-player')],
  'checkMerge mergePlayers': [0.5, inTurn(newcomer, 'merge-player merge-with confirm')],
  mergeAnyone: [
    1,
    inTurn(account, 'edit-player merge-player merge-with keep-\\d share-preview confirm'),
  ],
  admitPlayers: [0.5, inTurn(opened('Players'), 'new-player-name=Jaya,Kumar confirm')],
  saveGroup: [1, newGroup],
  deleteGroup: [1, inTurn(reaching('group-row', newGroup), 'group-row delete-group confirm')],

  'Import openSheets readSheet addAfterCopy': [1, importSheet],
  'previewUndo undoImport': [
    0.5,
    inTurn(reaching('undo-import', importSheet), 'undo-import share-preview confirm'),
  ],

  Stats: [1, opened('Stats')],
  Paywall: [1, inTurn(settings, 'premium-status buy')],
  setTheme: [1, inTurn(settings, 'theme-.*')],
  setLanguage: [0.2, inTurn(settings, 'language-en')],
  setSharedLanguage: [0.5, inTurn(settings, 'shared-language shared-in-(en|app)')],
  setCurrency: [1, inTurn(settings, 'edit-currency currency save-setting')],
  Help: [0.5, inTurn(settings, 'open-help help-.*')],
  setCashBoxUpiId: [
    1,
    inTurn(inCurrency('₹', 'edit-cash-box-upi'), 'edit-cash-box-upi cash-box-upi save-setting'),
  ],
  setCashBoxPayTo: [0.5, inTurn(withoutUpi, 'edit-cash-box-pay-to cash-box-pay-to save-setting')],
  remindOfTransfer: [
    0.5,
    inTurn(withoutUpi, indebted, 'open-ledger settle-up pay-to-\\d+ payee-pay-to remind-transfer'),
  ],
  createBook: [1, newBook],
  addResults: [
    0.3,
    inTurn(previewSheet, 'import-destination import-to-new book-name done confirm confirm?'),
  ],
  moveGame: [2, inTurn(amongBooks, scoreboard, 'menu move-game move-to confirm')],
  switchInHaste: [4, switchInHaste],
  switchBook: [3, inTurn(amongBooks, books, 'book|put-away-book')],
  renameBook: [0.5, inTurn(books, 'book-menu rename-book book-name confirm')],
  putBookAway: [0.5, inTurn(books, 'book-menu bring-back|put-away')],
  exportBook: [0.5, inTurn(books, 'book-menu export-book confirm?')],
  deleteBook: [0.5, inTurn(newBook, books, 'book-menu delete-book confirm')],
  setDefaultRules: [1, inTurn(settings, 'defaults-.* rule-middle.*=50 round-to-.* save-defaults')],
  'packBooks importBackup': [1, inTurn(settings, 'backup-export confirm? backup-import confirm')],
  keepDailyCopy: [0, inTurn('!wait')],
  packCopy: [0, inTurn(settings, 'safety-copies export-safety-copy')],
  openCopy: [0.5, inTurn(settings, 'safety-copies restore-safety-copy confirm')],
  'deleteAllData removeAllCopies': [0, inTurn(settings, 'delete-all confirm', home, 'open-sample')],
};
