import { t } from '@lingui/core/macro';
import Play from 'lucide-react-native/icons/play';
import Scale from 'lucide-react-native/icons/scale';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { GameLog } from '../../../domain/game/log';
import { isAtRisk } from '../../../domain/game/rules';
import type { Seat } from '../../../domain/game/table';
import type { Game } from '../../../domain/records/game';
import { gameTypeName } from '../../../text/gameTypes';
import { useNameOf } from '../../../state/queries/players';
import { Button } from '../../../ui/Button';
import { FeltPanel } from '../../../ui/FeltPanel';
import { GameTypeCard } from '../../../ui/GameTypeCard';
import { Paper, Rule } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Inline, Stack } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import type { Tone } from '../../../ui/tone';
import { useAppNavigation } from '../../routes';
import { progressText, standingsOf } from './standings';

function ResumeButton({ game, onFelt }: { game: Game; onFelt?: boolean }) {
  const navigation = useAppNavigation();
  const hasEnded = game.state === 'ended';
  const gameType = gameTypeName(game.type);
  const icon = hasEnded ? Scale : Play;
  return (
    <Button
      label={hasEnded ? t`Settle` : t`Resume`}
      spokenLabel={hasEnded ? t`Settle ${gameType}` : t`Resume ${gameType}`}
      icon={onFelt ? icon : undefined}
      variant={onFelt ? 'brass' : 'quiet'}
      small={!onFelt}
      testID="resume-game"
      onPress={() =>
        navigation.navigate(hasEnded ? 'Settlement' : 'Scoreboard', { gameId: game.id })
      }
    />
  );
}

function markOf(game: Game, seat: Seat): { word: string; tone: Tone } | null {
  if (seat.status === 'out') {
    return { word: t({ message: 'out', context: 'of the game' }), tone: 'loss' };
  }
  if (seat.status === 'left') {
    return { word: t({ message: 'left', context: 'the game' }), tone: 'muted' };
  }
  return isAtRisk(game, seat) ? { word: t`at risk`, tone: 'caution' } : null;
}

function Standing({ game, seat, across }: { game: Game; seat: Seat; across: number }) {
  const nameOf = useNameOf();
  const mark = markOf(game, seat);
  return (
    <View accessible testID="home-standing" style={styles.standing(across)}>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {nameOf(seat.playerId)}
      </Text>
      <Inline wrap gap="xs" align="baseline">
        <Text
          variant="figureLarge"
          maxFontSizeMultiplier={1.3}
          tone={seat.status === 'in' ? 'text' : 'muted'}
        >
          {seat.total}
        </Text>
        {mark && (
          <Text variant="caption" tone={mark.tone}>
            {mark.word}
          </Text>
        )}
      </Inline>
    </View>
  );
}

/** The game that was played last, on the table. */
export function LatestGame({ log }: { log: GameLog }) {
  const { game } = log;
  const seats = standingsOf(log);
  const across = seats.length === 2 || seats.length === 4 ? 2 : 3;
  return (
    <FeltPanel>
      <Inline gap="md">
        <GameTypeCard type={game.type} />
        <Stack fill gap="none">
          <Inline wrap justify="space-between">
            <Text role="heading" aria-level={2} variant="heading">
              {gameTypeName(game.type)}
            </Text>
            <Tag tone="caution" label={game.state === 'ended' ? t`Ended` : t`In play`} />
          </Inline>
          <Text variant="caption" tone="muted">
            {progressText(log)}
          </Text>
        </Stack>
      </Inline>
      <Rule />
      <View style={styles.standings}>
        {seats.map((seat) => (
          <Standing key={seat.playerId} game={game} seat={seat} across={across} />
        ))}
      </View>
      <ResumeButton game={game} onFelt />
    </FeltPanel>
  );
}

export function OtherGames({ logs }: { logs: readonly GameLog[] }) {
  const nameOf = useNameOf();
  if (logs.length === 0) return null;
  const totalsOf = (log: GameLog) =>
    standingsOf(log)
      .map((seat) => `${nameOf(seat.playerId)}\u00a0${seat.total}`)
      .join(', ');
  return (
    <Section title={t`Also unfinished`}>
      <Paper>
        {logs.map((log) => (
          <Row
            key={log.game.id}
            leading={<GameTypeCard type={log.game.type} />}
            title={gameTypeName(log.game.type)}
            subtitle={`${progressText(log)}\n${totalsOf(log)}`}
            action={<ResumeButton game={log.game} />}
          />
        ))}
      </Paper>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  standings: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, marginRight: -theme.space.sm },
  standing: (across: number) => ({
    width: across === 2 ? '50%' : '33.3%',
    paddingRight: theme.space.sm,
  }),
}));
