import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { correctRound as saveCorrection } from '../../../actions/play';
import { correctRound } from '../../../domain/game/correction';
import type { GameLog } from '../../../domain/game/log';
import { roundStep } from '../../../domain/game/replay';
import { entriesOf } from '../../../domain/game/round';
import { Stack } from '../../../ui/Stack';
import type { Routes, ScreenProps } from '../../routes';
import { Effects } from '../Edit/Effects';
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
  const { game } = log;
  const step = roundStep(log, roundIndex);
  const asSaved = step ? entriesOf(game, step.before, step.round) : {};
  const [entries, setEntries] = useState(asSaved);
  const guard = useLeaveGuard(JSON.stringify(entries) !== JSON.stringify(asSaved));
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

  const preview = correctRound(log, { roundIndex, entries }, game.updatedAt);
  return (
    <>
      {edit.missingRound || (
        <RoundForm
          title={t`Edit round ${{ round: roundIndex + 1 }}`}
          game={game}
          table={step.before}
          initial={entries}
          saved={step.round}
          cursorId={game.playerIds[seat ?? 0]}
          error={edit.error}
          onSave={(typed) => edit.submit({ roundIndex, entries: typed })}
          onChange={(typed) => {
            edit.cancel();
            setEntries(typed);
          }}
        >
          {preview.ok && (
            <Stack style={styles.effects}>
              <Effects before={log} after={preview.value} />
            </Stack>
          )}
        </RoundForm>
      )}
      {edit.sheet}
      {guard.dialog}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({ effects: { padding: theme.space.md } }));
