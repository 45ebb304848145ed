import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useHome, type Home } from '../../../state/queries/home';
import { useNameAmongBooks } from '../../../state/session/device';
import { useIsSample } from '../../../state/session/sample';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { useLanguage } from '../../../ui/language';
import { Paper } from '../../../ui/Paper';
import { Screen } from '../../../ui/Screen';
import { Inline, Stack } from '../../../ui/Stack';
import { useWide } from '../../../ui/useWide';
import { loadLaterScreens } from '../../lazyScreen';
import { useAppNavigation } from '../../routes';
import { LeaveSampleButton } from '../Sample/SampleStrip';
import { HouseBanner } from '../../premium/HouseBanner';
import { BackupReminder } from './BackupReminder';
import { BalancesOnFelt, BalancesOnPaper } from './Balances';
import { Destinations } from './Destinations';
import { GamesInOtherBooks } from './GamesInOtherBooks';
import { RecentGames, TonightLink } from './RecentGames';
import { LatestGame, OtherGames } from './UnfinishedGames';
import { Welcome } from './Welcome';

/** In a shorter window, or with large text, the banner scrolls with the rest. */
const ROOM_FOR_BANNER = 540;

export function HomeScreen() {
  useLanguage();
  const navigation = useAppNavigation();
  const home = useHome();
  const name = useNameAmongBooks();
  const isSample = useIsSample();
  const { height, fontScale } = useWindowDimensions();
  const pinsBanner = height / fontScale >= ROOM_FOR_BANNER;
  const isUp = home !== undefined;
  useEffect(() => {
    // A screen that is opened tries again, and says so if it fails.
    if (isUp) loadLaterScreens().catch(() => undefined);
  }, [isUp]);

  return (
    <Screen
      wide
      title={name ?? t`Rummy Score Ledger`}
      chooser={
        name === null
          ? undefined
          : {
              label: t`${name}. Switch book`,
              testID: 'switch-book',
              onPress: () => navigation.navigate('Books'),
            }
      }
      leading={false}
      actions={
        <IconButton
          icon={Settings}
          label={t`Settings`}
          testID="open-settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        home && (
          <>
            {isSample ? (
              <LeaveSampleButton style={styles.actions} />
            ) : (
              <Inline wrap align="stretch" style={styles.actions}>
                <BackupReminder />
                <Button
                  label={t`New game`}
                  icon={Plus}
                  variant={home.unfinished.length > 0 ? 'secondary' : 'primary'}
                  testID="new-game"
                  style={styles.newGame}
                  onPress={() => navigation.navigate('NewGame')}
                />
              </Inline>
            )}
            {pinsBanner && <HouseBanner />}
          </>
        )
      }
    >
      {home && <Body home={home} />}
      {home && !pinsBanner && <HouseBanner />}
    </Screen>
  );
}

function Body({ home }: { home: Home }) {
  const isWide = useWide();
  const { unfinished, recent, balances, tonight } = home;
  const [latest, ...others] = unfinished;
  const hasRecent = recent.length > 0;
  const hasBook = hasRecent || Object.values(balances).some((amount) => amount !== 0);

  // In a wide window it goes in the column that has less.
  const overview = (
    <Paper>
      {(latest || !hasBook) && <BalancesOnPaper {...balances} />}
      <Destinations />
    </Paper>
  );
  const table = (
    <>
      {latest && <LatestGame log={latest} />}
      {!latest && (hasBook ? <BalancesOnFelt {...balances} /> : <Welcome />)}
      <OtherGames logs={others} older={home.olderUnfinished} />
      {hasRecent && overview}
    </>
  );
  const book = (
    <>
      {!hasRecent && overview}
      {tonight && <TonightLink gameId={tonight.id} />}
      <GamesInOtherBooks />
      {hasRecent && <RecentGames games={recent} />}
    </>
  );

  if (!isWide) {
    return (
      <>
        {table}
        {book}
      </>
    );
  }
  return (
    <Inline gap="xl" align="flex-start">
      <Stack fill gap="lg">
        {table}
      </Stack>
      <Stack fill gap="lg">
        {book}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: 512, alignSelf: 'center' },
  newGame: { flexGrow: 3, maxWidth: '100%' },
});
