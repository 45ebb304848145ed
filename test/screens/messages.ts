import { agrees, type Comparison, nightOn } from './figures';
import { type Reckoning, sum } from './reckoning';
import type { View } from './view';

/** The lines of the form "Name: figure". */
const tallies = (text: string, r: Reckoning) =>
  text
    .split('\n')
    .map((line) => line.split(': '))
    .filter(([who, figure]) => figure && r.book.players.some(({ name }) => name === who))
    .map(([who, figure]) => ({ ids: r.namedIn(who), figure }));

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

/** By the testID of the button that shares. */
const MESSAGES: Record<string, (text: string, r: Reckoning, view: View) => Comparison[]> = {
  remind: (text, r, { params }) => [[r.amountsIn(text)[0], r.balanceOf(params.playerId)]],
  'share-dues'(text, r) {
    const lines = text.split('\n').filter((line) => r.amountsIn(line).length > 0);
    return [
      [sum(r.amountsIn(text)), r.toCollect() + r.toPayOut()],
      ...lines.map((line) => [r.balanceIn(line), ...r.namedIn(line).map(r.balanceOf)]),
    ];
  },
  'share-statement'(text, r, { params }) {
    const [heading] = text.split('\n\n');
    if (params.playerId) return [[r.balanceIn(heading), r.balanceOf(params.playerId)]];
    return [[r.amountsIn(heading).join(), [r.fund(), Math.abs(r.cash())].join()]];
  },
  'share-transfers'(text, r, { items }) {
    const ticks = items.filter(({ role }) => role === 'checkbox');
    const present = ticks.filter(({ isChecked }) => isChecked).flatMap(({ texts }) => texts);
    const ids = ticks.length > 0 ? r.namedIn(present.join()) : r.book.players.map(({ id }) => id);
    const side = (sign: number) => sum(ids.map((id) => Math.max(0, sign * r.balanceOf(id))));
    // The cash box makes up the difference between the two sides.
    return [[sum(r.amountsIn(text)), Math.max(side(1), side(-1))]];
  },
  'share-standings': totals,
  'share-result'(text, r, view) {
    const settlement = r.settlementOf(view.params.gameId);
    return settlement?.pot ? nets(text, r, [settlement]) : totals(text, r, view);
  },
  'share-night': (text, r, view) => nets(text, r, nightOn(r, view)),
  'share-games'(text, r) {
    const pots = r.book.settlements.map(({ pot }) => pot).filter(Boolean);
    const listed = r.amountsIn(text.match(/^•.*/gm)?.join('\n') ?? '');
    const isEveryGame = listed.length === pots.length;
    return [
      ...listed.map((pot) => [pot, ...pots]),
      ...(isEveryGame ? nets(text, r, r.book.settlements) : []),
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
