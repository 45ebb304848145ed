import { t } from '@lingui/core/macro';

import { isFriendly, standardRules } from '../../../domain/game/rules';
import type { GameType } from '../../../domain/records/rules';
import { useMoney } from '../../../state/queries/settings';
import { factLine } from '../../../text/lists';
import { stakeText } from '../../../text/rules';
import { Button } from '../../../ui/Button';
import { readForm, toForm, type RulesForm } from '../rulesForm';

interface Props {
  type: GameType;
  form: RulesForm;
  busy: boolean;
  onPress: () => void;
}

/** Says the stake, whatever else in the form is at fault, so that no game starts on one unseen. */
export function StartButton({ type, form: { buyIn, pointValue }, ...button }: Props) {
  const money = useMoney();

  function label() {
    const staked = readForm(type, { ...toForm(standardRules(type)), buyIn, pointValue }, money);
    if (!staked.ok) return t`Start game`;
    const game = { type, rules: staked.value };
    return isFriendly(game)
      ? t`Start a friendly game`
      : factLine(t`Start game`, stakeText(game, money.currency));
  }

  return <Button {...button} label={label()} testID="start-game" />;
}
