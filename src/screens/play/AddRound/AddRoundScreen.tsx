import { t } from '@lingui/core/macro';

import { addRound, saveDraft } from '../../../actions/play';
import type { GameLog } from '../../../domain/game/log';
import { checkNextRound } from '../../../domain/game/play';
import { replay } from '../../../domain/game/replay';
import type { Draft, Entries } from '../../../domain/records/game';
import { useActionContext } from '../../../state/session/book';
import { useDraft } from '../../../state/queries/game';
import { useAction, useFormId } from '../../../state/useAction';
import { dealText } from '../../../text/rules';
import { useLanguage } from '../../../ui/language';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import type { ScreenProps } from '../../routes';
import { GameGate } from '../GameGate';
import { useRefusalText } from '../../shared/useRefusalText';
import { AsOpened } from './AsOpened';
import { RoundForm } from './RoundForm';
import { useOnReopen } from './useOnReopen';
import { useReturnFromSave } from './useReturnFromSave';

export function AddRoundScreen({ route }: ScreenProps<'AddRound'>) {
  const draft = useDraft(route.params.gameId);
  return (
    <GameGate title={t`Add round`} gameId={route.params.gameId} states={['active']}>
      {(log) =>
        draft === undefined ? (
          <Screen title={t`Add round`} />
        ) : (
          <AsOpened>
            <AddRound log={log} draft={draft} />
          </AsOpened>
        )
      }
    </GameGate>
  );
}

function AddRound({ log, draft }: { log: GameLog; draft: Draft | null }) {
  useLanguage();
  const [freshId, renewId] = useFormId();
  const context = useActionContext();
  const add = useAction(addRound);
  const returnFromSave = useReturnFromSave();
  const describe = useRefusalText();
  useOnReopen(() => {
    renewId();
    add.clearFailure();
  });
  const round = { gameId: log.game.id, roundId: draft?.roundId ?? freshId };
  const obstacle = checkNextRound(log);
  if (obstacle) {
    return (
      <Screen title={t`Add round`}>
        <Notice kind="info" message={describe(obstacle)} />
      </Screen>
    );
  }

  function keepDraft(entries: Entries) {
    add.clearFailure();
    // The form still holds the scores, and Save reports whatever is wrong with storage.
    saveDraft(context, { ...round, entries }).catch(() => undefined);
  }

  async function save(entries: Entries) {
    const result = await add.run({ ...round, entries });
    if (result?.ok) returnFromSave(result.value);
  }

  const number = log.rounds.length + 1;
  return (
    <RoundForm
      title={dealText(log.game, number) ?? t`Round ${{ round: number }}`}
      game={log.game}
      table={replay(log).table}
      initial={draft?.entries ?? {}}
      error={describe(add.failure)}
      onChange={keepDraft}
      onSave={save}
    />
  );
}
