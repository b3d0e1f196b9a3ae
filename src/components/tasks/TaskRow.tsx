import {AppText} from '@/components/AppText';
import {ListRow} from '@/components/ListRow';
import {useToday} from '@/hooks/useClockValue';
import type {Task} from '@/models/rows';
import {isTaskOverdue} from '@/models/tasks/taskGroups';
import {formatDueStatus, formatRecurrence} from '@/models/tasks/taskText';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {CompleteButton} from './CompleteButton';

interface TaskRowProps {
  task: Task;
  /** Names the task's object or home, where the screen does not. */
  context?: string;
}

export function TaskRow({task, context}: TaskRowProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const recurrence = formatRecurrence(task);
  return (
    <ListRow
      testID="task-row"
      title={task.title}
      subtitle={context}
      onPress={() => navigation.push('TaskDetail', {taskId: task.id})}
      accessory={task.status === 'open' && <CompleteButton task={task} />}>
      <AppText className="text-detail text-muted">
        <AppText
          className={
            isTaskOverdue(task, today)
              ? 'text-detail font-semibold text-danger'
              : 'text-detail text-muted'
          }>
          {formatDueStatus(task, today)}
        </AppText>
        {recurrence === null ? null : ` · ${recurrence}`}
      </AppText>
    </ListRow>
  );
}
