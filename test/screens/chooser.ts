import type { Dice } from '../../src/domain/sample/dice';
import type { Coverage } from './coverage';
import { ERRANDS, type Scene } from './errands';
import { textFor } from './typing';
import { controlsAt, type Item, nameOfItem } from './view';

/** After a hurried step, SQLite's answers go on waiting. */
export type Step = { isHurried?: boolean } & (
  | { gesture: keyof typeof TAPS; item: Item }
  | { gesture: 'type'; item: Item; text: string; submits: boolean }
  | { gesture: 'open'; address: string }
  | { gesture: 'back' | 'forward' | 'reload' | 'wait' | 'linger' }
);

const TAPS = { tap: 62, doubleTap: 18, tapAndWatch: 19, tapThenBack: 1 };
const WHIMS = { use: 86, back: 8, forward: 2, wait: 2, reload: 1, open: 1 };

/** Added to an errand's weight until what it is named after has been reached. */
const FAVOUR = 100;
const MOST_WHIMS = 10;
const TRIES_IN_A_ROW = 3;
/** The checks read English. */
const ANOTHER_LANGUAGE = /^(language|shared-in)-(?!en$|app$)/;

function weighted<T>(dice: Dice, choices: [T, number][]): T {
  const total = choices.reduce((sum, [, weight]) => sum + weight, 0);
  let left = (total * dice.between(0, 999_999)) / 1e6;
  return choices.find(([, weight]) => (left -= weight) < 0)![0];
}

/**
 * The steps of a run, without end: errands, with whims between and within them. One that `steers`
 * first runs the errand for each thing that is unreached, in their order.
 */
export function* chooseSteps(scene: Scene, coverage: Coverage, steers: boolean): Generator<Step> {
  const { dice } = scene;
  const addresses = new Set<string>();
  const uses = new Map<string, number>();
  const kindOf = (item: Item) => `${scene.view.route} ${nameOfItem(item).replace(/\d+/g, '')}`;
  const novelty = (name: string) => 1 / (1 + (uses.get(name) ?? 0));

  function used(name: string) {
    uses.set(name, (uses.get(name) ?? 0) + 1);
    return name;
  }

  function stepOn(item: Item, isWhim: boolean, text?: string): Step {
    addresses.add(scene.view.address);
    used(kindOf(item));
    if (item.role !== 'textbox') return { gesture: weighted(dice, Object.entries(TAPS)), item };
    const submits = isWhim ? dice.chance(40) : /^(new-)?player-name/.test(item.testID);
    return { gesture: 'type', item, text: text ?? textFor(item, dice, isWhim ? 30 : 0), submits };
  }

  function whim(): Step {
    if (scene.view.isWaiting) return { gesture: 'linger' };
    const gesture = weighted(dice, Object.entries(WHIMS));
    if (gesture === 'open') return { gesture, address: dice.pick(['/nowhere', ...addresses]) };
    if (gesture !== 'use') return { gesture };
    // The rows of a list count as one control, and the less one has been used the likelier it is.
    const controls = scene.view.items.filter(
      ({ isInReach, testID = '' }) => isInReach && !ANOTHER_LANGUAGE.test(testID),
    );
    const kinds = [...new Set(controls.map(kindOf))];
    const kind = weighted(
      dice,
      kinds.map((one) => [one, novelty(one)]),
    );
    return stepOn(dice.pick(controls.filter((item) => kindOf(item) === kind)), true);
  }

  function stepFor(wish: string): Step | undefined {
    if (wish.startsWith('^')) {
      const step = stepFor(wish.slice(1));
      return step && { ...step, gesture: 'tap', isHurried: true };
    }
    if (wish.startsWith('!')) return { gesture: wish.slice(1) };
    if (wish.startsWith('/')) return { gesture: 'open', address: wish };
    const [target, text] = wish.replace(/\?$/, '').split('=');
    const found = controlsAt(scene.view, target);
    return found.length > 0 ? stepOn(dice.pick(found), false, text) : undefined;
  }

  function* run(name: string, percentWhims: number) {
    const [, errand] = ERRANDS[used(name)];
    for (const wishes of errand(scene)) {
      for (const wish of wishes.split(' ')) {
        if (dice.chance(percentWhims)) yield whim();
        let step;
        while (!(step = stepFor(wish)) && scene.view.isWaiting)
          yield { gesture: 'linger', isHurried: true };
        if (step) yield step;
        else if (!wish.endsWith('?')) return;
      }
    }
  }

  const isWanted = (name: string) => name.split(' ').some((goal) => coverage[goal] === 0);
  const turnsOf = (name: string) => Math.floor((uses.get(name) ?? 0) / TRIES_IN_A_ROW);
  const nextWanted = () =>
    Object.keys(ERRANDS)
      .filter(isWanted)
      .sort((a, b) => turnsOf(a) - turnsOf(b))[0];

  for (let name; steers && (name = nextWanted());) {
    // A second try starts from Home, clear of whatever stopped the first.
    if (uses.has(name)) yield { gesture: 'open', address: '/' };
    yield* run(name, 0);
  }
  for (;;) {
    const errands = Object.entries(ERRANDS).map(([name, [weight]]) => [
      name,
      weight + (isWanted(name) ? FAVOUR * novelty(name) : 0),
    ]);
    yield* run(weighted(dice, errands), 2);
    if (dice.chance(50)) continue;
    for (let left = dice.between(1, MOST_WHIMS); left > 0; left--) yield whim();
  }
}
