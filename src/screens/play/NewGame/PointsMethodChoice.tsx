import { t } from '@lingui/core/macro';

import { POINTS_METHODS } from '../../../domain/records/rules';
import { settlementMethodName } from '../../../text/settlement';
import { RadioRow } from '../../../ui/ChoiceRow';
import { Paper } from '../../../ui/Paper';
import type { RulesFormProps } from '../rulesForm';

export function PointsMethodChoice({ form, onChange }: RulesFormProps) {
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
