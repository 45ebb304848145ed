import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { reseat } from '../../../actions/correctGame';
import type { GameLog } from '../../../domain/game/log';
import { useNameOf } from '../../../state/queries/players';
import { useAction } from '../../../state/useAction';
import { Paper } from '../../../ui/Paper';
import { PlayerChip } from '../../../ui/PlayerChip';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { useTypedPlayer } from '../../shared/NameEntry/useTypedPlayer';
import { useRefusalText } from '../../shared/useRefusalText';
import { PlayerPicker } from '../PlayerPicker';

/** Gives a seat, with all its scores, to the player who really sat in it. */
export function ReseatSheet({ log: { game }, onClose }: { log: GameLog; onClose: () => void }) {
  const nameOf = useNameOf();
  const describe = useRefusalText();
  const typed = useTypedPlayer();
  const give = useAction(reseat);
  const [chosen, setChosen] = useState<{ seat: number; id: string }>();

  if (!chosen) {
    return (
      <Sheet title={t`Whose name is wrong?`} onClose={onClose}>
        <Paper>
          {game.playerIds.map((id, seat) => {
            const formerId = game.reseated.find(({ toId }) => toId === id)?.fromId;
            return (
              <Row
                key={id}
                chevron
                leading={<PlayerChip player={{ id, name: nameOf(id) }} />}
                title={nameOf(id)}
                subtitle={formerId && t`In place of ${{ name: nameOf(formerId) }}`}
                testID={`reseat-${seat}`}
                onPress={() => setChosen({ seat, id })}
              />
            );
          })}
        </Paper>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t`Who sat there?`}
      subtitle={t`They take ${{ name: nameOf(chosen.id) }}’s scores. Someone already at the table changes places.`}
      dirty={typed.name.trim() !== ''}
      onClose={onClose}
    >
      <PlayerPicker
        single
        typed={typed}
        seatedIds={[chosen.id]}
        error={describe(give.failure)}
        onPick={async (playerId) =>
          (await give.run({ gameId: game.id, seat: chosen.seat, playerId }))?.ok && onClose()
        }
      />
    </Sheet>
  );
}
