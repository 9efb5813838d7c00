import DateTimePicker from '@react-native-community/datetimepicker';
import type { TimePickerProps } from '../types';

// A time of day belongs to no date. In UTC no day skips or repeats an hour.
export function TimePicker({ label, value, onChange }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      timeZoneName="UTC"
      accessibilityLabel={label}
      value={new Date(`2001-01-01T${value}:00Z`)}
      onValueChange={(_event, date) => onChange(date.toISOString().slice(11, 16))}
    />
  );
}
