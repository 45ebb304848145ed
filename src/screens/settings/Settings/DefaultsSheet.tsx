import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { setDefaultRules } from '../../../actions/settings';
import { sameRules, standardRules } from '../../../domain/game/rules';
import type { GameType, Rules } from '../../../domain/records/rules';
import { useMoney } from '../../../state/queries/settings';
import { useAction } from '../../../state/useAction';
import { gameTypeName } from '../../../text/gameTypes';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { HouseRules } from '../../play/HouseRules';
import { readForm, toForm, type RulesForm } from '../../play/rulesForm';
import { TypeFields } from '../../play/TypeFields';
import { useRefusalText } from '../../shared/useRefusalText';

interface Props {
  type: GameType;
  saved: Rules;
  onClose: () => void;
}

export function DefaultsSheet({ type, saved, onClose }: Props) {
  const [form, setForm] = useState(toForm(saved));
  const [tried, setTried] = useState(false);
  const save = useAction(setDefaultRules);
  const describe = useRefusalText();
  const rules = readForm(type, form, useMoney());
  const isAtFault = tried && !rules.ok;
  const says = (other: Rules) => rules.ok && sameRules(other, rules.value);
  const onChange = (edit: Partial<RulesForm>) => setForm({ ...form, ...edit });
  const fields = { type, form, errors: isAtFault ? rules.refusal : {}, onChange };
  const gameType = gameTypeName(type);

  async function submit() {
    setTried(true);
    if (rules.ok && (await save.run({ type, rules: rules.value }))?.ok) onClose();
  }

  return (
    <Sheet
      title={t`Defaults for ${gameType}`}
      dirty={!says(saved)}
      onClose={onClose}
      footer={
        <>
          <Notice message={describe(save.failure)} />
          {isAtFault && (
            <Notice testID="check-fields" message={t`Correct the marked field to save.`} />
          )}
          <Button label={t`Save`} busy={save.busy} testID="save-defaults" onPress={submit} />
        </>
      }
    >
      <TypeFields {...fields} />
      <HouseRules {...fields} />
      <Button
        small
        disabled={says(standardRules(type))}
        variant="quiet"
        label={t`Use the standard rules`}
        testID="use-standard-rules"
        onPress={() => setForm(toForm(standardRules(type)))}
      />
    </Sheet>
  );
}
