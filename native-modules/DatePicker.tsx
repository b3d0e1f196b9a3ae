import DateTimePicker from '@react-native-community/datetimepicker';

import {usePalette} from '@/hooks/usePalette';
import type {DatePickerProps} from '@/ports/datePicker';

import {createFixedTimeZone} from './fixedTimeZone';

// The phone's offset rather than UTC, so that the calendar marks the right day as today.
const timeZone = createFixedTimeZone(-new Date().getTimezoneOffset());

export function DatePicker({label, day, onChange}: DatePickerProps) {
  const palette = usePalette();
  return (
    <DateTimePicker
      mode="date"
      display="compact"
      accessibilityLabel={label}
      accentColor={palette.accent}
      timeZoneName={timeZone.name}
      value={timeZone.getNoonOfDay(day)}
      onValueChange={(_, instant) =>
        onChange(timeZone.getDayOfInstant(instant))
      }
    />
  );
}
