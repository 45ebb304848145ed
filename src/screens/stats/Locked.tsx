import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';

import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

const LOCKED = [
  ['Trends', 'Each player’s winnings over time'],
  ['Head to head', 'Who finishes ahead of whom'],
  ['Streaks, drops and re-entries', 'Best runs, drop rate, and whether re-entering pays'],
] as const;

export const Locked = memo(function Locked({ onPress }: { onPress: () => void }) {
  return (
    <Section title="With Premium">
      <Paper>
        {LOCKED.map(([title, subtitle]) => (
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
