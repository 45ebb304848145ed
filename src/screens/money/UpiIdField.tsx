import { t } from '@lingui/core/macro';
import type { ComponentProps } from 'react';

import { TextField } from '../../ui/TextField';

/** The email keypad is the one that has an @. */
export function UpiIdField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField placeholder={t`name@bank`} inputMode="email" autoCapitalize="none" {...props} />
  );
}
