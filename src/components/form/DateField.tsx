import Calendar from 'lucide-react-native/icons/calendar';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {useServices} from '@/hooks/useServices';
import {getCalendarDay} from '@/models/calendarDay';

import {Field} from './Field';

interface DateFieldProps {
  name: string;
  label: string;
  /** An optional date can be cleared to null. */
  isOptional?: boolean;
}

export function DateField({name, label, isOptional}: DateFieldProps) {
  const {clock, views} = useServices();
  const {field, fieldState} = useController<Record<string, string | null>>({
    name,
  });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View className="min-h-11 flex-row flex-wrap items-center gap-2">
        {field.value === null ? (
          <Button
            label="Pick a date"
            aria-label={`Pick a date: ${label}`}
            variant="secondary"
            isCompact
            icon={Calendar}
            onPress={() => field.onChange(getCalendarDay(clock.getNow()))}
          />
        ) : (
          <views.DatePicker
            label={label}
            day={field.value}
            onChange={field.onChange}
          />
        )}
        {isOptional && field.value !== null && (
          <Button
            label="Clear"
            aria-label={`Clear: ${label}`}
            variant="plain"
            isCompact
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}
