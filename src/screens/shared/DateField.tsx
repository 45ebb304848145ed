import { useUnistyles } from 'react-native-unistyles';

import { dateText } from '../../text/dates';
import { DatePicker } from '../../state/datePicker';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { FieldLabel } from '../../ui/TextField';

interface Props {
  label: string;
  value: number;
  latest?: number;
  error?: string;
  onChange: (time: number) => void;
}

/** Chooses a local day, and keeps the time of day. */
export function DateField({ label, value, latest, error, onChange }: Props) {
  const { theme, rt } = useUnistyles();
  return (
    <Stack gap="xs">
      <Stack gap="xs" align="flex-start">
        <FieldLabel label={label} />
        <DatePicker
          label={label}
          value={value}
          latest={latest}
          look={{ ...theme.colors, scheme: rt.themeName === 'dark' ? 'dark' : 'light' }}
          onChange={(day) =>
            onChange(
              Math.max(
                0,
                new Date(value).setFullYear(day.getFullYear(), day.getMonth(), day.getDate()),
              ),
            )
          }
          renderButton={(open) => (
            <Button
              small
              variant="secondary"
              label={dateText(value)}
              spokenLabel={`${label}: ${dateText(value)}`}
              onPress={open}
            />
          )}
        />
      </Stack>
      <Notice bare message={error} />
    </Stack>
  );
}
