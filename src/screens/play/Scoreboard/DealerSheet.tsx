import { t } from '@lingui/core/macro';

import { chooseDealer } from '../../../actions/play';
import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { dealerOf, idsIn } from '../../../domain/game/table';
import { useNameOf } from '../../../state/queries/players';
import { useAction } from '../../../state/useAction';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { PlayerChip } from '../../../ui/PlayerChip';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { Tag } from '../../../ui/Tag';
import { useRefusalText } from '../../shared/useRefusalText';

export function DealerSheet({ log, onClose }: { log: GameLog; onClose: () => void }) {
  const { game } = log;
  const { table } = replay(log);
  const nameOf = useNameOf();
  const choose = useAction(chooseDealer);
  const error = useRefusalText()(choose.failure);
  return (
    <Sheet
      title={t`Who deals next?`}
      subtitle={t`The deal then moves on from them`}
      footer={error && <Notice message={error} />}
      onClose={onClose}
    >
      <Paper>
        {idsIn(table).map((id) => (
          <Row
            key={id}
            leading={<PlayerChip player={{ id, name: nameOf(id) }} size={32} />}
            title={nameOf(id)}
            trailing={id === dealerOf(game, table) && <Tag tone="brass" label={t`Deals next`} />}
            testID={`dealer-${game.playerIds.indexOf(id)}`}
            onPress={async () =>
              (await choose.run({ gameId: game.id, playerId: id }))?.ok && onClose()
            }
          />
        ))}
      </Paper>
    </Sheet>
  );
}
