import { t } from '@lingui/core/macro';

import type { ResultGame, Settlement } from '../../../domain/records/game';
import { differenceIn } from '../../../domain/settlement/resultGame';
import { totalsOf } from '../../../domain/stats/totals';
import { useMoney } from '../../../state/queries/settings';
import { useVoice } from '../../../state/queries/voice';
import { winnersTitle } from '../../../text/headline';
import { differenceText } from '../../../text/settlement';
import { FeltPanel } from '../../../ui/FeltPanel';
import { FigureRow } from '../../../ui/FigureRow';
import { Figures } from '../../../ui/Figures';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { PlayerChip } from '../../../ui/PlayerChip';
import { Text } from '../../../ui/Text';
import { netTone } from '../../../ui/tone';

/** A game that is known only by its nets. */
export function ResultSummary({ game, settlement }: { game: ResultGame; settlement: Settlement }) {
  const money = useMoney();
  const voice = useVoice();
  const { nameOf } = voice;
  return (
    <>
      <FeltPanel>
        <Text variant="title" tone="brass">
          {winnersTitle(game, nameOf)}
        </Text>
        <Figures
          figures={[
            [t`Pot`, money.format(settlement.pot), 'pot'],
            [t`Welfare`, money.format(settlement.welfareAmount), 'welfare-amount'],
          ]}
        />
        <Text variant="caption" tone="muted" testID="result-kind">
          {game.alreadyPaid
            ? t`A result without rounds. It was already paid, so it is in no balance.`
            : t`A result without rounds`}
        </Text>
      </FeltPanel>
      <Notice
        kind="caution"
        testID="result-difference"
        message={differenceText(differenceIn(settlement), voice)}
      />
      <Paper>
        {totalsOf(game, settlement).tallies.map(({ playerId: id, net }) => (
          <FigureRow
            key={id}
            title={nameOf(id)}
            leading={<PlayerChip player={{ id, name: nameOf(id) }} />}
            figure={money.net(net)}
            figureTone={game.voided ? 'muted' : netTone(net)}
            figureTestID={`net-${game.playerIds.indexOf(id)}`}
          />
        ))}
      </Paper>
    </>
  );
}
