import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import { startGame } from '../../actions/startGame';
import { describeRules, POINTS_METHODS } from '../../domain/game/describeRules';
import { prefillRules } from '../../domain/game/prefill';
import { tableSize } from '../../domain/game/rules';
import { activePlayers } from '../../domain/people';
import type { Game } from '../../domain/records/game';
import type { Group } from '../../domain/records/people';
import type { GameType } from '../../domain/records/rules';
import { useLastGames } from '../../state/newGame';
import { useGroups } from '../../state/people';
import { usePlayers } from '../../state/players';
import { useMoney, useSettings } from '../../state/settings';
import { useAction, useFormId } from '../../state/useAction';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Choice';
import { RadioRow } from '../../ui/ChoiceRow';
import { Notice } from '../../ui/Notice';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useAppNavigation, type ScreenProps } from '../routes';
import { PlayerPicker, useTypedPlayer } from '../shared/PlayerPicker';
import { useRefusalText } from '../shared/refusalText';
import { readForm, toForm, type RulesForm } from '../shared/rulesForm';
import { SeatOrder } from '../shared/SeatOrder';
import { StakeFields } from '../shared/StakeFields';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { HouseRules } from './HouseRules';
import { TypePicker } from './TypePicker';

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

  const [id] = useFormId();
  const [type, setType] = useState<GameType>(lastGames[0]?.type ?? 'pool101');
  const [group, setGroup] = useState(groups.find((candidate) => candidate.id === firstGroupId));
  const [playerIds, setPlayerIds] = useState(whoCanPlay(group?.playerIds));
  const [dealerId, setDealerId] = useState('');
  const [edits, setEdits] = useState<Partial<Record<GameType, Partial<RulesForm>>>>({});
  const [showsRules, setShowsRules] = useState(false);
  const [tried, setTried] = useState(false);
  const typed = useTypedPlayer();
  const start = useAction(startGame);
  const guard = useLeaveGuard(Object.keys(edits).length > 0 || typed.name !== '');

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
  const isOverfull = playerIds.length > tableSize(form);

  function seat(playerId: string) {
    setPlayerIds((ids) => [...new Set([...ids, playerId])]);
    start.clearFailure();
  }

  function chooseGroup(groupId: string) {
    const chosen = groups.find((candidate) => candidate.id === groupId);
    setGroup(chosen);
    if (chosen) setPlayerIds(whoCanPlay(chosen.playerIds));
  }

  async function submit() {
    setTried(true);
    if (!rules.ok) {
      const { buyIn, pointValue, welfareValue } = rules.refusal;
      if (!(buyIn ?? pointValue ?? welfareValue)) setShowsRules(true);
      return;
    }
    const lastIds = await typed.finish();
    const found = lastIds.filter((playerId) => playerId !== undefined);
    found.forEach(seat);
    if (found.length < lastIds.length) return;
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
      footer={
        <>
          <Notice message={describe(start.failure)} />
          {tried && !rules.ok && (
            <Notice testID="check-fields" message="Correct the marked field to start." />
          )}
          <Button label="Start game" busy={start.busy} testID="start-game" onPress={submit} />
        </>
      }
    >
      <TypePicker value={type} onChange={setType} />
      <Section
        title="Players"
        note={playerIds.length > 0 ? 'In seat order. Tap the first dealer.' : undefined}
        action={
          playerIds.length === 0 &&
          lastGames[0] && (
            <Button
              small
              variant="quiet"
              label="Same as last game"
              onPress={() => setPlayerIds(whoCanPlay(lastGames[0]?.playerIds))}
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
            onRemove={(playerId) => setPlayerIds(playerIds.filter((other) => other !== playerId))}
            onChange={(seating) => {
              setPlayerIds(seating.playerIds);
              if (seating.playerIds === playerIds) setDealerId(seating.firstDealerId);
            }}
          />
        )}
        <PlayerPicker
          typed={typed}
          seatedIds={playerIds}
          error={
            isOverfull
              ? `This table seats ${tableSize(form)}. Remove a player${form.largeTable ? '' : ', or choose a large table in House rules'}.`
              : undefined
          }
          onPick={seat}
        />
      </Section>
      <StakeFields {...fields} />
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
      <Paper>
        <Row
          chevron
          icon={SlidersHorizontal}
          title="House rules"
          subtitle={rules.ok ? describeRules(type, rules.value) : undefined}
          aria-expanded={showsRules}
          testID="house-rules"
          onPress={() => setShowsRules(!showsRules)}
        />
      </Paper>
      {showsRules && <HouseRules {...fields} />}
      {guard.dialog}
    </Screen>
  );
}
