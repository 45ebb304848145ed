import { t } from '@lingui/core/macro';

import type { Game } from '../../../domain/records/game';
import type { Group } from '../../../domain/records/people';
import { Button } from '../../../ui/Button';
import { Chips } from '../../../ui/Choice';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { PlayerPicker } from '../PlayerPicker';
import { SeatOrder } from '../SeatOrder';
import type { SeatingForm } from './useSeating';

interface Props {
  form: SeatingForm;
  groups: Group[];
  lastGame?: Game;
  error?: string;
}

export function PlayersSection({ form, groups, lastGame, error }: Props) {
  const { playerIds } = form.seating;
  return (
    <Section
      title={t`Players`}
      action={
        playerIds.length === 0 &&
        lastGame && (
          <Button
            small
            variant="quiet"
            label={t`Same as last game`}
            testID="same-as-last"
            onPress={() => form.repeat(lastGame)}
          />
        )
      }
    >
      {groups.length > 0 && (
        <Chips
          scroll
          label={t`Group`}
          options={[
            { value: '', label: t`No group` },
            ...groups.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={form.group?.id ?? ''}
          onChange={form.chooseGroup}
        />
      )}
      {playerIds.length > 0 && (
        <SeatOrder seating={form.seating} onRemove={form.unseat} onChange={form.arrange} />
      )}
      {playerIds.length > 1 && (
        <Text variant="caption" tone="muted">
          {t`In seat order. Tap a player to have them deal first.`}
        </Text>
      )}
      <PlayerPicker typed={form.typed} seatedIds={playerIds} error={error} onPick={form.seat} />
    </Section>
  );
}
