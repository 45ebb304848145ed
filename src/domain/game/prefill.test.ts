import { rulesOf } from '../../../test/play';
import { DEFAULT_SETTINGS } from '../records/settings';
import { prefillRules } from './prefill';

const lastGame = { rules: rulesOf('pool101', { buyIn: 50_00, dropPenalty: 15 }) };
const group = { rules: { pool101: rulesOf('pool101', { buyIn: 200_00, dropPenalty: 10 }) } };
const changed = { ...DEFAULT_SETTINGS, changedPenalties: ['pool101'] };

test.each([
  ['Settings', { settings: DEFAULT_SETTINGS }, [0, 20]],
  ['the last game', { settings: DEFAULT_SETTINGS, lastGame, group: { rules: {} } }, [50_00, 15]],
  ['the last game with penalties since changed', { settings: changed, lastGame }, [50_00, 20]],
  ['the group', { settings: changed, lastGame, group }, [200_00, 10]],
])('New Game is prefilled from %s', (_, sources, expected) => {
  const { buyIn, dropPenalty } = prefillRules('pool101', sources);
  expect([buyIn, dropPenalty]).toEqual(expected);
});
