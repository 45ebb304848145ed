import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native-unistyles';

import { hasHouseRule } from '../../../domain/game/variants';
import { LIMITS } from '../../../domain/limits';
import { PENALTIES } from '../../../domain/records/rules';
import { penaltyName } from '../../../text/rules';
import { ToggleRow } from '../../../ui/ChoiceRow';
import { Paper } from '../../../ui/Paper';
import { Inline } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { textWidth } from '../../../ui/textWidth';
import { useRefusalText } from '../../shared/useRefusalText';
import type { RulesErrors, RulesFormProps } from '../rulesForm';

export function HouseRules({ type, form, errors, onChange }: RulesFormProps) {
  const describe = useRefusalText();
  const hasReentry = hasHouseRule(type, 'reentryAllowed') && form.reentryAllowed;
  const seats = LIMITS.largeTable;
  const number = (field: keyof RulesErrors, label: string) => (
    <TextField
      key={field}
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
        {PENALTIES.map((penalty) => number(penalty, penaltyName(penalty)))}
      </Inline>
      {hasHouseRule(type, 'limit') && (
        <Inline wrap align="flex-end">
          {number('limit', t`Out at`)}
          {hasReentry && number('maxReentries', t`Re-entries each`)}
        </Inline>
      )}
      <Paper>
        {hasHouseRule(type, 'reentryAllowed') && (
          <ToggleRow
            title={t`Allow re-entry`}
            checked={form.reentryAllowed}
            onChange={(reentryAllowed) => onChange({ reentryAllowed })}
          />
        )}
        {hasHouseRule(type, 'reentryScore') && (
          <ToggleRow
            title={t`Enter at highest + 1`}
            subtitle={t`For a re-entry or a late joiner. Otherwise at the highest total.`}
            checked={form.reentryScore === 'highestPlusOne'}
            onChange={(on) => onChange({ reentryScore: on ? 'highestPlusOne' : 'highest' })}
          />
        )}
        {hasReentry && (
          <ToggleRow
            title={t`Re-enter only before the next round`}
            checked={form.reentryWindow === 'beforeNextRound'}
            onChange={(on) => onChange({ reentryWindow: on ? 'beforeNextRound' : 'anyTime' })}
          />
        )}
        <ToggleRow
          title={t`Large table`}
          subtitle={t`Up to ${seats} players`}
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
