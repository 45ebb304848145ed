import { msg } from '@lingui/core/macro';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Clock from 'lucide-react-native/icons/clock';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { appI18n } from '../../../text/i18n';
import { Icon } from '../../../ui/Icon';
import { Paper } from '../../../ui/Paper';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useAppNavigation } from '../../routes';

const DESTINATIONS = [
  { screen: 'Ledger', label: msg`Ledger`, icon: BookOpenText },
  { screen: 'History', label: msg`History`, icon: Clock },
  { screen: 'Stats', label: msg`Stats`, icon: ChartNoAxesColumn },
  { screen: 'Players', label: msg`Players`, icon: User },
  { screen: 'Groups', label: msg`Groups`, icon: Users },
  { screen: 'Welfare', label: msg`Welfare`, icon: HandHeart },
] as const;

export function Destinations() {
  const navigation = useAppNavigation();
  return (
    <Paper role="navigation">
      <View style={styles.grid}>
        {DESTINATIONS.map(({ screen, label, icon }) => (
          <Touchable
            key={screen}
            style={styles.cell}
            testID={`open-${screen.toLowerCase()}`}
            onPress={() => navigation.navigate(screen)}
          >
            <Icon icon={icon} tone="primary" size={22} />
            <Text variant="label">{appI18n._(label)}</Text>
          </Touchable>
        ))}
      </View>
    </Paper>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -1 },
  // Three to a line, or fewer when the text is large.
  cell: {
    flexGrow: 1,
    minWidth: '33.3%',
    alignItems: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.sm,
    paddingTop: theme.space.md,
    paddingBottom: 10,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: theme.colors.rule,
  },
}));
