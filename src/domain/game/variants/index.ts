import type { Game } from '../../records/game';
import { GAME_TYPES, type GameType } from '../../records/rules';
import { deals } from './deals';
import { points } from './points';
import { pool } from './pool';
import { single } from './single';
import type { HouseRule, Liberty, Variant } from './variant';

const VARIANTS: Record<GameType, Variant> = {
  pool101: pool({ limit: 101 }),
  pool201: pool({ limit: 201, dropPenalty: 25, middleDropPenalty: 50 }),
  pool51: pool({ limit: 51, dropPenalty: 10, middleDropPenalty: 20 }),
  points,
  deals,
  single,
};

export const variantOf = (type: GameType): Variant => VARIANTS[type];

export const hasHouseRule = (type: GameType, rule: HouseRule): boolean =>
  VARIANTS[type].houseRules.includes(rule);

/** The types that a game can change to: those that differ only in their limit. */
export const typesLike = (type: GameType): GameType[] =>
  hasHouseRule(type, 'limit') ? GAME_TYPES.filter((other) => hasHouseRule(other, 'limit')) : [type];

export const allows = ({ type, rules }: Pick<Game, 'type' | 'rules'>, liberty: Liberty): boolean =>
  VARIANTS[type].liberties(rules).includes(liberty);
