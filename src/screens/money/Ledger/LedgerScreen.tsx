import { t } from '@lingui/core/macro';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';

import { outstanding, type DatedAccount } from '../../../domain/ledger/account';
import type { EntryLine } from '../../../domain/ledger/statement';
import { ZERO } from '../../../domain/money/paise';
import type { Player } from '../../../domain/records/people';
import { duesText } from '../../../text/reports/ledger';
import { now } from '../../../state/clock';
import { useDatedAccounts, useEntries } from '../../../state/queries/ledger';
import { usePlayers } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { usePayTo } from '../../../state/queries/payTo';
import { MenuButton } from '../../../ui/ActionMenu';
import { Button } from '../../../ui/Button';
import { Segmented } from '../../../ui/Choice';
import { EmptyState } from '../../../ui/EmptyState';
import { FeltPanel } from '../../../ui/FeltPanel';
import { IconButton } from '../../../ui/IconButton';
import { List } from '../../../ui/List';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import type { ScreenProps } from '../../routes';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EntriesTitle } from '../EntriesTitle';
import { EntryMark } from '../EntryMark';
import { Figures } from '../../../ui/Figures';
import { StatementRow, useLineOpener } from '../StatementRow';
import { useAccountShare } from '../useAccountShare';
import { ShareButton } from '../../shared/ShareButton';
import { AccountRow, type PlayerAccount } from './AccountRow';
import { EVERY_ENTRY, useEntrySearch } from './useEntrySearch';

const filters = () =>
  [
    { value: 'open', label: t({ message: 'Open', context: 'balances' }) },
    { value: 'all', label: t`All` },
  ] as const;

type Filter = ReturnType<typeof filters>[number]['value'];
type Item = PlayerAccount | EntryLine | 'allSquare' | 'entries';

/** Who owes most comes first, then who gets most, then those who are settled. */
function accountsShown(
  players: Player[],
  accounts: DatedAccount[],
  filter: Filter,
): PlayerAccount[] {
  const byPlayer = new Map(accounts.map((account) => [account.playerId, account]));
  const all = players
    .map((player) => ({ balance: ZERO, openSince: null, ...byPlayer.get(player.id), player }))
    .sort((a, b) => Math.abs(b.balance) - Math.abs(a.balance));
  return [
    ...all.filter(({ balance }) => balance > 0),
    ...all.filter(({ balance }) => balance < 0),
    ...all.filter(({ balance, player }) => balance === 0 && filter === 'all' && !player.archived),
  ];
}

function itemsOf(accounts: PlayerAccount[], lines: EntryLine[]): Item[] {
  if (lines.length === 0) return accounts;
  return [...(accounts.length > 0 ? accounts : ['allSquare' as const]), 'entries', ...lines];
}

function keyOf(item: Item): string {
  if (typeof item === 'string') return item;
  return 'player' in item ? `account-${item.player.id}` : item.id;
}

export function LedgerScreen({ navigation }: ScreenProps<'Ledger'>) {
  const accounts = useDatedAccounts(null);
  const search = useEntrySearch();
  const { items: lines } = useEntries(EVERY_ENTRY);
  const { items: found, loadMore } = useEntries(search.filter);
  const players = usePlayers();
  const payToOf = usePayTo();
  const [filter, setFilter] = useState<Filter>('open');
  const opener = useLineOpener();
  const money = useMoney();
  const share = useAccountShare({ of: 'book' });
  // The list reports its end anew for each array that it is given.
  const items = useMemo(
    () =>
      search.isOpen
        ? (found ?? [])
        : itemsOf(accountsShown(players, accounts ?? [], filter), lines ?? []),
    [players, accounts, filter, lines, found, search.isOpen],
  );
  if (!accounts || !lines) return <Screen title={t`Ledger`} scroll={false} />;

  const { toCollect, toPayOut } = outstanding(accounts);
  const enterOpeningBalances = () => navigation.navigate('OpeningBalances');

  function renderRow(item: Item) {
    if (item === 'entries') return <EntriesTitle of="book" />;
    if (item === 'allSquare') {
      const mark = <EntryMark icon={Check} size={36} />;
      return (
        <Row leading={mark} title={t`All square`} subtitle={t`Nobody owes or gets anything.`} />
      );
    }
    if ('player' in item) return <AccountRow {...item} />;
    return <StatementRow line={item} onPress={opener.open} />;
  }

  const header = (
    <>
      <FeltPanel>
        <Figures
          figures={[
            [t`To collect`, money.format(toCollect), 'ledger-collect'],
            [t`To pay out`, money.format(toPayOut), 'ledger-pay-out'],
          ]}
        />
      </FeltPanel>
      {players.length > 0 && (
        <Segmented
          label={t`Balances shown`}
          options={filters()}
          value={filter}
          onChange={setFilter}
          testIDPrefix="show"
        />
      )}
    </>
  );

  return (
    <Screen
      title={t`Ledger`}
      scroll={false}
      actions={
        <>
          {(search.isOpen || lines.length > 0) && (
            <IconButton
              icon={search.isOpen ? X : Search}
              label={search.isOpen ? t`Close the search` : t`Find entries`}
              testID="find-entries"
              onPress={search.toggle}
            />
          )}
          <ShareButton
            label={t`Share the dues`}
            disabled={toCollect + toPayOut === 0}
            testID="share-dues"
            report={(voice) => duesText(accounts, payToOf(null), now(), voice)}
          />
          <MenuButton
            title={t`Ledger`}
            items={[
              {
                label: t`Add an expense`,
                hint: t`Share a dinner, or spend from the fund`,
                icon: ReceiptText,
                testID: 'add-expense',
                onPress: () => navigation.navigate('Expense'),
              },
              {
                label: t`Add a past game`,
                hint: t`Type its result from paper`,
                icon: CalendarPlus,
                testID: 'add-result',
                onPress: () => navigation.navigate('Result'),
              },
              {
                label: t`Opening balances`,
                hint: t`Bring dues and the fund over from paper`,
                icon: NotebookPen,
                testID: 'opening-balances',
                onPress: enterOpeningBalances,
              },
              {
                label: t`Statement`,
                hint: t`For a month, a year or any dates`,
                icon: FileText,
                testID: 'menu-statement',
                onPress: () => navigation.navigate('Statement'),
              },
              {
                label: t`Export as CSV`,
                hint: t`Every entry, for a spreadsheet`,
                icon: FileSpreadsheet,
                testID: 'export-csv',
                onPress: share.everyEntry,
              },
            ]}
          />
        </>
      }
      footer={
        share.progress ||
        (!search.isOpen &&
          (lines.length === 0 ? (
            <Button
              icon={NotebookPen}
              label={t`Enter opening balances`}
              onPress={enterOpeningBalances}
            />
          ) : (
            <ButtonRow>
              <Button
                variant="secondary"
                label={t`Payment`}
                spokenLabel={t`Record payment`}
                testID="record-payment"
                onPress={() => navigation.navigate('RecordPayment')}
              />
              <Button
                label={t`Settle up`}
                testID="settle-up"
                onPress={() => navigation.navigate('SettleUp')}
              />
            </ButtonRow>
          )))
      }
    >
      <List
        // Each of the two lists starts at its top.
        key={String(search.isOpen)}
        data={items}
        keyOf={keyOf}
        isHeading={(item) => item === 'entries'}
        renderRow={renderRow}
        header={search.isOpen ? search.controls : header}
        empty={
          search.isOpen ? (
            <EmptyState icon={Search} title={t`No entries match`}>
              <Button
                variant="secondary"
                label={t`Clear the filters`}
                testID="clear-filters"
                onPress={search.clear}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon={NotebookPen}
              title={t`Nobody owes anything`}
              message={t`Settle a game and its dues appear here. Dues on paper can be brought over.`}
            />
          )
        }
        onEndReached={loadMore}
      />
      {opener.sheet}
    </Screen>
  );
}
