import type { Order, Standing } from '../../domain/stats/playerStats';
import { useNameOf } from '../../state/queries/players';
import { useMoney } from '../../state/queries/settings';
import { memo } from '../../ui/language';
import { PlayerChip } from '../../ui/PlayerChip';
import { netTone } from '../../ui/tone';
import { FigureRow } from '../../ui/FigureRow';
import { FirstFew } from './FirstFew';
import { figuresOf, orders } from './figures';

interface Props {
  order: Order;
  onOpen: (playerId: string) => void;
}

/** The figure that the table is sorted by stands at the right, and the other four under the name. */
function StandingRow({ standing, order, onOpen }: Props & { standing: Standing }) {
  const { playerId: id } = standing;
  const name = useNameOf()(id);
  const figures = figuresOf(standing, useMoney());
  const others = orders().filter(({ value }) => value !== order);
  return (
    <FigureRow
      leading={<PlayerChip player={{ id, name }} />}
      title={name}
      details={others.map(({ value }) => figures[value].phrase)}
      figure={figures[order].figure}
      figureTone={order === 'net' ? netTone(standing.net) : 'text'}
      testID="standing"
      onPress={() => onOpen(id)}
    />
  );
}

export const Leaderboard = memo(function Leaderboard({
  standings,
  ...row
}: Props & { standings: readonly Standing[] }) {
  return (
    <FirstFew
      players={standings}
      renderRow={(standing) => <StandingRow key={standing.playerId} standing={standing} {...row} />}
    />
  );
});
