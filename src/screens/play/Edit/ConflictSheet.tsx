import { t } from '@lingui/core/macro';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogIn from 'lucide-react-native/icons/log-in';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Remedy } from '../../../domain/game/laterPlay';
import type { GameRefusal, ReentryOffer } from '../../../domain/game/refusal';
import { isFriendly } from '../../../domain/game/rules';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { useFormId } from '../../../state/useAction';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { useRefusalText } from '../../shared/useRefusalText';

interface Props {
  refusal: GameRefusal & { code: 'correctionConflict' };
  reentries: Remedy['reentries'];
  onChoose: (remedy: Remedy) => void;
  onClose: () => void;
}

/** Names the later play that an edit makes impossible, and the ways out. */
export function ConflictSheet({ refusal, reentries = [], onChoose, onClose }: Props) {
  const { game } = refusal;
  const nameOf = useNameOf();
  const buyIn = useMoney().format(game.rules.buyIn);
  const [eventId, renewId] = useFormId();

  function reenter({ playerId, roundIndex }: ReentryOffer) {
    renewId();
    onChoose({ reentries: [...reentries, { eventId, playerId, roundIndex }] });
  }

  return (
    <Sheet
      title={t`Later play no longer fits`}
      subtitle={t`You see what changes before anything is saved`}
      onClose={onClose}
    >
      <Stack gap="sm">
        {reentries.map(({ eventId: key, playerId, roundIndex: round }) => (
          <Notice
            key={key}
            kind="success"
            message={t`${{ name: nameOf(playerId) }} re-enters after round ${round}`}
          />
        ))}
        <Notice message={useRefusalText()(refusal)} />
      </Stack>
      <Paper>
        {refusal.offers.map((offer) => {
          const { playerId, roundIndex: round, score } = offer;
          return (
            <Row
              key={`${playerId} ${round}`}
              chevron
              icon={LogIn}
              title={t`${{ name: nameOf(playerId) }} re-enters after round ${round}`}
              subtitle={
                isFriendly(game)
                  ? t`At ${score}, keeping their later scores`
                  : t`At ${score} for ${buyIn}, keeping their later scores`
              }
              testID={`offer-reentry-${game.playerIds.indexOf(playerId)}`}
              onPress={() => reenter(offer)}
            />
          );
        })}
        <Row
          chevron
          icon={ListChecks}
          title={t`Keep the later rounds`}
          subtitle={t`Drops what no longer stands, and asks for any missing score`}
          testID="keep-later"
          onPress={() => onChoose({ resolution: { mode: 'keepLater', answers: {} } })}
        />
        <Row
          chevron
          icon={Undo2}
          title={t`Roll back to round ${{ round: refusal.rollBackTo }}`}
          subtitle={t`Drops everything after it`}
          testID="roll-back"
          onPress={() => onChoose({ resolution: { mode: 'rollBack' } })}
        />
      </Paper>
    </Sheet>
  );
}
