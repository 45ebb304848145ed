import type { RulesRefusal } from '../../domain/game/refusal';
import { checkRules } from '../../domain/game/rules';
import { hasHouseRule, variantOf } from '../../domain/game/variants';
import { parseWelfarePercent, parseWholeNumber } from '../../domain/input/numbers';
import { LIMITS } from '../../domain/limits';
import { toDecimalText } from '../../domain/money/format';
import { StakeSchema, type GameType, type Rules } from '../../domain/records/rules';
import type { Refusal } from '../../domain/refusal';
import { accept, refuse, type Result } from '../../domain/result';
import type { Money } from '../../state/queries/settings';
import { settlementMethodName } from '../../text/settlement';

type TypedField =
  | 'buyIn'
  | 'pointValue'
  | 'welfareValue'
  | 'limit'
  | 'deals'
  | 'dropPenalty'
  | 'middleDropPenalty'
  | 'maxCount'
  | 'maxReentries';

/** The rules with their numbers as they were typed. */
export type RulesForm = Omit<Rules, TypedField> & Record<TypedField, string>;
export type RulesErrors = Partial<Record<TypedField, Refusal>>;

export interface RulesFormProps {
  type: GameType;
  form: RulesForm;
  errors: RulesErrors;
  onChange: (edit: Partial<RulesForm>) => void;
}

export const isStakeField = (field: string): boolean => field in StakeSchema.entries;

export const isStakeAtFault = (errors: RulesErrors) => Object.keys(errors).some(isStakeField);

/** How the game is paid, in a type that has a choice. */
export const methodText = (type: GameType, { pointsMethod }: Pick<Rules, 'pointsMethod'>) =>
  hasHouseRule(type, 'pointsMethod') && settlementMethodName(pointsMethod);

const amountText = (scaled: number, decimals: number) =>
  scaled === 0 ? '' : toDecimalText(scaled, decimals);

export const toForm = (rules: Rules): RulesForm => ({
  ...rules,
  buyIn: amountText(rules.buyIn, 2),
  pointValue: amountText(rules.pointValue, 4),
  welfareValue: amountText(rules.welfareValue, 2),
  deals: String(rules.deals),
  limit: String(rules.limit),
  dropPenalty: String(rules.dropPenalty),
  middleDropPenalty: String(rules.middleDropPenalty),
  maxCount: String(rules.maxCount),
  maxReentries: String(rules.maxReentries),
});

const FIELD_AT_FAULT: Record<RulesRefusal['code'], TypedField> = {
  dropNotPositive: 'dropPenalty',
  middleBelowDrop: 'middleDropPenalty',
  maxCountBelowMiddle: 'maxCount',
  dealsNotPositive: 'deals',
  limitNotAboveDrop: 'limit',
  welfarePercentTooHigh: 'welfareValue',
  maxReentriesNotPositive: 'maxReentries',
};

export function readForm(
  type: GameType,
  form: RulesForm,
  money: Money,
): Result<Rules, RulesErrors> {
  const stake = (field: TypedField, parse: (text: string) => Result<number>) =>
    field === variantOf(type).stake && form[field].trim() !== '' ? parse(form[field]) : accept(0);
  const welfare = { none: () => accept(0), percent: parseWelfarePercent, fixed: money.parse };
  const parsed: Record<TypedField, Result<number>> = {
    buyIn: stake('buyIn', money.parse),
    pointValue: stake('pointValue', money.parsePointValue),
    welfareValue: welfare[form.welfareMode](form.welfareValue),
    deals: parseWholeNumber(form.deals, LIMITS.deals),
    limit: parseWholeNumber(form.limit, LIMITS.poolLimit),
    dropPenalty: parseWholeNumber(form.dropPenalty, LIMITS.score),
    middleDropPenalty: parseWholeNumber(form.middleDropPenalty, LIMITS.score),
    maxCount: parseWholeNumber(form.maxCount, LIMITS.score),
    maxReentries: form.reentryAllowed
      ? parseWholeNumber(form.maxReentries, LIMITS.reentries)
      : accept(1),
  };
  const errors: RulesErrors = {};
  const numbers: Record<string, number> = {};
  for (const [field, result] of Object.entries(parsed)) {
    if (result.ok) numbers[field] = result.value;
    else errors[field as TypedField] = result.refusal;
  }
  if (Object.keys(errors).length > 0) return refuse(errors);

  const rules = { ...form, ...numbers } as unknown as Rules;
  const refusal = checkRules(type, rules);
  return refusal ? refuse({ [FIELD_AT_FAULT[refusal.code]]: refusal }) : accept(rules);
}
