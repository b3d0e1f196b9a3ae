import {atom, useAtom} from 'jotai';

import {completeTask} from '@/database/tasks';
import {getCalendarDay} from '@/models/calendarDay';
import type {Task} from '@/models/rows';
import {formatCompletion} from '@/models/tasks/taskText';

import {useCommitWrite} from '../useCommitWrite';
import {useToast} from '../useToast';

const DOUBLE_TAP_TIMEOUT_MS = 600;

/** Shared by all tasks: once the rows move, the second tap of a double tap hits another task. */
const isCompletionLockedAtom = atom(false);

/** Controls that change a task's status must be disabled while `isLocked`. */
export function useCompleteTask() {
  const commitWrite = useCommitWrite();
  const {showToast} = useToast();
  const [isLocked, setIsLocked] = useAtom(isCompletionLockedAtom);

  async function commitCompletion(task: Task) {
    setIsLocked(true);
    try {
      const updatedTask = await commitWrite(({db, clock}) =>
        completeTask(db, task, getCalendarDay(clock.getNow())),
      );
      if (updatedTask) {
        showToast(formatCompletion(updatedTask));
      }
    } finally {
      setTimeout(() => setIsLocked(false), DOUBLE_TAP_TIMEOUT_MS);
    }
  }

  return {commitCompletion, isLocked};
}
