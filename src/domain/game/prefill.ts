import type { Game } from '../records/game';
import type { Group } from '../records/people';
import type { GameType, Rules } from '../records/rules';
import { withoutStake, type Settings } from '../records/settings';
import { sameRules, standardRules } from './rules';

type Defaults = Pick<Settings, 'defaults'>;

/** The rules that Settings shows for a type, with no stake. */
export const defaultRules = (type: GameType, { defaults }: Defaults): Rules => ({
  ...standardRules(type),
  ...defaults[type],
});

/** Whether Settings has these penalties and house rules. The stake is no part of a default. */
export function areDefaults(type: GameType, rules: Rules, settings: Defaults): boolean {
  const usual = defaultRules(type, settings);
  return sameRules(usual, { ...usual, ...withoutStake(rules) });
}

export const withDefaults = (settings: Settings, type: GameType, rules: Rules): Settings => ({
  ...settings,
  defaults: { ...settings.defaults, [type]: withoutStake(rules) },
});

interface Sources {
  settings: Defaults;
  group?: Group;
  lastGame?: Game;
}

/** What New Game offers: all that the group last played by, else Settings' rules at the last stake. */
export const prefillRules = (type: GameType, { settings, group, lastGame }: Sources): Rules =>
  group?.rules[type] ?? {
    ...(lastGame?.rules ?? standardRules(type)),
    ...withoutStake(defaultRules(type, settings)),
  };
