import { useState } from 'react';

import { addSeatEvent, arrangeTable } from '../../../actions/play';
import type { Seating } from '../../../domain/game/lifecycle';
import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { joinScore } from '../../../domain/game/seating';
import { seatsHeld } from '../../../domain/game/table';
import { isPool } from '../../../domain/records/rules';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { useAction, useFormId } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { RadioRow } from '../../../ui/ChoiceRow';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Sheet } from '../../../ui/Sheet';
import { useAppNavigation } from '../../routes';
import { PlayerPicker, useTypedPlayer } from '../PlayerPicker';
import { useRefusalText } from '../../shared/useRefusalText';
import { SeatOrder } from '../SeatOrder';

interface Props {
  log: GameLog;
  onClose: () => void;
}

const heldIds = (log: GameLog) => seatsHeld(replay(log).table).map((seat) => seat.playerId);

export function JoinSheet({ log, onClose }: Props) {
  const { game } = log;
  const [eventId] = useFormId();
  const typed = useTypedPlayer();
  const join = useAction(addSeatEvent);
  const money = useMoney();
  const describe = useRefusalText();
  const score = joinScore(game, replay(log).table);
  const terms =
    score.ok &&
    isPool(game.type) &&
    `Starts at ${log.rounds.length > 0 ? score.value : 0} and pays ${money.format(game.rules.buyIn)}`;
  return (
    <Sheet
      title="Add a player"
      subtitle={terms || undefined}
      dirty={typed.name.trim() !== ''}
      onClose={onClose}
    >
      {score.ok || log.rounds.length === 0 ? (
        <PlayerPicker
          typed={typed}
          // Whoever has left a pool cannot come back.
          seatedIds={isPool(game.type) ? game.playerIds : heldIds(log)}
          error={describe(join.failure)}
          onPick={async (playerId) =>
            (await join.run({ gameId: game.id, eventId, kind: 'join', playerId }))?.ok && onClose()
          }
        />
      ) : (
        <Notice message={describe(score.refusal)} />
      )}
    </Sheet>
  );
}

export function LeaveSheet({ log, onClose }: Props) {
  const gameId = log.game.id;
  const navigation = useAppNavigation();
  const [eventId] = useFormId();
  const [playerId, setPlayerId] = useState('');
  const leave = useAction(addSeatEvent);
  const nameOf = useNameOf();
  const forfeits = isPool(log.game.type) && log.rounds.length > 0;

  async function confirm() {
    const result = await leave.run({ gameId, eventId, kind: 'leave', playerId });
    if (!result?.ok) return;
    onClose();
    if (result.value.game.state === 'ended') navigation.navigate('Settlement', { gameId });
  }

  return (
    <Sheet
      title="Who is leaving?"
      subtitle={forfeits ? 'They forfeit what they put in, and cannot re-enter' : undefined}
      onClose={onClose}
      footer={
        <Button label="Leave the game" disabled={!playerId} testID="confirm" onPress={confirm} />
      }
    >
      <Paper role="radiogroup" aria-label="Who is leaving">
        {heldIds(log).map((id) => (
          <RadioRow
            key={id}
            title={nameOf(id)}
            checked={id === playerId}
            onChange={() => setPlayerId(id)}
          />
        ))}
      </Paper>
      <Notice message={useRefusalText()(leave.failure)} />
    </Sheet>
  );
}

export function SeatsSheet({ log: { game }, onClose }: Props) {
  const [seating, setSeating] = useState<Seating>({
    playerIds: game.playerIds,
    firstDealerId: game.firstDealerId,
  });
  const arrange = useAction(arrangeTable);
  const save = async () => (await arrange.run({ gameId: game.id, ...seating }))?.ok && onClose();
  return (
    <Sheet
      title="Seats and dealer"
      subtitle="Tap who deals the first round"
      dirty={
        seating.firstDealerId !== game.firstDealerId ||
        seating.playerIds.join() !== game.playerIds.join()
      }
      onClose={onClose}
      footer={<Button label="Save" testID="confirm" onPress={save} />}
    >
      <SeatOrder seating={seating} onChange={setSeating} />
      <Notice message={useRefusalText()(arrange.failure)} />
    </Sheet>
  );
}
