import { t } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import { startGame } from '../../../actions/startGame';
import { gameDayOf, isDay } from '../../../domain/days';
import type { GameLabel } from '../../../domain/game/lifecycle';
import { prefillRules } from '../../../domain/game/prefill';
import { tableSize } from '../../../domain/game/rules';
import type { Game } from '../../../domain/records/game';
import type { Group } from '../../../domain/records/people';
import { GAME_TYPES, type GameType } from '../../../domain/records/rules';
import { now } from '../../../state/clock';
import { useLastGames } from '../../../state/queries/newGame';
import { useGroups } from '../../../state/queries/groups';
import { useMoney, useSettings } from '../../../state/queries/settings';
import { useAction, useFormId } from '../../../state/useAction';
import { factLine } from '../../../text/lists';
import { describeRules } from '../../../text/rules';
import { dayText } from '../../../text/whenText';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { useRefusalText } from '../../shared/useRefusalText';
import { LabelFields } from '../LabelFields';
import { isStakeAtFault, readForm, toForm, type RulesForm } from '../rulesForm';
import { StakeFields } from '../StakeFields';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { Fold } from './Fold';
import { HouseRules } from '../HouseRules';
import { PlayersSection } from './PlayersSection';
import { TypeFields } from '../TypeFields';
import { TypePicker } from './TypePicker';
import { useReveal } from './useReveal';
import { useSeating } from './useSeating';

export function NewGameScreen({ route }: ScreenProps<'NewGame'>) {
  const groups = useGroups();
  const lastGames = useLastGames();
  if (!groups || !lastGames) return <Screen title={t`New game`} />;
  return <NewGameForm groups={groups} lastGames={lastGames} firstGroupId={route.params?.groupId} />;
}

function overfullText(players: number, form: RulesForm): string | undefined {
  const seats = tableSize(form);
  if (players <= seats) return undefined;
  return form.largeTable
    ? t`This table seats ${seats}. Remove a player.`
    : t`This table seats ${seats}. Remove a player, or choose a large table in House rules.`;
}

interface Props {
  groups: Group[];
  lastGames: Game[];
  firstGroupId?: string;
}

function NewGameForm({ groups, lastGames, firstGroupId }: Props) {
  const navigation = useAppNavigation();
  const settings = useSettings();
  const money = useMoney();
  const describe = useRefusalText();

  const [lastGame] = lastGames;
  const [id] = useFormId();
  const [type, setType] = useState<GameType>(lastGame?.type ?? GAME_TYPES[0]);
  const [edits, setEdits] = useState<Partial<Record<GameType, Partial<RulesForm>>>>({});
  const [showsRules, setShowsRules] = useState(false);
  const [showsLabel, setShowsLabel] = useState(false);
  const [label, setLabel] = useState<GameLabel>({});
  const { name = '', day = gameDayOf(now()) } = label;
  const [tried, setTried] = useState(false);
  const start = useAction(startGame);
  const players = useSeating(groups, firstGroupId, start.clearFailure);
  const guard = useLeaveGuard(Object.keys({ ...edits, ...label }).length > 0 || players.isChanged);
  const { scrollRef, formProps, partProps, reveal } = useReveal<
    'players' | 'stake' | 'rules' | 'label'
  >();

  const prefilled = prefillRules(type, {
    settings,
    group: players.group,
    lastGame: lastGames.find((g) => g.type === type),
  });
  const form = { ...toForm(prefilled), ...edits[type] };
  const rules = readForm(type, form, money);
  const errors = tried && !rules.ok ? rules.refusal : {};
  const onChange = (edit: Partial<RulesForm>) =>
    setEdits({ ...edits, [type]: { ...edits[type], ...edit } });
  const fields = { type, form, errors, onChange };
  const overfull = overfullText(players.seating.playerIds.length, form);

  function openRules() {
    setShowsRules(true);
    reveal('rules');
  }

  async function submit() {
    setTried(true);
    if (!rules.ok) return isStakeAtFault(rules.refusal) ? reveal('stake') : openRules();
    const seating = await players.finish();
    if (!seating) return reveal('players');
    const setup = { id, type, rules: rules.value, groupId: players.group?.id ?? null, ...seating };
    if (!(await start.run({ ...setup, ...label }))?.ok) return;
    guard.allowLeaving();
    navigation.replace('Scoreboard', { gameId: id });
  }

  return (
    <Screen
      title={t`New game`}
      scrollRef={scrollRef}
      footer={
        <>
          <Notice message={start.failure && (overfull ?? describe(start.failure))} />
          {tried && !rules.ok && (
            <Notice testID="check-fields" message={t`Correct the marked field to start.`} />
          )}
          <Button label={t`Start game`} busy={start.busy} testID="start-game" onPress={submit} />
        </>
      }
    >
      <Stack gap="lg" {...formProps}>
        <TypePicker value={type} onChange={setType} />
        <Stack {...partProps('players')}>
          <PlayersSection
            form={players}
            groups={groups}
            lastGame={lastGame}
            error={start.failure ? undefined : overfull}
          />
        </Stack>
        <Stack gap="lg" {...partProps('stake')}>
          <StakeFields key={type} {...fields} />
        </Stack>
        <TypeFields {...fields} />
        <Stack gap="lg" {...partProps('rules')}>
          <Fold
            icon={SlidersHorizontal}
            title={t`House rules`}
            subtitle={rules.ok ? describeRules({ type, rules: rules.value }) : undefined}
            isOpen={showsRules}
            testID="house-rules"
            onToggle={(isOpen) => (isOpen ? openRules() : setShowsRules(false))}
          >
            <HouseRules {...fields} />
          </Fold>
        </Stack>
        <Stack gap="lg" {...partProps('label')}>
          <Fold
            icon={CalendarDays}
            title={t`Name and day`}
            subtitle={factLine(name.trim(), isDay(label.day) && dayText(day)) || t`Optional`}
            isOpen={showsLabel}
            testID="name-and-day"
            onToggle={(isOpen) => {
              setShowsLabel(isOpen);
              if (isOpen) reveal('label');
            }}
          >
            <LabelFields
              name={name}
              day={day}
              onChange={(edit) => {
                start.clearFailure();
                setLabel({ ...label, ...edit });
              }}
            />
            <Button
              small
              variant="quiet"
              label={t`Already played? Type only its result`}
              testID="enter-result"
              onPress={() => navigation.navigate('Result')}
            />
          </Fold>
        </Stack>
      </Stack>
      {guard.dialog}
    </Screen>
  );
}
