import { t } from '@lingui/core/macro';
import Lock from 'lucide-react-native/icons/lock';

import { memo } from '../../ui/language';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

const locked = (): [title: string, subtitle: string][] => [
  [t`Trends`, t`Each player’s winnings over time`],
  [t`Head to head`, t`Who finishes ahead of whom`],
  [t`Streaks, drops and re-entries`, t`Best runs, drop rate, and whether re-entering pays`],
];

export const Locked = memo(function Locked({ onPress }: { onPress: () => void }) {
  return (
    <Section title={t`With Premium`}>
      <Paper>
        {locked().map(([title, subtitle]) => (
          <Row
            key={title}
            chevron
            icon={Lock}
            title={title}
            subtitle={subtitle}
            testID="locked"
            onPress={onPress}
          />
        ))}
      </Paper>
    </Section>
  );
});
