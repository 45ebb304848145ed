import { t } from '@lingui/core/macro';
import { createContext, use, type ReactNode } from 'react';

import type { HistoryEntry } from '../../../state/queries/history';
import { Button } from '../../../ui/Button';
import { memo } from '../../../ui/language';
import { List } from '../../../ui/List';
import { SectionTitle } from '../../../ui/Section';
import { useAppNavigation } from '../../routes';
import { GameRow } from '../../shared/GameRow';
import { dayText } from '../../../text/whenText';

interface Line {
  entry: HistoryEntry;
  /** It heads the night of its game. */
  isHeading: boolean;
}

const linesOf = (entries: readonly HistoryEntry[]): Line[] =>
  entries.flatMap((entry, place) => {
    const row = { entry, isHeading: false };
    const opensNight = entry.game.day !== entries[place - 1]?.game.day;
    return opensNight ? [{ entry, isHeading: true }, row] : [row];
  });

const HistoryLine = memo(function HistoryLine({ entry, isHeading }: Line) {
  const navigation = useAppNavigation();
  const { game, pot } = entry;
  const gameId = game.id;
  if (!isHeading) {
    return (
      <GameRow
        game={game}
        pot={pot}
        when="time"
        testID="history-game"
        onPress={() => navigation.navigate('GameDetail', { gameId })}
      />
    );
  }
  const day = dayText(game.day);
  return (
    <SectionTitle
      title={day}
      action={
        <Button
          small
          variant="quiet"
          label={t`Totals`}
          spokenLabel={t`Totals for ${day}`}
          onPress={() => navigation.navigate('Night', { gameId })}
        />
      }
    />
  );
});

interface Slots {
  header: ReactNode;
  empty: ReactNode;
}

/** These reach their places past the list, so that a key press or a chip does not lay it out again. */
const SlotsContext = createContext<Slots>({ header: null, empty: null });
const Slot = ({ name }: { name: keyof Slots }) => use(SlotsContext)[name];

const keyOf = ({ entry, isHeading }: Line) => `${entry.game.id}${isHeading ? '-night' : ''}`;
const isHeading = (line: Line) => line.isHeading;
const renderLine = (line: Line) => <HistoryLine {...line} />;

interface Props {
  entries: readonly HistoryEntry[];
  onEndReached: () => void;
}

const Nights = memo(function Nights({ entries, onEndReached }: Props) {
  return (
    <List
      data={linesOf(entries)}
      keyOf={keyOf}
      isHeading={isHeading}
      renderRow={renderLine}
      onEndReached={onEndReached}
      header={<Slot name="header" />}
      empty={<Slot name="empty" />}
    />
  );
});

/** Games under the heading of their night. */
export function GameList({ header, empty, ...list }: Props & Slots) {
  return (
    <SlotsContext value={{ header, empty }}>
      <Nights {...list} />
    </SlotsContext>
  );
}
