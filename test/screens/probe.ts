// The part of the simulator that runs beside the app: in the page, or in Jest's sandbox.
import { dice } from '../../src/domain/sample/dice';

export type Happening =
  | { kind: 'opened'; file: string }
  | { kind: 'executed'; file: string; script: string }
  | { kind: 'started' | 'accepted'; action: string }
  | { kind: 'shared' | 'threw'; text: string };

/** How far the app may run before it is looked at. */
export interface Pause {
  ms: number;
  /** How many times SQLite's waiting answers are handed over. */
  answers: number;
}

interface Host {
  /** Calls `work`, and resolves after one task of the real event loop. */
  turn(work: () => void): Promise<void>;
  advanceClock(ms: number): void;
  countTimers(): number;
}

/** A Friday evening in India. */
export const FIRST_MOMENT = Date.UTC(2026, 4, 1, 14);

const FRAME_MS = 16;
const QUIET_TURNS = 2;

/**
 * The app's clock stands still and SQLite's answers wait, until `run` lets them go on. So a step can
 * land between any two answers, and lands there again when its seed is replayed.
 */
export class Probe {
  private happenings: Happening[] = [];
  private answers: (() => void)[] = [];
  private underWay = new Set<Promise<unknown>>();
  private actionsRunning = 0;
  private hasStirred = false;

  constructor(private readonly host: Host) {}

  note = (happening: Happening) => void this.happenings.push(happening);

  /** The app has asked for another task. */
  stir = () => void (this.hasStirred = true);

  holdAnswer = (handOver: () => void) => void this.answers.push(handOver);

  /** Work in real time, which must end before anything else is let go. */
  waitFor(work: Promise<unknown>) {
    const ended = Promise.allSettled([work]).then(() => this.underWay.delete(ended));
    this.underWay.add(ended);
  }

  /** A module's exports, with each of these actions reporting its calls. */
  watchActions(exports: object, actions: string[]) {
    const watched = { __esModule: true, ...exports };
    for (const action of actions) {
      const followed = (...input) => this.follow(action, exports[action](...input));
      // An action that can be previewed carries its decision.
      watched[action] = Object.assign(followed, exports[action]);
    }
    return watched;
  }

  private follow(action: string, outcome) {
    // Only the rules give a Result at once. A bundle does not tell their module from its namesake.
    if (outcome?.ok !== undefined) return outcome;
    this.note({ kind: 'started', action });
    this.actionsRunning += 1;
    void Promise.allSettled([outcome]).then(([{ status, value, reason }]) => {
      this.actionsRunning -= 1;
      // A screen would show this as a failing disk, which no run has.
      if (reason?.name === 'StorageError') this.note({ kind: 'threw', text: reason.stack });
      if (status === 'fulfilled' && value?.ok !== false) this.note({ kind: 'accepted', action });
    });
    return outcome;
  }

  /** Never resolves if the app never comes to rest. Each driver has a limit in real time. */
  async run({ ms, answers }: Pause) {
    for (const wait of ms > 0 ? [0, FRAME_MS, ms, FRAME_MS] : [0]) {
      if (wait > 0) await this.host.turn(() => this.host.advanceClock(wait));
      await this.comeToRest();
      for (; answers > 0 && this.isWaiting(); answers -= 1) {
        await this.host.turn(() => this.answers.splice(0).forEach((handOver) => handOver()));
        await this.comeToRest();
      }
    }
  }

  private async comeToRest() {
    const { turn, advanceClock, countTimers } = this.host;
    for (let quiet = 0; quiet < QUIET_TURNS;) {
      await Promise.all(this.underWay);
      this.hasStirred = false;
      await turn(() => {
        const timers = countTimers();
        advanceClock(0);
        if (countTimers() !== timers) this.stir();
      });
      const isWorking = this.actionsRunning > 0 && !this.isWaiting();
      quiet = this.hasStirred || isWorking || this.underWay.size > 0 ? 0 : quiet + 1;
    }
  }

  isWaiting = () => this.answers.length > 0;

  /** What has happened since the last report. */
  report = () => ({ happenings: this.happenings.splice(0), isWaiting: this.isWaiting() });
}

/** In place of `crypto.getRandomValues`, so that a replay mints the same ids. */
export function seededBytes(seed: number) {
  const { between } = dice(seed);
  return (bytes: Uint8Array) => {
    bytes.set(bytes.map(() => between(0, 255)));
    return bytes;
  };
}
