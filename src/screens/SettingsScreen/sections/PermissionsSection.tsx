import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {SectionHeader} from '@/components/SectionHeader';
import type {IconComponent} from '@/constant/icons';
import {usePermission} from '@/hooks/usePermission';
import {useServices} from '@/hooks/useServices';
import type {PermissionStatus} from '@/ports/permission';

const STATUS_TEXTS: Record<PermissionStatus, string> = {
  undetermined: 'Not asked yet. Tap to allow.',
  granted: 'Allowed',
  denied: 'Off. Tap to open iPhone Settings.',
};

interface PermissionRowProps {
  name: Parameters<typeof usePermission>[0];
  title: string;
  icon: IconComponent;
}

function PermissionRow({name, title, icon}: PermissionRowProps) {
  const {device} = useServices();
  const {status, requestAccess} = usePermission(name);
  return (
    <ListRow
      title={title}
      leading={<IconTile icon={icon} />}
      // iOS lists a permission in its settings only after the app has asked for it.
      onPress={() =>
        status === 'undetermined'
          ? requestAccess()
          : device.openSystemSettings()
      }>
      <AppText className="text-detail text-muted">
        {status && STATUS_TEXTS[status]}
      </AppText>
    </ListRow>
  );
}

export function PermissionsSection() {
  return (
    <>
      <SectionHeader title="Permissions" />
      <PermissionRow name="camera" title="Camera" icon={Camera} />
      <PermissionRow name="notifications" title="Notifications" icon={Bell} />
    </>
  );
}
