import { format } from 'date-fns/format';

import type { DatePickerProps } from './DatePicker';

const DAY = 'yyyy-MM-dd';

export function DatePicker({ label, value, latest, onChange, look }: DatePickerProps) {
  const saved = format(value, DAY);
  return (
    <input
      type="date"
      required
      aria-label={label}
      min="1971-01-01"
      max={latest === undefined ? '9999-12-31' : format(latest, DAY)}
      // Left to the browser while it is typed, since a half-typed year is no date yet.
      defaultValue={saved}
      onChange={({ target }) =>
        target.value.length === DAY.length &&
        !target.validity.rangeUnderflow &&
        onChange(new Date(`${target.value}T00:00`))
      }
      onBlur={({ target }) => (target.value = saved)}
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
