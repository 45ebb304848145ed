import type { Game } from '../records/game';
import type { Group } from '../records/people';
import type { GameType, Rules } from '../records/rules';
import type { Settings } from '../records/settings';
import { standardRules } from './rules';

interface Sources {
  settings: Settings;
  group?: Group;
  lastGame?: Game;
}

/** The rules that New Game offers: the group's, else the last such game's, else the defaults. */
export function prefillRules(type: GameType, { settings, group, lastGame }: Sources): Rules {
  const penalties = settings.penalties[type];
  const groupRules = group?.rules[type];
  if (groupRules) return groupRules;
  if (!lastGame) return { ...standardRules(type), ...penalties };
  return settings.changedPenalties.includes(type)
    ? { ...lastGame.rules, ...penalties }
    : lastGame.rules;
}
