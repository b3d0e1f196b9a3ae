import {useEffect, useState} from 'react';

import {formatInstant} from '@/models/calendarDay';
import type {Reminders} from '@/ports/reminders';

import {createLocalSchedule} from '../../localReminders';
import {createPermission, keyValueStore} from './device';

const REFRESH_INTERVAL_MS = 500;

const {listPending, ...schedule} = createLocalSchedule(keyValueStore, {
  getNow: () => new Date(),
});
const tapListeners = new Set<(taskId: string) => void>();

export const reminders: Reminders = {
  ...schedule,
  permission: createPermission('notificationPermission'),
  addTapListener(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

/** Lists the pending reminders. A click on one stands in for a tap on its notification. */
export function ReminderControls() {
  const [pending, setPending] = useState(listPending);
  useEffect(() => {
    const timer = setInterval(
      () => setPending(listPending()),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <details>
      <summary>Pending reminders ({pending.length})</summary>
      {pending.map(({id, taskId, title, fireAt}) => (
        <button
          key={id}
          style={{width: '100%', marginTop: 6, textAlign: 'left'}}
          onClick={() => tapListeners.forEach(listener => listener(taskId))}>
          {formatInstant(new Date(fireAt))}: {title}
        </button>
      ))}
    </details>
  );
}
