import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { GameLog } from '../../../domain/game/log';
import { isCopy } from '../../../domain/game/revise';
import { isAtRisk } from '../../../domain/game/rules';
import type { Seat } from '../../../domain/game/table';
import { variantOf } from '../../../domain/game/variants';
import type { Game } from '../../../domain/records/game';
import { useMoney } from '../../../state/queries/settings';
import { AtTable } from '../../../ui/AtTable';
import { Button } from '../../../ui/Button';
import { FeltPanel } from '../../../ui/FeltPanel';
import { GameTypeCard } from '../../../ui/GameTypeCard';
import { Rule } from '../../../ui/Paper';
import { Section } from '../../../ui/Section';
import { Inline, Stack } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { useZoomed } from '../../../ui/useCramped';
import type { Tone } from '../../../ui/tone';
import { SeatName } from '../../shared/SeatName';
import { OlderGamesSheet } from './OlderGamesSheet';
import { ResumeButton } from './ResumeButton';
import { byBestTotal, progressText } from './standings';
import { UnfinishedRows } from './UnfinishedRows';
import { useGameTitle } from './useGameTitle';

function markOf(game: Game, seat: Seat): { word: string; tone: Tone } | null {
  if (seat.status === 'out') {
    return { word: t({ message: 'out', context: 'of the game' }), tone: 'loss' };
  }
  if (seat.status === 'left') {
    return { word: t({ message: 'left', context: 'the game' }), tone: 'muted' };
  }
  if (variantOf(game.type).totalsAre === 'chips') {
    const { total } = seat;
    return { word: plural(total, { one: 'chip', other: 'chips' }), tone: 'muted' };
  }
  return isAtRisk(game, seat) ? { word: t`at risk`, tone: 'caution' } : null;
}

function Standing({ game, seat, across }: { game: Game; seat: Seat; across: number }) {
  const mark = markOf(game, seat);
  return (
    <View accessible testID="home-standing" style={styles.standing(across)}>
      <SeatName playerId={seat.playerId} letters={36 / across} variant="caption" tone="muted" />
      <Inline wrap gap="xs" align="baseline">
        <Text
          variant={across > 3 ? 'figure' : 'figureLarge'}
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
  const title = useGameTitle()(game);
  const { currency } = useMoney();
  const seats = byBestTotal(log);
  const progress = game.state === 'ended' ? t`Ended` : t`In play`;
  const across = Math.min(
    useZoomed() ? 2 : 4,
    Math.ceil(seats.length / (seats.length > 3 ? 2 : 1)),
  );
  return (
    <FeltPanel>
      <Inline gap="md">
        <GameTypeCard type={game.type} />
        <Stack fill gap="none">
          <Inline wrap justify="space-between">
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            <Tag tone="caution" label={isCopy(game) ? t`Not saved yet` : progress} />
          </Inline>
          <Text variant="caption" tone="muted">
            {progressText(log, title, currency)}
          </Text>
        </Stack>
      </Inline>
      <Rule />
      <View style={styles.standings}>
        <AtTable playerIds={game.playerIds}>
          {seats.map((seat) => (
            <Standing key={seat.playerId} game={game} seat={seat} across={across} />
          ))}
        </AtTable>
      </View>
      <ResumeButton game={game} title={title} onFelt />
    </FeltPanel>
  );
}

/** `older` counts those that are read only when asked for. */
export function OtherGames({ logs, older = 0 }: { logs: readonly GameLog[]; older?: number }) {
  const [showsOlder, setShowsOlder] = useState(false);
  if (logs.length === 0) return null;
  return (
    <Section title={t`Also unfinished`}>
      <UnfinishedRows logs={logs} />
      {older > 0 && (
        <Button
          variant="quiet"
          label={plural(older, { one: 'Show # older game', other: 'Show # older games' })}
          testID="open-older-games"
          onPress={() => setShowsOlder(true)}
        />
      )}
      {showsOlder && <OlderGamesSheet count={older} onClose={() => setShowsOlder(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  standings: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, marginRight: -theme.space.sm },
  standing: (across: number) => ({
    width: `${99.9 / across}%`,
    paddingRight: theme.space.sm,
  }),
}));
