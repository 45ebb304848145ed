import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { variantOf } from '../../domain/game/variants';
import type { Rules } from '../../domain/records/rules';
import { useMoney } from '../../state/queries/settings';
import { Segmented } from '../../ui/Choice';
import { TextField } from '../../ui/TextField';
import { useRefusalText } from '../shared/useRefusalText';
import type { RulesFormProps } from './rulesForm';

type WelfareMode = Rules['welfareMode'];

export function StakeFields({ type, form, errors, onChange }: RulesFormProps) {
  const { currency } = useMoney();
  const describe = useRefusalText();
  const field = variantOf(type).stake;
  const stakes = {
    buyIn: { label: t`Buy-in`, testID: 'buy-in' },
    pointValue: { label: t`Value of a point`, testID: 'point-value' },
  };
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
        {...stakes[field]}
        prefix={currency}
        inputMode="decimal"
        placeholder="0"
        hint={
          form[field].trim() === ''
            ? t`With no stake it is a friendly game, and no money moves.`
            : undefined
        }
        value={form[field]}
        error={describe(errors[field])}
        onChangeText={(text) => onChange({ [field]: text })}
      />
      <Segmented
        showLabel
        label={t`Welfare from the pot`}
        options={[
          { value: 'none', label: t({ message: 'None', context: 'welfare' }) },
          { value: 'percent', label: t`Percent` },
          { value: 'fixed', label: t`Fixed` },
        ]}
        value={form.welfareMode}
        testIDPrefix="welfare-mode"
        onChange={chooseWelfare}
      />
      {form.welfareMode !== 'none' && (
        <TextField
          label={isPercent ? t`Percent, up to 20` : t`Amount for each game`}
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
