import {NavigationContainerRefContext} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import {useContext, useEffect, useState} from 'react';

import {openSheetsAtom} from '@/atoms/overlays';
import {listReminderTasks} from '@/database/tasks';
import {syncReminders} from '@/features/reminders/syncReminders';
import {UserFacingError} from '@/models/errors';
import {getFirstReminderDay} from '@/models/tasks/reminderRules';

import {useClockValue} from './useClockValue';
import {useIsAppActive} from './useIsAppActive';
import {usePermission} from './usePermission';
import {useServices} from './useServices';
import {useToast} from './useToast';

const SYNC_FAILURE_MESSAGE =
  'Some reminders could not be set. Hearthpin will try again the next time you open it.';

function useReminderSync() {
  const services = useServices();
  const {showFailure} = useToast();
  const {status} = usePermission('notifications');
  const isAppActive = useIsAppActive();
  const timeZoneOffset = useClockValue(now => now.getTimezoneOffset());
  const firstDay = useClockValue(getFirstReminderDay);
  // Not useDatabaseQuery: outside a screen, its thrown error would replace the whole app.
  const {data: tasks} = useQuery({
    queryKey: ['reminderTasks', firstDay],
    queryFn: () => listReminderTasks(services.db, firstDay),
    meta: {readsDatabase: true},
  });

  useEffect(() => {
    if (tasks && status) {
      syncReminders(services, status === 'granted' ? tasks : []).catch(() =>
        showFailure(new UserFacingError(SYNC_FAILURE_MESSAGE)),
      );
    }
  }, [services, tasks, status, showFailure, isAppActive, timeZoneOffset]);
}

function useReminderTaps() {
  const {reminders} = useServices();
  const container = useContext(NavigationContainerRefContext);
  const hasOpenSheet = useAtomValue(openSheetsAtom).length > 0;
  const [tappedTaskId, setTappedTaskId] = useState<string | null>(null);

  useEffect(() => reminders.addTapListener(setTappedTaskId), [reminders]);
  useEffect(() => {
    // A sheet would cover the task, and closing it could lose what was typed.
    if (tappedTaskId !== null && !hasOpenSheet) {
      setTappedTaskId(null);
      container?.navigate('TaskDetail', {taskId: tappedTaskId});
    }
  }, [container, tappedTaskId, hasOpenSheet]);
}

/** Keeps pending reminders in step with the database, and opens the task of a tapped one. */
export function useReminders() {
  useReminderSync();
  useReminderTaps();
}
