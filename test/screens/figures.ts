import { nightsOf } from '../../src/domain/night';
import { outcomeOf } from '../../src/domain/settlement/outcome';
import { type Reckoning, sum } from './reckoning';
import { itemsAt, type View } from './view';

/** What was shown, and then each value that would be right. */
export type Comparison = [shown: unknown, ...right: unknown[]];

export const agrees = ([shown, ...right]: Comparison) => right.some((value) => value === shown);

const chosen = (view: View, prefix: string) =>
  itemsAt(view, `${prefix}-\\w+`)
    .find(({ isChecked }) => isChecked)
    ?.testID.slice(prefix.length + 1);

const playerAt = (r: Reckoning, { params }: View, seat: string) =>
  r.logOf(params.gameId).game?.playerIds[seat];

/** The stored settlement, or else what the split that is chosen on screen would pay. */
function outcomeOn(r: Reckoning, view: View) {
  const stored = r.settlementOf(view.params.gameId);
  const log = r.logOf(view.params.gameId);
  if (stored || !log.game) return stored;
  const typed = itemsAt(view, 'manual-\\d+').map(({ testID, value }) => [
    playerAt(r, view, testID.split('-')[1]),
    Math.round(Number(value.replaceAll(',', '')) * 100),
  ]);
  return outcomeOf(log, {
    method: chosen(view, 'split') ?? 'winner',
    winnerId: playerAt(r, view, chosen(view, 'winner')) ?? null,
    amounts: Object.fromEntries(typed),
  }).value;
}

export function nightOn({ book }: Reckoning, { params }: View) {
  const night = nightsOf(book.games).find((games) => games.some(({ id }) => id === params.gameId));
  return book.settlements.filter(({ gameId }) => night?.some(({ id }) => id === gameId));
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
  'account|player-row': (text, r) => [r.balanceIn(text), ...r.namedIn(text).map(r.balanceOf)],
  'player-balance': (text, r, { params }) => [r.balanceIn(text), r.balanceOf(params.playerId)],
  'player-net': (text, r, { params }) =>
    /\d/.test(text) && [r.amountsIn(text)[0], r.netOf(params.playerId)],
  'left-to-move': (text, r, view) =>
    chosen(view, 'settle') === 'everyone' && [
      r.amountsIn(text)[0],
      Math.max(r.toCollect(), r.toPayOut()),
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

  'net-(\\d+)': amount((r, view, seat) => outcomeOn(r, view)?.lines[seat]?.net),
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
