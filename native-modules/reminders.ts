import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';

import type {PermissionStatus} from '@/ports/permission';
import type {Reminders} from '@/ports/reminders';

import {createBufferedEvent} from './bufferedEvent';

const tapEvent = createBufferedEvent<string>();

async function handleNotificationEvent({type, detail}: Event) {
  const taskId = detail.notification?.data?.taskId;
  if (type === EventType.PRESS && typeof taskId === 'string') {
    tapEvent.emitValue(taskId);
  }
}

// iOS reports the tap that launched the app as an event too, so `getInitialNotification` is not needed.
notifee.onForegroundEvent(handleNotificationEvent);
notifee.onBackgroundEvent(handleNotificationEvent);

function getPermissionStatus(settings: NotificationSettings): PermissionStatus {
  switch (settings.authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return 'granted';
  }
}

export const reminders: Reminders = {
  permission: {
    getStatus: async () =>
      getPermissionStatus(await notifee.getNotificationSettings()),
    requestAccess: async () =>
      getPermissionStatus(
        await notifee.requestPermission({badge: false, carPlay: false}),
      ),
  },
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  async scheduleReminder({id, taskId, title, body, fireAt}) {
    await notifee.createTriggerNotification(
      {id, title, body, data: {taskId}, ios: {sound: 'default'}},
      {type: TriggerType.TIMESTAMP, timestamp: fireAt},
    );
  },
  cancelReminder: id => notifee.cancelTriggerNotification(id),
  addTapListener: tapEvent.setListener,
};
