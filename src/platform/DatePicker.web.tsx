import { useState } from 'react';

import { FIRST_DAY, FIRST_TYPED_DAY, isDay, LAST_DAY } from '../domain/days';
import type { DatePickerProps } from './DatePicker';

export function DatePicker({ label, value, latest, testID, onChange, look }: DatePickerProps) {
  // The browser holds the text from then on: a value set while it is typed would wipe half of it.
  const [initial] = useState(value);
  return (
    <input
      type="date"
      required
      aria-label={label}
      data-testid={testID}
      min={FIRST_TYPED_DAY}
      max={latest ?? LAST_DAY}
      defaultValue={initial}
      // Half a date comes through as one that is refused, so that no earlier one is saved for it.
      onChange={({ target }) => onChange(isDay(target.value) ? target.value : FIRST_DAY)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: 48,
        padding: '0 12px',
        font: '16px system-ui',
        colorScheme: look.scheme,
        color: look.text,
        background: look.surface,
        border: `1px solid ${look.edge}`,
        borderRadius: 12,
      }}
    />
  );
}
