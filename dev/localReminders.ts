import type {Clock} from '@/ports/clock';
import type {KeyValueStore} from '@/ports/keyValueStore';
import type {Reminder} from '@/ports/reminders';

const STORAGE_KEY = 'localReminders.pending';
const MAX_PENDING_COUNT = 64;

/** A reminder schedule with the phone's limits: a past time rejects, and only the nearest 64 are kept. */
export function createLocalSchedule(
  keyValueStore: KeyValueStore,
  clock: Clock,
) {
  const isPending = (reminder: Reminder) =>
    reminder.fireAt > clock.getNow().getTime();

  function listPending(): Reminder[] {
    const stored: Reminder[] = JSON.parse(
      keyValueStore.getString(STORAGE_KEY) ?? '[]',
    );
    return stored.filter(isPending);
  }

  function replaceReminder(id: string, replacements: Reminder[]) {
    const pending = [
      ...listPending().filter(other => other.id !== id),
      ...replacements,
    ]
      .sort((left, right) => left.fireAt - right.fireAt)
      .slice(0, MAX_PENDING_COUNT);
    keyValueStore.setString(STORAGE_KEY, JSON.stringify(pending));
  }

  return {
    listPending,
    listScheduledIds: async () => listPending().map(({id}) => id),
    async scheduleReminder(reminder: Reminder) {
      if (!isPending(reminder)) {
        throw new Error(`fireAt must be in the future, got ${reminder.fireAt}`);
      }
      replaceReminder(reminder.id, [reminder]);
    },
    cancelReminder: async (id: string) => replaceReminder(id, []),
  };
}
