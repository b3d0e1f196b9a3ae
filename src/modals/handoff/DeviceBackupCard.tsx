import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {mergeClassNames} from '@/components/mergeClassNames';

import {useDeviceBackup} from './useDeviceBackup';

/** Renders nothing once the user has answered, here or in Settings. */
export function DeviceBackupCard({className}: {className?: string}) {
  const {choice, setDeviceBackupEnabled} = useDeviceBackup();
  if (choice !== 'undecided') {
    return null;
  }
  return (
    <View
      className={mergeClassNames('gap-1 rounded-card bg-band p-4', className)}>
      <AppText role="heading" aria-level={2} className="font-bold">
        Include your homes in iCloud Backup?
      </AppText>
      <AppText className="text-detail text-muted">
        They are only on this iPhone, so losing it would lose them too. You can
        change this in Settings.
      </AppText>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          label="Include"
          variant="secondary"
          isCompact
          className="grow bg-surface"
          onPress={() => setDeviceBackupEnabled(true)}
        />
        <Button
          label="Keep out"
          variant="secondary"
          isCompact
          className="grow bg-surface"
          onPress={() => setDeviceBackupEnabled(false)}
        />
      </View>
    </View>
  );
}
