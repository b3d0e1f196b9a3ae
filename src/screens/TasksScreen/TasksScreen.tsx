import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {NoHomeState} from '@/components/NoHomeState';
import {listTasks} from '@/database/tasks';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {useHomeNames} from '@/hooks/useHomeNames';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {TaskList, type TaskStatus} from './sections/TaskList';

export function TasksScreen() {
  const navigation = useAppNavigation();
  const homeNames = useHomeNames();
  const tasks = useDatabaseQuery(['tasks'], listTasks);
  const [listedStatus, setListedStatus] = useState<TaskStatus>('open');

  function openTaskForm() {
    setListedStatus('open');
    navigation.navigate('TaskForm', {});
  }

  if (!tasks || !homeNames?.size) {
    return (
      <Screen title="Tasks" exitButton="none">
        {homeNames?.size === 0 && <NoHomeState noun="task" />}
      </Screen>
    );
  }
  return (
    <Screen
      title="Tasks"
      exitButton="none"
      isScrollable={tasks.length === 0}
      footer={<Button label="Add task" icon={Plus} onPress={openTaskForm} />}>
      {tasks.length === 0 ? (
        <EmptyState
          icon={CalendarCheck}
          title="No tasks yet"
          message="Add a job such as changing a filter, and get a reminder on the day it is due."
        />
      ) : (
        <TaskList
          tasks={tasks}
          homeNames={homeNames}
          status={listedStatus}
          onStatusChange={setListedStatus}
        />
      )}
    </Screen>
  );
}
