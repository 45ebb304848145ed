import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { filesAt, ROOT } from '../../scripts/tools';

/** Exports of src/actions that a run need not reach, and why. */
const EXEMPT = {
  transact: 'a part of other actions',
  nextStamp: 'a part of other actions',
  changesFor: 'a part of other actions',
  isEmptyBook: 'a part of other actions',
  previewable: 'makes actions',
  recording: 'makes actions',
  editing: 'makes actions',
  upgradeBook: 'needs the file of an older release, which no screen can make',
};

const EXPORT = /^export (?:const|(?:async )?function) (\w+)/gm;

/** Read from the source, so that a new action has to be reached without being listed anywhere. */
export const ACTION_MODULES = filesAt(join(ROOT, 'src', 'actions'))
  .filter((file) => !file.includes('.test.'))
  .map((file) => {
    const exports = [...readFileSync(file, 'utf8').matchAll(EXPORT)].map(([, name]) => name);
    const actions = exports.filter((name) => /^[a-z]/.test(name) && !(name in EXEMPT));
    return { file, exports, actions };
  })
  .filter(({ actions }) => actions.length > 0);

/** How many steps ended on each screen, and how often each action was accepted. */
export type Coverage = Record<string, number>;

export const nothingReached = (routes: string[]): Coverage =>
  Object.fromEntries(
    [...routes, ...ACTION_MODULES.flatMap(({ actions }) => actions)].map((name) => [name, 0]),
  );

export const neverReached = (coverage: Coverage) =>
  Object.keys(coverage).filter((name) => coverage[name] === 0);

export const describeCoverage = (coverage: Coverage) =>
  Object.entries(coverage)
    .map(([name, count]) => `${name} ${count}`)
    .join(', ');
