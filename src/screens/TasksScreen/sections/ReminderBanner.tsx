import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {usePermission} from '@/hooks/usePermission';
import {useServices} from '@/hooks/useServices';

/** Permission is still undetermined when every task was imported, since only saving a task asks for it. */
export function ReminderBanner() {
  const {device} = useServices();
  const {status, requestAccess} = usePermission('notifications');
  if (status === undefined || status === 'granted') {
    return null;
  }
  const isDenied = status === 'denied';
  return (
    <Notice
      tone={isDenied ? 'warning' : 'info'}
      title="Reminders are off"
      message="Allow notifications to be reminded at 09:00 on the day a task is due.">
      <Button
        label={isDenied ? 'Open Settings' : 'Turn on reminders'}
        variant="plain"
        isCompact
        className="-mb-2 self-start px-0"
        onPress={isDenied ? device.openSystemSettings : requestAccess}
      />
    </Notice>
  );
}
