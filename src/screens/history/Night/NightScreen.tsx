import { t } from '@lingui/core/macro';
import { useEffect, useRef, useState } from 'react';

import { gamesText } from '../../../text/counts';
import { fullDateText } from '../../../text/dates';
import { isUnfinished } from '../../../domain/game/revise';
import { factLine } from '../../../text/lists';
import { leftOutText, nightText } from '../../../text/reports/games';
import { nightPicture } from '../../../text/reports/pictures';
import type { Summary } from '../../../domain/stats/totals';
import { dayOf, gameDayOf, type Day } from '../../../domain/days';
import { now } from '../../../state/clock';
import { useNight } from '../../../state/queries/history';
import { useMoney } from '../../../state/queries/settings';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { FeltPanel } from '../../../ui/FeltPanel';
import { Notice } from '../../../ui/Notice';
import { Paper, Rule } from '../../../ui/Paper';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { Departing, Missing } from '../../shared/Missing';
import { GameRow } from '../../shared/GameRow';
import { PictureRow } from '../../shared/PictureRow';
import { ShareButton } from '../../shared/ShareButton';
import { NightExpenses } from './NightExpenses';
import { Tallies } from './Tallies';

export function NightScreen({ route, navigation }: ScreenProps<'Night'>) {
  const { gameId } = route.params;
  const night = useNight(gameId);
  const games = night?.games;

  // The night is found by one of its games. If that one is deleted, another takes its place.
  const others = useRef<string[]>(null);
  const [end, setEnd] = useState<'neverWas' | 'emptied'>();
  useEffect(() => {
    if (!games) return;
    const next = games.length === 0 && others.current?.shift();
    if (next) navigation.setParams({ gameId: next });
    else if (games.length === 0) setEnd(others.current ? 'emptied' : 'neverWas');
    else others.current = games.map(({ game }) => game.id).filter((id) => id !== gameId);
  }, [gameId, games, navigation]);

  if (end === 'neverWas') return <Missing title={t`Card night`} what="night" />;
  if (end === 'emptied') return <Departing title={t`Card night`} />;
  if (!night?.games[0]) return <Screen title={t`Card night`} />;
  return <Night night={night} day={night.games[0].game.day} />;
}

function Night({ night, day }: { night: Summary; day: Day }) {
  const navigation = useAppNavigation();
  const money = useMoney();
  const { games, tallies, welfare } = night;
  const hasTotals = tallies.length > 0;
  const subtitle = factLine(fullDateText(day), gamesText(games.length));
  const playerIds = tallies.map(({ playerId }) => playerId).join();
  const isTonight = day === gameDayOf(now());
  // After midnight, tonight's expenses take the calendar's date, as every typed entry does.
  const lastDay = isTonight ? dayOf(now()) : day;
  const seated = games.flatMap(({ game }) => (game.state === 'abandoned' ? [] : game.playerIds));
  const addExpense = () =>
    navigation.navigate('Expense', { playerIds: [...new Set(seated)].join(), day: lastDay });
  return (
    <Screen
      title={isTonight ? t`Tonight` : t`Card night`}
      subtitle={subtitle}
      actions={
        <ShareButton
          label={t`Share the night`}
          testID="share-night"
          report={(voice) => nightText(day, night, voice)}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t`Add expense`}
            testID="add-expense"
            onPress={addExpense}
          />
          {hasTotals && (
            <Button
              label={t`Settle up`}
              testID="settle-night"
              onPress={() => navigation.navigate('SettleUp', { playerIds })}
            />
          )}
        </ButtonRow>
      }
    >
      {hasTotals ? (
        <FeltPanel>
          <Tallies tallies={tallies} />
          <Rule />
          <Inline wrap justify="space-between">
            <Text tone="muted">{t`Welfare collected`}</Text>
            <Text variant="figure" testID="night-welfare">
              {money.format(welfare)}
            </Text>
          </Inline>
        </FeltPanel>
      ) : (
        <Notice kind="info" message={t`No game of this night is settled, so it has no totals.`} />
      )}
      {hasTotals && <Notice kind="caution" message={leftOutText(games)} />}
      <Section title={t`Games`}>
        <Paper>
          {games.map(({ game, settlement }) => (
            <GameRow
              key={game.id}
              game={game}
              pot={settlement?.pot}
              when="time"
              testID="night-game"
              onPress={() =>
                navigation.navigate(isUnfinished(game) ? 'Scoreboard' : 'GameDetail', {
                  gameId: game.id,
                })
              }
            />
          ))}
        </Paper>
      </Section>
      <NightExpenses from={day} to={lastDay} />
      {hasTotals && (
        <Paper>
          <PictureRow picture={(voice) => nightPicture(day, night, voice)} />
        </Paper>
      )}
    </Screen>
  );
}
