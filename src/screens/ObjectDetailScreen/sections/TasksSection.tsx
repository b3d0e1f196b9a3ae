import {SectionHeader} from '@/components/SectionHeader';
import {TaskRow} from '@/components/tasks/TaskRow';
import type {Task} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface TasksSectionProps {
  objectId: string;
  tasks: readonly Task[];
}

export function TasksSection({objectId, tasks}: TasksSectionProps) {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader
        title="Linked tasks"
        action={{
          label: 'Add task',
          onPress: () => navigation.push('TaskForm', {objectId}),
        }}
      />
      {tasks.map(task => (
        <TaskRow key={task.id} task={task} />
      ))}
    </>
  );
}
