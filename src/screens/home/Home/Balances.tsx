import { msg } from '@lingui/core/macro';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Home } from '../../../state/queries/home';
import { useMoney } from '../../../state/queries/settings';
import { appI18n } from '../../../text/i18n';
import { FeltPanel } from '../../../ui/FeltPanel';
import { Icon } from '../../../ui/Icon';
import { Rule } from '../../../ui/Paper';
import { Inline } from '../../../ui/Stack';
import { Text, type TextVariant } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useAppNavigation } from '../../routes';

type Balances = Home['balances'];

const FIGURES = {
  toCollect: {
    label: msg`To collect`,
    icon: ArrowDownLeft,
    testID: 'to-collect',
    screen: 'Ledger',
  },
  toPayOut: { label: msg`To pay out`, icon: ArrowUpRight, testID: 'to-pay-out', screen: 'Ledger' },
  fund: { label: msg`Welfare fund`, icon: HandHeart, testID: 'welfare-balance', screen: 'Welfare' },
} as const;

interface FigureProps {
  of: keyof Balances;
  balances: Balances;
  variant: TextVariant;
  withIcon?: boolean;
}

function Figure({ of, balances, variant, withIcon }: FigureProps) {
  const navigation = useAppNavigation();
  const money = useMoney();
  const { label, icon, testID, screen } = FIGURES[of];
  return (
    <Touchable style={styles.figure} onPress={() => navigation.navigate(screen)}>
      <Inline gap="xs">
        {withIcon && <Icon icon={icon} tone="brass" size={16} />}
        <Text variant={withIcon ? 'label' : 'caption'} tone="muted">
          {appI18n._(label)}
        </Text>
      </Inline>
      <Text variant={variant} testID={testID}>
        {money.format(balances[of])}
      </Text>
    </Touchable>
  );
}

/** With no game in play, what is due is what Home is about. */
export function BalancesOnFelt(balances: Balances) {
  return (
    <FeltPanel style={styles.felt}>
      <Figure of="toCollect" balances={balances} variant="display" withIcon />
      <View style={styles.inset}>
        <Rule />
      </View>
      <Inline wrap gap="none">
        <Figure of="toPayOut" balances={balances} variant="figureLarge" withIcon />
        <Figure of="fund" balances={balances} variant="figureLarge" withIcon />
      </Inline>
    </FeltPanel>
  );
}

/** The longest amount that fits three to a line of a small phone at full size. */
const THREE_ABREAST = 7;

/** The first line of a Paper. */
export function BalancesOnPaper(balances: Balances) {
  const money = useMoney();
  const isLong = Object.values(balances).some(
    (amount) => money.format(amount).length > THREE_ABREAST,
  );
  const variant = isLong ? 'figureSmall' : 'figure';
  return (
    <Inline wrap gap="none">
      <Figure of="toCollect" balances={balances} variant={variant} />
      <Figure of="toPayOut" balances={balances} variant={variant} />
      <Figure of="fund" balances={balances} variant={variant} />
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  felt: { gap: 0, padding: theme.space.xs },
  inset: { paddingHorizontal: 14 },
  // Each grows from its own width, so a large amount takes a new line and is never cut.
  figure: { flexGrow: 1, gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
}));
