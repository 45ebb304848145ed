import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { WELFARE_KIND_NAMES } from '../../domain/ledger/statement';
import { isManual } from '../../domain/ledger/welfare';
import { magnitude } from '../../domain/money/paise';
import type { WelfareEntry } from '../../domain/records/books';
import { welfareRows, welfareText } from '../../domain/reports/books';
import { useBooksExport, useFund, usePaging, useWelfareEntries } from '../../state/ledger';
import { useMoney } from '../../state/settings';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FeltPanel } from '../../ui/FeltPanel';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/Section';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { netTone } from '../../ui/tone';
import type { ScreenProps } from '../routes';
import { Figures } from '../shared/Figures';
import { RemoveDialog, type Removal } from '../shared/RemoveDialog';
import { useShare } from '../shared/useShare';
import { dayText } from '../shared/whenText';
import { MonthsSheet, MovementSheet } from './WelfareSheets';

export function WelfareScreen({ navigation }: ScreenProps<'Welfare'>) {
  const fund = useFund();
  const { limit, loadMore } = usePaging();
  const entries = useWelfareEntries(limit);
  const [open, setOpen] = useState<'deposit' | 'withdrawal' | 'months' | null>(null);
  const [removal, setRemoval] = useState<Removal | null>(null);
  const money = useMoney();
  const share = useShare();
  const books = useBooksExport();
  if (!fund || !entries) return <Screen title="Welfare" />;

  function openEntry(entry: WelfareEntry) {
    const { gameId, adjustmentId } = entry;
    const words = `${entry.reason}, ${money.net(entry.amount)}`;
    if (isManual(entry)) setRemoval({ kind: 'entry', id: entry.id, words });
    else if (adjustmentId) setRemoval({ kind: 'adjustment', id: adjustmentId, words });
    else if (gameId) navigation.navigate('GameDetail', { gameId });
  }

  const header = (
    <>
      <FeltPanel>
        <Figures
          figures={[
            ['In the fund', money.format(fund.balance), 'fund'],
            ['Cash in hand', money.format(fund.cash), 'cash-in-hand'],
          ]}
        />
        <Text variant="caption" tone="muted">
          {fund.cash < 0
            ? `You have advanced ${money.format(magnitude(fund.cash))} of your own.`
            : 'Cash in hand is the fund, less dues to collect, plus winnings not yet paid out.'}
        </Text>
      </FeltPanel>
      {entries.length > 0 && (
        <SectionTitle
          title="Entries"
          action={
            <Button small variant="quiet" label="By month" onPress={() => setOpen('months')} />
          }
        />
      )}
    </>
  );

  return (
    <Screen
      title="Welfare"
      scroll={false}
      actions={
        <>
          <IconButton
            icon={Share2}
            label="Share the statement"
            onPress={() => share.text(async (voice) => welfareText(await books.welfare(), voice))}
          />
          <IconButton
            icon={FileSpreadsheet}
            label="Export as CSV"
            onPress={() =>
              share.csv('rummy-welfare', async () => welfareRows(await books.welfare()))
            }
          />
        </>
      }
      footer={
        <Inline gap="sm">
          <Button
            fill
            variant="secondary"
            label="Deposit"
            testID="deposit"
            onPress={() => setOpen('deposit')}
          />
          <Button fill label="Withdraw" testID="withdraw" onPress={() => setOpen('withdrawal')} />
        </Inline>
      }
    >
      <List
        data={entries}
        keyOf={(entry) => entry.id}
        header={header}
        empty={
          <EmptyState
            icon={HandHeart}
            title="Nothing in the fund yet"
            message="Choose welfare when you start a game, or make a deposit."
          />
        }
        onEndReached={() => loadMore(entries.length)}
        renderRow={(entry) => (
          <Row
            title={entry.reason || WELFARE_KIND_NAMES[entry.kind]}
            subtitle={[dayText(entry.date), entry.reason && WELFARE_KIND_NAMES[entry.kind]]
              .filter(Boolean)
              .join(' · ')}
            value={money.net(entry.amount)}
            valueTone={netTone(entry.amount)}
            testID={`welfare-${entry.kind}`}
            onPress={() => openEntry(entry)}
          />
        )}
      />
      {open === 'months' && <MonthsSheet onClose={() => setOpen(null)} />}
      {open && open !== 'months' && <MovementSheet kind={open} onClose={() => setOpen(null)} />}
      {removal && <RemoveDialog removal={removal} onClose={() => setRemoval(null)} />}
    </Screen>
  );
}
