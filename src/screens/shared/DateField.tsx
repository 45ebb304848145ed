import { useUnistyles } from 'react-native-unistyles';

import { checkDay, dayOf, type Day } from '../../domain/days';
import { dateText } from '../../text/dates';
import { now } from '../../state/clock';
import { DatePicker } from '../../state/datePicker';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Stack';
import { FieldLabel } from '../../ui/TextField';
import { useRefusalText } from './useRefusalText';

interface Props {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  value: Day;
  /** For the end of a range, which is not saved. */
  allowsFuture?: boolean;
  testID?: string;
  onChange: (day: Day) => void;
}

/** Chooses a day. One that every action would refuse still comes through, and the field says why. */
export function DateField({ label, hideLabel, value, allowsFuture, testID, onChange }: Props) {
  const describe = useRefusalText();
  const refusal = checkDay(value, now());
  const isAllowed = allowsFuture && refusal?.code === 'dateInFuture';
  const { theme, rt } = useUnistyles();
  return (
    <Stack gap="xs">
      <Stack gap="xs" align="flex-start">
        {!hideLabel && <FieldLabel label={label} />}
        <DatePicker
          label={label}
          value={value}
          latest={allowsFuture ? undefined : dayOf(now())}
          testID={testID}
          look={{ ...theme.colors, scheme: rt.themeName === 'dark' ? 'dark' : 'light' }}
          onChange={onChange}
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
      <Notice bare message={describe(isAllowed ? null : refusal)} />
    </Stack>
  );
}
