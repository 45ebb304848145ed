import { t } from '@lingui/core/macro';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { dayOf } from '../../../domain/days';
import type { DayRange } from '../../../domain/periods';
import type { PlayerFigures, Subject } from '../../../domain/statement/figures';
import { periodFrom } from '../../../domain/statement/period';
import { now } from '../../../state/clock';
import { usePlayers } from '../../../state/queries/players';
import { useFigures, useLines, type AnyLine } from '../../../state/queries/statement';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { Paper } from '../../../ui/Paper';
import { Screen } from '../../../ui/Screen';
import { SectionTitle } from '../../../ui/Section';
import type { ScreenProps } from '../../routes';
import { Missing } from '../../shared/Missing';
import { PickButton } from '../../stats/PickButton';
import { FundRow } from '../FundRow';
import { StatementRow, useLineOpener } from '../StatementRow';
import { FundSummary, PlayerSummary } from './AccountSummary';
import { PeriodPanel } from './PeriodPanel';
import { ShareStatement } from './ShareStatement';
import { Working } from './Working';

type Item = PlayerFigures | AnyLine;

const keyOf = (item: Item) => ('id' in item ? item.id : item.playerId);

const subjectNamed = (of: string): Subject =>
  of === 'book' || of === 'fund' ? { of } : { of: 'player', playerId: of };

export function StatementScreen({ route, navigation }: ScreenProps<'Statement'>) {
  const { of = 'book', ...asked } = route.params ?? {};
  const today = dayOf(now());
  const request = { subject: subjectNamed(of), days: periodFrom(asked, today), today };
  const statement = useFigures(request);
  const { items: lines, loadMore } = useLines(request);
  const players = usePlayers();
  const opener = useLineOpener();

  const subjects = [
    { value: 'book', label: t`Whole book` },
    { value: 'fund', label: t`Welfare fund` },
    ...players
      .filter(({ id, archived }) => !archived || id === of)
      .map(({ id, name }) => ({ value: id, label: name })),
  ];
  if (!subjects.some(({ value }) => value === of))
    return <Missing title={t`Statement`} what="player" />;
  if (!statement || !lines) return <Screen title={t`Statement`} scroll={false} />;

  const { subject, days, fund } = statement;
  const isWholeBook = subject.of === 'book';
  const openOwn = (whose: string) => navigation.push('Statement', { of: whose, ...days });

  function renderRow(item: Item) {
    if ('closing' in item)
      return <PlayerSummary player={item} onPress={() => openOwn(item.playerId)} />;
    if ('playerId' in item) return <StatementRow line={item} onPress={opener.open} />;
    return <FundRow line={item} onPress={opener.open} />;
  }

  const header = (
    <>
      <PeriodPanel
        statement={statement}
        request={request}
        onChange={(period: DayRange) => navigation.setParams(period)}
      />
      {isWholeBook && fund ? (
        <Paper>
          <FundSummary fund={fund} onPress={() => openOwn('fund')} />
        </Paper>
      ) : (
        <Working statement={statement} />
      )}
      {lines.length > 0 && <SectionTitle title={t`Entries`} />}
    </>
  );

  return (
    <Screen
      title={t`Statement`}
      scroll={false}
      actions={
        <PickButton
          label={t`Whose statement`}
          options={subjects}
          value={of}
          testID="statement-of"
          onChange={(whose) => navigation.setParams({ of: whose })}
        />
      }
      footer={<ShareStatement request={request} />}
    >
      <List<Item>
        // Each subject's list starts at its top.
        key={subject.playerId ?? subject.of}
        data={isWholeBook ? statement.players : lines}
        keyOf={keyOf}
        header={header}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon={NotebookPen}
            title={t`No entries in this period`}
            message={t`The arrows lead to other periods, and its name to any dates.`}
          />
        }
        onEndReached={loadMore}
      />
      {opener.sheet}
    </Screen>
  );
}
