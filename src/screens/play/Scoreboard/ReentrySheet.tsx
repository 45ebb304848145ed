import { useState } from 'react';

import { addSeatEvent } from '../../../actions/play';
import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { isFriendly } from '../../../domain/game/rules';
import { reentryScore } from '../../../domain/game/seating';
import { paise } from '../../../domain/money/paise';
import { investedInPool } from '../../../domain/settlement/pool';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { useAction, useFormId } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { RadioRow } from '../../../ui/ChoiceRow';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useRefusalText } from '../../shared/useRefusalText';
import { whoMayReenter } from './tableTalk';

export function ReentrySheet({ log, onClose }: { log: GameLog; onClose: () => void }) {
  const { game } = log;
  const { table } = replay(log);
  const [eventId] = useFormId();
  const [playerId, setPlayerId] = useState(whoMayReenter(log)[0]);
  const reenter = useAction(addSeatEvent);
  const nameOf = useNameOf();
  const money = useMoney();
  const describe = useRefusalText();
  const out = table.seats
    .map((seat, place) => ({ seat, place, score: reentryScore(game, table, seat) }))
    .filter(({ seat }) => seat.status === 'out');

  async function confirm() {
    if (
      playerId &&
      (await reenter.run({ gameId: game.id, eventId, kind: 'reentry', playerId }))?.ok
    )
      onClose();
  }

  return (
    <Sheet
      title="Re-entry"
      onClose={onClose}
      footer={
        playerId && (
          <Button label={`Re-enter ${nameOf(playerId)}`} testID="confirm" onPress={confirm} />
        )
      }
    >
      {out.length === 0 && <Text tone="muted">Nobody is out.</Text>}
      {playerId && (
        <Paper role="radiogroup" aria-label="Who re-enters">
          {out.map(
            ({ seat, place, score }) =>
              score.ok && (
                <RadioRow
                  key={seat.playerId}
                  title={`${nameOf(seat.playerId)} rejoins at ${score.value}`}
                  subtitle={
                    isFriendly(game)
                      ? undefined
                      : `Adds ${money.format(game.rules.buyIn)}, making ${money.format(paise(investedInPool(game.rules, seat) + game.rules.buyIn))} invested`
                  }
                  testID={`reentry-${place}`}
                  checked={seat.playerId === playerId}
                  onChange={() => setPlayerId(seat.playerId)}
                />
              ),
          )}
        </Paper>
      )}
      {[...new Set(out.map(({ score }) => (score.ok ? undefined : describe(score.refusal))))].map(
        (message) => message && <Notice key={message} message={message} />,
      )}
      <Notice message={describe(reenter.failure)} />
    </Sheet>
  );
}
