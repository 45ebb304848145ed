import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { monthDayText } from '../../text/dates';
import { FeltPanel } from '../../ui/FeltPanel';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { netTone, OnFelt, type Tone } from '../../ui/tone';

const NIGHTS = {
  '2026-10-03': [300, -100, -200],
  '2026-10-17': [-150, 250, -100],
};

const Cell = ({ text, tone = 'muted' }: { text: string; tone?: Tone }) => (
  <Text
    variant="figureSmall"
    tone={tone}
    align="right"
    numberOfLines={1}
    maxFontSizeMultiplier={1}
    style={styles.cell}
  >
    {text}
  </Text>
);

/** Says what can be brought in, over a corner of such a sheet. */
export function Example() {
  const headings = [t`Date`, t`Asha`, t`Ravi`, t`Meena`];
  return (
    <Stack gap="sm">
      <FeltPanel>
        <Stack gap="xs">
          <Text variant="title">{t`Bring your old nights along`}</Text>
          <Text tone="muted">{t`From Excel, Google Sheets, Splitwise, or this app on another phone.`}</Text>
        </Stack>
        <OnFelt value={false}>
          <View aria-hidden style={styles.sheet}>
            <View style={[styles.row, styles.headings]}>
              {headings.map((heading) => (
                <Cell key={heading} text={heading} />
              ))}
            </View>
            {Object.entries(NIGHTS).map(([day, nets]) => (
              <View key={day} style={styles.row}>
                <Cell text={monthDayText(day)} />
                {nets.map((net) => (
                  <Cell key={net} text={String(net).replace('-', '−')} tone={netTone(net)} />
                ))}
              </View>
            ))}
          </View>
        </OnFelt>
      </FeltPanel>
      <Text variant="caption" tone="muted">
        {t`Use the xlsx or CSV file as it is, with players across or down. You check everything first, and nothing is replaced.`}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  sheet: {
    overflow: 'hidden',
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.surface,
  },
  row: { flexDirection: 'row', marginLeft: -1, marginTop: -1 },
  headings: { backgroundColor: theme.colors.sunken },
  cell: {
    flex: 1,
    padding: theme.space.sm,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: theme.colors.rule,
  },
}));
