import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {Touchable} from '@/components/Touchable';
import {summarizeRecord} from '@/models/handoff/summarizeRecord';
import type {HomeRecord} from '@/models/homeRecord';

interface RestoreRowProps {
  record: HomeRecord;
  isPresent: boolean;
  isSelected: boolean;
  disabled: boolean;
  onToggle(): void;
}

export function RestoreRow({
  record,
  isPresent,
  isSelected,
  disabled,
  onToggle,
}: RestoreRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onToggle}
      className="min-h-14 flex-row items-center gap-4 px-5 py-3">
      <Icon
        icon={isSelected ? SquareCheck : Square}
        color={isSelected ? 'accent' : 'outline'}
        size={28}
      />
      <View className="flex-1">
        <AppText className="font-medium">{record.home.name}</AppText>
        <AppText className="text-detail text-muted">
          {summarizeRecord(record)}
        </AppText>
        {isPresent && (
          <AppText className="text-detail font-medium text-success">
            {isSelected
              ? 'Already on this iPhone: a second copy is added'
              : 'Already on this iPhone'}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
