import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {ObjectRow} from '@/components/ObjectRow';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {UnavailableScreen} from '@/components/UnavailableScreen';
import {deleteRow} from '@/database/rowQueries';
import {findTaskDetails} from '@/database/tasks';
import {useCommitWrite} from '@/hooks/useCommitWrite';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {useConfirm} from '@/modals/useConfirm';
import type {RouteProps} from '@/navigation/routes';

import {StatusButton} from './sections/StatusButton';
import {TaskOverview} from './sections/TaskOverview';

export function TaskDetailScreen({
  route,
  navigation,
}: RouteProps<'TaskDetail'>) {
  const {taskId} = route.params;
  const commitWrite = useCommitWrite();
  const confirmAction = useConfirm();
  const details = useDatabaseQuery(['taskDetails', taskId], db =>
    findTaskDetails(db, taskId),
  );
  if (!details) {
    return <UnavailableScreen data={details} noun="task" />;
  }
  const {task, object} = details;

  async function deleteTask() {
    const isConfirmed = await confirmAction({
      title: `Delete “${task.title}”?`,
      message: object
        ? 'The task and its reminder will be deleted. The object and its service log are kept.'
        : 'The task and its reminder will be deleted.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await commitWrite(({db}) => deleteRow(db, 'tasks', taskId));
    }
  }

  return (
    <Screen
      title="Task"
      headerActions={
        <>
          <IconButton
            label="Edit task"
            icon={Pencil}
            onPress={() => navigation.navigate('TaskForm', {taskId})}
          />
          <IconButton label="Delete task" icon={Trash} onPress={deleteTask} />
        </>
      }
      footer={<StatusButton task={task} />}>
      <TaskOverview task={task} />
      {object && (
        <>
          <SectionHeader
            title="Object"
            action={{
              label: 'Show path',
              icon: Route,
              onPress: () => navigation.push('Path', {objectId: object.id}),
            }}
          />
          <ObjectRow
            object={object}
            onPress={() =>
              navigation.push('ObjectDetail', {objectId: object.id})
            }
          />
        </>
      )}
      {task.notes !== null && (
        <>
          <SectionHeader title="Notes" />
          <AppText selectable className="px-5">
            {task.notes}
          </AppText>
        </>
      )}
    </Screen>
  );
}
