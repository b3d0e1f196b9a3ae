import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Touchable} from '@/components/Touchable';

import type {CameraSession} from './useCameraSession';

interface CameraControlsProps {
  session: CameraSession;
  allowMultiple: boolean;
  onAccept(): void;
  onSelectLibrary(): void;
}

export function CameraControls({
  session,
  allowMultiple,
  onAccept,
  onSelectLibrary,
}: CameraControlsProps) {
  const {captures, reviewedCapture, hasFailed, isCapturing} = session;
  return (
    <View className="min-h-36 justify-center gap-2 px-5 py-3">
      {reviewedCapture && (
        <View className="flex-row gap-2">
          <Button
            label="Retake"
            variant="secondary"
            className="flex-1"
            onPress={() => session.discardCaptures([reviewedCapture])}
          />
          {allowMultiple && (
            <Button
              label="Take another"
              variant="secondary"
              className="flex-1"
              onPress={session.endReview}
            />
          )}
        </View>
      )}
      {!reviewedCapture && !hasFailed && (
        <Touchable
          aria-label="Shutter"
          disabled={!session.isReady || isCapturing}
          onPress={session.capturePhoto}
          className="my-1 h-20 w-20 self-center rounded-full border-4 border-white p-1">
          <View className="flex-1 rounded-full bg-white" />
        </Touchable>
      )}
      {captures.length > 0 && (
        <Button
          label={
            captures.length === 1
              ? 'Use photo'
              : `Use ${captures.length} photos`
          }
          disabled={isCapturing}
          onPress={onAccept}
        />
      )}
      {captures.length === 0 && hasFailed && (
        <Button label="Choose from library" onPress={onSelectLibrary} />
      )}
    </View>
  );
}
