import { useState } from 'react';

import { setDefaultPenalties } from '../../../actions/settings';
import { parseWholeNumber } from '../../../domain/input/numbers';
import { LIMITS } from '../../../domain/limits';
import type { GameType, Penalties } from '../../../domain/records/rules';
import { DEFAULT_SETTINGS } from '../../../domain/records/settings';
import { gameTypeName } from '../../../text/gameTypes';
import { useAction, type Failure } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { useRefusalText } from '../../shared/useRefusalText';

type Field = keyof Penalties;

const FIELDS = [
  ['dropPenalty', 'Drop'],
  ['middleDropPenalty', 'Middle drop'],
  ['maxCount', 'Full count'],
] as const;

const FIELD_AT_FAULT: Partial<Record<Failure['code'], Field>> = {
  dropNotPositive: 'dropPenalty',
  limitNotAboveDrop: 'dropPenalty',
  middleBelowDrop: 'middleDropPenalty',
  maxCountBelowMiddle: 'maxCount',
};

const asTyped = (penalties: Penalties) =>
  Object.fromEntries(FIELDS.map(([field]) => [field, String(penalties[field])])) as Record<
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
  const standard = DEFAULT_SETTINGS.penalties[type];
  const differsFrom = (penalties: Penalties) =>
    FIELDS.some(([field]) => typed[field] !== String(penalties[field]));

  function change(fields: Partial<typeof typed>) {
    setTyped({ ...typed, ...fields });
    setFault(undefined);
  }

  async function submit() {
    const penalties = { ...saved };
    for (const [field] of FIELDS) {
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
      title={`${gameTypeName(type)} penalties`}
      dirty={differsFrom(saved)}
      onClose={onClose}
      footer={
        <>
          <Notice message={fault?.field ? null : message} />
          <Button label="Save" busy={busy} testID="save-penalties" onPress={submit} />
        </>
      }
    >
      {FIELDS.map(([field, label]) => (
        <TextField
          key={field}
          label={label}
          suffix="points"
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
        label="Use the standard penalties"
        onPress={() => change(asTyped(standard))}
      />
    </Sheet>
  );
}
