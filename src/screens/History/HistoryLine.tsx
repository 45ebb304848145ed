import { memo } from 'react';

import type { HistoryEntry } from '../../state/history';
import { Button } from '../../ui/Button';
import { SectionTitle } from '../../ui/Section';
import { useAppNavigation } from '../routes';
import { GameRow } from '../shared/GameRow';
import { dayText } from '../shared/whenText';

export interface Line {
  entry: HistoryEntry;
  /** It heads the night of its game. */
  isHeading: boolean;
}

export const linesOf = (entries: readonly HistoryEntry[]): Line[] =>
  entries.flatMap((entry, place) => {
    const row = { entry, isHeading: false };
    const opensNight = entry.nightBegan !== entries[place - 1]?.nightBegan;
    return opensNight ? [{ entry, isHeading: true }, row] : [row];
  });

export const HistoryLine = memo(function HistoryLine({ entry, isHeading }: Line) {
  const navigation = useAppNavigation();
  const { game, pot, nightBegan } = entry;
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
  const day = dayText(nightBegan);
  return (
    <SectionTitle
      title={day}
      action={
        <Button
          small
          variant="quiet"
          label="Totals"
          spokenLabel={`Totals for ${day}`}
          onPress={() => navigation.navigate('Night', { gameId })}
        />
      }
    />
  );
});
