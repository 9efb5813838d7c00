import type { TimePickerProps } from '../../src/services/types';

export function TimePicker({ label, value, onChange }: TimePickerProps) {
  return (
    <input
      type="time"
      className="time-picker"
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}
