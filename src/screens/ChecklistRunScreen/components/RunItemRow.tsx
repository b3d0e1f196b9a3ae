import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {memo} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {LinkedObjectLabel} from '@/components/checklists/LinkedObjectLabel';
import {ShowPathButton} from '@/components/checklists/ShowPathButton';
import {Icon} from '@/components/Icon';
import {Touchable} from '@/components/Touchable';
import {toggleRunItem} from '@/database/checklistRuns';
import type {LinkedItem} from '@/database/checklists';
import {useCommitWrite} from '@/hooks/useCommitWrite';

interface RunItemRowProps {
  item: LinkedItem;
  isChecked: boolean;
  runId: string;
}

/** Memoised, so that a tick renders only its own row. */
export const RunItemRow = memo(function RunItemRow({
  item,
  isChecked,
  runId,
}: RunItemRowProps) {
  const commitWrite = useCommitWrite();
  return (
    <View className="flex-row flex-wrap items-center justify-end border-b border-line pr-2">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => commitWrite(({db}) => toggleRunItem(db, runId, item.id))}
        className="min-h-16 grow basis-60 flex-row items-center gap-3 py-2.5 pl-5 pr-1">
        <Icon
          icon={isChecked ? CircleCheck : Circle}
          color={isChecked ? 'success' : 'outline'}
          size={28}
        />
        <View className="flex-1">
          <AppText
            className={
              isChecked ? 'font-medium text-muted line-through' : 'font-medium'
            }>
            {item.text}
          </AppText>
          {item.object && <LinkedObjectLabel object={item.object} />}
        </View>
      </Touchable>
      {item.object && <ShowPathButton object={item.object} />}
    </View>
  );
});
