import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';

import { matchesSearch } from '../../domain/input/text';
import { nightsOf } from '../../domain/night';
import { gamesRows, gamesText, type PlayedGame } from '../../domain/reports/games';
import { useHistory, useHistoryExport } from '../../state/history';
import { usePaging } from '../../state/ledger';
import { usePlayers } from '../../state/players';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import type { ScreenProps } from '../routes';
import { useGameFilters } from '../shared/GameFilters';
import { GameRow } from '../shared/GameRow';
import { useShare } from '../shared/useShare';
import { dayText } from '../shared/whenText';

type Item = PlayedGame & { isHeading?: boolean };

/** The latest night first, each headed by the game that began it. */
const byNight = (games: PlayedGame[]): Item[] =>
  nightsOf(games.map((played) => ({ ...played.game, played })))
    .reverse()
    .flatMap((night) => {
      const played = night.map((game) => game.played);
      return [
        ...played.slice(0, 1).map((first) => ({ ...first, isHeading: true })),
        ...played.reverse(),
      ];
    });

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const players = usePlayers();
  const [search, setSearch] = useState('');
  const filters = useGameFilters();
  const playerIds =
    search.trim() === ''
      ? null
      : players.filter(({ name }) => matchesSearch(name, search)).map(({ id }) => id);
  const filter = { ...filters.filter, playerIds };
  const { limit, loadMore } = usePaging();
  const games = useHistory(filter, limit);
  const all = useHistoryExport(filter);
  const share = useShare();

  function renderRow({ game, settlement, isHeading }: Item) {
    const gameId = game.id;
    if (!isHeading) {
      return (
        <GameRow
          game={game}
          pot={settlement?.pot}
          when="time"
          testID="history-game"
          onPress={() => navigation.navigate('GameDetail', { gameId })}
        />
      );
    }
    const day = dayText(game.startedAt);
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
  }

  return (
    <Screen
      title="History"
      scroll={false}
      actions={
        <>
          <IconButton
            icon={Share2}
            label="Share these games"
            onPress={() =>
              share.text(async (voice) => gamesText(filters.title, await all.games(), voice))
            }
          />
          <IconButton
            icon={FileSpreadsheet}
            label="Export these games as CSV"
            testID="export-games"
            onPress={() =>
              share.csv('rummy-games', async (voice) => gamesRows(await all.gamesWithPlay(), voice))
            }
          />
        </>
      }
    >
      <List
        data={byNight(games ?? [])}
        keyOf={({ game, isHeading }) => `${game.id}${isHeading ? ' night' : ''}`}
        isHeading={(item) => item.isHeading === true}
        renderRow={renderRow}
        onEndReached={() => loadMore(games?.length)}
        header={
          <>
            <TextField
              hideLabel
              icon={Search}
              label="Search by player"
              placeholder="Search by player"
              testID="search"
              value={search}
              onChangeText={setSearch}
            />
            {filters.controls}
          </>
        }
        empty={
          games && (
            <EmptyState
              icon={Search}
              title="No games here"
              message="Settle a game, or widen the search and filters."
            />
          )
        }
      />
    </Screen>
  );
}
