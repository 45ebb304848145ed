import { plural, t } from '@lingui/core/macro';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { LIMITS } from '../../../domain/limits';
import type { Group } from '../../../domain/records/people';
import { useNameOf } from '../../../state/queries/players';
import { Chip, ChipStrip } from '../../../ui/Choice';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { PlayerPicker } from '../PlayerPicker';
import { AllPlayersTile, EmptySeat, SeatGrid, SeatTile } from '../SeatGrid';
import { SeatsAndDealerSheet } from './SeatsAndDealerSheet';
import type { SeatingForm } from './useSeating';
import { WhoCameSheet } from './WhoCameSheet';

/** Three lines of three, which leave the stake in view on a small phone. */
const MOST_TILES = 9;
const SEATS = Array.from({ length: LIMITS.table }, (_, place) => place + 1);

interface Props {
  form: SeatingForm;
  groups: Group[];
}

export function PlayersSection({ form, groups }: Props) {
  const nameOf = useNameOf();
  const { listedIds, seating } = form;
  const { playerIds, firstDealerId } = seating;
  const count = listedIds.length;
  const shownIds = listedIds.filter(
    (id, place) => count <= MOST_TILES || place < MOST_TILES - 1 || playerIds.includes(id),
  );

  function guidance() {
    if (count === 0) return t`Type the names in the order they sit.`;
    if (playerIds.length < 2) return t`Tap or type the names in the order they sit.`;
    const [seated, dealer] = [playerIds.length, nameOf(firstDealerId)];
    return plural(seated, { other: `# players. ${dealer} deals first.` });
  }

  return (
    <Stack gap="sm" role="group" aria-label={t`Players`}>
      <Shortcuts form={form} groups={groups} />
      <PlayerPicker offersAll={false} typed={form.typed} seatedIds={playerIds} onPick={form.seat} />
      <Stack gap="xs">
        <SeatGrid>
          {shownIds.map((id) => (
            <SeatTile
              key={id}
              playerId={id}
              seatedIds={playerIds}
              deals={id === firstDealerId}
              onPress={form.tap}
            />
          ))}
          {SEATS.slice(count).map((seat) => (
            <EmptySeat key={seat} seat={seat} />
          ))}
          {shownIds.length < count && (
            <AllPlayersTile count={count} onPress={() => form.setAsksWhoCame(true)} />
          )}
        </SeatGrid>
        <Text variant="caption" tone="muted" testID="seating-note">
          {guidance()}
        </Text>
      </Stack>
      {form.asksWhoCame && <WhoCameSheet form={form} />}
    </Stack>
  );
}

/** The ways to seat a whole table at once, and then to rearrange it. */
function Shortcuts({ form, groups }: Props) {
  const [isArranging, setArranging] = useState(false);
  return (
    <>
      <ChipStrip>
        <Text role="heading" aria-level={2} variant="heading" style={styles.heading}>
          {t`Players`}
        </Text>
        {form.canRepeat && (
          <Chip icon={Repeat} label={t`Same as last`} testID="same-as-last" onPress={form.repeat} />
        )}
        {/* The chosen group stands alone, so that it is in view with the rules that it brings. */}
        {(form.group ? [form.group] : groups).map((group) => (
          <Chip
            key={group.id}
            role="checkbox"
            icon={Users}
            label={group.name}
            selected={form.group !== undefined}
            testID="choose-group"
            onPress={() => form.chooseGroup(form.group ? undefined : group)}
          />
        ))}
        {form.seating.playerIds.length > 1 && (
          <Chip
            icon={ArrowDownUp}
            label={t`Seats`}
            testID="seats"
            onPress={() => setArranging(true)}
          />
        )}
      </ChipStrip>
      {isArranging && <SeatsAndDealerSheet form={form} onClose={() => setArranging(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, alignSelf: 'center', paddingHorizontal: 2 },
});
