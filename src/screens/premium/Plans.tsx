import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { savingPercent } from '../../domain/premium/saving';
import type { BillingFault, Plan } from '../../domain/premium/service';
import type { PlansAnswer } from '../../state/premium/shop';
import { Spinner } from '../../ui/Button';
import { Tick } from '../../ui/ChoiceRow';
import { Paper } from '../../ui/Paper';
import { Inline } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { noStoreText } from './words';

interface Props {
  answer: PlansAnswer | undefined;
  chosen: Plan | undefined;
  onChoose: (planId: string) => void;
}

function troubleText(fault: BillingFault): [title: string, advice: string] {
  switch (fault) {
    case 'slow':
      return [t`This is taking too long`, t`The store has not answered. Check your connection.`];
    case 'noStore':
      return [t`Premium is not on sale here`, noStoreText()];
    default:
      return [t`Plans unavailable offline`, t`Connect to the internet, then try again.`];
  }
}

export function Plans({ answer, chosen, onChoose }: Props) {
  if (!answer) {
    return (
      <Paper padded style={styles.waiting}>
        <Spinner label={t`Loading plans`} />
      </Paper>
    );
  }
  if (!answer.ok) {
    const [title, advice] = troubleText(answer.refusal);
    return (
      <Paper padded role="alert" testID="error" style={styles.waiting}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {advice}
        </Text>
      </Paper>
    );
  }
  return (
    <Inline role="radiogroup" aria-label={t`Plan`} gap="md" align="stretch" wrap>
      {answer.value.map((plan) => {
        const saving = savingPercent(plan, answer.value);
        const checked = plan === chosen;
        const isYearly = plan.period === 'year';
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={checked}
            testID={`plan-${plan.period}`}
            onPress={() => onChoose(plan.id)}
            style={styles.plan(checked)}
          >
            <Inline justify="space-between">
              <Text variant="strong">{isYearly ? t`Yearly` : t`Monthly`}</Text>
              <Tick round checked={checked} />
            </Inline>
            <Text variant="figureLarge">{plan.price}</Text>
            <View style={styles.period}>
              <Text variant="caption" tone="muted">
                {isYearly ? t`a year` : t`a month`}
              </Text>
              {saving > 0 && <Tag tone="brass" label={t`Save ${saving}%`} />}
            </View>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const HEIGHT = 108;

const styles = StyleSheet.create((theme) => ({
  waiting: { minHeight: HEIGHT, justifyContent: 'center', gap: theme.space.xs },
  // A long price or large text widens a plan, and then the two stack.
  plan: (checked: boolean) => ({
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    minHeight: HEIGHT,
    padding: theme.space.md,
    borderRadius: theme.radius.sheet,
    borderWidth: 2,
    borderColor: checked ? theme.colors.primary : theme.colors.rule,
    backgroundColor: theme.colors.surface,
  }),
  period: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.space.sm,
    minHeight: 20,
  },
}));
