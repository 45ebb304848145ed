import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';

import { outstanding } from '../../domain/ledger/account';
import { ZERO } from '../../domain/money/paise';
import { ledgerRows } from '../../domain/reports/books';
import { plural } from '../../domain/words';
import { now } from '../../state/device';
import { useBooksExport } from '../../state/ledger';
import { useAccountsByPlayer } from '../../state/people';
import { usePlayers } from '../../state/players';
import { useMoney } from '../../state/settings';
import { MenuButton } from '../../ui/ActionMenu';
import { Button } from '../../ui/Button';
import { Segmented } from '../../ui/Choice';
import { FeltPanel } from '../../ui/FeltPanel';
import { Paper } from '../../ui/Paper';
import { PlayerChip } from '../../ui/PlayerChip';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/Section';
import { Inline } from '../../ui/Stack';
import { balanceTone } from '../../ui/tone';
import type { ScreenProps } from '../routes';
import { Figures } from '../shared/Figures';
import { StatementList } from '../shared/StatementList';
import { useShare } from '../shared/useShare';

const FILTERS = [
  { value: 'open', label: 'Open' },
  { value: 'all', label: 'All' },
] as const;

function openFor(since: number): string {
  const days = differenceInCalendarDays(now(), since);
  return days > 0 ? `Open for ${plural(days, 'day')}` : 'Since today';
}

export function LedgerScreen({ navigation }: ScreenProps<'Ledger'>) {
  const accounts = useAccountsByPlayer();
  const players = usePlayers();
  const [filter, setFilter] = useState<'open' | 'all'>('open');
  const money = useMoney();
  const share = useShare();
  const books = useBooksExport();
  if (!accounts) return <Screen title="Ledger" />;

  const { toCollect, toPayOut } = outstanding([...accounts.values()]);
  const rows = players
    .map((player) => ({ player, balance: ZERO, openSince: null, ...accounts.get(player.id) }))
    .filter(({ player, balance }) => balance !== 0 || (filter === 'all' && !player.archived))
    .sort((a, b) => b.balance - a.balance);
  const openPaperBooks = () => navigation.navigate('OpeningBalances');

  const header = (
    <>
      <FeltPanel>
        <Figures
          figures={[
            ['To collect', money.format(toCollect), 'ledger-collect'],
            ['To pay out', money.format(toPayOut), 'ledger-pay-out'],
          ]}
        />
      </FeltPanel>
      <Segmented
        label="Balances shown"
        options={FILTERS}
        value={filter}
        onChange={setFilter}
        testIDPrefix="show"
      />
      <Paper>
        {rows.map(({ player, balance, openSince }) => (
          <Row
            key={player.id}
            title={player.name}
            subtitle={
              [openSince !== null && openFor(openSince), player.archived && 'Archived']
                .filter(Boolean)
                .join(' · ') || undefined
            }
            leading={<PlayerChip player={player} />}
            value={money.balance(balance)}
            valueTone={balanceTone(balance)}
            testID="account"
            onPress={() => navigation.navigate('PlayerDetail', { playerId: player.id })}
          />
        ))}
        {rows.length === 0 && (
          <Row
            chevron
            icon={NotebookPen}
            title="Nobody owes anything"
            subtitle="Have dues on paper? Bring them over."
            onPress={openPaperBooks}
          />
        )}
      </Paper>
      <SectionTitle title="Entries" />
    </>
  );

  return (
    <Screen
      title="Ledger"
      scroll={false}
      actions={
        <MenuButton
          title="Ledger"
          items={[
            {
              label: 'Opening balances',
              hint: 'Move over from paper',
              icon: NotebookPen,
              onPress: openPaperBooks,
            },
            {
              label: 'Export as CSV',
              icon: FileSpreadsheet,
              testID: 'export-csv',
              onPress: () =>
                share.csv('rummy-ledger', async (voice) =>
                  ledgerRows(await books.statement(null), voice),
                ),
            },
          ]}
        />
      }
      footer={
        <Inline gap="sm">
          <Button
            fill
            variant="secondary"
            label="Payment"
            spokenLabel="Record payment"
            testID="record-payment"
            onPress={() => navigation.navigate('RecordPayment')}
          />
          <Button
            fill
            label="Settle up"
            testID="settle-up"
            onPress={() => navigation.navigate('SettleUp')}
          />
        </Inline>
      }
    >
      <StatementList playerId={null} header={header} />
    </Screen>
  );
}
