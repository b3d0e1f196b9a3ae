import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {Sheet} from '@/components/Sheet';
import {usePermission} from '@/hooks/usePermission';
import type {CloseSheet} from '@/hooks/usePresentSheet';

import {CameraDeniedNotice} from './CameraDeniedNotice';

export type PhotoSource = 'camera' | 'library';

interface PhotoSourceSheetProps {
  title: string;
  /** Receives `camera` only with the camera permission granted. */
  onClose: CloseSheet<PhotoSource>;
}

export function PhotoSourceSheet({title, onClose}: PhotoSourceSheetProps) {
  const {status, requestAccess} = usePermission('camera');

  async function selectCamera() {
    if ((await requestAccess()) === 'granted') {
      onClose('camera');
    }
  }

  return (
    <Sheet title={title} onDismiss={onClose}>
      {status === 'denied' ? (
        <CameraDeniedNotice />
      ) : (
        <ListRow
          title="Take photo"
          leading={<IconTile icon={Camera} />}
          hasChevron={false}
          onPress={selectCamera}
        />
      )}
      <ListRow
        title="Choose from library"
        leading={<IconTile icon={Images} />}
        hasChevron={false}
        onPress={() => onClose('library')}
      />
    </Sheet>
  );
}
