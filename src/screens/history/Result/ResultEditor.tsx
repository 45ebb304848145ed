import { t } from '@lingui/core/macro';
import { useCallback, useState } from 'react';

import { correctResult, recordResult } from '../../../actions/results';
import { checkPlayers } from '../../../domain/game/lifecycle';
import { LIMITS } from '../../../domain/limits';
import { magnitude, ZERO } from '../../../domain/money/paise';
import { useMoney } from '../../../state/queries/settings';
import { useAction, useFormId } from '../../../state/useAction';
import { Button, ROOM_FOR_A_WORD } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Screen } from '../../../ui/Screen';
import { Inline } from '../../../ui/Stack';
import { useTypedPlayer } from '../../shared/NameEntry/useTypedPlayer';
import { useLeaveGuard } from '../../shared/useLeaveGuard';
import { useRefusalText } from '../../shared/useRefusalText';
import { NetRow, type Fields } from './NetRow';
import { LeftToAccountFor, RemainderOffer } from './Remainder';
import { ResultFacts, ResultType } from './ResultFacts';
import { blankLine, readLines, type ResultForm, type TypedNet } from './resultForm';
import { ResultPlayers } from './ResultPlayers';
import { ResultPreview } from './ResultPreview';

interface Props {
  first: ResultForm;
  /** The result that is being corrected. */
  gameId?: string;
  onSaved: (gameId: string) => void;
}

export function ResultEditor({ first, gameId, onSaved }: Props) {
  const [newId] = useFormId();
  const [form, setForm] = useState(first);
  const [fields] = useState<Fields>(() => new Map());
  const [tried, setTried] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const newcomer = useTypedPlayer();
  const { run, busy, failure, clearFailure } = useAction(gameId ? correctResult : recordResult);
  const guard = useLeaveGuard(
    JSON.stringify(form) !== JSON.stringify(first) || newcomer.name !== '',
  );
  const money = useMoney();
  const describe = useRefusalText();

  const { lines, ...facts } = form;
  const playerIds = lines.map(({ playerId }) => playerId);
  const wrongCount = checkPlayers(playerIds, LIMITS.playersInResult);
  const reading = readLines(lines, money.parse);
  const left = form.restToWelfare && reading.left > 0 ? ZERO : reading.left;
  const result = {
    ...facts,
    id: gameId ?? newId,
    nets: reading.nets,
    alreadyPaid: !!form.alreadyPaid,
  };

  const changeBy = useCallback(
    (partOf: (was: ResultForm) => Partial<ResultForm>) => {
      setForm((was) => ({ ...was, ...partOf(was) }));
      clearFailure();
    },
    [clearFailure],
  );
  const change = (part: Partial<ResultForm>) => changeBy(() => part);
  const setLine = useCallback(
    (line: TypedNet) =>
      changeBy((was) => ({
        lines: was.lines.map((old) => (old.playerId === line.playerId ? line : old)),
      })),
    [changeBy],
  );
  const unseat = useCallback(
    (id: string) =>
      changeBy((was) => ({ lines: was.lines.filter(({ playerId }) => playerId !== id) })),
    [changeBy],
  );
  const seat = (id: string) =>
    changeBy((was) =>
      was.lines.some(({ playerId }) => playerId === id)
        ? {}
        : { lines: [...was.lines, blankLine(id)] },
    );

  async function save() {
    if (!(await run(result))?.ok) return;
    guard.allowLeaving();
    onSaved(result.id);
  }

  async function submit() {
    setTried(true);
    // A name that was typed and not yet added gets its row, which then needs an amount.
    const lastIds = await newcomer.finish();
    if (lastIds.length > 0) return lastIds.forEach((playerId) => playerId && seat(playerId));
    const [fault] = reading.faults;
    if (fault) return fields.get(fault.playerId)?.focus();
    if (wrongCount || form.alreadyPaid === null) return;
    // One that is still to be paid and does not add up goes straight to its refusal.
    if (left === 0 ? gameId : form.alreadyPaid) setAsking(true);
    else await save();
  }

  function problem() {
    if (wrongCount && (tried || lines.length > LIMITS.playersInResult)) return describe(wrongCount);
    if (tried && form.alreadyPaid === null) return t`Choose “Already paid” or “Still to be paid”.`;
    return describe(isAsking ? null : failure);
  }

  const errorOf = (id: string) =>
    tried ? describe(reading.faults.find(({ playerId }) => playerId === id)?.refusal) : undefined;
  const question = { busy, error: describe(failure), onConfirm: save };
  const difference = money.format(magnitude(left));

  return (
    <Screen
      title={gameId ? t`Correct result` : t`Past game`}
      actions={<ResultType form={form} onChange={change} />}
      footer={
        <>
          <Notice message={problem()} />
          <RemainderOffer
            {...reading}
            toWelfare={form.restToWelfare}
            onToWelfare={(restToWelfare) => change({ restToWelfare })}
            onFill={setLine}
          />
          <Inline wrap>
            <LeftToAccountFor left={left} />
            <Button
              fill
              label={gameId ? t`Save correction` : t`Save result`}
              busy={busy}
              testID={gameId ? 'save-correction' : 'save-result'}
              style={ROOM_FOR_A_WORD}
              onPress={submit}
            />
          </Inline>
        </>
      }
    >
      <ResultFacts form={form} onChange={change} />
      {lines.length > 0 && (
        <Paper>
          {lines.map((line, place) => (
            <NetRow
              key={line.playerId}
              line={line}
              place={place}
              fields={fields}
              error={errorOf(line.playerId)}
              onChange={setLine}
              onRemove={unseat}
            />
          ))}
        </Paper>
      )}
      <ResultPlayers typed={newcomer} seatedIds={playerIds} onPick={seat} />
      {isAsking && gameId && (
        <ResultPreview {...question} result={result} onClose={() => setAsking(false)} />
      )}
      {isAsking && !gameId && (
        <ConfirmDialog
          {...question}
          title={t`Keep a difference of ${difference}?`}
          message={t`The amounts do not add up. The game is already paid, so no balance depends on them.`}
          confirmLabel={t`Save as typed`}
          onCancel={() => setAsking(false)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
