import {atom, useAtom} from 'jotai';

import {updateRow} from '@/database/rowQueries';
import {completeTask} from '@/database/tasks';
import {getCalendarDay} from '@/models/calendarDay';
import type {Task} from '@/models/rows';
import {formatCompletion} from '@/models/tasks/taskText';
import type {Services} from '@/ServicesContext';

import {useCommitWrite} from './useCommitWrite';
import {useToast} from './useToast';

const DOUBLE_TAP_TIMEOUT_MS = 600;

/** Shared by all tasks: once the rows move, the second tap of a double tap hits another task. */
const isStatusLockedAtom = atom(false);

/** Controls that change a task's status must be disabled while `isLocked`. */
export function useTaskStatus() {
  const commitWrite = useCommitWrite();
  const {showToast} = useToast();
  const [isLocked, setIsLocked] = useAtom(isStatusLockedAtom);

  async function commitStatusChange<Result>(
    writeData: (services: Services) => Promise<Result>,
  ) {
    setIsLocked(true);
    try {
      return await commitWrite(writeData);
    } finally {
      setTimeout(() => setIsLocked(false), DOUBLE_TAP_TIMEOUT_MS);
    }
  }

  async function markTaskComplete(task: Task) {
    const updatedTask = await commitStatusChange(({db, clock}) =>
      completeTask(db, task, getCalendarDay(clock.getNow())),
    );
    if (updatedTask) {
      showToast(formatCompletion(updatedTask));
    }
  }

  function reopenTask(task: Task) {
    return commitStatusChange(({db}) =>
      updateRow(db, 'tasks', task.id, {status: 'open'}),
    );
  }

  return {markTaskComplete, reopenTask, isLocked};
}
