import { t } from '@lingui/core/macro';

import type { GameLabel } from '../../domain/game/lifecycle';
import { parseGameName } from '../../domain/input/text';
import { TextField } from '../../ui/TextField';
import { DateField } from '../shared/DateField';
import { useRefusalText } from '../shared/useRefusalText';

interface Props extends Required<GameLabel> {
  onChange: (edit: GameLabel) => void;
}

export function LabelFields({ name, day, onChange }: Props) {
  const parsed = parseGameName(name);
  return (
    <>
      <TextField
        label={t`Name of the game`}
        placeholder={t`Such as Diwali night`}
        autoCapitalize="sentences"
        testID="game-name"
        value={name}
        error={useRefusalText()(parsed.ok ? null : parsed.refusal)}
        onChangeText={(typed) => onChange({ name: typed })}
      />
      <DateField
        label={t`Played on`}
        testID="game-day"
        value={day}
        onChange={(chosen) => onChange({ day: chosen })}
      />
    </>
  );
}
