import type {Permission} from './permission';

export interface Reminder {
  id: string;
  taskId: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  fireAt: number;
}

export interface Reminders {
  permission: Permission;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a reminder with the same id. Rejects if `fireAt` is past. iOS keeps at most 64. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(id: string): Promise<void>;
  /** Reports taps, including the one that launched the app. Returns an unsubscribe function. */
  addTapListener(listener: (taskId: string) => void): () => void;
}
