import { t } from '@lingui/core/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';

import type { Seating } from '../../domain/game/lifecycle';
import { useNameOf } from '../../state/queries/players';
import { IconButton } from '../../ui/IconButton';
import { Paper } from '../../ui/Paper';
import { PlayerChip } from '../../ui/PlayerChip';
import { Row } from '../../ui/Row';
import { Inline } from '../../ui/Stack';

interface Props {
  seating: Seating;
  onChange: (seating: Seating) => void;
  onRemove?: (playerId: string) => void;
}

/** The seats in order. A tap on a player makes them the first dealer. */
export function SeatOrder({ seating, onChange, onRemove }: Props) {
  const nameOf = useNameOf();
  const { playerIds, firstDealerId } = seating;

  function moveUp(seat: number) {
    const moved = [...playerIds];
    moved.splice(seat - 1, 0, ...moved.splice(seat, 1));
    onChange({ playerIds: moved, firstDealerId });
  }

  return (
    <Paper>
      {playerIds.map((id, seat) => {
        const name = nameOf(id);
        const deals = id === firstDealerId;
        return (
          <Row
            key={id}
            title={name}
            aria-label={deals ? t`${name}: deals first` : t`${name}: make first dealer`}
            leading={<PlayerChip player={{ id, name }} size={32} />}
            subtitle={deals ? t`Deals first` : undefined}
            testID={`seat-${seat}`}
            onPress={() => onChange({ playerIds, firstDealerId: id })}
            action={
              <Inline gap="none">
                <IconButton
                  icon={ArrowUp}
                  label={t`Move ${name} up`}
                  disabled={seat === 0}
                  onPress={() => moveUp(seat)}
                />
                {onRemove && (
                  <IconButton icon={X} label={t`Remove ${name}`} onPress={() => onRemove(id)} />
                )}
              </Inline>
            }
          />
        );
      })}
    </Paper>
  );
}
