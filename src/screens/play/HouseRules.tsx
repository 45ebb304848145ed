import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native-unistyles';

import { hasHouseRule } from '../../domain/game/variants';
import { LIMITS } from '../../domain/limits';
import { paise } from '../../domain/money/paise';
import { PENALTIES, ROUNDING_UNITS } from '../../domain/records/rules';
import { useMoney } from '../../state/queries/settings';
import { penaltyName } from '../../text/rules';
import { Segmented } from '../../ui/Choice';
import { ToggleRow } from '../../ui/ChoiceRow';
import { Paper } from '../../ui/Paper';
import { Inline } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { textWidth } from '../../ui/textWidth';
import { useRefusalText } from '../shared/useRefusalText';
import type { RulesErrors, RulesFormProps } from './rulesForm';

interface Props extends RulesFormProps {
  /** More are seated than a usual table takes. */
  needsLargeTable?: boolean;
}

export function HouseRules({ type, form, errors, needsLargeTable = false, onChange }: Props) {
  const money = useMoney();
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
      <Segmented
        showLabel
        label={t`Round what each pays or gets to`}
        options={ROUNDING_UNITS.map((unit) => ({
          value: unit,
          label: unit === 0 ? t`Exact` : money.format(paise(unit)),
          testID: `round-to-${unit / 100}`,
        }))}
        value={form.roundTo}
        onChange={(roundTo) => onChange({ roundTo })}
      />
      <Paper>
        {hasHouseRule(type, 'reentryAllowed') && (
          <ToggleRow
            title={t`Allow re-entry`}
            testID="allow-reentry"
            checked={form.reentryAllowed}
            onChange={(reentryAllowed) => onChange({ reentryAllowed })}
          />
        )}
        {hasHouseRule(type, 'reentryScore') && (
          <ToggleRow
            title={t`Enter at highest + 1`}
            subtitle={t`For a re-entry or a late joiner. Otherwise at the highest total.`}
            testID="highest-plus-one"
            checked={form.reentryScore === 'highestPlusOne'}
            onChange={(on) => onChange({ reentryScore: on ? 'highestPlusOne' : 'highest' })}
          />
        )}
        {hasReentry && (
          <ToggleRow
            title={t`Re-enter only before the next round`}
            testID="before-next-round"
            checked={form.reentryWindow === 'beforeNextRound'}
            onChange={(on) => onChange({ reentryWindow: on ? 'beforeNextRound' : 'anyTime' })}
          />
        )}
        <ToggleRow
          title={t`Large table`}
          subtitle={t`Up to ${seats} players`}
          testID="large-table"
          checked={form.largeTable || needsLargeTable}
          disabled={needsLargeTable}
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
