import { t } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import { startGame } from '../../../actions/startGame';
import { gameDayOf, isDay } from '../../../domain/days';
import type { GameLabel } from '../../../domain/game/lifecycle';
import { tableSize } from '../../../domain/game/rules';
import { LIMITS } from '../../../domain/limits';
import type { GameType, Rules } from '../../../domain/records/rules';
import { now } from '../../../state/clock';
import { useGroups } from '../../../state/queries/groups';
import { useLastPlay } from '../../../state/queries/newGame';
import { useAction, useFormId } from '../../../state/useAction';
import { gameTypeName } from '../../../text/gameTypes';
import { factLine } from '../../../text/lists';
import { dealsText, describeRules, penaltiesText } from '../../../text/rules';
import { dayText } from '../../../text/whenText';
import { Button } from '../../../ui/Button';
import { CheckRow } from '../../../ui/ChoiceRow';
import { Fold } from '../../../ui/Fold';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { useReveal } from '../../../ui/useReveal';
import { useAppNavigation, type ScreenProps } from '../../routes';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { useRefusalText } from '../../shared/useRefusalText';
import { HouseRules } from '../HouseRules';
import { LabelFields } from '../LabelFields';
import { LargeTableDialog } from '../LargeTableDialog';
import { isStakeAtFault, methodText } from '../rulesForm';
import { StakeFields } from '../StakeFields';
import { TypeFields } from '../TypeFields';
import { WelfareWarning } from '../WelfareWarning';
import { OverfullNotice } from './OverfullNotice';
import { PlayersSection } from './PlayersSection';
import { StartButton } from './StartButton';
import { TypePicker } from './TypePicker';
import { useNewRules } from './useNewRules';
import { useSeating, type SeatingSources } from './useSeating';

export function NewGameScreen({ route }: ScreenProps<'NewGame'>) {
  const groups = useGroups();
  const last = useLastPlay();
  if (!groups || !last) return <Screen title={t`New game`} />;
  return <NewGameForm groups={groups} last={last} firstGroupId={route.params?.groupId} />;
}

/** The type and the rule that matters most in it, whose field may be out of view. */
const headerText = (type: GameType, rules?: Rules) =>
  factLine(
    (rules && dealsText({ type, rules })) ?? gameTypeName(type),
    rules && (methodText(type, rules) || penaltiesText(rules)),
  );

function NewGameForm(sources: SeatingSources) {
  const navigation = useAppNavigation();
  const describe = useRefusalText();
  const [id] = useFormId();
  const [showsRules, setShowsRules] = useState(false);
  const [showsLabel, setShowsLabel] = useState(false);
  const [label, setLabel] = useState<GameLabel>({});
  const { name = '', day = gameDayOf(now()) } = label;
  const [tried, setTried] = useState(false);
  const start = useAction(startGame);
  const players = useSeating(sources, start.clearFailure);
  const terms = useNewRules(sources.last.games, players.group);
  const guard = useLeaveGuard(
    terms.isChanged || players.isChanged || Object.keys(label).length > 0,
  );
  const { scrollRef, formProps, partProps, reveal } = useReveal<
    'players' | 'stake' | 'rules' | 'label'
  >();

  const { type, form, rules, houseRules, makesDefault, onChange } = terms;
  const fields = { type, form, errors: tried && !rules.ok ? rules.refusal : {}, onChange };
  const { playerIds } = players.seating;
  const seats = tableSize({ largeTable: form.largeTable || players.mayBeLarge });
  /** A table that is large only for tonight's players is no change to the form's house rules. */
  const forTable = (chosen: Rules, seated: string[]): Rules => ({
    ...chosen,
    largeTable: chosen.largeTable || seated.length > LIMITS.table,
  });

  function openRules() {
    setShowsRules(true);
    reveal('rules');
  }

  async function submit() {
    if (!rules.ok) {
      setTried(true);
      return isStakeAtFault(rules.refusal) || rules.refusal.deals ? reveal('stake') : openRules();
    }
    const seating = await players.finish();
    if (!seating || seating.playerIds.length > seats) return reveal('players');
    const setup = {
      id,
      type,
      rules: forTable(rules.value, seating.playerIds),
      groupId: players.group?.id ?? null,
    };
    if (!(await start.run({ ...setup, ...seating, ...label, makesDefault }))?.ok) return;
    guard.allowLeaving();
    navigation.replace('Scoreboard', { gameId: id });
  }

  return (
    <Screen
      title={t`New game`}
      subtitle={headerText(type, houseRules)}
      scrollRef={scrollRef}
      footer={
        <>
          <Notice message={describe(start.failure)} />
          {!players.asksWhoCame && <OverfullNotice players={playerIds.length} />}
          {tried && !rules.ok && (
            <Notice testID="check-fields" message={t`Correct the marked field to start.`} />
          )}
          {rules.ok && (
            <WelfareWarning type={type} rules={rules.value} players={playerIds.length} />
          )}
          <StartButton type={type} form={form} busy={start.busy} onPress={submit} />
        </>
      }
    >
      <Stack {...formProps}>
        <Stack gap="sm" {...partProps('players')}>
          <TypePicker value={type} onChange={terms.setType} />
          <PlayersSection form={players} groups={sources.groups} />
        </Stack>
        <Stack key={type} gap="sm" {...partProps('stake')}>
          <StakeFields {...fields} />
          <TypeFields {...fields} />
        </Stack>
        <Stack gap="lg" {...partProps('rules')}>
          <Fold
            icon={SlidersHorizontal}
            title={t`House rules`}
            subtitle={houseRules && describeRules({ type, rules: forTable(houseRules, playerIds) })}
            isOpen={showsRules}
            testID="house-rules"
            onToggle={(isOpen) => (isOpen ? openRules() : setShowsRules(false))}
          >
            <HouseRules {...fields} needsLargeTable={players.isLarge} />
          </Fold>
        </Stack>
        {terms.offersDefault && (
          <Paper>
            <CheckRow
              title={t`Make these the default`}
              subtitle={t`These rules differ from those in Settings.`}
              testID="make-default"
              checked={makesDefault}
              onChange={terms.setMakesDefault}
            />
          </Paper>
        )}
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
      {players.isLarge && seats === LIMITS.table && (
        <LargeTableDialog
          onConfirm={players.allowLarge}
          onCancel={() => players.arrange(playerIds.slice(0, seats))}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
