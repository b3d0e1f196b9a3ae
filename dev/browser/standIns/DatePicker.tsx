import type {DatePickerProps} from '@/ports/datePicker';

const INPUT_STYLE = {
  minHeight: 44,
  padding: '0 12px',
  borderRadius: 8,
  background: 'var(--color-band)',
  color: 'var(--color-ink)',
  font: '1rem system-ui, sans-serif',
};

export function DatePicker({label, day, onChange}: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      value={day}
      max="9999-12-31"
      // The phone's picker cannot be empty.
      onChange={event => event.target.value && onChange(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}
