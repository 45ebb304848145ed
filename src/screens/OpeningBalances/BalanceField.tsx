import { useMoney } from '../../state/settings';
import { Segmented } from '../../ui/Choice';
import { Inline, Stack } from '../../ui/Stack';
import { FieldLabel, TextField } from '../../ui/TextField';

export interface TypedBalance {
  side: 'owes' | 'gets';
  text: string;
}

export const BLANK: TypedBalance = { side: 'owes', text: '' };

const SIDES = [
  { value: 'owes', label: 'Owes' },
  { value: 'gets', label: 'Gets' },
] as const;

interface Props {
  name: string;
  place: number;
  value: TypedBalance;
  error?: string;
  onChange: (value: TypedBalance) => void;
}

export function BalanceField({ name, place, value, error, onChange }: Props) {
  return (
    <Stack gap="xs">
      <FieldLabel label={name} />
      <Inline gap="sm" align="flex-start">
        <Stack fill>
          <Segmented
            label={`Whether ${name} owes or gets`}
            options={SIDES}
            value={value.side}
            testIDPrefix={`opening-${place}`}
            onChange={(side) => onChange({ ...value, side })}
          />
        </Stack>
        <TextField
          fill
          hideLabel
          label={`${name}’s opening balance`}
          prefix={useMoney().currency}
          inputMode="decimal"
          placeholder="0"
          testID={`opening-amount-${place}`}
          value={value.text}
          error={error}
          onChangeText={(text) => onChange({ ...value, text })}
        />
      </Inline>
    </Stack>
  );
}
