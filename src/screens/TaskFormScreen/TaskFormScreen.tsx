import {UnavailableScreen} from '@/components/UnavailableScreen';
import {findTaskDraft} from '@/database/tasks';
import {useToday} from '@/hooks/useClockValue';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {useDefaultHomeId} from '@/hooks/useHomeNames';
import {createTaskFormValues} from '@/models/tasks/taskForm';
import type {RouteProps} from '@/navigation/routes';

import {TaskForm} from './sections/TaskForm';

export function TaskFormScreen({route}: RouteProps<'TaskForm'>) {
  const {taskId, objectId} = route.params;
  const today = useToday();
  const defaultHomeId = useDefaultHomeId();
  const draft = useDatabaseQuery(['taskDraft', taskId, objectId], db =>
    findTaskDraft(db, route.params),
  );
  if (!draft) {
    return <UnavailableScreen data={draft} noun={taskId ? 'task' : 'object'} />;
  }
  if (typeof defaultHomeId !== 'string') {
    return <UnavailableScreen data={defaultHomeId} noun="home" />;
  }
  return (
    <TaskForm
      taskId={taskId}
      initialValues={createTaskFormValues(
        {homeId: defaultHomeId, dueDate: today, ...draft.task},
        draft.object,
      )}
    />
  );
}
