import { t } from '@lingui/core/macro';

import { negate } from '../../../domain/money/paise';
import type { GameCorrection } from '../../../domain/records/correction';
import { useMoney } from '../../../state/queries/settings';
import { useVoice } from '../../../state/queries/voice';
import { alterationText } from '../../../text/alterations';
import { dateText } from '../../../text/dates';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';

function CorrectionRow({ day, alterations, differences, welfareDifference }: GameCorrection) {
  const voice = useVoice();
  const money = useMoney();
  const date = dateText(day);
  const lines = [
    ...alterations.map((alteration) => alterationText(alteration, voice)),
    ...differences.map(
      ({ playerId, amount }) => `${voice.nameOf(playerId)} ${money.net(negate(amount))}`,
    ),
    welfareDifference !== 0 && t`Welfare ${{ amount: money.net(welfareDifference) }}`,
  ];
  return (
    <Row
      title={
        alterations.some(({ what }) => what === 'voided')
          ? t`Voided on ${date}`
          : t`Corrected on ${date}`
      }
      subtitle={lines.filter(Boolean).join('\n')}
      testID="correction"
    />
  );
}

/** What has changed since a game was settled, and when, the latest first. */
export function Corrections({ corrections }: { corrections: readonly GameCorrection[] }) {
  if (corrections.length === 0) return null;
  return (
    <Section title={t`What changed`}>
      <Paper>
        {[...corrections]
          .sort((a, b) => b.order - a.order)
          .map((correction) => (
            <CorrectionRow key={correction.id} {...correction} />
          ))}
      </Paper>
    </Section>
  );
}
