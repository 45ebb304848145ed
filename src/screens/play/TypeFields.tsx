import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { hasHouseRule } from '../../domain/game/variants';
import { LIMITS } from '../../domain/limits';
import { POINTS_METHODS } from '../../domain/records/rules';
import { settlementMethodName } from '../../text/settlement';
import { Segmented } from '../../ui/Choice';
import { RadioRow } from '../../ui/ChoiceRow';
import { Notice } from '../../ui/Notice';
import { Paper } from '../../ui/Paper';
import { Inline, Stack } from '../../ui/Stack';
import { FieldLabel, TextField } from '../../ui/TextField';
import { textWidth } from '../../ui/textWidth';
import { useRefusalText } from '../shared/useRefusalText';
import type { RulesFormProps } from './rulesForm';

/** The house rules that say what a type's game is, and so are never folded away. */
export function TypeFields(props: RulesFormProps) {
  return (
    <>
      {hasHouseRule(props.type, 'deals') && <DealsChoice {...props} />}
      {hasHouseRule(props.type, 'pointsMethod') && <PointsMethodChoice {...props} />}
    </>
  );
}

const USUAL_DEALS = ['2', '3', '6'];

function DealsChoice({ form, errors, onChange }: RulesFormProps) {
  // The 2 on the way to 20 must stay in its field.
  const [isTyped, setTyped] = useState(false);
  const isUsual = !isTyped && USUAL_DEALS.includes(form.deals);
  const error = useRefusalText()(errors.deals);
  const most = LIMITS.deals;

  function change(deals: string, byTyping: boolean) {
    setTyped(byTyping);
    onChange({ deals });
  }

  return (
    <Stack gap="sm">
      <Inline wrap>
        <Stack style={styles.label}>
          <FieldLabel label={t`Number of deals`} />
        </Stack>
        <Segmented
          label={t`Number of deals`}
          options={USUAL_DEALS.map((value) => ({ value, label: value }))}
          value={isUsual ? form.deals : null}
          testIDPrefix="deals"
          onChange={(deals) => change(deals, false)}
        />
        <TextField
          hideLabel
          hideError
          style={styles.other}
          label={t`Another number of deals, up to ${most}`}
          placeholder={t({ message: 'Other', context: 'number' })}
          inputMode="numeric"
          testID="deals-other"
          value={isUsual ? '' : form.deals}
          error={error}
          onChangeText={(deals) => change(deals, true)}
        />
      </Inline>
      <Notice bare message={error} />
    </Stack>
  );
}

function PointsMethodChoice({ form, onChange }: RulesFormProps) {
  const explanations = {
    perRound: t`Every round, the losers pay its winner their score.`,
    lowestTotal: t`At the end, the others each pay their total.`,
    pairwise: t`Every two players settle the difference between their scores.`,
  };
  return (
    <Paper role="radiogroup" aria-label={t`How Points is paid`}>
      {POINTS_METHODS.map((pointsMethod) => (
        <RadioRow
          key={pointsMethod}
          title={settlementMethodName(pointsMethod)}
          subtitle={explanations[pointsMethod]}
          testID={`points-${pointsMethod}`}
          checked={form.pointsMethod === pointsMethod}
          onChange={() => onChange({ pointsMethod })}
        />
      ))}
    </Paper>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexBasis: textWidth(72) },
  other: { width: textWidth(80) },
});
