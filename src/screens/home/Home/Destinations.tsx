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
import { Text } from '../../../ui/Text';
import { textWidth } from '../../../ui/textWidth';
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

/** One ruled line of a Paper. */
export function Destinations() {
  const navigation = useAppNavigation();
  return (
    <View role="navigation" style={styles.line}>
      {[DESTINATIONS.slice(0, 3), DESTINATIONS.slice(3)].map((three, half) => (
        <View key={half} style={styles.half}>
          {three.map(({ screen, label, icon }) => (
            <Touchable
              key={screen}
              style={styles.cell}
              testID={`open-${screen.toLowerCase()}`}
              onPress={() => navigation.navigate(screen)}
            >
              <Icon icon={icon} tone="primary" size={22} />
              <Text variant="label" style={styles.label}>
                {appI18n._(label)}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderColor: theme.colors.rule,
  },
  // Six to a line, or three and three when the words are longer or the text is large.
  half: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  cell: {
    flexGrow: 1,
    minWidth: textWidth(50),
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingTop: 10,
    paddingBottom: theme.space.sm,
  },
  label: { fontSize: 12, lineHeight: 18 },
}));
