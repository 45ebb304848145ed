import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type SetStateAction } from 'react';

import { startGame } from '../../../actions/startGame';
import { describeRules, POINTS_METHODS } from '../../../text/rules';
import { prefillRules } from '../../../domain/game/prefill';
import { tableSize } from '../../../domain/game/rules';
import { activePlayers } from '../../../domain/people';
import type { Game } from '../../../domain/records/game';
import type { Group } from '../../../domain/records/people';
import type { GameType } from '../../../domain/records/rules';
import { useLastGames } from '../../../state/queries/newGame';
import { useGroups } from '../../../state/queries/groups';
import { usePlayers } from '../../../state/queries/players';
import { useMoney, useSettings } from '../../../state/queries/settings';
import { useAction, useFormId } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { Chips } from '../../../ui/Choice';
import { RadioRow } from '../../../ui/ChoiceRow';
import { Icon } from '../../../ui/Icon';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { PlayerPicker, useTypedPlayer } from '../PlayerPicker';
import { useRefusalText } from '../../shared/useRefusalText';
import { readForm, toForm, type RulesForm } from '../rulesForm';
import { SeatOrder } from '../SeatOrder';
import { StakeFields } from '../StakeFields';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { HouseRules } from './HouseRules';
import { TypePicker } from './TypePicker';
import { useReveal } from './useReveal';

export function NewGameScreen({ route }: ScreenProps<'NewGame'>) {
  const groups = useGroups();
  const lastGames = useLastGames();
  if (!groups || !lastGames) return <Screen title="New game" />;
  return <NewGameForm groups={groups} lastGames={lastGames} firstGroupId={route.params?.groupId} />;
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
  const activeIds = activePlayers(usePlayers()).map((player) => player.id);
  const whoCanPlay = (ids: string[] = []) => ids.filter((id) => activeIds.includes(id));

  const [lastGame] = lastGames;
  const [id] = useFormId();
  const [type, setType] = useState<GameType>(lastGame?.type ?? 'pool101');
  const [group, setGroup] = useState(groups.find((candidate) => candidate.id === firstGroupId));
  const [firstIds] = useState(whoCanPlay(group?.playerIds));
  const [playerIds, setPlayerIds] = useState(firstIds);
  const [dealerId, setDealerId] = useState('');
  const [edits, setEdits] = useState<Partial<Record<GameType, Partial<RulesForm>>>>({});
  const [showsRules, setShowsRules] = useState(false);
  const [tried, setTried] = useState(false);
  const typed = useTypedPlayer();
  const start = useAction(startGame);
  const guard = useLeaveGuard(
    Object.keys(edits).length > 0 || typed.name !== '' || playerIds.join() !== firstIds.join(),
  );
  const { scrollRef, formProps, partProps, reveal } = useReveal<'players' | 'stake' | 'rules'>();

  const prefilled = prefillRules(type, {
    settings,
    group,
    lastGame: lastGames.find((g) => g.type === type),
  });
  const form = { ...toForm(prefilled), ...edits[type] };
  const rules = readForm(type, form, money);
  const errors = tried && !rules.ok ? rules.refusal : {};
  const onChange = (edit: Partial<RulesForm>) =>
    setEdits({ ...edits, [type]: { ...edits[type], ...edit } });
  const fields = { type, form, errors, onChange };
  const seatingOf = (ids: string[]) => ({
    playerIds: ids,
    firstDealerId: ids.includes(dealerId) ? dealerId : (ids[0] ?? ''),
  });
  const overfull =
    playerIds.length > tableSize(form)
      ? `This table seats ${tableSize(form)}. Remove a player${form.largeTable ? '' : ', or choose a large table in House rules'}.`
      : undefined;

  function reseat(ids: SetStateAction<string[]>) {
    setPlayerIds(ids);
    start.clearFailure();
  }
  const seat = (playerId: string) => reseat((ids) => [...new Set([...ids, playerId])]);

  function repeat(game: Game) {
    setGroup(groups.find((candidate) => candidate.id === game.groupId));
    reseat(whoCanPlay(game.playerIds));
  }

  function openRules() {
    setShowsRules(true);
    reveal('rules');
  }

  function chooseGroup(groupId: string) {
    const chosen = groups.find((candidate) => candidate.id === groupId);
    setGroup(chosen);
    if (chosen) reseat(whoCanPlay(chosen.playerIds));
  }

  async function submit() {
    setTried(true);
    if (!rules.ok) {
      const { buyIn, pointValue, welfareValue } = rules.refusal;
      return (buyIn ?? pointValue ?? welfareValue) ? reveal('stake') : openRules();
    }
    const lastIds = await typed.finish();
    const found = lastIds.filter((playerId) => playerId !== undefined);
    found.forEach(seat);
    if (found.length < lastIds.length) return reveal('players');
    const seated = [...new Set([...playerIds, ...found])];
    const setup = {
      id,
      type,
      rules: rules.value,
      groupId: group?.id ?? null,
      ...seatingOf(seated),
    };
    if (!(await start.run(setup))?.ok) return;
    guard.allowLeaving();
    navigation.replace('Scoreboard', { gameId: id });
  }

  return (
    <Screen
      title="New game"
      scrollRef={scrollRef}
      footer={
        <>
          <Notice message={start.failure && (overfull ?? describe(start.failure))} />
          {tried && !rules.ok && (
            <Notice testID="check-fields" message="Correct the marked field to start." />
          )}
          <Button label="Start game" busy={start.busy} testID="start-game" onPress={submit} />
        </>
      }
    >
      <Stack gap="lg" {...formProps}>
        <TypePicker value={type} onChange={setType} />
        <Stack {...partProps('players')}>
          <Section
            title="Players"
            action={
              playerIds.length === 0 &&
              lastGame && (
                <Button
                  small
                  variant="quiet"
                  label="Same as last game"
                  testID="same-as-last"
                  onPress={() => repeat(lastGame)}
                />
              )
            }
          >
            {groups.length > 0 && (
              <Chips
                scroll
                label="Group"
                options={[
                  { value: '', label: 'No group' },
                  ...groups.map((g) => ({ value: g.id, label: g.name })),
                ]}
                value={group?.id ?? ''}
                onChange={chooseGroup}
              />
            )}
            {playerIds.length > 0 && (
              <SeatOrder
                seating={seatingOf(playerIds)}
                onRemove={(playerId) => reseat(playerIds.filter((other) => other !== playerId))}
                onChange={(seating) => {
                  setPlayerIds(seating.playerIds);
                  if (seating.playerIds === playerIds) setDealerId(seating.firstDealerId);
                }}
              />
            )}
            {playerIds.length > 1 && (
              <Text variant="caption" tone="muted">
                In seat order. Tap a player to have them deal first.
              </Text>
            )}
            <PlayerPicker
              typed={typed}
              seatedIds={playerIds}
              error={start.failure ? undefined : overfull}
              onPick={seat}
            />
          </Section>
        </Stack>
        <Stack gap="lg" {...partProps('stake')}>
          <StakeFields key={type} {...fields} />
        </Stack>
        {type === 'points' && (
          <Paper role="radiogroup" aria-label="How Points is paid">
            {(['perRound', 'lowestTotal'] as const).map((pointsMethod) => (
              <RadioRow
                key={pointsMethod}
                title={POINTS_METHODS[pointsMethod].name}
                subtitle={POINTS_METHODS[pointsMethod].how}
                testID={`points-${pointsMethod}`}
                checked={form.pointsMethod === pointsMethod}
                onChange={() => onChange({ pointsMethod })}
              />
            ))}
          </Paper>
        )}
        <Stack gap="lg" {...partProps('rules')}>
          <Paper>
            <Row
              trailing={<Icon icon={showsRules ? ChevronUp : ChevronDown} tone="muted" size={18} />}
              icon={SlidersHorizontal}
              title="House rules"
              subtitle={rules.ok ? describeRules(type, rules.value) : undefined}
              aria-expanded={showsRules}
              testID="house-rules"
              onPress={() => (showsRules ? setShowsRules(false) : openRules())}
            />
          </Paper>
          {showsRules && <HouseRules {...fields} />}
        </Stack>
      </Stack>
      {guard.dialog}
    </Screen>
  );
}
