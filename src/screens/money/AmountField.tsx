import type { ComponentProps } from 'react';

import { toFixedAmount } from '../../domain/money/format';
import type { Paise } from '../../domain/money/paise';
import { useMoney } from '../../state/queries/settings';
import { TextField } from '../../ui/TextField';

/** An amount as it is put in a field: 280, or 12.50. */
export const amountText = (amount: Paise): string => toFixedAmount(amount).replace(/\.00$/, '');

export function AmountField(props: ComponentProps<typeof TextField>) {
  return <TextField prefix={useMoney().currency} inputMode="decimal" {...props} />;
}
