import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/IconButton';
import type {CloseSheet} from '@/hooks/usePresentSheet';
import {useConfirm} from '@/modals/useConfirm';
import {formatCount} from '@/models/displayText';
import type {PickedFile} from '@/ports/pickers';

import {CameraControls} from './CameraControls';
import {CameraViewfinder} from './CameraViewfinder';
import {useCameraSession} from './useCameraSession';

/** The captured files, or `library` if the camera failed and the user chose the library. */
export type CameraResult = PickedFile[] | 'library';

interface CameraOverlayProps {
  allowMultiple: boolean;
  onClose: CloseSheet<CameraResult>;
}

export function CameraOverlay({allowMultiple, onClose}: CameraOverlayProps) {
  const insets = useSafeAreaInsets();
  const confirmAction = useConfirm();
  const session = useCameraSession();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const {captures} = session;

  async function dismissCamera() {
    const isConfirmed =
      captures.length === 0 ||
      (await confirmAction({
        title: `Discard ${formatCount(captures.length, 'photo')}?`,
        message: 'What you photographed has not been saved.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (isConfirmed) {
      onClose();
      await session.discardCaptures(captures);
    }
  }

  return (
    <View
      role="dialog"
      aria-label="Camera"
      onAccessibilityEscape={dismissCamera}
      className="flex-1 bg-stage"
      style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      <StatusBar barStyle="light-content" />
      <View className="h-14 flex-row items-center justify-between px-2">
        <IconButton
          label="Close"
          icon={X}
          color="white"
          onPress={dismissCamera}
        />
        <IconButton
          label="Torch"
          role="switch"
          aria-checked={isTorchOn}
          icon={Flashlight}
          color={isTorchOn ? 'stage' : 'white'}
          className={isTorchOn ? 'bg-highlight' : 'bg-transparent'}
          disabled={!session.isReady}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <CameraViewfinder session={session} isTorchOn={isTorchOn} />
      <CameraControls
        session={session}
        allowMultiple={allowMultiple}
        onAccept={() => onClose(captures)}
        onSelectLibrary={() => onClose('library')}
      />
    </View>
  );
}
