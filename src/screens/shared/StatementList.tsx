import { useState, type ReactElement } from 'react';

import { lineText, type StatementLine } from '../../domain/ledger/statement';
import { magnitude, negate } from '../../domain/money/paise';
import { usePaging, useStatement } from '../../state/ledger';
import { useNameOf } from '../../state/players';
import { useMoney } from '../../state/settings';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { balanceTone } from '../../ui/tone';
import { useAppNavigation } from '../routes';
import { RemoveDialog, type Removal } from './RemoveDialog';
import { dayText } from './whenText';

/** One player's entries, or with null everyone's. A game's leads to it; others can be removed. */
export function StatementList({
  playerId,
  header,
}: {
  playerId: string | null;
  header: ReactElement;
}) {
  const navigation = useAppNavigation();
  const { limit, loadMore } = usePaging();
  const lines = useStatement(playerId, limit);
  const [removal, setRemoval] = useState<Removal | null>(null);
  const nameOf = useNameOf();
  const money = useMoney();

  function renderRow(line: StatementLine) {
    const { kind, gameId, sourceId, amount, date, note } = line.entry;
    const name = nameOf(line.entry.playerId);
    const what = lineText(line, nameOf);
    function open() {
      if (kind !== 'settlement')
        setRemoval({
          kind,
          id: sourceId,
          words: `${name}: ${what}, ${money.format(magnitude(amount))}`,
        });
      else if (gameId) navigation.navigate('GameDetail', { gameId });
    }
    return (
      <Row
        title={playerId ? what : `${name} · ${what}`}
        subtitle={[dayText(date), note].filter(Boolean).join(' · ')}
        value={kind === 'payment' ? money.format(magnitude(amount)) : money.net(negate(amount))}
        valueTone={kind === 'payment' ? 'text' : balanceTone(amount)}
        valueCaption={line.balance === null ? undefined : `then ${money.balance(line.balance)}`}
        testID={`entry-${kind}`}
        onPress={open}
      />
    );
  }

  return (
    <>
      <List
        data={lines ?? []}
        keyOf={(line) => line.entry.id}
        renderRow={renderRow}
        header={header}
        empty={lines && <Text tone="muted">Settled games and payments will be listed here.</Text>}
        onEndReached={() => loadMore(lines?.length)}
      />
      {removal && <RemoveDialog removal={removal} onClose={() => setRemoval(null)} />}
    </>
  );
}
