import { isPool } from '../../domain/records/rules';
import { ToggleRow } from '../../ui/ChoiceRow';
import { Paper } from '../../ui/Paper';
import { Inline } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { useRefusalText } from '../shared/refusalText';
import type { RulesErrors, RulesFormProps } from '../shared/rulesForm';

export function HouseRules({ type, form, errors, onChange }: RulesFormProps) {
  const describe = useRefusalText();
  const number = (field: keyof RulesErrors, label: string) => (
    <TextField
      fill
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
      <Inline align="flex-start">
        {number('dropPenalty', 'Drop')}
        {number('middleDropPenalty', 'Middle drop')}
        {number('maxCount', 'Full count')}
      </Inline>
      {isPool(type) && (
        <Inline align="flex-start">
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
            subtitle="Otherwise at the highest total"
            checked={form.reentryScore === 'highestPlusOne'}
            onChange={(on) => onChange({ reentryScore: on ? 'highestPlusOne' : 'highest' })}
          />
        )}
        {form.reentryAllowed && (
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
