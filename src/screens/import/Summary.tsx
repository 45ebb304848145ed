import { plural, t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native-unistyles';

import { factLine } from '../../text/lists';
import { daysText } from '../../text/periods';
import { FeltPanel } from '../../ui/FeltPanel';
import { Text } from '../../ui/Text';
import type { PlanInHand } from './usePlan';
import { countsText } from './words/names';

export function Summary({ plan: { items, counts, known, importing } }: { plan: PlanInHand }) {
  const dated = items.length > 0 ? items : importing.reading.items;
  const nothing = known > 0 ? t`Nothing new` : t`Nothing to import`;
  return (
    <FeltPanel style={styles.panel}>
      <Text variant="heading" testID="import-counts">
        {countsText(counts) || nothing}
      </Text>
      {dated[0] && (
        <Text variant="caption" tone="muted" testID="import-days">
          {factLine(
            daysText(dated[0].day, dated.at(-1)!.day),
            known > 0 &&
              plural(known, {
                one: '# is already in the book',
                other: '# are already in the book',
              }),
          )}
        </Text>
      )}
    </FeltPanel>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: { gap: 0, paddingVertical: theme.space.md },
}));
