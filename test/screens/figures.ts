import { dayOf, LAST_DAY } from '../../src/domain/days';
import { outcomeOf } from '../../src/domain/settlement/outcome';
import { reckon, type Reckoning, sum } from './reckoning';
import { type Item, itemsAt, type View } from './view';

/** What was shown, and then each value that would be right. */
export type Comparison = [shown: unknown, ...right: unknown[]];

export const agrees = ([shown, ...right]: Comparison) => right.some((value) => value === shown);

const chosen = (view: View, prefix: string) =>
  itemsAt(view, `${prefix}-\\w+`)
    .find(({ isChecked }) => isChecked)
    ?.testID.slice(prefix.length + 1);

/** In paise. What a field refuses counts as nothing. */
function typedIn(field?: Item) {
  const digits = field?.value?.replaceAll(',', '') ?? '';
  return /^\d{1,7}(\.\d{1,2})?$/.test(digits) ? Math.round(Number(digits) * 100) : 0;
}

const typedAmount = (view: View) => typedIn(itemsAt(view, 'amount')[0]);

const playerAt = (r: Reckoning, { params }: View, seat: string) =>
  r.gameOf(params.gameId)?.playerIds[seat];

/** The stored settlement, or else what the split that is chosen on screen would pay. */
function outcomeOn(r: Reckoning, view: View) {
  const stored = r.settlementOf(view.params.gameId);
  const log = r.logOf(view.params.gameId);
  if (stored || !log.game) return stored;
  const typed = itemsAt(view, 'manual-\\d+').map((field) => [
    playerAt(r, view, field.testID.split('-')[1]),
    typedIn(field),
  ]);
  return outcomeOf(log, {
    method: chosen(view, 'split') ?? 'winner',
    winnerId: playerAt(r, view, chosen(view, 'winner')) ?? null,
    amounts: Object.fromEntries(typed),
  }).value;
}

export const nightOn = (r: Reckoning, { params }: View) =>
  r.counted().filter(({ gameId }) => r.gameOf(gameId)?.day === r.gameOf(params.gameId)?.day);

/** The book as it stood at the end of a day. */
export function asOf({ book }: Reckoning, last = LAST_DAY) {
  const upTo = (entries) => entries.filter(({ day }) => day <= last);
  return reckon({
    ...book,
    ledgerEntries: upTo(book.ledgerEntries),
    welfareEntries: upTo(book.welfareEntries),
  });
}

/** By the day that the statement names: until the next one arrives, the address is ahead of it. */
function atTheClose(r: Reckoning, view: View) {
  const [, date] = itemsAt(view, 'choose-period')[0].texts.join('').split('As of ');
  return asOf(r, dayOf(new Date(date)));
}

/** The players' rows of the preview that is open. */
export function previewOn(r: Reckoning, view: View) {
  const texts = itemsAt(view, 'balance-preview')[0]?.texts ?? [];
  return texts.flatMap((name, place) => {
    const cells = texts.slice(place + 1, place + 3);
    if (cells.filter((cell) => /^(owes|gets|settled)/.test(cell)).length < 2) return [];
    const [before, after] = cells.map(r.balanceIn);
    return [{ name, balances: r.called(name).map(r.balanceOf), before, after }];
  });
}

/** A form that edits a record shows the books as they would be without it. */
const withoutEdited = (entries, { params }: View) =>
  sum(entries.map(({ sourceId, amount }) => (sourceId === params.editId ? 0 : amount)));

function leftOfResult(view: View) {
  const sides = itemsAt(view, 'result-side-\\d+');
  const amounts = itemsAt(view, 'result-amount-\\d+').map(typedIn);
  const left = sum(amounts.map((typed, place) => (sides[place].isChecked ? -typed : typed)));
  return itemsAt(view, 'result-to-welfare')[0]?.isChecked ? 0 : left;
}

const amount = (right) => (text, r, view, place) => [r.amountsIn(text)[0], right(r, view, place)];

/** Before a split is complete, Settlement shows the pot alone, which the rules do not give. */
const ofOutcome = (right) => (text, r, view) => {
  const outcome = outcomeOn(r, view);
  return outcome && [r.amountsIn(text)[0], right(outcome)];
};

type Figure = (text: string, r: Reckoning, view: View, ...places: string[]) => Comparison | false;

/** By testID. */
const FIGURES: Record<string, Figure> = {
  'to-collect|ledger-collect': amount((r) => r.toCollect()),
  'to-pay-out|ledger-pay-out': amount((r) => r.toPayOut()),
  'welfare-balance|fund': amount((r) => r.fund()),
  'cash-in-hand': amount((r) => r.cash()),
  overspent: amount((r) => -r.fund()),
  'box-short': amount((r) => -r.cash()),
  'account|player-row': (text, r) => [r.balanceIn(text), ...r.namedIn(text).map(r.balanceOf)],
  'player-balance': (text, r, { params }) => [r.balanceIn(text), r.balanceOf(params.playerId)],
  'player-net': (text, r, { params }) =>
    /\d/.test(text) && [r.amountsIn(text)[0], r.netOf(params.playerId)],
  'player-games': (text, r, { params }) => [
    Number(text),
    r.counted().filter(({ lines }) => lines.some((l) => l.playerId === params.playerId)).length,
  ],
  'left-to-move': (text, r, view) =>
    chosen(view, 'settle') === 'everyone' && [
      r.amountsIn(text)[0],
      Math.max(r.toCollect(), r.toPayOut()),
    ],

  'closing-(toCollect|toPayOut|fund|cash)': amount((r, view, name) => atTheClose(r, view)[name]()),
  'closing-balance': (text, r, view) => [
    r.balanceIn(text),
    atTheClose(r, view).balanceOf(view.params.of),
  ],
  'working-cash': amount((r, view) => atTheClose(r, view).cash()),
  'statement-player': (text, r, view) => [
    r.balanceIn(text.split(/ (?=owes|gets|settled)/).at(-1)),
    ...r.namedIn(text).map(atTheClose(r, view).balanceOf),
  ],

  'entry-(settlement|payment|expense|adjustment|correction)'(text, r, { params }, kind) {
    const ownerId = params.playerId ?? params.of;
    const ids = ownerId ? [ownerId] : r.namedIn(text);
    const entries = r.book.ledgerEntries.filter((e) => e.kind === kind && ids.includes(e.playerId));
    const shown = r.amountsIn(text.replace(/then (owes|gets).*/, '')).at(-1);
    return [shown, ...entries.map((entry) => entry.amount)].map(Math.abs);
  },
  'welfare-(collection|deposit|withdrawal|expense|writeOff|reversal|correction)': (
    text,
    r,
    _,
    kind,
  ) => [
    r.amountsIn(text).at(-1),
    ...r.book.welfareEntries.filter((entry) => entry.kind === kind).map((entry) => entry.amount),
  ],
  blocker: (text, r) => [r.amountsIn(text)[0], ...r.book.payments.map((one) => one.amount)],
  'night-expense': (text, r) => [
    r.amountsIn(text).at(-1),
    ...r.book.expenses.map((one) => one.amount),
  ],
  correction: (text, r, { params }) => [
    r.amountsIn(text).join(),
    ...r.book.corrections
      .filter(({ gameId }) => gameId === params.gameId)
      .map((one) => [...one.differences.map((d) => -d.amount), one.welfareDifference])
      .map((amounts) => amounts.filter(Boolean).join()),
  ],

  'before-(\\d+)': (text, r, view, place) => [
    r.balanceIn(text),
    ...(previewOn(r, view)[place]?.balances ?? []),
  ],
  'import-balance-(\\d+)'(text, r, view, place) {
    const [paid, name, match] = ['paid', `name-${place}`, `match-${place}`].map(
      (part) => itemsAt(view, `import-${part}`)[0],
    );
    if (!paid?.isChecked || match.texts.join() !== 'In your book') return undefined;
    const balances = r.called(name.texts.join()).map(r.balanceOf);
    return balances.length > 0 ? [r.balanceIn(text), ...balances] : undefined;
  },
  'fund-before': amount((r) => r.fund()),
  'fund-left': amount((r, view) => Math.abs(withoutEdited(r.book.welfareEntries, view))),
  'portion-\\d+'(_, r, view) {
    const portions = itemsAt(view, 'portion-\\d+').flatMap(({ texts }) =>
      r.amountsIn(texts.join('')),
    );
    return [sum(portions), typedAmount(view)];
  },
  'advance-outcome'(text, r, view) {
    const [first] = text.split(' and ');
    const before = (id) =>
      withoutEdited(
        r.book.ledgerEntries.filter(({ playerId }) => playerId === id),
        view,
      );
    const paid = typedAmount(view);
    return [
      r.balanceIn(first),
      ...r.namedIn(first).flatMap((id) => [before(id) - paid, before(id) + paid]),
    ];
  },
  'result-left': (text, r, view) => [
    r.amountsIn(text)[0] * (/won/.test(text) ? -1 : 1),
    leftOfResult(view),
  ],

  'total-(\\d+)': (text, r, view, seat) => [
    Number(text),
    r.totalOf(view.params.gameId, playerAt(r, view, seat)),
  ],
  'cell-(\\d+)-(\\d+)': (text, r, view, round, seat) => [
    text.match(/\d+/)?.[0],
    r.logOf(view.params.gameId).rounds[round]?.scores[playerAt(r, view, seat)]?.toString(),
  ],
  'home-standing': (text, r) => [
    Number(text.match(/\d+(?=\D*$)/)),
    ...r.book.games
      .filter(({ state }) => state === 'active' || state === 'ended')
      .flatMap((game) => r.namedIn(text).map((id) => r.totalOf(game.id, id))),
  ],
  'status-(\\d+)': (text, r, view, seat) =>
    r.amountsIn(text).length > 0 && [r.amountsIn(text)[0], outcomeOn(r, view)?.lines[seat]?.net],
  'details-(\\d+)'(text, r, view, seat) {
    const [putIn] = r.amountsIn(text);
    const line = outcomeOn(r, view)?.lines[seat];
    return putIn !== undefined && line !== undefined && [putIn, line.invested];
  },

  'net-(\\d+)': amount((r, view, seat) => outcomeOn(r, view)?.lines[seat]?.net),
  'line-(\\d+)'(text, r, view, seat) {
    const line = outcomeOn(r, view)?.lines[seat];
    const total = r.totalOf(view.params.gameId, playerAt(r, view, seat));
    const pairs = [
      ...Array.from(text.matchAll(/(\d+)\u00a0(?:point|chip)/g), ([, shown]) => [
        Number(shown),
        total,
      ]),
      ...Array.from(text.matchAll(/(Invested|Payout|Rounding)[^·]*/g), ([fact, name]) => [
        r.amountsIn(fact)[0],
        line?.[name.toLowerCase()],
      ]),
    ];
    return [0, 1].map((side) => pairs.map((pair) => pair[side]).join());
  },
  roundings: (text, r, view) => [
    r.amountsIn(text.split('Welfare')[1] ?? '')[0] ?? 0,
    outcomeOn(r, view)?.welfareRounding,
  ],
  pot: ofOutcome(({ pot }) => pot),
  'welfare-amount': ofOutcome(({ welfareAmount }) => welfareAmount),
  payout: ofOutcome(({ pot, welfareAmount }) => pot - welfareAmount),
  'night-net': (text, r, view) => [
    r.amountsIn(text)[0] ?? 0,
    ...r.namedIn(text).map((id) => r.netOf(id, nightOn(r, view))),
  ],
  'night-welfare': amount((r, view) => sum(nightOn(r, view).map((s) => s.welfareAmount))),
};

const PATTERNS = Object.entries(FIGURES).map(([id, figure]) => [RegExp(`^(?:${id})$`), figure]);

/** Throws unless each figure on screen is the book's. */
export function checkFigures(view: View, r: Reckoning) {
  for (const { testID = '', texts } of view.items) {
    for (const [pattern, figure] of PATTERNS) {
      const match = pattern.exec(testID);
      const comparison = match && figure(texts.join(' '), r, view, ...match.slice(1));
      if (comparison && !agrees(comparison)) {
        const right = comparison.slice(1).join(' or ');
        throw new Error(`${testID} shows "${texts.join(' ')}", but the book gives ${right}.`);
      }
    }
  }
}

/** Throws unless the book is now what the preview in this earlier view said it would be. */
export function checkForeseen(view: View, r: Reckoning) {
  const funds = itemsAt(view, 'fund-after').map(({ texts }) => ({
    name: 'the fund',
    after: r.amountsIn(texts.join(' '))[0],
    balances: [r.fund()],
  }));
  for (const { name, after, balances } of [...previewOn(r, view), ...funds]) {
    // Undoing an import takes its new players with it.
    if (!agrees([after, ...(balances.length > 0 ? balances : [0])]))
      throw new Error(`The preview said ${after} for ${name}, but the book gives ${balances}.`);
  }
}
