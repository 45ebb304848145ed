import { t } from '@lingui/core/macro';
import { useState } from 'react';

import type { Action } from '../../../actions/context';
import type { Remedy } from '../../../domain/game/laterPlay';
import type { GameLog } from '../../../domain/game/log';
import type { Entries } from '../../../domain/records/game';
import type { Result } from '../../../domain/result';
import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { useRefusalText } from '../../shared/useRefusalText';
import { RoundForm } from '../AddRound/RoundForm';
import { DraftNotice } from '../DraftNotice';
import { ConflictSheet } from './ConflictSheet';
import { Effects } from './Effects';

interface Options<Edit> {
  log: GameLog;
  move: (log: GameLog, edit: Edit, now: number) => Result<GameLog>;
  action: Action<Edit & { gameId: string }, GameLog>;
  /** The form is a sheet, so a round that needs scores is asked for in one too. */
  inSheet?: boolean;
  onSaved: (log: GameLog) => void;
  /** Called before leaving for a typed round that the edit would drop. */
  onLeave: () => void;
}

/**
 * Takes an edit of rounds or rules from Save to the write: through any conflict with later play,
 * the scores that are then missing, and the preview. Render `missingRound` in place of the form.
 */
export function useEdit<Edit extends Remedy>({ log, move, action, ...options }: Options<Edit>) {
  const { game } = log;
  const [pending, setPending] = useState<Edit>();
  // By round. They outlive Cancel, and each is offered again when its round is next asked for.
  const [typedAnswers] = useState(() => new Map<number, Entries>());
  const write = useAction(action);
  const describe = useRefusalText();
  const attempt = (edit: Edit) => move(log, edit, game.updatedAt);
  const preview = pending && attempt(pending);
  const refusal = preview?.ok === false ? preview.refusal : undefined;
  const choose = (remedy: Remedy) => setPending(pending && { ...pending, ...remedy });

  function cancel() {
    setPending(undefined);
    write.clearFailure();
  }

  async function save(edit: Edit) {
    const saved = await write.run({ ...edit, gameId: game.id });
    if (saved?.ok) options.onSaved(saved.value);
  }

  function answer(roundIndex: number, entries: Entries) {
    const answers = pending?.resolution?.mode === 'keepLater' && pending.resolution.answers;
    choose({ resolution: { mode: 'keepLater', answers: { ...answers, [roundIndex]: entries } } });
  }

  const missingRound = refusal?.code === 'roundNeedsScores' && (
    <RoundForm
      asksAtOnce
      key={refusal.roundIndex}
      title={t`Complete round ${{ round: refusal.roundIndex + 1 }}`}
      game={refusal.game}
      table={refusal.table}
      initial={{ ...refusal.entries, ...typedAnswers.get(refusal.roundIndex) }}
      inSheet={options.inSheet}
      onChange={(entries) => typedAnswers.set(refusal.roundIndex, entries)}
      onSave={(entries) => answer(refusal.roundIndex, entries)}
      onClose={cancel}
    />
  );
  const conflict = refusal?.code === 'correctionConflict' && (
    <ConflictSheet
      refusal={refusal}
      reentries={pending?.reentries}
      onChoose={choose}
      onClose={cancel}
    />
  );
  const confirmation = pending && preview?.ok && (
    <Sheet
      title={t`Save this change?`}
      onClose={cancel}
      footer={
        <>
          <Notice message={describe(write.failure)} />
          <ButtonRow>
            <Button variant="secondary" label={t`Cancel`} testID="cancel" onPress={cancel} />
            <Button
              label={t`Save`}
              busy={write.busy}
              testID="confirm"
              onPress={() => save(pending)}
            />
          </ButtonRow>
        </>
      }
    >
      <Effects before={log} after={preview.value} />
      {preview.value.rounds.length < log.rounds.length && (
        <DraftNotice log={log} onLeave={options.onLeave} />
      )}
    </Sheet>
  );
  const sheet = conflict || confirmation;

  return {
    missingRound,
    sheet,
    error: sheet ? undefined : describe(refusal ?? write.failure),
    busy: write.busy,
    cancel,
    /** Saves after showing what changes. */
    propose: (edit: Edit) => setPending(edit),
    /** For a form that already shows what changes: saves at once, unless later play is in the way. */
    submit: (edit: Edit) => (attempt(edit).ok ? void save(edit) : setPending(edit)),
  };
}
