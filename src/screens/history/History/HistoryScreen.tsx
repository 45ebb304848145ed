import { t } from '@lingui/core/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import Spade from 'lucide-react-native/icons/spade';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { dayOf } from '../../../domain/days';
import { matchesSearch } from '../../../domain/input/text';
import { now } from '../../../state/clock';
import { useHistory } from '../../../state/queries/history';
import { usePlayers } from '../../../state/queries/players';
import { anyOf, factLine } from '../../../text/lists';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { useGameFilters } from '../GameFilters';
import { NoGames } from '../NoGames';
import { useShareGames } from '../useShareGames';
import { GameList } from './GameList';

export function HistoryScreen() {
  const players = usePlayers();
  const [search, setSearch] = useState('');
  const filters = useGameFilters();
  const found =
    search.trim() === '' ? null : players.filter(({ name }) => matchesSearch(name, search));
  const filter = { ...filters.filter, playerIds: found && found.map(({ id }) => id) };
  const { items: entries, loadMore } = useHistory(filter);
  const share = useShareGames();
  const isEmpty = entries?.length === 0;

  function shareText() {
    const names = found && anyOf(found.map(({ name }) => name));
    void share.text(factLine(...filters.words, names && t`with ${names}`), filter);
  }

  function clear() {
    setSearch('');
    filters.clear();
  }

  return (
    <Screen
      title={t`History`}
      scroll={false}
      footer={share.progress}
      actions={
        <>
          <IconButton
            icon={Share2}
            label={t`Share these games`}
            testID="share-games"
            disabled={isEmpty}
            onPress={shareText}
          />
          <IconButton
            icon={FileSpreadsheet}
            label={t`Export these games as CSV`}
            testID="export-games"
            disabled={isEmpty}
            onPress={() => share.csv(`rummy-games-${dayOf(now())}`, filter)}
          />
        </>
      }
    >
      {entries && (
        <GameList
          entries={entries}
          onEndReached={loadMore}
          header={
            <Stack gap="sm">
              <TextField
                hideLabel
                icon={Search}
                label={t`Search by player`}
                placeholder={t`Search by player`}
                enterKeyHint="search"
                testID="search"
                value={search}
                onChangeText={setSearch}
                action={
                  search !== '' && (
                    <IconButton
                      icon={X}
                      label={t`Clear the search`}
                      onPress={() => setSearch('')}
                    />
                  )
                }
              />
              {filters.controls}
            </Stack>
          }
          empty={
            <NoGames
              icon={found ? Search : Spade}
              message={t`Each game is kept here once it is settled or discarded.`}
              onClear={found || filters.isSet ? clear : undefined}
            />
          }
        />
      )}
    </Screen>
  );
}
