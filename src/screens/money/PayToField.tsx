import { t } from '@lingui/core/macro';
import type { ComponentProps } from 'react';

import { TextField } from '../../ui/TextField';

/** Takes the place of a UPI id in a book that is not in rupees. */
export function PayToField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField placeholder={t`An account, a number or a link`} autoCapitalize="none" {...props} />
  );
}
