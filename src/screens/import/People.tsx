import { t } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { nameKey } from '../../domain/input/text';
import { balanceIn } from '../../domain/ledger/position';
import { formatNet } from '../../domain/money/format';
import { paise } from '../../domain/money/paise';
import { lookalikes, type Match } from '../../domain/sheets/matching';
import type { Person } from '../../domain/sheets/reading';
import { formatBalance } from '../../text/money';
import { Icon } from '../../ui/Icon';
import { Paper } from '../../ui/Paper';
import { Text } from '../../ui/Text';
import { netTone } from '../../ui/tone';
import { Touchable } from '../../ui/Touchable';
import { MatchSheet } from './MatchSheet';
import type { PlanInHand } from './usePlan';

function matchText(person: Person, { name, isNew }: Match, alike?: string): string {
  if (alike) return t`New, or is this ${alike}?`;
  if (nameKey(name) !== nameKey(person.name)) return t`Goes in as ${name}`;
  return isNew ? t`New player` : t`In your book`;
}

/** Each name in the sheet: whom it means, their total, and the balance that would follow. */
export function People({ plan }: { plan: PlanInHand }) {
  const { players, position, owed, currency } = plan;
  const { reading, matches } = plan.importing;
  const alikes = useMemo(() => lookalikes(matches, players), [matches, players]);
  const [asked, setAsked] = useState<number | null>(null);
  if (reading.people.length === 0) return null;

  return (
    <Paper>
      <View style={[styles.line, styles.headings]}>
        <Text variant="overline" tone="muted" style={styles.who}>{t`Player`}</Text>
        <Text
          variant="overline"
          tone="muted"
          style={styles.overFigures}
        >{t`Total, then balance`}</Text>
      </View>
      {reading.people.map((person, place) => {
        const match = matches[place]!;
        const balance = paise(balanceIn(position, match.id) + (owed.get(match.id) ?? 0));
        return (
          <Touchable
            key={person.name}
            style={styles.line}
            testID={`import-person-${place}`}
            onPress={() => setAsked(place)}
          >
            <View style={styles.who}>
              <Text variant="strong" testID={`import-name-${place}`}>
                {person.name}
              </Text>
              <Text
                variant="caption"
                tone={alikes[place] ? 'caution' : 'muted'}
                testID={`import-match-${place}`}
              >
                {matchText(person, match, alikes[place]?.name)}
              </Text>
              {person.stated !== undefined && (
                <Text variant="caption" tone="caution" testID={`import-stated-${place}`}>
                  {t`The sheet says ${{ total: formatNet(person.stated, currency) }}`}
                </Text>
              )}
            </View>
            <View style={styles.figures}>
              <Text
                variant="figure"
                tone={netTone(person.net)}
                align="right"
                testID={`import-net-${place}`}
              >
                {formatNet(person.net, currency)}
              </Text>
              <Text variant="caption" tone="muted" align="right" testID={`import-balance-${place}`}>
                {formatBalance(balance, currency)}
              </Text>
            </View>
            <Icon icon={ChevronRight} tone="muted" size={CHEVRON} />
          </Touchable>
        );
      })}
      {asked !== null && <MatchSheet plan={plan} person={asked} onClose={() => setAsked(null)} />}
    </Paper>
  );
}

const CHEVRON = 16;

const styles = StyleSheet.create((theme, rt) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: theme.space.xs,
    minHeight: theme.size.target,
    paddingLeft: 14,
    paddingRight: 6,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
  },
  headings: { minHeight: 28, backgroundColor: theme.colors.sunken },
  who: { flexGrow: 1, flexShrink: 1, flexBasis: 110 * rt.fontScale },
  figures: { maxWidth: '90%', marginLeft: 'auto' },
  overFigures: { flexShrink: 1, paddingRight: CHEVRON + theme.space.xs },
}));
