import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {Touchable} from '@/components/Touchable';

import {Field} from './Field';

interface PickerFieldProps {
  label: string;
  valueText: string;
  hint?: string;
  onPress(): unknown;
  /** Adds a button that clears the value. */
  onClear?(): void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  label,
  valueText,
  hint,
  onPress,
  onClear,
}: PickerFieldProps) {
  return (
    <Field label={label} hint={hint}>
      <View className="flex-row items-center rounded-control border border-outline">
        <Touchable
          aria-label={`${label}: ${valueText}`}
          onPress={onPress}
          className="min-h-12 flex-1 flex-row items-center gap-2 px-3 py-2">
          <AppText className="flex-1">{valueText}</AppText>
          {!onClear && <Icon icon={ChevronDown} color="muted" size={20} />}
        </Touchable>
        {onClear && (
          <IconButton
            label={`Clear: ${label}`}
            icon={X}
            color="muted"
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
