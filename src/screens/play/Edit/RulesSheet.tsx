import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { changeRules as saveRules } from '../../../actions/play';
import { changeRules } from '../../../domain/game/correction';
import type { GameLog } from '../../../domain/game/log';
import { defaultRules } from '../../../domain/game/prefill';
import { typesLike } from '../../../domain/game/variants';
import type { GameType } from '../../../domain/records/rules';
import { useMoney, useSettings } from '../../../state/queries/settings';
import { gameTypeName } from '../../../text/gameTypes';
import { Button } from '../../../ui/Button';
import { Segmented } from '../../../ui/Choice';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { useAppNavigation } from '../../routes';
import { HouseRules } from '../HouseRules';
import { isStakeAtFault, isStakeField, readForm, toForm, type RulesForm } from '../rulesForm';
import { StakeFields } from '../StakeFields';
import { TypeFields } from '../TypeFields';
import { WelfareWarning } from '../WelfareWarning';
import { BriefEffects } from './BriefEffects';
import { useEdit } from './useEdit';

export function RulesSheet({ onClose, ...props }: { log: GameLog; onClose: () => void }) {
  // As it opened, so that the preview does not change under its own write.
  const [log] = useState(props.log);
  const { game } = log;
  const navigation = useAppNavigation();
  const settings = useSettings();
  const money = useMoney();
  const [part, setPart] = useState<'stake' | 'rules'>('stake');
  const [type, setType] = useState(game.type);
  const [edits, setEdits] = useState<Partial<RulesForm>>({});
  const [tried, setTried] = useState(false);
  const edit = useEdit({
    log,
    move: changeRules,
    action: saveRules,
    inSheet: true,
    onLeave: onClose,
    onSaved(saved) {
      onClose();
      const hasResumed = game.state === 'ended' && saved.game.state === 'active';
      if (hasResumed) navigation.popTo('Scoreboard', { gameId: game.id });
    },
  });

  const form = { ...toForm(game.rules), ...edits };
  const rules = readForm(type, form, money);
  const preview = rules.ok && changeRules(log, { type, rules: rules.value }, game.updatedAt);
  const fields = { type, form, errors: tried && !rules.ok ? rules.refusal : {}, onChange };

  function onChange(changed: Partial<RulesForm>) {
    edit.cancel();
    setEdits({ ...edits, ...changed });
  }

  function chooseType(chosen: GameType) {
    const usual = chosen === game.type ? game.rules : defaultRules(chosen, settings);
    const { limit, dropPenalty, middleDropPenalty, maxCount } = toForm(usual);
    setType(chosen);
    onChange({ limit, dropPenalty, middleDropPenalty, maxCount });
  }

  function submit() {
    setTried(true);
    if (!rules.ok) return setPart(isStakeAtFault(rules.refusal) ? 'stake' : 'rules');
    const isPreviewed = log.rounds.length === 0 || Object.keys(edits).every(isStakeField);
    (isPreviewed ? edit.submit : edit.propose)({ type, rules: rules.value });
  }

  return (
    edit.missingRound ||
    edit.sheet || (
      <Sheet
        title={t`Stake and rules`}
        subtitle={t`A change applies to the whole game`}
        dirty={Object.keys(edits).length > 0}
        onClose={onClose}
        footer={
          <>
            {part === 'stake' && preview && preview.ok && preview.value !== log && (
              <BriefEffects before={log} after={preview.value} />
            )}
            {rules.ok && log.rounds.length === 0 && (
              <WelfareWarning type={type} rules={rules.value} players={game.playerIds.length} />
            )}
            <Notice message={edit.error} />
            <Button label={t`Save`} busy={edit.busy} testID="save-stake" onPress={submit} />
          </>
        }
      >
        <Segmented
          label={t`What to change`}
          options={[
            { value: 'stake', label: t`Stake`, testID: 'stake-part' },
            { value: 'rules', label: t`House rules`, testID: 'house-rules' },
          ]}
          value={part}
          onChange={setPart}
        />
        {part === 'stake' ? (
          <StakeFields {...fields} />
        ) : (
          <>
            {typesLike(type).length > 1 && (
              <Segmented
                showLabel
                label={t`Kind of pool`}
                options={typesLike(type).map((value) => ({ value, label: gameTypeName(value) }))}
                value={type}
                testIDPrefix="type"
                onChange={chooseType}
              />
            )}
            <TypeFields {...fields} />
            <HouseRules {...fields} />
          </>
        )}
      </Sheet>
    )
  );
}
