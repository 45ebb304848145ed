import Share2 from 'lucide-react-native/icons/share-2';

import { isUnfinished } from '../../domain/game/revise';
import { dateText, gamesText, totalsOver } from '../../domain/reports/games';
import { plural } from '../../domain/words';
import { useNight } from '../../state/history';
import { useNameOf } from '../../state/players';
import { useMoney } from '../../state/settings';
import { Button } from '../../ui/Button';
import { FeltPanel } from '../../ui/FeltPanel';
import { IconButton } from '../../ui/IconButton';
import { Paper } from '../../ui/Paper';
import { PlayerChip } from '../../ui/PlayerChip';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { netTone } from '../../ui/tone';
import type { ScreenProps } from '../routes';
import { Missing } from '../shared/GameGate';
import { GameRow } from '../shared/GameRow';
import { PictureRow } from '../shared/PictureRow';
import { useShare } from '../shared/useShare';
import { dayText } from '../shared/whenText';

export function NightScreen({ route, navigation }: ScreenProps<'Night'>) {
  const games = useNight(route.params.gameId);
  const nameOf = useNameOf();
  const money = useMoney();
  const share = useShare();
  if (!games) return <Screen title="Tonight" />;
  if (!games[0]) return <Missing title="Tonight" what="night" />;

  const began = games[0].game.startedAt;
  const { nets, welfare } = totalsOver(games);
  const playerIds = [...new Set(games.flatMap(({ game }) => game.playerIds))].join();
  return (
    <Screen
      title={dayText(began) === 'Today' ? 'Tonight' : 'Card night'}
      subtitle={`${dateText(began)} · ${plural(games.length, 'game')}`}
      actions={
        <IconButton
          icon={Share2}
          label="Share the night"
          testID="share-night"
          onPress={() => share.text((voice) => gamesText(dateText(began), games, voice))}
        />
      }
      footer={
        <Button
          label="Settle up"
          testID="settle-night"
          onPress={() => navigation.navigate('SettleUp', { playerIds })}
        />
      }
    >
      <FeltPanel>
        {nets.map(({ playerId: id, net }) => (
          <Inline key={id} testID="night-net">
            <PlayerChip player={{ id, name: nameOf(id) }} size={32} />
            <Stack fill>
              <Text variant="strong">{nameOf(id)}</Text>
            </Stack>
            <Text variant="figure" tone={netTone(net)}>
              {money.net(net)}
            </Text>
          </Inline>
        ))}
        <Inline justify="space-between">
          <Text tone="muted">Welfare collected</Text>
          <Text variant="figure" testID="night-welfare">
            {money.format(welfare)}
          </Text>
        </Inline>
      </FeltPanel>
      <Section title="Games">
        <Paper>
          {games.map(({ game, settlement }) => (
            <GameRow
              key={game.id}
              game={game}
              pot={settlement?.pot}
              when="time"
              onPress={() =>
                navigation.navigate(isUnfinished(game) ? 'Scoreboard' : 'GameDetail', {
                  gameId: game.id,
                })
              }
            />
          ))}
        </Paper>
      </Section>
      <Paper>
        <PictureRow title="Card night" subtitle={dateText(began)} nets={nets} />
      </Paper>
    </Screen>
  );
}
