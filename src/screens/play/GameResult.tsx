import { t } from '@lingui/core/macro';
import Moon from 'lucide-react-native/icons/moon';

import type { Settlement } from '../../domain/records/game';
import { resultText, type PastGame } from '../../text/reports/games';
import { gamePicture } from '../../text/reports/pictures';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { useAppNavigation } from '../routes';
import { PictureRow } from '../shared/PictureRow';
import { ShareButton } from '../shared/ShareButton';

interface Props {
  past: PastGame;
  /** A discarded game has none, and a settled one's arrives a moment after its log. */
  settlement: Settlement | undefined;
}

export function ShareResult({ past, settlement }: Props) {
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
export function ResultLinks({ past, settlement, nightTitle }: Props & { nightTitle: string }) {
  const navigation = useAppNavigation();
  const { game } = past;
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
      {settlement && !game.voided && (
        <PictureRow picture={(voice) => gamePicture(past, settlement, voice)} />
      )}
    </Paper>
  );
}
