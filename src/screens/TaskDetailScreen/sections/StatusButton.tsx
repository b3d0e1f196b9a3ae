import Check from 'lucide-react-native/icons/check';

import {Button} from '@/components/Button';
import {useTaskStatus} from '@/hooks/useTaskStatus';
import type {Task} from '@/models/rows';

export function StatusButton({task}: {task: Task}) {
  const {markTaskComplete, reopenTask, isLocked} = useTaskStatus();
  return task.status === 'open' ? (
    <Button
      label="Complete"
      icon={Check}
      disabled={isLocked}
      onPress={() => markTaskComplete(task)}
    />
  ) : (
    <Button
      label="Reopen"
      variant="secondary"
      disabled={isLocked}
      onPress={() => reopenTask(task)}
    />
  );
}
