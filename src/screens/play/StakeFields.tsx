import { useState } from 'react';

import { isPool, type Rules } from '../../domain/records/rules';
import { useMoney } from '../../state/queries/settings';
import { Segmented } from '../../ui/Choice';
import { TextField } from '../../ui/TextField';
import { useRefusalText } from '../shared/useRefusalText';
import type { RulesFormProps } from './rulesForm';

type WelfareMode = Rules['welfareMode'];

const WELFARE_MODES = [
  { value: 'none', label: 'None' },
  { value: 'percent', label: 'Percent' },
  { value: 'fixed', label: 'Fixed' },
] as const;

export function StakeFields({ type, form, errors, onChange }: RulesFormProps) {
  const { currency } = useMoney();
  const describe = useRefusalText();
  const field = isPool(type) ? 'buyIn' : 'pointValue';
  const isPercent = form.welfareMode === 'percent';
  // 50 rupees is not 50 percent, so each mode keeps what was typed for it.
  const [setAside, setSetAside] = useState<Partial<Record<WelfareMode, string>>>({});

  function chooseWelfare(welfareMode: WelfareMode) {
    const texts = { ...setAside, [form.welfareMode]: form.welfareValue };
    setSetAside(texts);
    onChange({ welfareMode, welfareValue: texts[welfareMode] ?? '' });
  }

  return (
    <>
      <TextField
        label={isPool(type) ? 'Buy-in' : 'Value of a point'}
        prefix={currency}
        inputMode="decimal"
        placeholder="0"
        hint={
          form[field].trim() === ''
            ? 'With no stake it is a friendly game, and no money moves.'
            : undefined
        }
        testID={isPool(type) ? 'buy-in' : 'point-value'}
        value={form[field]}
        error={describe(errors[field])}
        onChangeText={(text) => onChange({ [field]: text })}
      />
      <Segmented
        showLabel
        label="Welfare from the pot"
        options={WELFARE_MODES}
        value={form.welfareMode}
        testIDPrefix="welfare-mode"
        onChange={chooseWelfare}
      />
      {form.welfareMode !== 'none' && (
        <TextField
          label={isPercent ? 'Percent, up to 20' : 'Amount for each game'}
          prefix={isPercent ? undefined : currency}
          suffix={isPercent ? '%' : undefined}
          inputMode="decimal"
          testID="welfare-value"
          value={form.welfareValue}
          error={describe(errors.welfareValue)}
          onChangeText={(welfareValue) => onChange({ welfareValue })}
        />
      )}
    </>
  );
}
