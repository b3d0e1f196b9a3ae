import {Button} from '@/components/Button';
import {useTaskStatus} from '@/hooks/useTaskStatus';
import type {Task} from '@/models/rows';

/** Separate from its row, so that the shared lock re-renders only the buttons. */
export function CompleteButton({task}: {task: Task}) {
  const {markTaskComplete, isLocked} = useTaskStatus();
  return (
    <Button
      label="Complete"
      aria-label={`Complete: ${task.title}`}
      variant="secondary"
      isCompact
      disabled={isLocked}
      // The lock is brief: dimming every row's button would look like a flicker.
      className="ml-1 mr-2 opacity-100"
      onPress={() => markTaskComplete(task)}
    />
  );
}
