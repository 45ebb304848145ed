import { t } from '@lingui/core/macro';
import type { ComponentProps } from 'react';

import { Chips } from '../../ui/Choice';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';

const SYMBOLS = ['₹', '$', '£', '€', 'AED'].map((value) => ({ value, label: value }));

export function CurrencyField(field: ComponentProps<typeof TextField>) {
  return (
    <Stack gap="sm">
      <TextField autoCapitalize="none" testID="currency" {...field} />
      <Chips
        label={t`Common choices`}
        options={SYMBOLS}
        value={field.value ?? null}
        onChange={(symbol) => field.onChangeText?.(symbol)}
      />
    </Stack>
  );
}
