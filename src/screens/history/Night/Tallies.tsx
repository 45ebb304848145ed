import { movesMoney, type Tally } from '../../../domain/stats/totals';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { winsText } from '../../../text/counts';
import { PlayerChip } from '../../../ui/PlayerChip';
import { netTone } from '../../../ui/tone';
import { FigureRow } from '../../../ui/FigureRow';

/** A line for each player, for a felt panel: their net, or their wins where no money moved. */
export function Tallies({ tallies }: { tallies: readonly Tally[] }) {
  const nameOf = useNameOf();
  const money = useMoney();
  const isForMoney = movesMoney(tallies);
  return tallies.map(({ playerId: id, net, wins }) => (
    <FigureRow
      key={id}
      bare
      leading={<PlayerChip player={{ id, name: nameOf(id) }} size={28} />}
      title={nameOf(id)}
      figure={isForMoney ? money.net(net) : winsText(wins)}
      figureTone={netTone(isForMoney ? net : wins)}
      testID="night-net"
    />
  ));
}
