import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {mergeClassNames} from '@/components/mergeClassNames';
import {useToday} from '@/hooks/useClockValue';
import {getVisibleHomeName, useHomeNames} from '@/hooks/useHomeNames';
import {formatCalendarDay} from '@/models/calendarDay';
import type {Task} from '@/models/rows';
import {isTaskOverdue} from '@/models/tasks/taskGroups';
import {formatRecurrence, formatRelativeStatus} from '@/models/tasks/taskText';

function DetailRow({label, value}: {label: string; value: string}) {
  return (
    <View
      accessible
      className="flex-row flex-wrap justify-between gap-x-4 border-t border-line py-3">
      <AppText className="text-muted">{label}</AppText>
      <AppText className="shrink font-medium">{value}</AppText>
    </View>
  );
}

export function TaskOverview({task}: {task: Task}) {
  const today = useToday();
  const homeName = getVisibleHomeName(useHomeNames(), task.homeId);
  return (
    <View className="px-5 pt-2">
      <AppText role="heading" aria-level={2} className="text-title font-bold">
        {task.title}
      </AppText>
      <AppText
        className={mergeClassNames(
          'pb-4 pt-1 font-semibold text-muted',
          task.status === 'done' && 'text-success',
          isTaskOverdue(task, today) && 'text-danger',
        )}>
        {formatRelativeStatus(task, today)}
      </AppText>
      <DetailRow label="Due date" value={formatCalendarDay(task.dueDate)} />
      <DetailRow label="Repeats" value={formatRecurrence(task) ?? 'Never'} />
      {homeName !== undefined && <DetailRow label="Home" value={homeName} />}
    </View>
  );
}
