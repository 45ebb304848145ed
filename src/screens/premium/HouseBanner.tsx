import { t } from '@lingui/core/macro';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { usePremium } from '../../state/premium/entitlement';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../routes';

/** The free tier's only ad. It never goes on the Scoreboard or Add Round. */
export function HouseBanner() {
  return usePremium() ? null : (
    <HiddenOnFailure>
      <Banner />
    </HiddenOnFailure>
  );
}

class HiddenOnFailure extends Component<{ children: ReactNode }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override render() {
    return this.state.failed ? null : this.props.children;
  }
}

function Banner() {
  const navigation = useAppNavigation();
  return (
    <Touchable
      testID="house-banner"
      onPress={() => navigation.navigate('Paywall')}
      style={styles.banner}
    >
      <View style={styles.card}>
        <Icon icon={ChartSpline} tone="onBrass" size={15} />
      </View>
      <View style={styles.words}>
        <Text variant="label" maxFontSizeMultiplier={1.4}>
          {t`Who rules your table?`}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
          {t`Ad · Trends and streaks in Premium`}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="brass" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 512,
    minHeight: theme.size.target,
    paddingHorizontal: 14,
    paddingVertical: 2,
    borderRadius: theme.radius.control,
    borderWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.surface,
  },
  card: {
    width: 24,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    backgroundColor: theme.colors.brass,
    transform: [{ rotate: '-8deg' }],
  },
  words: { flex: 1 },
}));
