import { agrees, asOf, type Comparison, nightOn, previewOn } from './figures';
import { type Reckoning, sum } from './reckoning';
import { itemsAt, type View } from './view';

/** The lines of the form "Name: figure". */
const tallies = (text: string, r: Reckoning) =>
  text
    .split('\n')
    .map((line) => line.split(': '))
    .map(([who, figure]) => ({ ids: r.called(who), figure }))
    .filter(({ ids, figure }) => figure && ids.length > 0);

const nets = (text: string, r: Reckoning, settlements): Comparison[] =>
  tallies(text, r).map(({ ids, figure }) => [
    r.amountsIn(figure)[0] ?? 0,
    ...ids.map((id) => r.netOf(id, settlements)),
  ]);

const totals = (text: string, r: Reckoning, { params }: View): Comparison[] =>
  tallies(text, r).map(({ ids, figure }) => [
    parseInt(figure),
    ...ids.map((id) => r.totalOf(params.gameId, id)),
  ]);

/** A statement's first paragraph says where its player, the fund or the whole book stands. */
function standingIn(text: string, r: Reckoning, of = 'book'): Comparison[] {
  const heading = text
    .split('\n\n')
    .find((part) => /\*(Rummy statement|Welfare fund)\*/.test(part));
  const sums = { book: [r.toCollect(), r.toPayOut()], fund: [r.fund(), r.cash()] }[of];
  if (!sums) return [[r.balanceIn(heading), r.balanceOf(of)]];
  return [[r.amountsIn(heading).join(), sums.map(Math.abs).join()]];
}

/** By the testID of the button that shares. */
const MESSAGES: Record<string, (text: string, r: Reckoning, view: View) => Comparison[]> = {
  remind: (text, r, { params }) => [[r.amountsIn(text)[0], r.balanceOf(params.playerId)]],
  'remind-transfer': (text, r, view) => [
    [
      r.amountsIn(text)[0],
      ...itemsAt(view, 'transfer-\\d+').flatMap(({ texts }) => r.amountsIn(texts.join(' '))),
    ],
  ],
  'share-dues'(text, r) {
    const lines = text.split('\n').filter((line) => r.amountsIn(line).length > 0);
    return [
      [sum(r.amountsIn(text)), r.toCollect() + r.toPayOut()],
      ...lines.map((line) => [r.balanceIn(line), ...r.namedIn(line).map(r.balanceOf)]),
    ];
  },
  'share-statement': (text, r, { params }) => standingIn(text, r, params.playerId ?? 'fund'),
  'send-text': (text, r, view) => standingIn(text, asOf(r, view.params.to), view.params.of),
  'share-transfers'(text, r, { items }) {
    const ticks = items.filter(({ role }) => role === 'checkbox');
    const present = ticks
      .filter(({ isChecked }) => isChecked)
      .map(({ texts }) => texts.flatMap(r.called));
    // A name does not say which of two namesakes is ticked.
    if (present.some((namesakes) => namesakes.length > 1)) return [];
    const ids = ticks.length > 0 ? present.flat() : r.book.players.map(({ id }) => id);
    const side = (sign: number) => sum(ids.map((id) => Math.max(0, sign * r.balanceOf(id))));
    // The cash box makes up the difference between the two sides.
    return [[sum(r.amountsIn(text)), Math.max(side(1), side(-1))]];
  },
  'share-preview'(text, r, view) {
    const shared = Array.from(text.matchAll(/^• (.*): (.*) → (.*)$/gm), ([, name, ...cells]) => [
      name,
      ...cells.map(r.balanceIn),
    ]);
    const moved = previewOn(r, view).filter(({ before, after }) => before !== after);
    return [[shared.join(), moved.map(({ name, before, after }) => [name, before, after]).join()]];
  },
  'share-standings': totals,
  'share-result'(text, r, view) {
    const settlement = r.settlementOf(view.params.gameId);
    return settlement?.pot ? nets(text, r, [settlement]) : totals(text, r, view);
  },
  'share-night': (text, r, view) => nets(text, r, nightOn(r, view)),
  'share-games'(text, r) {
    const pots = r.counted().map(({ pot }) => pot);
    const games = text.match(/^•.*/gm) ?? [];
    const listed = r.amountsIn(games.join('\n'));
    const isEveryGame =
      games.length === r.book.games.filter(({ state }) => /settled|abandoned/.test(state)).length;
    return [
      ...listed.map((pot) => [pot, ...pots]),
      ...(isEveryGame ? nets(text, r, r.counted()) : []),
    ];
  },
};

export const SHARE_BUTTONS = Object.keys(MESSAGES).join('|');

/** Throws unless the amounts in what this button shared are the book's. */
export function checkMessage(testID: string, text: string, view: View, r: Reckoning) {
  if (!MESSAGES[testID]) throw new Error(`Nothing in messages.ts checks what ${testID} shares.`);
  const [shown, ...right] = MESSAGES[testID](text, r, view).find((one) => !agrees(one)) ?? [];
  if (shown !== undefined || right.length > 0) {
    throw new Error(
      `${testID} shared ${shown}, but the book gives ${right.join(' or ')}:\n${text}`,
    );
  }
}
