import { t } from '@lingui/core/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import Spade from 'lucide-react-native/icons/spade';

import { dayOf } from '../../../domain/days';
import { now } from '../../../state/clock';
import { useHistory } from '../../../state/queries/history';
import { factLine } from '../../../text/lists';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { useAppNavigation } from '../../routes';
import { useGameFilters } from '../GameFilters';
import { NoGames } from '../NoGames';
import { useShareGames } from '../useShareGames';
import { GameList } from './GameList';
import { useGameSearch } from './useGameSearch';

export function HistoryScreen() {
  const navigation = useAppNavigation();
  const search = useGameSearch();
  const filters = useGameFilters();
  const filter = { ...filters.filter, ...search.filter };
  const { items: entries, loadMore } = useHistory(filter);
  const share = useShareGames();
  const isEmpty = entries?.length === 0;

  function clear() {
    search.clear();
    filters.clear();
  }

  return (
    <Screen
      title={t`History`}
      scroll={false}
      footer={
        share.progress || (
          <Button
            small
            variant="secondary"
            icon={Plus}
            label={t`Add a past game`}
            testID="add-result"
            onPress={() => navigation.navigate('Result')}
          />
        )
      }
      actions={
        <>
          <IconButton
            icon={Share2}
            label={t`Share these games`}
            testID="share-games"
            disabled={isEmpty}
            onPress={() =>
              share.text(
                ({ i18n }) => factLine(...filters.words(i18n), ...search.words(i18n)),
                filter,
              )
            }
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
              {search.controls}
              {filters.controls}
            </Stack>
          }
          empty={
            <NoGames
              icon={search.isSet ? Search : Spade}
              message={t`Each game is kept here once it is settled or discarded.`}
              onClear={search.isSet || filters.isSet ? clear : undefined}
            />
          }
        />
      )}
    </Screen>
  );
}
