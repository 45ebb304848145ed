import { t } from '@lingui/core/macro';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';

import type { PlayerFigure, PlayerFigures } from '../../../domain/statement/figures';
import type { AnyLine } from '../../../state/queries/statement';
import { EmptyState } from '../../../ui/EmptyState';
import { memo } from '../../../ui/language';
import { List } from '../../../ui/List';
import { Section, SectionTitle } from '../../../ui/Section';
import { FundRow } from '../FundRow';
import { StatementRow, useLineOpener } from '../StatementRow';
import { PeriodPanel, type PeriodProps } from './PeriodPanel';
import { PlayerLine, PlayersHeading } from './PlayersTable';
import { Working } from './Working';

type Item = 'heading' | PlayerFigures | AnyLine;

function keyOf(item: Item): string {
  if (item === 'heading') return item;
  return 'id' in item ? item.id : item.playerId;
}

interface Props extends PeriodProps {
  /** A player's or the fund's entries. The whole book lists its players instead. */
  lines?: AnyLine[];
  onEndReached?: () => void;
  onOpenPlayer: (playerId: string) => void;
}

/** Memoised, so that asking for another period does not first draw this one again. */
export const StatementBody = memo(function StatementBody({
  lines,
  onEndReached,
  onOpenPlayer,
  ...period
}: Props) {
  const { players } = period.statement;
  const [column, setColumn] = useState<PlayerFigure>('games');
  const opener = useLineOpener();
  const working = <Working statement={period.statement} />;

  function renderRow(item: Item) {
    if (item === 'heading') return <PlayersHeading column={column} onChange={setColumn} />;
    if ('closing' in item)
      return <PlayerLine player={item} column={column} onOpen={onOpenPlayer} />;
    if ('playerId' in item) return <StatementRow line={item} onPress={opener.open} />;
    return <FundRow line={item} onPress={opener.open} />;
  }

  return (
    <>
      <List<Item>
        data={lines ?? (players.length > 0 ? ['heading', ...players] : [])}
        keyOf={keyOf}
        header={
          <>
            <PeriodPanel {...period} />
            {lines && working}
            {!!lines?.length && <SectionTitle title={t`Entries`} />}
          </>
        }
        renderRow={renderRow}
        footer={lines ? null : <Section title={t`Welfare fund`}>{working}</Section>}
        empty={
          <EmptyState
            icon={NotebookPen}
            title={t`No entries in this period`}
            message={t`Choose another period above.`}
          />
        }
        onEndReached={onEndReached}
      />
      {opener.sheet}
    </>
  );
});
