import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { setDefaultPenalties } from '../../../actions/settings';
import { parseWholeNumber } from '../../../domain/input/numbers';
import { LIMITS } from '../../../domain/limits';
import { PENALTIES, type GameType, type Penalties } from '../../../domain/records/rules';
import { DEFAULT_SETTINGS } from '../../../domain/records/settings';
import { gameTypeName } from '../../../text/gameTypes';
import { penaltyName } from '../../../text/rules';
import { useAction, type Failure } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { useRefusalText } from '../../shared/useRefusalText';

type Field = keyof Penalties;

const FIELD_AT_FAULT: Partial<Record<Failure['code'], Field>> = {
  dropNotPositive: 'dropPenalty',
  limitNotAboveDrop: 'dropPenalty',
  middleBelowDrop: 'middleDropPenalty',
  maxCountBelowMiddle: 'maxCount',
};

const asTyped = (penalties: Penalties) =>
  Object.fromEntries(PENALTIES.map((field) => [field, String(penalties[field])])) as Record<
    Field,
    string
  >;

interface Props {
  type: GameType;
  saved: Penalties;
  onClose: () => void;
}

export function PenaltiesSheet({ type, saved, onClose }: Props) {
  const [typed, setTyped] = useState(asTyped(saved));
  const [fault, setFault] = useState<{ field?: Field; failure: Failure }>();
  const { run, busy } = useAction(setDefaultPenalties);
  const message = useRefusalText()(fault?.failure);
  const gameType = gameTypeName(type);
  const standard = DEFAULT_SETTINGS.penalties[type];
  const differsFrom = (penalties: Penalties) =>
    PENALTIES.some((field) => typed[field] !== String(penalties[field]));

  function change(fields: Partial<typeof typed>) {
    setTyped({ ...typed, ...fields });
    setFault(undefined);
  }

  async function submit() {
    const penalties = { ...saved };
    for (const field of PENALTIES) {
      const score = parseWholeNumber(typed[field], LIMITS.score);
      if (!score.ok) return setFault({ field, failure: score.refusal });
      penalties[field] = score.value;
    }
    const result = await run({ type, penalties });
    if (result?.ok) onClose();
    else if (result)
      setFault({ field: FIELD_AT_FAULT[result.refusal.code], failure: result.refusal });
  }

  return (
    <Sheet
      title={t`${gameType} penalties`}
      dirty={differsFrom(saved)}
      onClose={onClose}
      footer={
        <>
          <Notice message={fault?.field ? null : message} />
          <Button label={t`Save`} busy={busy} testID="save-penalties" onPress={submit} />
        </>
      }
    >
      {PENALTIES.map((field) => (
        <TextField
          key={field}
          label={penaltyName(field)}
          suffix={t`points`}
          inputMode="numeric"
          value={typed[field]}
          onChangeText={(text) => change({ [field]: text })}
          onSubmitEditing={submit}
          error={fault?.field === field ? message : null}
          testID={`default-${field}`}
        />
      ))}
      <Button
        small
        disabled={!differsFrom(standard)}
        variant="quiet"
        label={t`Use the standard penalties`}
        onPress={() => change(asTyped(standard))}
      />
    </Sheet>
  );
}
