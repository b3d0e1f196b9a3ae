import {FlashList} from '@shopify/flash-list';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useMemo} from 'react';
import {View} from 'react-native';

import {type Choice, ChoiceChips} from '@/components/ChoiceChips';
import {EmptyState} from '@/components/EmptyState';
import {SectionHeader} from '@/components/SectionHeader';
import {TaskRow} from '@/components/tasks/TaskRow';
import {LIST_DRAW_DISTANCE} from '@/constant/lists';
import type {TaskSummary} from '@/database/tasks';
import {useToday} from '@/hooks/useClockValue';
import {getVisibleHomeName, type HomeNames} from '@/hooks/useHomeNames';
import {groupOpenTasks, type TaskGroup} from '@/models/tasks/taskGroups';

import {ReminderBanner} from './ReminderBanner';

export type TaskStatus = TaskSummary['status'];
type ListEntry = TaskGroup | TaskSummary;

const STATUS_CHOICES: Choice<TaskStatus>[] = [
  {value: 'open', label: 'Open'},
  {value: 'done', label: 'Done'},
];
const GROUP_TITLES: Record<TaskGroup, string> = {
  overdue: 'Overdue',
  thisWeek: 'Due this week',
  later: 'Later',
};
const EMPTY_TEXTS = {
  open: {title: 'All done', message: 'Add a task when the next job comes up.'},
  done: {
    title: 'No done tasks',
    message:
      'One-time tasks come here once completed. Recurring tasks stay open.',
  },
};

function createEntries(
  tasks: readonly TaskSummary[],
  status: TaskStatus,
  today: string,
): ListEntry[] {
  const matchingTasks = tasks.filter(task => task.status === status);
  return status === 'done'
    ? matchingTasks.reverse()
    : groupOpenTasks(matchingTasks, today).flatMap(section => [
        section.group,
        ...section.tasks,
      ]);
}

interface TaskListProps {
  tasks: readonly TaskSummary[];
  homeNames: HomeNames;
  /** Only tasks with this status are listed. */
  status: TaskStatus;
  onStatusChange(status: TaskStatus): void;
}

export function TaskList({
  tasks,
  homeNames,
  status,
  onStatusChange,
}: TaskListProps) {
  const today = useToday();
  const entries = useMemo(
    () => createEntries(tasks, status, today),
    [tasks, status, today],
  );

  function renderEntry({item, index}: {item: ListEntry; index: number}) {
    if (typeof item === 'string') {
      return <SectionHeader title={GROUP_TITLES[item]} isFirst={index === 0} />;
    }
    const homeName = getVisibleHomeName(homeNames, item.homeId);
    return (
      <TaskRow
        task={item}
        context={[item.objectName, homeName].filter(Boolean).join(' · ')}
      />
    );
  }

  return (
    <FlashList
      data={entries}
      drawDistance={LIST_DRAW_DISTANCE}
      renderItem={renderEntry}
      keyExtractor={entry => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={entry => typeof entry}
      // Otherwise the list would follow a completed task to its next due date.
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={
        <View className="gap-3 px-5 pb-1">
          <ChoiceChips
            label="Tasks to show"
            choices={STATUS_CHOICES}
            value={status}
            onChange={onStatusChange}
          />
          {status === 'open' && entries.length > 0 && <ReminderBanner />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon={CalendarCheck} {...EMPTY_TEXTS[status]} />
      }
      ListFooterComponent={<View className="h-4" />}
    />
  );
}
