import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { dateOf, dayOf, type Day } from '../domain/days';

export interface DatePickerProps {
  label: string;
  value: Day;
  /** The calendar offers no later day. One that is typed still comes through, to be refused. */
  latest?: Day;
  testID?: string;
  onChange: (day: Day) => void;
  look: { scheme: 'light' | 'dark'; text: string; surface: string; edge: string };
  /** Android's picker is a dialog, and this is what opens it. */
  renderButton: (open: () => void) => ReactElement;
}

export function DatePicker({
  label,
  value,
  latest,
  testID,
  onChange,
  look,
  renderButton,
}: DatePickerProps) {
  // Kept as it was opened: given new props, Android's dialog drops the day that has been tapped.
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const picker = (
    <DateTimePicker
      mode="date"
      testID={testID}
      accessibilityLabel={label}
      themeVariant={look.scheme}
      value={dateOf(value)}
      maximumDate={latest === undefined ? undefined : endOfDay(dateOf(latest))}
      onDismiss={() => setDialog(null)}
      onValueChange={(_, date) => {
        setDialog(null);
        onChange(dayOf(date));
      }}
    />
  );
  if (Platform.OS === 'ios') return picker;
  return (
    <>
      {renderButton(() => setDialog(picker))}
      {dialog}
    </>
  );
}
