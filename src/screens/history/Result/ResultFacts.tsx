import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native-unistyles';

import { parseGameName } from '../../../domain/input/text';
import { GAME_TYPES } from '../../../domain/records/rules';
import { gameTypeName } from '../../../text/gameTypes';
import { Segmented } from '../../../ui/Choice';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { textWidth } from '../../../ui/textWidth';
import { DateField } from '../../shared/DateField';
import { useRefusalText } from '../../shared/useRefusalText';
import { PickButton } from '../../stats/PickButton';
import type { ResultForm } from './resultForm';

interface Props {
  form: ResultForm;
  onChange: (part: Partial<ResultForm>) => void;
}

export function ResultType({ form, onChange }: Props) {
  return (
    <PickButton
      label={t`Game type`}
      options={[
        { value: 'none' as const, label: t`No type` },
        ...GAME_TYPES.map((value) => ({ value, label: gameTypeName(value) })),
      ]}
      value={form.type ?? 'none'}
      testID="result-type"
      onChange={(type) => onChange({ type: type === 'none' ? null : type })}
    />
  );
}

export function ResultFacts({ form, onChange }: Props) {
  const describe = useRefusalText();
  const name = parseGameName(form.name);
  return (
    <Stack gap="sm">
      <Inline wrap align="flex-start">
        <Stack style={styles.half}>
          <DateField
            hideLabel
            label={t`Played on`}
            value={form.day}
            testID="result-day"
            onChange={(day) => onChange({ day })}
          />
        </Stack>
        <TextField
          hideLabel
          label={t`Name (optional)`}
          placeholder={t`Name (optional)`}
          style={styles.half}
          value={form.name}
          error={name.ok ? null : describe(name.refusal)}
          testID="result-name"
          onChangeText={(typed) => onChange({ name: typed })}
        />
      </Inline>
      <Segmented
        label={t`Whether it has been paid`}
        options={[
          { value: true, label: t`Already paid`, testID: 'result-paid-yes' },
          { value: false, label: t`Still to be paid`, testID: 'result-paid-no' },
        ]}
        value={form.alreadyPaid}
        onChange={(alreadyPaid) => onChange({ alreadyPaid })}
      />
      {form.lines.length === 0 && (
        <Text variant="caption" tone="muted">
          {t`Both count in History and Stats. Only a game still to be paid goes into the Ledger.`}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(150) },
});
