import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { Day } from '../../../domain/days';
import type { DayRange } from '../../../domain/periods';
import type { Statement } from '../../../domain/statement/figures';
import { neighbour } from '../../../domain/statement/period';
import { asOfText, headlines, periodTitle } from '../../../text/statement/figures';
import { FeltPanel } from '../../../ui/FeltPanel';
import { Figures } from '../../../ui/Figures';
import { Icon } from '../../../ui/Icon';
import { Rule } from '../../../ui/Paper';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useCramped } from '../../../ui/useCramped';
import { PeriodSheet } from './PeriodSheet';
import { useWording } from './useWording';

/** In characters. A longer name is set smaller, to stay on one line between the arrows. */
const SHORT_NAME = 18;

export interface PeriodProps {
  statement: Statement;
  today: Day;
  onStep: (by: -1 | 1) => void;
  onChoose: (days: DayRange) => void;
}

/** The period, the ways to another, and where things stood at its close. */
export function PeriodPanel({ statement, today, onStep, onChoose }: PeriodProps) {
  const [isChoosing, setChoosing] = useState(false);
  const isCramped = useCramped();
  const period = periodTitle(statement.days);
  // Three fit on a line, and the whole book's cash in hand is with the fund's figures below.
  const figures = headlines(statement, useWording()).filter(
    ({ key }) => key !== 'cash' || statement.subject.of !== 'book',
  );

  function step(by: -1 | 1, label: string, testID: string) {
    const next = neighbour(statement.days, by, today);
    return (
      <Touchable
        // The last step disables the arrow, which changes what is under the thumb.
        repeats={next !== null && neighbour(next, by, today) !== null}
        aria-label={label}
        disabled={!next}
        testID={testID}
        style={[styles.step, !next && styles.disabled]}
        onPress={() => onStep(by)}
      >
        <Icon icon={by < 0 ? ChevronLeft : ChevronRight} size={22} />
      </Touchable>
    );
  }

  const chooser = (
    <Touchable testID="choose-period" style={styles.period} onPress={() => setChoosing(true)}>
      <Inline gap="xs" justify="center">
        <Text
          variant="heading"
          align="center"
          maxFontSizeMultiplier={1.4}
          testID="statement-period"
          style={[styles.name, period.length > SHORT_NAME && styles.longName]}
        >
          {period}
        </Text>
        <Icon icon={ChevronDown} tone="brass" size={18} />
      </Inline>
      <Text variant="caption" tone="muted" align="center">
        {asOfText(statement)}
      </Text>
    </Touchable>
  );

  return (
    <>
      <FeltPanel style={styles.panel}>
        {isCramped && chooser}
        <Inline gap="xs" align="flex-start" justify="space-between" style={styles.stepper}>
          {step(-1, t`The period before`, 'period-before')}
          {!isCramped && <Stack fill>{chooser}</Stack>}
          {step(1, t`The period after`, 'period-after')}
        </Inline>
        <Rule />
        <Figures figures={figures.map(({ key, label, text }) => [label, text, `closing-${key}`])} />
      </FeltPanel>
      {isChoosing && (
        <PeriodSheet statement={statement} onChoose={onChoose} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: { gap: theme.space.sm, paddingTop: theme.space.sm, paddingBottom: theme.space.md },
  stepper: { marginHorizontal: -theme.space.sm },
  step: {
    width: theme.size.target,
    height: theme.size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.feltDeep,
  },
  disabled: { opacity: 0.35 },
  period: { minHeight: theme.size.target, borderRadius: theme.radius.control },
  name: { flexShrink: 1, minWidth: 0 },
  longName: { fontSize: 16 },
}));
