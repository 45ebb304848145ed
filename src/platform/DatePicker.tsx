import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

export interface DatePickerProps {
  label: string;
  value: number;
  /** The calendar offers no later day. One that is typed still comes through, to be refused. */
  latest?: number;
  onChange: (day: Date) => void;
  look: { scheme: 'light' | 'dark'; text: string; surface: string; edge: string };
  /** Android's picker is a dialog, and this is what opens it. */
  renderButton: (open: () => void) => ReactElement;
}

export function DatePicker({
  label,
  value,
  latest,
  onChange,
  look,
  renderButton,
}: DatePickerProps) {
  // Kept as it was opened: given new props, Android's dialog drops the day that has been tapped.
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const picker = (
    <DateTimePicker
      mode="date"
      accessibilityLabel={label}
      themeVariant={look.scheme}
      value={new Date(value)}
      maximumDate={latest === undefined ? undefined : new Date(latest)}
      onDismiss={() => setDialog(null)}
      onValueChange={(_, day) => {
        setDialog(null);
        onChange(day);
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
