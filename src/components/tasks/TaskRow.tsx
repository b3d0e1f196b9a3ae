import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ListRow} from '@/components/ListRow';
import {useTaskStatus} from '@/hooks/useTaskStatus';
import {useToday} from '@/hooks/useClockValue';
import type {Task} from '@/models/rows';
import {isTaskOverdue} from '@/models/tasks/taskGroups';
import {formatDueStatus, formatRecurrence} from '@/models/tasks/taskText';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface TaskRowProps {
  task: Task;
  /** Names the task's object or home, where the screen does not. */
  context?: string;
}

export function TaskRow({task, context}: TaskRowProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const {markComplete, isLocked} = useTaskStatus();
  const recurrence = formatRecurrence(task);
  return (
    <ListRow
      testID="task-row"
      title={task.title}
      subtitle={context}
      onPress={() => navigation.push('TaskDetail', {taskId: task.id})}
      accessory={
        task.status === 'open' && (
          <Button
            label="Complete"
            aria-label={`Complete: ${task.title}`}
            variant="secondary"
            isCompact
            disabled={isLocked}
            // The lock is brief: dimming every row's button would look like a flicker.
            className="opacity-100"
            onPress={() => markComplete(task)}
          />
        )
      }>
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
