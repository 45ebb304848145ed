import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { variantOf } from '../../domain/game/variants';
import type { Rules } from '../../domain/records/rules';
import { useMoney } from '../../state/queries/settings';
import { factLine } from '../../text/lists';
import { Segmented } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { Inline, Stack } from '../../ui/Stack';
import { FieldLabel, TextField } from '../../ui/TextField';
import { textWidth } from '../../ui/textWidth';
import { useRefusalText } from '../shared/useRefusalText';
import type { RulesFormProps } from './rulesForm';

/** The stake and the welfare on one line, with their errors under it. */
export function StakeFields(props: RulesFormProps) {
  const { type, form, errors, onChange } = props;
  const { currency } = useMoney();
  const describe = useRefusalText();
  const field = variantOf(type).stake;
  const stakes = {
    buyIn: { label: t`Buy-in`, testID: 'buy-in' },
    pointValue: { label: t`Point value`, testID: 'point-value' },
  };
  return (
    <Stack gap="sm">
      <Inline wrap align="flex-end">
        <TextField
          {...stakes[field]}
          hideError
          style={styles.stake(currency.length)}
          prefix={currency}
          inputMode="decimal"
          placeholder="0"
          value={form[field]}
          error={describe(errors[field])}
          onChangeText={(text) => onChange({ [field]: text })}
        />
        <WelfareFields {...props} />
      </Inline>
      <Notice bare message={describe(errors[field])} />
      <Notice
        bare
        message={errors.welfareValue && factLine(t`Welfare`, describe(errors.welfareValue))}
      />
    </Stack>
  );
}

type WelfareMode = Rules['welfareMode'];

function WelfareFields({ form, errors, onChange }: RulesFormProps) {
  const { currency } = useMoney();
  const describe = useRefusalText();
  const isOn = form.welfareMode !== 'none';
  const isPercent = form.welfareMode === 'percent';
  // 50 rupees is not 50 percent, so each mode keeps what was typed for it.
  const [setAside, setSetAside] = useState<Partial<Record<WelfareMode, string>>>({});

  function choose(welfareMode: WelfareMode) {
    const texts = { ...setAside, [form.welfareMode]: form.welfareValue };
    setSetAside(texts);
    onChange({ welfareMode, welfareValue: texts[welfareMode] ?? '' });
  }

  // The words give way to their signs, to make room for the field.
  const worded = (word: string, sign: string) => ({ label: isOn ? sign : word, spokenLabel: word });

  return (
    <Stack style={styles.welfare}>
      <FieldLabel label={t`Welfare from the pot`} />
      <Inline wrap gap="xs">
        <Stack style={styles.modes}>
          <Segmented
            label={t`Welfare from the pot`}
            options={[
              { value: 'none', label: t({ message: 'None', context: 'welfare' }) },
              { value: 'percent', ...worded(t`Percent`, '%') },
              { value: 'fixed', ...worded(t`Fixed`, currency) },
            ]}
            value={form.welfareMode}
            testIDPrefix="welfare-mode"
            onChange={choose}
          />
        </Stack>
        {isOn && (
          <TextField
            hideLabel
            hideError
            style={styles.value}
            label={isPercent ? t`Percent, up to 20` : t`Amount for each game`}
            inputMode="decimal"
            testID="welfare-value"
            value={form.welfareValue}
            error={describe(errors.welfareValue)}
            onChangeText={(welfareValue) =>
              onChange({ welfareMode: form.welfareMode, welfareValue })
            }
          />
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  stake: (symbolLength: number) => ({ flexGrow: 2, flexBasis: textWidth(88 + 12 * symbolLength) }),
  welfare: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(214), gap: 6 },
  modes: { flexGrow: 1, maxWidth: '100%', paddingVertical: 1 },
  value: { flexGrow: 1, flexBasis: textWidth(62) },
});
