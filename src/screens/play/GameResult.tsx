import { t } from '@lingui/core/macro';
import Moon from 'lucide-react-native/icons/moon';

import type { GameLog } from '../../domain/game/log';
import type { Settlement } from '../../domain/records/game';
import { totalsOf } from '../../domain/stats/totals';
import { useNameOf } from '../../state/queries/players';
import { fullDateText } from '../../text/dates';
import { gameTypeName } from '../../text/gameTypes';
import { headlineOf } from '../../text/headline';
import { factLine } from '../../text/lists';
import { resultText } from '../../text/reports/games';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { useAppNavigation } from '../routes';
import { PictureRow } from '../shared/PictureRow';
import { ShareButton } from '../shared/ShareButton';

interface Props {
  log: GameLog;
  /** A discarded game has none, and a settled one's arrives a moment after its log. */
  settlement: Settlement | undefined;
}

export function ShareResult({ log, settlement }: Props) {
  return (
    <ShareButton
      label={t`Share the result`}
      testID="share-result"
      disabled={log.game.state === 'settled' && !settlement}
      report={(voice) => resultText(log, settlement, voice)}
    />
  );
}

/** Where a settled game leads: to its night, and to its picture. */
export function ResultLinks({
  log: { game },
  settlement,
  nightTitle,
}: Props & { nightTitle: string }) {
  const navigation = useAppNavigation();
  const nameOf = useNameOf();
  return (
    <Paper>
      <Row
        chevron
        icon={Moon}
        title={nightTitle}
        subtitle={t`The night’s totals, and Settle up`}
        testID="open-night"
        onPress={() => navigation.navigate('Night', { gameId: game.id })}
      />
      <PictureRow
        title={headlineOf(game, nameOf)}
        subtitle={factLine(gameTypeName(game.type), fullDateText(game.day))}
        type={game.type}
        {...totalsOf(game, settlement)}
      />
    </Paper>
  );
}
