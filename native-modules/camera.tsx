import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, usePhotoOutput, VisionCamera} from 'react-native-vision-camera';

import type {CameraViewProps} from '@/ports/camera';
import type {Permission} from '@/ports/permission';

const PERMISSION_STATUSES = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

export const cameraPermission: Permission = {
  getStatus: async () =>
    PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestAccess: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
};

export function CameraView({
  isActive,
  isTorchOn,
  onReady,
  onError,
}: CameraViewProps) {
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  const [isRunning, setIsRunning] = useState(false);

  async function capturePhoto() {
    const photo = await photoOutput.capturePhotoToFile({flashMode: 'off'}, {});
    return photo.filePath;
  }

  function handleStarted() {
    setIsRunning(true);
    onReady({capturePhoto});
  }

  return (
    <Camera
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      // iOS turns the torch off when the session stops, so it is set again on each start.
      torchMode={isTorchOn && isRunning ? 'on' : 'off'}
      // The preview shows the whole frame that will be saved.
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
