import { audit } from '../../src/domain/audit/audit';
import type { Book } from '../../src/domain/records/collections';
import { dice } from '../../src/domain/sample/dice';
import { checkBooks, fileOn, withoutBook } from './books';
import { chooseSteps, type Step } from './chooser';
import { type Coverage, neverReached, nothingReached } from './coverage';
import { checkFigures, checkForeseen } from './figures';
import { checkMessage, SHARE_BUTTONS } from './messages';
import { Mirror } from './mirror';
import type { Happening, Pause } from './probe';
import { reckon } from './reckoning';
import { controlsAt, type Item, itemsAt, nameOfItem, placeOf, type View } from './view';

export interface Driver {
  /** The soak's option that counts this driver's steps. */
  option: string;
  routes(): Promise<string[]>;
  /** Starts the app afresh on the same data: at an address, or else where it was. */
  open(address?: string): Promise<void>;
  tap(item: Item): Promise<void>;
  /** Taps the same spot. A driver with no layout takes `beneath` to be there. */
  tapAgain(beneath: Item): Promise<void>;
  type(item: Item, text: string, submits: boolean): Promise<void>;
  back(): Promise<void>;
  forward?(): Promise<void>;
  lookAfter(pause: Pause): Promise<View & { happenings: Happening[]; isWaiting: boolean }>;
  /** From the app's own file. */
  readBook(): Promise<Book>;
}

/** In real time. Generous, since Jest compiles a module during the step that first needs it. */
export const FROZEN_AFTER_MS = 120_000;
export const FROZEN = 'The app has stopped answering.';

/** Long enough that the next tap is not the second of a double tap. */
const BETWEEN_STEPS_MS = 600;
const ALL = Number.MAX_SAFE_INTEGER;
const HOUR_MS = 3_600_000;
const STEPS_REPORTED = 25;

/** A pad's keys and a tick are meant to repeat, and these follow from what they change. */
const REPEATABLE = ['saveDraft', 'preview', 'checkMerge', 'keepPlan'];
/** The actions that a preview's button runs. */
const PREVIEWED =
  /^(edit.*|removeRecord|saveCorrection|correctResult|(void|delete)Game|mergePlayers|undoImport)$/;

class Simulation {
  view: Awaited<ReturnType<Driver['lookAfter']>>;
  coverage: Coverage = {};
  readonly dice;
  readonly mirror = new Mirror();
  /** What showed as a write landed. It may stay until the app says that the write is done. */
  private unacknowledged?: string;
  private tapped?: { name: string; view: View };

  constructor(
    private readonly driver: Driver,
    seed: number,
    private readonly log: (words: string) => void,
  ) {
    this.dice = dice(seed);
  }

  async take(step: Step) {
    await this[step.gesture](step);
    if (step.isHurried) return this.look({ ms: BETWEEN_STEPS_MS, answers: 0 });
    await this.look({ ms: BETWEEN_STEPS_MS, answers: ALL });
    checkBooks(this.view, this.mirror);
    if (this.inReach('.*').length === 0) throw new Error('Nothing on screen can be tapped.');
    this.reach(this.view.route);
  }

  open = ({ address }) => this.driver.open(address);
  reload = () => this.driver.open();
  forward = () => this.driver.forward?.();
  type = ({ item, text, submits }) => this.driver.type(item, text, submits);
  linger = () => this.look({ ms: 1, answers: 1 });
  wait = () => this.look({ ms: this.dice.pick([10_000, HOUR_MS, 20 * HOUR_MS]), answers: ALL });

  async back() {
    await this.driver.back();
    await this.look({ ms: 1, answers: 0 });
  }

  tap({ item }) {
    this.tapped = { name: nameOfItem(item), view: this.view };
    return this.driver.tap(item);
  }

  async tapThenBack(step) {
    await this.tap(step);
    await this.look({ ms: 1, answers: this.dice.between(0, 3) });
    await this.back();
  }

  /** Looks after each of SQLite's answers, and may share as soon as a save is acknowledged. */
  async tapAndWatch(step) {
    let wouldShare = this.dice.chance(50);
    await this.tap(step);
    await this.look({ ms: BETWEEN_STEPS_MS, answers: 0 });
    while (this.view.isWaiting) {
      const wasSaving = this.unacknowledged;
      await this.look({ ms: 1, answers: 1 });
      const buttons = this.inReach(SHARE_BUTTONS);
      if (wouldShare && wasSaving && !this.unacknowledged && buttons.length > 0) {
        wouldShare = false;
        await this.tap({ item: this.dice.pick(buttons) });
        this.log(`and at once ${this.tapped.name}`);
      }
    }
  }

  /** SQLite and the clock are held round the second tap, so whatever then happens is its doing. */
  async doubleTap({ item }) {
    const { between, pick } = this.dice;
    const first = placeOf(this.view);
    await this.tap({ item });
    await this.look({ ms: between(20, 250), answers: pick([0, between(1, 8), ALL, ALL]) });

    const [before, controls] = [placeOf(this.view), this.inReach('.*')];
    if (controls.length === 0) return;
    const same = before === first && controls.find((one) => nameOfItem(one) === nameOfItem(item));
    await this.driver.tapAgain(same || pick(controls));
    const { happenings, ...view } = await this.driver.lookAfter({ ms: 0, answers: 0 });
    const deed = happenings.find(({ action }) => action && !REPEATABLE.includes(action));
    if (deed) throw new Error(`The second tap of a double tap ran ${deed.action}.`);
    if (placeOf(view) !== before) {
      throw new Error(`The second tap of a double tap led from ${before} to ${placeOf(view)}.`);
    }
    happenings.forEach((happening) => this.follow(happening));
  }

  private async look(pause: Pause) {
    const before = this.view && this.acknowledgement();
    this.view = await this.driver.lookAfter(pause);
    const { happenings, isWaiting } = this.view;
    happenings.forEach((happening) => this.follow(happening));

    const [crash] = itemsAt(this.view, 'crash|storage-(damaged|failed|unavailable|invalid|gone)');
    if (crash) throw new Error(`The app shows ${crash.testID}: ${crash.texts.join(' ')}`);

    if (happenings.some(({ kind }) => kind === 'executed')) this.unacknowledged = before;
    if (!isWaiting || this.unacknowledged !== this.acknowledgement())
      this.unacknowledged = undefined;
    if (!this.unacknowledged) checkFigures(this.view, this.reckoning());
  }

  /** The app says that a save is done by moving on, or in a toast. */
  private acknowledgement = () => `${placeOf(this.view)} ${itemsAt(this.view, 'toast')[0]?.texts}`;

  private follow({ kind, file, script, action, text }: Happening) {
    if (kind === 'threw') throw new Error(`The app threw or logged an error: ${text}`);
    if (kind === 'opened') this.mirror.open(file);
    if (kind === 'executed') this.mirror.execute(file, script);
    if (kind === 'accepted') this.reach(action);
    if (kind === 'accepted' && PREVIEWED.test(action))
      checkForeseen(this.tapped.view, this.reckoning());
    if (kind === 'shared')
      checkMessage(
        this.tapped.name,
        withoutBook(text, this.tapped.view),
        this.tapped.view,
        this.reckoning(),
      );
  }

  private reckoning = () => reckon(this.mirror.bookIn(fileOn(this.view, this.mirror)));

  private inReach = (pattern: string) => controlsAt(this.view, pattern);

  private reach(name: string) {
    this.coverage[name] = (this.coverage[name] ?? 0) + 1;
  }
}

const describeStep = ({ gesture, item, text, submits, address }: Step) =>
  [gesture, item && nameOfItem(item), JSON.stringify(text), submits && 'and Enter', address]
    .filter(Boolean)
    .join(' ');

export interface Run {
  seed: number;
  steps: number;
  /** With this, it makes straight for each screen and action, and may take this many steps. */
  mostSteps?: number;
  /** Told before each step what to report should it never end. */
  onStep?: (report: string) => void;
}

/** The run of `npm test`. */
export const SHORT_RUN = { seed: 1, steps: 300, mostSteps: 2000 };

/** Uses the app from an empty book, and throws at the first fault with the way to replay it. */
export async function simulateScreens(driver: Driver, run: Run): Promise<Coverage> {
  const { seed, steps, mostSteps = steps, onStep } = run;
  const trail: string[] = [];
  const simulation = new Simulation(driver, seed, (words) =>
    trail.push(`${trail.pop()}, ${words}`),
  );
  const report = (fault: string) =>
    [
      `Seed ${seed}, step ${trail.length}: ${fault}`,
      ...trail.slice(-STEPS_REPORTED),
      `Replay: npm run soak -- --seed ${seed} --${driver.option} ${Math.max(trail.length, 1)}`,
    ].join('\n');

  try {
    await simulation.take({ gesture: 'open', address: '/' });
    const coverage = { ...nothingReached(await driver.routes()), ...simulation.coverage };
    simulation.coverage = coverage;
    for (const step of chooseSteps(simulation, coverage, mostSteps > steps)) {
      if (trail.length >= (neverReached(coverage).length > 0 ? mostSteps : steps)) break;
      trail.push(`  ${trail.length + 1}. ${placeOf(simulation.view)}: ${describeStep(step)}`);
      onStep?.(report(FROZEN));
      await simulation.take(step);
    }
    await simulation.take({ gesture: 'linger' });
    const { mirror } = simulation;
    const books = mirror.device().books.map(({ file }) => mirror.bookIn(file));
    const problem = [await driver.readBook(), ...books].map((book) => audit(book)).find(Boolean);
    if (problem) throw new Error(`A book fails its audit: ${JSON.stringify(problem)}`);
    return coverage;
  } catch (cause) {
    throw new Error(report(cause.message), { cause });
  }
}
