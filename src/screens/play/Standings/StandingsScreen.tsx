import { t } from '@lingui/core/macro';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import type { GameLog } from '../../../domain/game/log';
import { investedBy } from '../../../domain/game/pay/prize';
import { isCopy } from '../../../domain/game/revise';
import { isFriendly } from '../../../domain/game/rules';
import { standingsOf, type Standing } from '../../../domain/game/standings';
import type { Game } from '../../../domain/records/game';
import { useKeepAwake } from '../../../state/feel';
import { useNameOf } from '../../../state/queries/players';
import { useMoney, type Money } from '../../../state/queries/settings';
import { roundsText } from '../../../text/counts';
import { playTitle } from '../../../text/gameTypes';
import { unbrokenFacts } from '../../../text/lists';
import { standingsText } from '../../../text/reports/games';
import { totalText } from '../../../text/rules';
import { FeltPanel } from '../../../ui/FeltPanel';
import { Screen } from '../../../ui/Screen';
import { size, space } from '../../../ui/theme';
import { netTone } from '../../../ui/tone';
import type { ScreenProps } from '../../routes';
import { ShareButton } from '../../shared/ShareButton';
import { GameGate } from '../GameGate';
import { potText, seatNote } from '../ScoreGrid/words';
import { layOut } from './layout';
import { Place, type PlaceWords } from './Place';

/** The header, and the margins above and below the felt. */
const ROUND_THE_FELT = 70;

export function StandingsScreen({ route }: ScreenProps<'Standings'>) {
  return (
    <GameGate title={t`Standings`} gameId={route.params.gameId} states={['active', 'ended']}>
      {(log) => <Standings log={log} />}
    </GameGate>
  );
}

const signed = (points: number) => (points > 0 ? `+${points}` : String(points).replace('-', '−'));

function wordsFor(game: Game, standing: Standing, money: Money): PlaceWords {
  const { seat, total, net, margin } = standing;
  const [note, tone] = seatNote(game, standing);
  const gain = net ?? margin;
  if (gain !== undefined) {
    const text = net === undefined ? signed(gain) : money.net(net);
    return {
      figure: { text, tone: netTone(gain), testID: `status-${seat}` },
      details: { text: unbrokenFacts(note, totalText(game, total)), tone },
    };
  }
  const amount = money.format(investedBy(game.rules, standing));
  return {
    figure: {
      text: String(total),
      tone: standing.status === 'in' ? 'text' : 'muted',
      testID: `total-${seat}`,
    },
    details: { text: unbrokenFacts(note, !isFriendly(game) && t`put in ${amount}`), tone },
  };
}

function Standings({ log }: { log: GameLog }) {
  const { game } = log;
  const money = useMoney();
  const nameOf = useNameOf();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useKeepAwake(true);

  const standings = standingsOf(log);
  const isLevel = standings.every(({ rank }) => rank === 1);
  const places = standings.map((standing) => ({ standing, ...wordsFor(game, standing, money) }));
  const layout = layOut(
    Math.min(width - insets.left - insets.right, size.wideColumn) - 2 * space.sm,
    height - insets.top - insets.bottom - ROUND_THE_FELT,
    {
      players: places.length,
      digits: Math.max(...places.map(({ figure }) => figure.text.length)),
      letters: Math.max(...game.playerIds.map((id) => nameOf(id).length)),
    },
  );
  const columns = Array.from({ length: layout.columns }, (_, column) =>
    places.slice(column * layout.rows, (column + 1) * layout.rows),
  );

  return (
    <Screen
      wide
      bleed
      title={t`Standings`}
      subtitle={unbrokenFacts(playTitle(game), roundsText(log.rounds.length), potText(log, money))}
      actions={
        !isCopy(game) && (
          <ShareButton
            label={t`Share standings`}
            testID="share-standings"
            report={(voice) => standingsText(log, voice)}
          />
        )
      }
    >
      <FeltPanel style={styles.felt}>
        <View style={styles.columns}>
          {columns.map((column, index) => (
            <View key={index} style={styles.column}>
              <View style={styles.share(column.length / layout.rows)}>
                {column.map((place) => (
                  <Place
                    key={place.standing.playerId}
                    {...place}
                    leads={!isLevel && place.standing.rank === 1}
                    layout={layout}
                  />
                ))}
              </View>
            </View>
          ))}
        </View>
      </FeltPanel>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  felt: {
    flexGrow: 1,
    padding: 0,
    marginHorizontal: theme.space.sm,
    marginBottom: -theme.space.lg,
  },
  // Tucks away the rules along the top and the left.
  columns: { flexGrow: 1, flexDirection: 'row', marginTop: -1, marginLeft: -1 },
  column: { flex: 1 },
  share: (share: number) => (share < 1 ? { minHeight: `${share * 100}%` } : { flexGrow: 1 }),
}));
