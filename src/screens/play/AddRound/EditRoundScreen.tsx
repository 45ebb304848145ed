import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { correctRound as saveCorrection } from '../../../actions/play';
import { differ } from '../../../domain/correction/alterations';
import { correctRound } from '../../../domain/game/correction';
import type { GameLog } from '../../../domain/game/log';
import { roundStep } from '../../../domain/game/replay';
import { entriesOf } from '../../../domain/game/round';
import type { Entries } from '../../../domain/records/game';
import { useLanguage } from '../../../ui/language';
import { Notice } from '../../../ui/Notice';
import type { Routes, ScreenProps } from '../../routes';
import { BriefEffects } from '../Edit/BriefEffects';
import { useEdit } from '../Edit/useEdit';
import { GameGate } from '../GameGate';
import { Missing } from '../../shared/Missing';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { AsOpened } from './AsOpened';
import { RoundForm } from './RoundForm';
import { useReturnFromSave } from './useReturnFromSave';

export function EditRoundScreen({ route }: ScreenProps<'EditRound'>) {
  return (
    <GameGate title={t`Edit round`} gameId={route.params.gameId} states={['active']}>
      {(log) => (
        <AsOpened>
          <EditRound log={log} {...route.params} />
        </AsOpened>
      )}
    </GameGate>
  );
}

function EditRound({ log, roundIndex, seat }: Routes['EditRound'] & { log: GameLog }) {
  useLanguage();
  const { game } = log;
  const step = roundStep(log, roundIndex);
  const asSaved = step ? entriesOf(game, step.before, step.round) : {};
  // What the form opens with again, after a later round was asked for in its place.
  const [submitted, setSubmitted] = useState(asSaved);
  const [isChanged, setChanged] = useState(false);
  const guard = useLeaveGuard(isChanged);
  const returnFromSave = useReturnFromSave();
  const edit = useEdit({
    log,
    move: correctRound,
    action: saveCorrection,
    onLeave: guard.allowLeaving,
    onSaved(saved) {
      guard.allowLeaving();
      returnFromSave(saved);
    },
  });
  if (!step) return <Missing title={t`Edit round`} what="round" />;

  function effectsOf(entries: Entries) {
    const preview = correctRound(log, { roundIndex, entries }, game.updatedAt);
    if (preview.ok) return <BriefEffects before={log} after={preview.value} />;
    return (
      preview.refusal.code === 'correctionConflict' && (
        <Notice kind="caution" message={t`This changes later play. Save asks what to keep.`} />
      )
    );
  }

  return (
    <>
      {edit.missingRound || (
        <RoundForm
          title={t`Edit round ${{ round: roundIndex + 1 }}`}
          game={game}
          table={step.before}
          initial={submitted}
          saved={step.round}
          cursorId={game.playerIds[seat ?? 0]}
          error={edit.error}
          effects={edit.sheet ? () => null : effectsOf}
          onSave={(entries) => {
            setSubmitted(entries);
            edit.submit({ roundIndex, entries });
          }}
          onChange={(entries) => {
            if (edit.error) edit.cancel();
            setChanged(game.playerIds.some((id) => differ(entries[id], asSaved[id])));
          }}
        />
      )}
      {edit.sheet}
      {guard.dialog}
    </>
  );
}
