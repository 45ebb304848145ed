import { t } from '@lingui/core/macro';

import { useNameOf } from '../../../state/queries/players';
import { FigureTable } from '../../../ui/FigureTable';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useEffects, type Edited } from './useEffects';

/** All that an edit changes: the totals and the money, then a line for everything else. */
export function Effects(edited: Edited) {
  const nameOf = useNameOf();
  const { players, sums, notes, scoreNotes, showsMoney, showsNets } = useEffects(edited);
  const showsTotals = players.some(({ total }) => total.hasChanged);
  const lines = players.map(({ playerId, total, money }) => ({
    key: playerId,
    title: nameOf(playerId),
    cells: [showsTotals && total, showsMoney && money]
      .filter((shown) => shown !== false)
      .map(({ text, testID, hasChanged }) => ({
        text,
        testID,
        tone: hasChanged ? undefined : ('muted' as const),
      })),
  }));
  return (
    <Stack gap="sm">
      {sums !== '' && (
        <Text variant="label" testID="new-pot">
          {sums}
        </Text>
      )}
      {(showsTotals || players.some(({ money }) => money.hasChanged)) && (
        <FigureTable
          label={t`What changes`}
          headings={[
            t`Player`,
            showsTotals && t`Total`,
            showsMoney && (showsNets ? t`Net` : t`Invested`),
          ].filter((shown) => shown !== false)}
          lines={lines}
        />
      )}
      <Text variant="caption" testID="effects">
        {[...notes, ...scoreNotes].join('\n')}
      </Text>
    </Stack>
  );
}
