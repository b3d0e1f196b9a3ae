import type {Reminders} from '@/ports/reminders';

import {createPermission} from './device';

// NOT_IMPLEMENTED
export const reminders: Reminders = {
  permission: createPermission('notificationPermission'),
  listScheduledIds: async () => [],
  scheduleReminder: async () => undefined,
  cancelReminder: async () => undefined,
  addTapListener: () => () => undefined,
};

export function ReminderControls() {
  return null;
}
