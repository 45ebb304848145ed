import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { addSeatEvent, arrangeTable } from '../../../actions/play';
import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { buyInOf } from '../../../domain/game/rules';
import { atLargeTable, joinScore } from '../../../domain/game/seating';
import { seatsHeld } from '../../../domain/game/table';
import { allows, variantOf } from '../../../domain/game/variants';
import { LIMITS } from '../../../domain/limits';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { useAction, useFormId } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { RadioRow } from '../../../ui/ChoiceRow';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Sheet } from '../../../ui/Sheet';
import { useAppNavigation } from '../../routes';
import { LargeTableDialog } from '../LargeTableDialog';
import { PlayerPicker } from '../PlayerPicker';
import { useTypedPlayer } from '../../shared/NameEntry/useTypedPlayer';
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
  const [largeTable, setLargeTable] = useState(game.rules.largeTable);
  const [wasFull] = useState(heldIds(log).length >= LIMITS.table);
  const score = joinScore(atLargeTable(game), replay(log).table);
  const canJoin = score.ok || (log.rounds.length === 0 && score.refusal.code !== 'tableFull');
  const buyIn = buyInOf(game);

  function terms() {
    if (!score.ok || buyIn === null) return undefined;
    const total =
      log.rounds.length > 0 ? score.value : variantOf(game.type).openingTotal(game.rules);
    const amount = money.format(buyIn);
    return buyIn > 0 ? t`Starts at ${total} and pays ${amount}` : t`Starts at ${total}`;
  }

  async function seat(playerId: string) {
    const move = { gameId: game.id, eventId, kind: 'join', playerId, largeTable } as const;
    if ((await join.run(move))?.ok) onClose();
  }

  if (canJoin && wasFull && !largeTable) {
    return <LargeTableDialog onConfirm={() => setLargeTable(true)} onCancel={onClose} />;
  }
  return (
    <Sheet
      title={t`Add a player`}
      subtitle={terms()}
      dirty={typed.name.trim() !== ''}
      onClose={onClose}
    >
      {canJoin ? (
        <PlayerPicker
          single
          typed={typed}
          seatedIds={allows(game, 'return') ? heldIds(log) : game.playerIds}
          error={describe(join.failure)}
          onPick={seat}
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
  const forfeits = buyInOf(log.game) !== null && log.rounds.length > 0;

  async function confirm() {
    const result = await leave.run({ gameId, eventId, kind: 'leave', playerId });
    if (!result?.ok) return;
    onClose();
    if (result.value.game.state === 'ended') navigation.navigate('Settlement', { gameId });
  }

  return (
    <Sheet
      title={t`Who is leaving?`}
      subtitle={forfeits ? t`They forfeit what they put in, and cannot re-enter` : undefined}
      onClose={onClose}
      footer={
        <Button label={t`Leave the game`} disabled={!playerId} testID="confirm" onPress={confirm} />
      }
    >
      <Paper role="radiogroup" aria-label={t`Who is leaving`}>
        {heldIds(log).map((id) => (
          <RadioRow
            key={id}
            title={nameOf(id)}
            checked={id === playerId}
            onChange={() => {
              leave.clearFailure();
              setPlayerId(id);
            }}
          />
        ))}
      </Paper>
      <Notice message={useRefusalText()(leave.failure)} />
    </Sheet>
  );
}

export function SeatsSheet({ log: { game }, onClose }: Props) {
  const [playerIds, setPlayerIds] = useState(game.playerIds);
  const arrange = useAction(arrangeTable);
  const seating = { playerIds, firstDealerId: game.firstDealerId };
  const save = async () => (await arrange.run({ gameId: game.id, ...seating }))?.ok && onClose();
  return (
    <Sheet
      title={t`Order of seats`}
      dirty={playerIds.join() !== game.playerIds.join()}
      onClose={onClose}
      footer={<Button label={t`Save`} testID="confirm" onPress={save} />}
    >
      <SeatOrder playerIds={playerIds} onChange={setPlayerIds} />
      <Notice message={useRefusalText()(arrange.failure)} />
    </Sheet>
  );
}
