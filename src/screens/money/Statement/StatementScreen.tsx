import { t } from '@lingui/core/macro';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';

import { dayOf } from '../../../domain/days';
import type { PlayerFigure, PlayerFigures, Subject } from '../../../domain/statement/figures';
import { periodFrom } from '../../../domain/statement/period';
import { now } from '../../../state/clock';
import { useFigures, useLines, type AnyLine } from '../../../state/queries/statement';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { Section, SectionTitle } from '../../../ui/Section';
import type { ScreenProps } from '../../routes';
import { Missing } from '../../shared/Missing';
import { FundRow } from '../FundRow';
import { StatementRow, useLineOpener } from '../StatementRow';
import { PeriodPanel } from './PeriodPanel';
import { PlayerLine, PlayersHeading } from './PlayersTable';
import { ShareStatement } from './ShareStatement';
import { SubjectMenu, useSubjects } from './SubjectMenu';
import { Working } from './Working';

type Item = 'heading' | PlayerFigures | AnyLine;

function keyOf(item: Item): string {
  if (item === 'heading') return item;
  return 'id' in item ? item.id : item.playerId;
}

const subjectNamed = (of: string): Subject =>
  of === 'book' || of === 'fund' ? { of } : { of: 'player', playerId: of };

export function StatementScreen({ route, navigation }: ScreenProps<'Statement'>) {
  const { of = 'book', ...asked } = route.params ?? {};
  const today = dayOf(now());
  const request = { subject: subjectNamed(of), days: periodFrom(asked, today), today };
  const statement = useFigures(request);
  const { items: lines, loadMore } = useLines(request);
  const whose = useSubjects().find((subject) => subject.of === of)?.label;
  const [column, setColumn] = useState<PlayerFigure>('games');
  const opener = useLineOpener();
  if (!whose) return <Missing title={t`Statement`} what="player" />;
  if (!statement || !lines) return <Screen title={t`Statement`} subtitle={whose} scroll={false} />;

  const { subject, days, players } = statement;
  const isWholeBook = subject.of === 'book';
  const table: Item[] = players.length > 0 ? ['heading', ...players] : [];
  const working = <Working statement={statement} />;

  function renderRow(item: Item) {
    if (item === 'heading') return <PlayersHeading column={column} onChange={setColumn} />;
    if ('closing' in item) {
      const openOwn = () => navigation.push('Statement', { of: item.playerId, ...days });
      return <PlayerLine player={item} column={column} onPress={openOwn} />;
    }
    if ('playerId' in item) return <StatementRow line={item} onPress={opener.open} />;
    return <FundRow line={item} onPress={opener.open} />;
  }

  const header = (
    <>
      <PeriodPanel statement={statement} request={request} onChange={navigation.setParams} />
      {!isWholeBook && working}
      {!isWholeBook && lines.length > 0 && <SectionTitle title={t`Entries`} />}
    </>
  );

  return (
    <Screen
      title={t`Statement`}
      subtitle={whose}
      scroll={false}
      actions={<SubjectMenu onChoose={(chosen) => navigation.setParams({ of: chosen })} />}
      footer={<ShareStatement request={request} />}
    >
      <List<Item>
        // Each subject's list starts at its top.
        key={subject.playerId ?? subject.of}
        data={isWholeBook ? table : lines}
        keyOf={keyOf}
        header={header}
        renderRow={renderRow}
        footer={isWholeBook ? <Section title={t`Welfare fund`}>{working}</Section> : null}
        empty={
          <EmptyState
            icon={NotebookPen}
            title={t`No entries in this period`}
            message={t`Choose another period above.`}
          />
        }
        onEndReached={loadMore}
      />
      {opener.sheet}
    </Screen>
  );
}
