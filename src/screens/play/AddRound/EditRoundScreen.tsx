import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { correctRound as saveCorrection } from '../../../actions/play';
import { correctRound, type Resolution } from '../../../domain/game/correction';
import type { GameLog } from '../../../domain/game/log';
import { roundStep } from '../../../domain/game/replay';
import { entriesOf } from '../../../domain/game/round';
import type { Entries } from '../../../domain/records/game';
import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { Routes, ScreenProps } from '../../routes';
import { DraftNotice } from '../DraftNotice';
import { GameGate } from '../GameGate';
import { Missing } from '../../shared/Missing';
import { useRefusalText } from '../../shared/useRefusalText';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { AsOpened } from './AsOpened';
import { Effects } from './Effects';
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

function EditRound({ log, gameId, roundIndex, seat }: Routes['EditRound'] & { log: GameLog }) {
  const { game } = log;
  const step = roundStep(log, roundIndex);
  const asSaved = step ? entriesOf(game, step.before, step.round) : {};
  const [entries, setEntries] = useState(asSaved);
  const guard = useLeaveGuard(JSON.stringify(entries) !== JSON.stringify(asSaved));
  const [resolution, setResolution] = useState<Resolution>();
  const correct = useAction(saveCorrection);
  const returnFromSave = useReturnFromSave();
  const describe = useRefusalText();
  if (!step) return <Missing title={t`Edit round`} what="round" />;

  const round = roundIndex + 1;
  const preview = correctRound(log, { roundIndex, entries, resolution }, game.updatedAt);
  const hasConflict = correct.failure?.code === 'correctionConflict';

  async function save(typed: Entries) {
    const result = await correct.run({ gameId, roundIndex, entries: typed, resolution });
    if (!result?.ok) return;
    guard.allowLeaving();
    returnFromSave(result.value);
  }

  function resolve(chosen: Resolution) {
    correct.clearFailure();
    setResolution(chosen);
  }

  if (
    !preview.ok &&
    preview.refusal.code === 'roundNeedsScores' &&
    resolution?.mode === 'keepLater'
  ) {
    const needed = preview.refusal;
    return (
      <RoundForm
        key={needed.roundIndex}
        title={t`Complete round ${{ round: needed.roundIndex + 1 }}`}
        game={game}
        table={needed.table}
        initial={needed.entries}
        error={describe(needed.cause)}
        onChange={correct.clearFailure}
        onSave={(answer) =>
          resolve({
            ...resolution,
            answers: { ...resolution.answers, [needed.roundIndex]: answer },
          })
        }
      >
        {guard.dialog}
      </RoundForm>
    );
  }

  return (
    <RoundForm
      key="edit"
      title={t`Edit round ${round}`}
      game={game}
      table={step.before}
      initial={entries}
      saved={step.round}
      cursorId={game.playerIds[seat ?? 0]}
      error={hasConflict || resolution ? undefined : describe(correct.failure)}
      onSave={save}
      onChange={(typed) => {
        correct.clearFailure();
        setEntries(typed);
      }}
    >
      {preview.ok && !resolution && (
        <Stack style={styles.effects}>
          <Effects before={log} after={preview.value} />
        </Stack>
      )}
      {hasConflict && (
        <Sheet title={t`Later play no longer fits`} onClose={correct.clearFailure}>
          <Notice message={describe(correct.failure)} />
          <Text tone="muted">{t`Either way, you see what changes before anything is saved.`}</Text>
          <Button
            label={t`Keep the later rounds`}
            testID="keep-later"
            onPress={() => resolve({ mode: 'keepLater', answers: {} })}
          />
          <Button
            variant="secondary"
            label={t`Roll back to round ${round}`}
            testID="roll-back"
            onPress={() => resolve({ mode: 'rollBack' })}
          />
        </Sheet>
      )}
      {preview.ok && resolution && (
        <ConfirmDialog
          title={t`Save this correction?`}
          confirmLabel={t`Save`}
          error={describe(correct.failure)}
          onConfirm={() => save(entries)}
          onCancel={() => setResolution(undefined)}
        >
          <Effects before={log} after={preview.value} />
          {preview.value.rounds.length < log.rounds.length && (
            <DraftNotice log={log} onLeave={guard.allowLeaving} />
          )}
        </ConfirmDialog>
      )}
      {guard.dialog}
    </RoundForm>
  );
}

const styles = StyleSheet.create((theme) => ({ effects: { padding: theme.space.md } }));
