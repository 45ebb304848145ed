import { t } from '@lingui/core/macro';
import Moon from 'lucide-react-native/icons/moon';

import type { AnyGame, Settlement } from '../../domain/records/game';
import { totalsOf } from '../../domain/stats/totals';
import { useNameOf } from '../../state/queries/players';
import { gameAndDay, headlineOf } from '../../text/headline';
import { resultText, type PastGame } from '../../text/reports/games';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { useAppNavigation } from '../routes';
import { PictureRow } from '../shared/PictureRow';
import { ShareButton } from '../shared/ShareButton';

interface Props {
  /** A discarded game has none, and a settled one's arrives a moment after its log. */
  settlement: Settlement | undefined;
}

export function ShareResult({ past, settlement }: Props & { past: PastGame }) {
  return (
    <ShareButton
      label={t`Share the result`}
      testID="share-result"
      disabled={past.game.state === 'settled' && !settlement}
      report={(voice) => resultText(past, settlement, voice)}
    />
  );
}

/** Where a settled game leads: to its night, and to its picture. */
export function ResultLinks({
  game,
  settlement,
  nightTitle,
}: Props & { game: AnyGame; nightTitle: string }) {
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
      {!game.voided && (
        <PictureRow
          title={headlineOf(game, nameOf)}
          subtitle={gameAndDay(game)}
          type={game.type ?? undefined}
          {...totalsOf(game, settlement)}
        />
      )}
    </Paper>
  );
}
