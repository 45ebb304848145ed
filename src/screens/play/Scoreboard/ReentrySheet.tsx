import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { addSeatEvent } from '../../../actions/play';
import type { GameLog } from '../../../domain/game/log';
import { investedBy } from '../../../domain/game/pay/prize';
import { replay } from '../../../domain/game/replay';
import { isFriendly } from '../../../domain/game/rules';
import { reentryScore } from '../../../domain/game/seating';
import type { Seat } from '../../../domain/game/table';
import { paise } from '../../../domain/money/paise';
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

  function costText(seat: Seat) {
    const buyIn = money.format(game.rules.buyIn);
    const invested = money.format(paise(investedBy(game.rules, seat) + game.rules.buyIn));
    return t`Adds ${buyIn}, making ${invested} invested`;
  }

  async function confirm() {
    if (
      playerId &&
      (await reenter.run({ gameId: game.id, eventId, kind: 'reentry', playerId }))?.ok
    )
      onClose();
  }

  return (
    <Sheet
      title={t`Re-entry`}
      onClose={onClose}
      footer={
        playerId && (
          <Button
            label={t`Re-enter ${{ name: nameOf(playerId) }}`}
            testID="confirm"
            onPress={confirm}
          />
        )
      }
    >
      {out.length === 0 && <Text tone="muted">{t`Nobody is out.`}</Text>}
      {playerId && (
        <Paper role="radiogroup" aria-label={t`Who re-enters`}>
          {out.map(
            ({ seat, place, score }) =>
              score.ok && (
                <RadioRow
                  key={seat.playerId}
                  title={t`${{ name: nameOf(seat.playerId) }} rejoins at ${{ score: score.value }}`}
                  subtitle={isFriendly(game) ? undefined : costText(seat)}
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
