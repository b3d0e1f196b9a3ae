import {Mutex} from 'async-mutex';

import {
  formatReminderBody,
  getReminderTime,
  type ReminderTask,
} from '@/models/tasks/reminderRules';
import type {Clock} from '@/ports/clock';
import type {Reminder, Reminders} from '@/ports/reminders';

interface ReminderPorts {
  clock: Clock;
  reminders: Omit<Reminders, 'permission' | 'addTapListener'>;
}

const syncMutex = new Mutex();

/** The reminder has its task's id, so scheduling it again replaces it. */
function createReminder(task: ReminderTask): Reminder {
  return {
    id: task.id,
    taskId: task.id,
    title: task.title,
    body: formatReminderBody(task),
    fireAt: getReminderTime(task.dueDate),
  };
}

async function scheduleFutureReminder(
  {reminders, clock}: ReminderPorts,
  reminder: Reminder,
) {
  try {
    await reminders.scheduleReminder(reminder);
  } catch (error) {
    // 09:00 can pass between reading a task and scheduling it.
    if (reminder.fireAt > clock.getNow().getTime()) {
      throw error;
    }
  }
}

async function replaceReminders(
  ports: ReminderPorts,
  tasks: readonly ReminderTask[],
) {
  const {reminders} = ports;
  const taskIds = new Set(tasks.map(task => task.id));
  const staleIds = (await reminders.listScheduledIds()).filter(
    id => !taskIds.has(id),
  );
  // Cancelling first keeps the pending count below the system's limit.
  const results = [
    ...(await Promise.allSettled(
      staleIds.map(id => reminders.cancelReminder(id)),
    )),
    ...(await Promise.allSettled(
      tasks.map(task => scheduleFutureReminder(ports, createReminder(task))),
    )),
  ];
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

/**
 * Makes the pending reminders match `tasks`. Calls run one at a time, in
 * order. If one reminder fails, the others are still updated before the call rejects.
 */
export function syncReminders(
  ports: ReminderPorts,
  tasks: readonly ReminderTask[],
): Promise<void> {
  return syncMutex.runExclusive(() => replaceReminders(ports, tasks));
}
