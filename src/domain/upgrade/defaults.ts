import * as v from 'valibot';

import { sameRules, standardRules } from '../game/rules';
import { TimeSchema } from '../records/fields';
import type { Fields, RawPart } from '../records/parts';
import { GameTypeSchema, PenaltiesSchema, RulesSchema, type GameType } from '../records/rules';
import { DEFAULT_SETTINGS, withoutStake } from '../records/settings';

// In format 1, New Game took its rules from the last game. Now they come from Settings.

const OldGameSchema = v.object({
  type: GameTypeSchema,
  startedAt: TimeSchema,
  rules: v.partial(RulesSchema),
});

const OldSettingsSchema = v.object({
  penalties: v.record(GameTypeSchema, PenaltiesSchema),
  /** Types whose penalties were changed after their last game began, and so overrode it. */
  changedPenalties: v.array(GameTypeSchema),
});

type LastGames = Map<GameType, v.InferOutput<typeof OldGameSchema>>;

/** A faulty game is passed over, so that the checks name it and not the settings. */
export async function lastGamesIn(parts: AsyncIterable<RawPart>): Promise<LastGames> {
  const lastGames: LastGames = new Map();
  for await (const { games } of parts) {
    for (const record of games) {
      const { success, output: game } = v.safeParse(OldGameSchema, record);
      if (!success) continue;
      const last = lastGames.get(game.type);
      if (!last || game.startedAt >= last.startedAt) lastGames.set(game.type, game);
    }
  }
  return lastGames;
}

/** Null if the settings are faulty, for the checks to refuse. */
function offeredRules(settings: Fields, lastGames: LastGames): Fields | null {
  if (!v.is(OldSettingsSchema, settings)) return null;
  const { penalties, changedPenalties } = settings;
  const offered: Fields = {};
  for (const type of GameTypeSchema.options) {
    const [standard, last, own] = [standardRules(type), lastGames.get(type), penalties[type]];
    const isChanged = changedPenalties.includes(type);
    const rules = { ...standard, ...own, ...last?.rules, ...(isChanged && own) };
    if (last || isChanged || !sameRules(standard, rules)) offered[type] = withoutStake(rules);
  }
  return offered;
}

const NEVER_SAVED = { ...DEFAULT_SETTINGS, penalties: {}, changedPenalties: [] };

/** Gives the first part's settings, for each type in use, the rules that New Game would have offered. */
export function withOfferedRules(part: RawPart, lastGames: LastGames): RawPart {
  const stored: Fields[] = part.settings.length > 0 ? part.settings : [NEVER_SAVED];
  return {
    ...part,
    settings: stored.map(({ theme, penalties, changedPenalties, ...settings }) => ({
      ...settings,
      cashBoxPayTo: null,
      language: null,
      defaults: offeredRules({ penalties, changedPenalties }, lastGames),
    })),
  };
}
