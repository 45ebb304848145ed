import { StyleSheet } from 'react-native-unistyles';

import { isPool } from '../../../domain/records/rules';
import { ToggleRow } from '../../../ui/ChoiceRow';
import { Paper } from '../../../ui/Paper';
import { Inline } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { useRefusalText } from '../../shared/useRefusalText';
import type { RulesErrors, RulesFormProps } from '../rulesForm';
import { textWidth } from '../../../ui/textWidth';

export function HouseRules({ type, form, errors, onChange }: RulesFormProps) {
  const describe = useRefusalText();
  const number = (field: keyof RulesErrors, label: string) => (
    <TextField
      style={errors[field] ? styles.atFault : styles.number}
      label={label}
      inputMode="numeric"
      testID={`rule-${field}`}
      value={form[field]}
      error={describe(errors[field])}
      onChangeText={(text) => onChange({ [field]: text })}
    />
  );
  return (
    <>
      <Inline wrap align="flex-end">
        {number('dropPenalty', 'Drop')}
        {number('middleDropPenalty', 'Middle drop')}
        {number('maxCount', 'Full count')}
      </Inline>
      {isPool(type) && (
        <Inline wrap align="flex-end">
          {number('limit', 'Out at')}
          {form.reentryAllowed && number('maxReentries', 'Re-entries each')}
        </Inline>
      )}
      <Paper>
        {isPool(type) && (
          <ToggleRow
            title="Allow re-entry"
            checked={form.reentryAllowed}
            onChange={(reentryAllowed) => onChange({ reentryAllowed })}
          />
        )}
        {isPool(type) && (
          <ToggleRow
            title="Enter at highest + 1"
            subtitle="For a re-entry or a late joiner. Otherwise at the highest total."
            checked={form.reentryScore === 'highestPlusOne'}
            onChange={(on) => onChange({ reentryScore: on ? 'highestPlusOne' : 'highest' })}
          />
        )}
        {isPool(type) && form.reentryAllowed && (
          <ToggleRow
            title="Re-enter only before the next round"
            checked={form.reentryWindow === 'beforeNextRound'}
            onChange={(on) => onChange({ reentryWindow: on ? 'beforeNextRound' : 'anyTime' })}
          />
        )}
        <ToggleRow
          title="Large table"
          subtitle="Up to 10 players"
          testID="large-table"
          checked={form.largeTable}
          onChange={(largeTable) => onChange({ largeTable })}
        />
      </Paper>
    </>
  );
}

const styles = StyleSheet.create({
  number: { flexGrow: 1, flexBasis: textWidth(84) },
  // A line of its own leaves room for the error under it.
  atFault: { flexBasis: '100%' },
});
