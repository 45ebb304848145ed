import { AppState } from 'react-native';

import { contextAtom, store } from '../session/book';
import { isSampleAtom } from '../session/sample';
import { loadBackups } from './jobs';
import { jobAtom, turnEvery } from './running';

const QUIET_MS = 5000;
/** Half a frame, so that a touch is heard before its finger lifts. */
const TURN_EVERY_MS = 8;

let isWatching = false;
let waiting: ReturnType<typeof setTimeout> | undefined;
/** The attempt under way, which goes on only for as long as it is named here. */
let attempt: object | undefined;

async function copyIfDue() {
  const context = store.get(contextAtom);
  if (!context || attempt || store.get(isSampleAtom) || store.get(jobAtom)) return;
  const mine = (attempt = {});
  const takeTurns = turnEvery(TURN_EVERY_MS);
  async function progress() {
    await takeTurns();
    if (attempt !== mine) throw new Error('The daily copy gave way');
  }
  try {
    await (await loadBackups()).keepDailyCopy(context, progress);
  } catch {
    // Nobody waits for this copy, and the next quiet spell tries again.
  }
}

/** Stops a daily copy that is being made, and puts the next try off until all is quiet again. */
export function noteActivity(): void {
  attempt = undefined;
  clearTimeout(waiting);
  if (isWatching) waiting = setTimeout(copyIfDue, QUIET_MS);
}

/** Makes the day's safety copy when the scorekeeper pauses or leaves, so that no tap waits for it. */
export function keepDailyCopies(): void {
  isWatching = true;
  let stopFollowing: (() => void) | undefined;
  store.sub(contextAtom, () => {
    stopFollowing?.();
    stopFollowing = store.get(contextAtom)?.db.onCommit(noteActivity);
    noteActivity();
  });
  store.sub(jobAtom, noteActivity);
  AppState.addEventListener('change', (state) => {
    noteActivity();
    if (state === 'background') void copyIfDue();
  });
}
